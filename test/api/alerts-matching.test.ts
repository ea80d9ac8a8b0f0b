import { READERS_PER_TASK } from "@dawnwatch/functions/alerts/queues";
import { draftArticle } from "@dawnwatch/functions/news/article-draft";
import { correctArticle } from "@dawnwatch/functions/news/correct-article";
import { ingestArticles } from "@dawnwatch/functions/news/ingest-articles";
import { DAY_MS } from "@dawnwatch/shared/time";
import { range } from "es-toolkit";
import pMap from "p-map";
import { expect, test } from "vitest";
import { countOperations } from "../../bench/support/operations";
import { addArticle } from "../support/articles";
import { NOW, startBackend } from "../support/backend";
import { addCves, cpes } from "../support/cves";
import { addFollower, matchesOf, publish, publishCves } from "../support/followers";

const term = (value) => ({ type: "term", value });
const titlesOf = (pushes) => pushes.map((push) => push.title);

async function pollFeed(backend, items, { silent = false } = {}) {
  const source = { id: "wire", name: "Harbour Wire", blog: false, fullText: false };
  const drafts = items.map((item) =>
    draftArticle({ summary: "", publishedAt: NOW, ...item }, source),
  );
  await ingestArticles(backend.ctx, drafts, { silent });
  await backend.runTasks();
}

test("a followed company's article is pushed, listed once, and opens on a tap", async () => {
  const backend = startBackend();
  const user = await addFollower(backend, ["Acme", term("breached")]);
  const { id } = await publish(backend, "Acme breached");
  await publish(backend, "Acmeware is fine");
  expect(backend.pushes).toMatchObject([
    {
      token: user.id,
      title: "1 new match for Acme and breached",
      body: "Acme breached",
      url: `/article/${id}`,
    },
  ]);
  expect(await matchesOf(backend, user)).toMatchObject([
    { itemType: "article", itemId: id, matchedAt: NOW, notified: true, article: { id }, cve: null },
  ]);
});

test("C++, .NET and accented words match as whole words", async () => {
  const backend = startBackend();
  const user = await addFollower(backend, ["C++", ".NET", "santé", "Société"].map(term));
  const titles = ["A C++ parser flaw", "Flaw in .NET runtime", "La santé visée", "Société’s leak"];
  const all = [...titles, "See example.net today", "Net income at C Corp"];
  await pollFeed(
    backend,
    all.map((title, n) => ({ title, url: `https://wire.example.test/${n}` })),
  );
  const found = await Promise.all(user.alerts.map((alert) => matchesOf(backend, user, alert)));
  expect(found).toMatchObject(titles.map((title) => [{ article: { title } }]));
  expect(backend.pushes).toMatchObject([
    { title: expect.stringMatching(/^4 new matches/), url: "/alerts" },
  ]);
});

test("a corrected link, and a new source's backlog, push nothing", async () => {
  const backend = startBackend();
  const user = await addFollower(backend, ["Acme"]);
  const report = { title: "Acme breached", summary: "Thieves took its customer list on Monday." };
  await pollFeed(backend, [{ ...report, url: "https://wire.example.test/acme-braech" }]);
  await pollFeed(backend, [{ ...report, url: "https://wire.example.test/acme-breach" }]);
  await pollFeed(backend, [{ title: "Acme hires", url: "https://wire.example.test/old" }], {
    silent: true,
  });
  expect(backend.pushes).toHaveLength(1);
  expect(await matchesOf(backend, user)).toHaveLength(2);
});

test("every article of a story is matched, but the story is pushed once", async () => {
  const backend = startBackend();
  const user = await addFollower(backend, ["Acme"]);
  const { storyId } = await addArticle(backend, { title: "Acme breached" });
  await publish(backend, "Thieves raid Acme", { storyId, sourceName: "Quay News" });
  await publish(backend, "Acme admits a theft", { storyId, sourceName: "Pier Post" });
  expect(titlesOf(backend.pushes)).toEqual(["1 new match for Acme"]);
  expect(await matchesOf(backend, user)).toHaveLength(3);
});

