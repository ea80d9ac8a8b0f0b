import { tombstones } from "@dawnwatch/functions/content/tombstones";
import { correctArticle } from "@dawnwatch/functions/news/correct-article";
import { pollWhenDue } from "@dawnwatch/functions/news/sources/poll-source";
import { readAll } from "@dawnwatch/functions/platform/collections";
import { DAY_MS, HOUR_MS } from "@dawnwatch/shared/time";
import { groupBy, range, uniq } from "es-toolkit";
import fc from "fast-check";
import { expect, test } from "vitest";
import { addArticle } from "../support/articles";
import { startNewsBackend } from "../support/news-backend";

const title = "Vexlock ransomware attack shuts down Brindlemoor Hospital";
const summary =
  "Brindlemoor Hospital diverted ambulances after the Vexlock gang locked its systems.";

const addReport = (backend, sourceName, hour) =>
  addArticle(backend, { title, summary, sourceName, publishedAt: `2027-01-07T0${hour}:00Z` });

test("a story is one row, which keeps its lead and counts distinct outlets", async () => {
  const backend = await startNewsBackend();
  const lead = await addReport(backend, "Harbour Wire", 5);
  await addReport(backend, "Harbour Wire", 6);
  expect(await backend.listFeed()).toMatchObject([{ id: lead.id, otherSourceCount: 0 }]);

  await addReport(backend, "Relay", 7);
  backend.advance(HOUR_MS);
  await addReport(backend, "Earlier Post", 1);
  expect(await backend.listFeed()).toMatchObject([{ id: lead.id, otherSourceCount: 2 }]);
});

test("an article that joins a story rewrites its lead and no other report", async () => {
  const backend = await startNewsBackend();
  const lead = await addReport(backend, "Harbour Wire", 5);
  await addReport(backend, "Relay", 6);
  backend.advance(HOUR_MS);

  const joined = await addReport(backend, "Late Post", 7);

  const rewritten = (await backend.readArticles()).filter(
    ({ updatedAt }) => updatedAt === joined.updatedAt,
  );
  expect(new Set(rewritten.map(({ id }) => id))).toEqual(new Set([lead.id, joined.id]));
});

test("an instance counts the report that another instance added since its own last write", async () => {
  const backend = await startNewsBackend();
  const otherInstance = { ...backend, ctx: { ...backend.ctx } };
  await addReport(backend, "Harbour Wire", 5);
  await addReport(otherInstance, "Relay", 6);

  await addReport(backend, "Late Post", 7);

  expect(await backend.listFeed()).toMatchObject([{ otherSourceCount: 2 }]);
});

test("a lead keeps its corrected severity in search when another report joins", async () => {
  const backend = await startNewsBackend();
  const lead = await addReport(backend, "Harbour Wire", 5);
  await correctArticle(backend.ctx, lead.id, { severity: "low" });

  await addReport(backend, "Relay", 6);

  const reader = await backend.addUser("premium");
  const { items } = await backend.call("search", { query: "Vexlock", scope: "articles" }, reader);
  expect(items.find(({ id }) => id === lead.id)).toMatchObject({ severity: "low" });
});

test("the same text 20 days later starts a new story", async () => {
  const backend = await startNewsBackend();
  await addReport(backend, "Harbour Wire", 5);
  backend.advance(20 * DAY_MS);
  await addArticle(backend, { title, summary, sourceName: "Relay" });
  expect(await backend.listFeed()).toHaveLength(2);
});

test.each(["withdrawn", "promo"])(
  "a lead marked %s is replaced by the earliest other report, also after restoration",
  async (flag) => {
    const backend = await startNewsBackend();
    const lead = await addReport(backend, "Harbour Wire", 1);
    await addReport(backend, "Late Post", 9);
    const next = await addReport(backend, "Relay", 2);

    await backend.callAdmin("PATCH", `/articles/${lead.id}`, { [flag]: true });
    expect(await backend.listFeed()).toMatchObject([{ id: next.id, otherSourceCount: 1 }]);
    expect(await backend.searchArticles("Brindlemoor")).toHaveLength(2);
    expect(await readAll(tombstones(backend.ctx))).toMatchObject([{ itemId: lead.id }]);

    await backend.callAdmin("PATCH", `/articles/${lead.id}`, { [flag]: false });
    expect(await backend.listFeed()).toMatchObject([{ id: next.id, otherSourceCount: 2 }]);
    expect(await backend.searchArticles("Brindlemoor")).toHaveLength(3);
    expect(await readAll(tombstones(backend.ctx))).toEqual([]);
  },
);

test("five feeds polled concurrently on five instances produce one story", async () => {
  const backend = await startNewsBackend();
  const sources = await Promise.all(range(5).map((index) => backend.addSource(`Outlet ${index}`)));
  const pendingResponses = [];
  for (const source of sources) {
    const { handler } = source;
    source.items = [{ title, description: summary }];
    source.handler = (...exchange) => {
      pendingResponses.push(() => handler(...exchange));
      if (pendingResponses.length === sources.length)
        for (const sendResponse of pendingResponses) sendResponse();
    };
  }
  await Promise.all(sources.map(({ id }) => pollWhenDue({ ...backend.ctx }, { sourceId: id })));
  expect(await backend.listFeed()).toMatchObject([{ otherSourceCount: 4 }]);
  const { ransomwareBySector } = await backend.call("getIndicators", {}, backend.reader);
  expect(ransomwareBySector).toEqual([{ sector: "healthcare", count: 1 }]);
});

test("after any moves, splits and withdrawals, each story has one lead and the correct outlet count", async () => {
  const backend = await startNewsBackend();
  const ids = [];
  for (const hour of range(5)) ids.push((await addReport(backend, `Outlet ${hour % 3}`, hour)).id);
  const step = fc.record({
    id: fc.constantFrom(...ids),
    visibility: fc.record({ withdrawn: fc.boolean(), promo: fc.boolean() }, { requiredKeys: [] }),
    targetId: fc.option(fc.constantFrom(null, ...ids), { nil: undefined, freq: 2 }),
  });

  let stored = await backend.readArticles();
  for (const { id, visibility, targetId } of fc.sample(step, 30)) {
    const storyId = targetId && stored.find((article) => article.id === targetId).storyId;
    await correctArticle(backend.ctx, id, {
      withdrawn: false,
      promo: false,
      ...visibility,
      storyId,
    });
    stored = await backend.readArticles();
    if (storyId) expect(stored.find((article) => article.id === id).storyId).toBe(storyId);
    expect(stored.filter((article) => article.lead && !article.visible)).toEqual([]);
    const visibleArticles = stored.filter((article) => article.visible);
    for (const story of Object.values(groupBy(visibleArticles, (article) => article.storyId))) {
      const outlets = uniq(story.map((article) => article.sourceName));
      expect(story.filter((article) => article.lead || article.otherSourceCount > 0)).toMatchObject(
        [{ lead: true, otherSourceCount: outlets.length - 1 }],
      );
    }
  }
});
