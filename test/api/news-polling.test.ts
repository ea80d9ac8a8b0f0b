import { DAY_MS, HOUR_MS, MINUTE_MS } from "@dawnwatch/shared/time";
import { describe, expect, test } from "vitest";
import { NOW } from "../support/backend";
import { addCve } from "../support/cves";
import { startLocalServer } from "../support/local-server";
import { buildRss, startNewsBackend } from "../support/news-backend";

const BREACH = {
  title: "Acme confirms data breach",
  description: "Hackers stole the records of 40,000 Acme customers.",
};
const MALWARE = {
  title: "Glowworm malware spreads through fake invoices",
  description: "A phishing campaign installs the Glowworm backdoor.",
};

describe("default sources", () => {
  async function startWithDefaultFeeds() {
    const url = await startLocalServer((request, response) =>
      response.end(buildRss([request.url === "/wire" ? BREACH : MALWARE])),
    );
    const defaultFeeds = [
      { name: "Harbour Wire", url: `${url}/wire` },
      { name: "Lantern Labs", url: `${url}/labs`, blog: true },
    ];
    return startNewsBackend({ providers: { defaultFeeds } });
  }

  test("are seeded with their settings by the first scheduled poll", async () => {
    const backend = await startWithDefaultFeeds();
    await backend.runScheduledPolls();
    expect(await backend.listFeed()).toHaveLength(2);
    expect(await backend.listFeed({}, null)).toMatchObject([{ sourceName: "Lantern Labs" }]);
  });

  test("are not seeded again after deletion", async () => {
    const backend = await startWithDefaultFeeds();
    for (const { id } of (await backend.callAdmin("GET", "/sources")).items)
      await backend.callAdmin("DELETE", `/sources/${id}`);
    expect(await backend.runJob("feeds")).toEqual({ status: "done", counts: { queued: 0 } });
  });
});

test.each([200, 304])("an unchanged feed with status %i writes no article", async (status) => {
  const backend = await startNewsBackend();
  const source = await backend.addSource();
  source.handler = ({ headers }, response) =>
    response
      .writeHead(headers["if-none-match"] ? status : 200, { etag: '"1"' })
      .end(buildRss([BREACH, MALWARE]));
  await source.pollFeed();
  const before = await backend.readArticles();

  backend.advance(2 * HOUR_MS);
  expect(await source.pollFeed()).toMatchObject({ items: 2, added: 0, updated: 0 });
  expect(source.requests.at(-1).headers["if-none-match"]).toBe('"1"');
  expect(await backend.readArticles()).toEqual(before);
  expect(await source.getHealth()).toMatchObject({ stale: false });
});

test.each([
  ["a new article", [[], [BREACH]], 1],
  ["a new source's backlog", [[BREACH]], 0],
  ["an edit to that backlog", [[BREACH], [{ ...BREACH, description: "Acme lost more." }]], 0],
  ["an article older than 7 days", [[], [{ ...BREACH, pubDate: "2026-12-30" }]], 0],
])("%s matches an alert with the expected push count", async (_, feedVersions, pushCount) => {
  const backend = await startNewsBackend();
  const alert = await backend.createPushAlert("Acme");
  const source = await backend.addSource();
  for (const items of feedVersions) {
    await source.publishItems(...items);
    await backend.runTasks();
  }
  expect(await backend.listMatches(alert)).toHaveLength(1);
  expect(backend.pushes).toHaveLength(pushCount);
});

describe("an article that is listed again", () => {
  test("under a corrected link and GUID keeps its id, and is not pushed twice", async () => {
    const backend = await startNewsBackend();
    await backend.createPushAlert("Acme");
    const source = await backend.addSource();
    await source.publishItems();
    await source.publishItems({
      ...BREACH,
      title: "Acme confirms data braech",
      link: "/acme-braech",
    });
    await backend.runTasks();
    const [{ id }] = await backend.listFeed();

    backend.advance(5 * MINUTE_MS);
    await source.publishItems({ ...BREACH, link: "/acme-breach" });
    await backend.runTasks();
    expect(await backend.readArticles()).toMatchObject([
      { id, sourceUrl: `${source.url}/acme-breach` },
    ]);
    expect(await backend.searchArticles("braech")).toEqual([]);
    expect(backend.pushes).toHaveLength(1);
  });

  test.each([
    ["its GUID", { ...MALWARE, guid: "7", link: "/other" }],
    ["its link", { ...MALWARE, guid: "8", link: "/acme/?utm_source=rss" }],
  ])("is identified by %s and keeps its date", async (_, edited) => {
    const backend = await startNewsBackend();
    const source = await backend.addSource();
    await source.publishItems({ ...BREACH, guid: "7", link: "/acme" });
    backend.advance(2 * DAY_MS);
    await source.publishItems({ ...edited, pubDate: "2027-01-09" });
    expect(await backend.readArticles()).toMatchObject([
      { title: MALWARE.title, publishedAt: "2027-01-07T09:00:00.000Z" },
    ]);
  });

  test("in a second feed keeps the first feed's text", async () => {
    const backend = await startNewsBackend();
    const link = "https://news.example.test/acme";
    await (
      await backend.addSource()
    ).publishItems({ ...BREACH, link }, { ...BREACH, link: "/mirror" });
    await (await backend.addSource("Relay")).publishItems({ ...MALWARE, link });
    expect(await backend.readArticles()).toMatchObject([{ title: BREACH.title, sourceUrl: link }]);
  });
});