test("a CVE matches on every spelling of its vendor, and on each product", async () => {
  const backend = startBackend();
  const follows = [
    "Fortinet, Inc.",
    term("switch"),
    term("Acme router"),
    term("unknown"),
    term("cve–2027–90014"),
  ];
  const user = await addFollower(backend, follows);
  await publishCves(
    backend,
    ...["fortinet", "Fortinet Inc", "n/a", "[UNKNOWN]"].map((vendor, n) => ({
      id: `CVE-2027-9001${n + 1}`,
      vendor,
    })),
    {
      id: "CVE-2027-90020",
      vendor: "n/a",
      product: "n/a",
      configurations: cpes("acme:router", "acme:switch"),
    },
  );
  const found = await Promise.all(user.alerts.map((alert) => matchesOf(backend, user, alert)));
  expect(found.map((matches) => matches.map((match) => match.itemId).sort())).toEqual([
    ["CVE-2027-90011", "CVE-2027-90012"],
    ["CVE-2027-90020"],
    ["CVE-2027-90020"],
    [],
    ["CVE-2027-90014"],
  ]);
  expect(found[0][0].reason).toBe("“Fortinet” is an affected vendor");
});

const ARRIVALS = {
  nvd: { score: 9.8 },
  kev: { record: false, kev: true },
  enisa: { record: false, enisa: true },
};

test.each([
  ["nvd kev enisa", ["1 new match for Fortinet", "Now exploited: CVE-2027-90001"]],
  ["nvd enisa kev", ["1 new match for Fortinet", "Now exploited: CVE-2027-90001"]],
  ["kev nvd enisa", ["Now exploited: CVE-2027-90001"]],
  ["kev enisa nvd", ["Now exploited: CVE-2027-90001"]],
  ["enisa nvd kev", ["Now exploited: CVE-2027-90001", "1 new match for Fortinet"]],
  ["enisa kev nvd", ["Now exploited: CVE-2027-90001", "1 new match for Fortinet"]],
])("a flaw from %s is one match, and neither push comes twice", async (order, titles) => {
  const backend = startBackend();
  const plain = await addFollower(backend, ["Fortinet"]);
  const watchful = await addFollower(backend, ["Fortinet"], { criticalCvePush: true });
  for (const source of order.split(" "))
    await publishCves(backend, { id: "CVE-2027-90001", vendor: "Fortinet", ...ARRIVALS[source] });
  const titlesFor = (user) => titlesOf(backend.pushes.filter(({ token }) => token === user.id));
  expect(titlesFor(plain)).toEqual(["1 new match for Fortinet"]);
  expect(titlesFor(watchful)).toEqual(titles);
  expect(await matchesOf(backend, watchful)).toMatchObject([
    { notified: true, cve: { kev: true, enisaExploited: true } },
  ]);
});

test("an edit to a 2010 CVE pushes nothing, and its entry into KEV pushes once", async () => {
  const backend = startBackend();
  const manager = await addFollower(backend, [], { criticalCvePush: true });
  const quiet = await addFollower(backend, [{ value: "Acme", push: false }], {
    criticalCvePush: true,
  });
  const follower = await addFollower(backend, ["Acme"]);
  await addFollower(backend, [], { plan: "free", criticalCvePush: true });
  const flaw = { id: "CVE-2010-90002", vendor: "Acme", score: 9.8, published: "2010-06-01" };
  await publishCves(backend, flaw);
  expect(backend.pushes).toEqual([]);

  backend.advance(DAY_MS);
  await publishCves(backend, { ...flaw, kev: true });
  const body = "CVE-2010-90002 in Acme Gateway (exploited, CVSS 9.8)";
  const title = "Now exploited: CVE-2010-90002";
  expect(backend.pushes).toHaveLength(3);
  expect(Object.fromEntries(backend.pushes.map((push) => [push.token, push]))).toMatchObject({
    [manager.id]: { title, body, url: "/cve/CVE-2010-90002" },
    [quiet.id]: { title, body: `${body}\nYou follow Acme` },
    [follower.id]: { title: "1 new match for Acme", body },
  });
});

test("a catalog's first load collects matches and pushes nothing", async () => {
  const backend = startBackend();
  const user = await addFollower(backend, ["Acme"], { criticalCvePush: true });
  await addCves(backend, [{ id: "CVE-2027-90001", vendor: "Acme", kev: true }], { backlog: true });
  await backend.runTasks();
  expect(await matchesOf(backend, user)).toMatchObject([{ notified: false }]);
  expect(backend.pushes).toEqual([]);
});

