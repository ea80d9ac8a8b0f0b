import { tombstones } from "@dawnwatch/functions/content/tombstones";
import { correctArticle } from "@dawnwatch/functions/news/correct-article";
import { pollWhenDue } from "@dawnwatch/functions/news/sources/poll-source";
import { readAll } from "@dawnwatch/functions/platform/collections";
import { DAY_MS, HOUR_MS } from "@dawnwatch/shared/time";
import { groupBy, range, uniq } from "es-toolkit";
import fc from "fast-check";
import { expect, test } from "vitest";
import { addArticle } from "../support/articles";
import { startNewsroom } from "../support/newsroom";

const title = "Vexlock ransomware attack shuts down Brindlemoor Hospital";
const summary =
  "Brindlemoor Hospital diverted ambulances after the Vexlock gang locked its systems.";

const report = (room, sourceName, hour) =>
  addArticle(room, { title, summary, sourceName, publishedAt: `2027-01-07T0${hour}:00Z` });

test("a story is one row, which keeps its place and counts distinct outlets", async () => {
  const room = await startNewsroom();
  const lead = await report(room, "Harbour Wire", 5);
  await report(room, "Harbour Wire", 6);
  expect(await room.feed()).toMatchObject([{ id: lead.id, otherSourceCount: 0 }]);

  await report(room, "Relay", 7);
  room.advance(HOUR_MS);
  await report(room, "Earlier Post", 1);
  expect(await room.feed()).toMatchObject([{ id: lead.id, otherSourceCount: 2 }]);
  const grown = { otherSourceCount: 2, updatedAt: "2027-01-07T13:00:00.000Z" };
  expect(await room.stored()).toMatchObject(Array(4).fill(grown));
  expect(await room.search("Brindlemoor")).toMatchObject(Array(4).fill(grown));
});

test("the same words weeks later are another story", async () => {
  const room = await startNewsroom();
  await report(room, "Harbour Wire", 5);
  room.advance(20 * DAY_MS);
  await addArticle(room, { title, summary, sourceName: "Relay" });
  expect(await room.feed()).toHaveLength(2);
});

test.each(["withdrawn", "promo"])("a lead marked %s gives way to the next report", async (flag) => {
  const room = await startNewsroom();
  const lead = await report(room, "Harbour Wire", 1);
  await report(room, "Late Post", 9);
  const next = await report(room, "Relay", 2);

  await room.admin("PATCH", `/articles/${lead.id}`, { [flag]: true });
  expect(await room.feed()).toMatchObject([{ id: next.id, otherSourceCount: 1 }]);
  expect(await room.search("Brindlemoor")).toHaveLength(2);
  expect(await readAll(tombstones(room.ctx))).toMatchObject([{ itemId: lead.id }]);

  await room.admin("PATCH", `/articles/${lead.id}`, { [flag]: false });
  expect(await room.feed()).toMatchObject([{ id: next.id, otherSourceCount: 2 }]);
  expect(await room.search("Brindlemoor")).toHaveLength(3);
  expect(await readAll(tombstones(room.ctx))).toEqual([]);
});

test("five feeds polled at one moment, on five instances, make one story", async () => {
  const room = await startNewsroom();
  const outlets = await Promise.all(range(5).map((n) => room.addOutlet(`Outlet ${n}`)));
  const waiting = [];
  for (const outlet of outlets) {
    const { answer } = outlet;
    outlet.items = [{ title, description: summary }];
    outlet.answer = (...exchange) => {
      waiting.push(() => answer(...exchange));
      if (waiting.length === outlets.length) for (const release of waiting) release();
    };
  }
  await Promise.all(outlets.map(({ id }) => pollWhenDue({ ...room.ctx }, { sourceId: id })));
  expect(await room.feed()).toMatchObject([{ otherSourceCount: 4 }]);
  const { ransomwareBySector } = await room.call("getIndicators", {}, room.reader);
  expect(ransomwareBySector).toEqual([{ sector: "healthcare", count: 1 }]);
});

test("after any moves, splits and withdrawals, each story has one lead and a true count", async () => {
  const room = await startNewsroom();
  const ids = [];
  for (const hour of range(5)) ids.push((await report(room, `Outlet ${hour % 3}`, hour)).id);
  const step = fc.record({
    id: fc.constantFrom(...ids),
    hiding: fc.record({ withdrawn: fc.boolean(), promo: fc.boolean() }, { requiredKeys: [] }),
    joins: fc.option(fc.constantFrom(null, ...ids), { nil: undefined, freq: 2 }),
  });

  let stored = await room.stored();
  for (const { id, hiding, joins } of fc.sample(step, 30)) {
    const storyId = joins && stored.find((article) => article.id === joins).storyId;
    await correctArticle(room.ctx, id, { withdrawn: false, promo: false, ...hiding, storyId });
    stored = await room.stored();
    if (storyId) expect(stored.find((article) => article.id === id).storyId).toBe(storyId);
    expect(stored.filter((article) => article.lead && !article.visible)).toEqual([]);
    const shown = stored.filter((article) => article.visible);
    for (const story of Object.values(groupBy(shown, (article) => article.storyId))) {
      const outlets = uniq(story.map((article) => article.sourceName));
      expect(story.filter((article) => article.lead)).toHaveLength(1);
      expect(uniq(story.map((article) => article.otherSourceCount))).toEqual([outlets.length - 1]);
    }
  }
});