test.each([
  [
    "a title and a date",
    { ...BREACH, link: "/1" },
    { ...MALWARE, title: BREACH.title, link: "/2" },
  ],
  ["a template description", BREACH, { ...MALWARE, description: BREACH.description }],
  [
    "all but an id",
    { title: "CVE-2027-90001 Acme Router flaw", description: "Information published." },
    { title: "CVE-2027-90002 Acme Router flaw", description: "Information published." },
  ],
])("successive items that share %s are two articles", async (_, first, second) => {
  const source = await (await startNewsBackend()).addSource();
  await source.publishItems(first);
  expect(await source.publishItems(second)).toMatchObject({ added: 1, updated: 0 });
});

test.each(["link", "guid"])("items of one feed that share a %s are two articles", async (field) => {
  const source = await (await startNewsBackend()).addSource();
  const first = { ...BREACH, guid: "1", [field]: "/same" };
  await source.publishItems(first);
  const counts = await source.publishItems({ ...MALWARE, guid: "2", [field]: "/same" }, first);
  expect(counts).toMatchObject({ added: 1, updated: 0 });
});

test("a date in the future is clamped to the first poll's time permanently", async () => {
  const backend = await startNewsBackend();
  const source = await backend.addSource();
  const item = { ...BREACH, pubDate: "2027-01-07 19:00:00" };
  await source.publishItems(item);
  backend.advance(HOUR_MS);
  await source.publishItems(item);
  expect(await backend.listFeed()).toMatchObject([{ publishedAt: NOW, updatedAt: NOW }]);

  backend.advance(DAY_MS);
  await source.publishItems({ ...item, description: "Hackers stole 50,000 records." });
  expect(await backend.listFeed()).toMatchObject([
    { publishedAt: NOW, summary: "Hackers stole 50,000 records." },
  ]);
});

const ACCENTED_XML = buildRss([{ ...BREACH, title: "Société’s leak", link: "/leak" }]);
const encodeWindows1252 = (xml) => Buffer.from(xml.replace("’", "\x92"), "latin1");

test.each([
  ["declared UTF-8", Buffer.from(`<?xml version="1.0" encoding="UTF-8"?>${ACCENTED_XML}`), {}],
  [
    "declared windows-1252",
    encodeWindows1252(`<?xml version='1.0' encoding='windows-1252'?>${ACCENTED_XML}`),
    {},
  ],
  [
    "a charset header",
    encodeWindows1252(ACCENTED_XML),
    { "content-type": "text/xml; charset=ISO-8859-1" },
  ],
  ["a byte-order mark", Buffer.from(`\ufeff${ACCENTED_XML}`, "utf16le"), {}],
])("a title is decoded according to %s", async (_, bytes, headers) => {
  const backend = await startNewsBackend();
  const alert = await backend.createPushAlert("Société");
  const source = await backend.addSource();
  source.handler = (_, response) => response.writeHead(200, headers).end(bytes);
  await backend.runScheduledPolls();
  expect(await backend.listFeed()).toMatchObject([{ title: "Société’s leak" }]);
  expect(await backend.listMatches(alert)).toHaveLength(1);
});

test("an article's severity follows a CVE that is scored and exploited after it", async () => {
  const backend = await startNewsBackend();
  const source = await backend.addSource();
  await source.publishItems({ title: "Acme patches router vulnerability CVE-2027-90001" });
  expect((await backend.listFeed())[0].severity).not.toBe("critical");

  backend.advance(DAY_MS);
  await addCve(backend, { id: "CVE-2027-90001", score: 9.8, kev: true });
  expect((await backend.runJob("articleSeverity")).counts).toEqual({ reviewed: 1, changed: 1 });
  const rated = [{ severity: "critical", updatedAt: "2027-01-08T12:00:00.000Z" }];
  expect(await backend.listFeed()).toMatchObject(rated);
  expect(await backend.searchArticles("router")).toMatchObject(rated);
  expect((await backend.runJob("articleSeverity")).counts).toEqual({ reviewed: 1, changed: 0 });
});

test("a rejected CVE does not raise an article's severity", async () => {
  const backend = await startNewsBackend();
  await addCve(backend, { id: "CVE-2027-90001", score: 9.8, kev: true, rejected: true });
  const source = await backend.addSource();
  await source.publishItems({ title: "Acme patches router vulnerability CVE-2027-90001" });
  expect(await backend.listFeed()).toMatchObject([{ severity: "medium" }]);
});