test("a vendor that arrives two days late is matched and pushed then", async () => {
  const backend = startBackend();
  await addFollower(backend, ["Fortinet"]);
  await publishCves(backend, { id: "CVE-2027-90003" });
  expect(backend.pushes).toEqual([]);
  backend.advance(2 * DAY_MS);
  await publishCves(backend, { id: "CVE-2027-90003", vendor: "Fortinet" });
  await publishCves(backend, { id: "CVE-2027-90003", vendor: "Fortinet", score: 8.1 });
  expect(backend.pushes).toMatchObject([{ url: "/cve/CVE-2027-90003" }]);
});

test("a least severity holds back low and unscored CVEs, until scored or exploited", async () => {
  const backend = startBackend();
  const user = await addFollower(backend, [{ value: "Acme", minSeverity: "high" }]);
  const unscored = { id: "CVE-2027-90004", vendor: "Acme" };
  const mild = { id: "CVE-2027-90007", vendor: "Acme", score: 6.9 };
  await publishCves(backend, unscored, mild);
  expect(await matchesOf(backend, user)).toHaveLength(2);
  expect(backend.pushes).toEqual([]);
  await publishCves(backend, { ...unscored, score: 7 });
  await publishCves(backend, { ...mild, kev: true });
  expect(backend.pushes).toMatchObject([
    { url: "/cve/CVE-2027-90004" },
    { url: "/cve/CVE-2027-90007" },
  ]);
});

test("250 Microsoft CVEs in one batch make one push, the exploited ones first", async () => {
  const backend = startBackend();
  const user = await addFollower(backend, ["Microsoft"]);
  const flaws = range(250).map((n) => ({
    id: `CVE-2027-${90100 + n}`,
    vendor: "Microsoft",
    product: "Windows",
    score: { 7: 9.8, 120: 5.5 }[n] ?? 7.8,
    kev: n === 120 || n === 249,
  }));
  await publishCves(backend, ...flaws);
  expect(backend.pushes).toMatchObject([
    { title: "250 new matches for Microsoft", url: `/alert/${user.alerts[0].id}` },
  ]);
  expect(backend.pushes[0].body.split("\n")).toEqual([
    "CVE-2027-90349 in Microsoft Windows (exploited, CVSS 7.8)",
    "CVE-2027-90220 in Microsoft Windows (exploited, CVSS 5.5)",
    "CVE-2027-90107 in Microsoft Windows (CVSS 9.8)",
    "and 247 more",
  ]);
});

test("an article leaves an alert when withdrawn or corrected, and returns with no push", async () => {
  const backend = startBackend();
  const user = await addFollower(backend, ["Acme"]);
  const { id } = await publish(backend, "Acme breached");
  const countAfter = async (correction) => {
    await correctArticle(backend.ctx, id, correction);
    await backend.runTasks();
    const { items } = await backend.call("listAlerts", {}, user);
    expect(await matchesOf(backend, user)).toHaveLength(items[0].recentMatchCount);
    return items[0].recentMatchCount;
  };
  expect(await countAfter({ withdrawn: true })).toBe(0);
  expect(await countAfter({ withdrawn: false })).toBe(1);
  expect(await countAfter({ title: "Norvane breached", companies: ["Norvane"] })).toBe(0);
  expect(backend.pushes).toHaveLength(1);
});

test("alerts that do not match cost an item no reads", async () => {
  const backend = startBackend();
  await addFollower(backend, ["Acme"]);
  const readsFor = async (id) => {
    await addCves(backend, [{ id, vendor: "Acme" }]);
    return (await countOperations(backend.runTasks)).reads;
  };
  const alone = await readsFor("CVE-2027-90001");
  await addFollower(
    backend,
    range(10).map((n) => `Acme Unit${n}`),
  );
  expect(await readsFor("CVE-2027-90002")).toBe(alone);
});

test("a fan-out of several pages reaches followers and watchers once each", async () => {
  const backend = startBackend();
  const readers = await pMap(
    range(READERS_PER_TASK + 15),
    (n) => addFollower(backend, n < 10 ? ["Acme"] : [], { criticalCvePush: n >= 5 }),
    { concurrency: 8 },
  );
  await publishCves(backend, { id: "CVE-2027-90001", vendor: "Acme", kev: true });
  expect(backend.pushes.map(({ token }) => token).sort()).toEqual(
    readers.map(({ id }) => id).sort(),
  );
});
