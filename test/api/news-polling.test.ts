import { DAY_MS, HOUR_MS, MINUTE_MS } from "@dawnwatch/shared/time";
import { describe, expect, test } from "vitest";
import { NOW } from "../support/backend";
import { addCve } from "../support/cves";
import { startLocalServer } from "../support/local-server";
import { rss, startNewsroom } from "../support/newsroom";

const BREACH = {
  title: "Acme confirms data breach",
  description: "Hackers stole the records of 40,000 Acme customers.",
};
const MALWARE = {
  title: "Glowworm malware spreads through fake invoices",
  description: "A phishing campaign installs the Glowworm backdoor.",
};

test("the default sources are seeded once, and a deleted one stays away", async () => {
  const url = await startLocalServer((request, response) =>
    response.end(rss([request.url === "/wire" ? BREACH : MALWARE])),
  );
  const defaultFeeds = [
    { name: "Harbour Wire", url: `${url}/wire` },
    { name: "Lantern Labs", url: `${url}/labs`, blog: true },
  ];
  const room = await startNewsroom({ providers: { defaultFeeds } });
  await room.pollOnSchedule();
  expect(await room.feed()).toHaveLength(2);
  expect(await room.feed({}, null)).toMatchObject([{ sourceName: "Lantern Labs" }]);

  for (const { id } of (await room.admin("GET", "/sources")).items)
    await room.admin("DELETE", `/sources/${id}`);
  expect(await room.runJob("feeds")).toEqual({ status: "done", counts: { queued: 0 } });
  expect(await room.feed()).toHaveLength(2);
});

test("an unchanged feed writes no article, whether or not its server honours ETags", async () => {
  const room = await startNewsroom();
  const outlet = await room.addOutlet();
  outlet.answer = (_, response) => response.setHeader("etag", '"1"').end(rss([BREACH, MALWARE]));
  expect(await outlet.poll()).toMatchObject({ added: 2 });
  const before = await room.stored();

  room.advance(2 * HOUR_MS);
  expect(await outlet.poll()).toMatchObject({ items: 2, added: 0, updated: 0 });
  expect(outlet.requests.at(-1).headers["if-none-match"]).toBe('"1"');
  room.advance(2 * HOUR_MS);
  outlet.answer = (_, response) => response.writeHead(304).end();
  expect(await outlet.poll()).toMatchObject({ items: 2, added: 0, updated: 0 });
  expect(await room.stored()).toEqual(before);
  expect(await outlet.health()).toMatchObject({ stale: false });
});

test("a new source's backlog and old items match silently; fresh news pushes", async () => {
  const room = await startNewsroom();
  const alert = await room.follow("Acme");
  const outlet = await room.addOutlet();
  await outlet.publish(BREACH);
  await outlet.publish({ title: "Acme patched a router flaw", pubDate: "2026-11-02" });
  await room.runTasks();
  await outlet.publish({ ...BREACH, title: "Acme confirms large data breach" });
  await room.runTasks();
  const matches = await room.call("listAlertMatches", { alertId: alert.id }, room.reader);
  expect(matches.items).toHaveLength(2);
  expect(room.pushes).toEqual([]);

  await outlet.publish({ title: "Botnet malware hijacks Acme cameras" });
  await room.runTasks();
  expect(room.pushes).toHaveLength(1);
});

describe("an article that comes again", () => {
  test("under a corrected link and GUID keeps its id, and is not pushed twice", async () => {
    const room = await startNewsroom();
    await room.follow("Acme");
    const outlet = await room.addOutlet();
    await outlet.publish();
    await outlet.publish({ ...BREACH, title: "Acme confirms data braech", link: "/acme-braech" });
    await room.runTasks();
    const [{ id }] = await room.feed();

    room.advance(5 * MINUTE_MS);
    await outlet.publish({ ...BREACH, link: "/acme-breach" });
    await room.runTasks();
    expect(await room.stored()).toMatchObject([{ id, sourceUrl: `${outlet.url}/acme-breach` }]);
    expect(await room.search("braech")).toEqual([]);
    expect(room.pushes).toHaveLength(1);
  });

  test.each([
    ["its GUID", { ...MALWARE, guid: "7", link: "/other" }],
    ["its link", { ...MALWARE, guid: "8", link: "/acme/?utm_source=rss" }],
  ])("is known by %s, and a new date does not move it", async (_, edited) => {
    const room = await startNewsroom();
    const outlet = await room.addOutlet();
    await outlet.publish({ ...BREACH, guid: "7", link: "/acme" });
    room.advance(2 * DAY_MS);
    await outlet.publish({ ...edited, pubDate: "2027-01-09" });
    expect(await room.stored()).toMatchObject([
      { title: MALWARE.title, publishedAt: "2027-01-07T09:00:00.000Z" },
    ]);
  });

  test("in a second feed stays as the first feed gave it", async () => {
    const room = await startNewsroom();
    const link = "https://news.example.test/acme";
    await (await room.addOutlet()).publish({ ...BREACH, link }, { ...BREACH, link: "/mirror" });
    await (await room.addOutlet("Relay")).publish({ ...MALWARE, link });
    expect(await room.stored()).toMatchObject([{ title: BREACH.title, sourceUrl: link }]);
  });
});

test.each([
  [
    "a title and a date",
    { ...BREACH, link: "/1" },
    { ...MALWARE, title: BREACH.title, link: "/2" },
  ],
  ["a stock text", BREACH, { ...MALWARE, description: BREACH.description }],
  [
    "all but an id",
    { title: "CVE-2027-90001 Acme Router flaw", description: "Information published." },
    { title: "CVE-2027-90002 Acme Router flaw", description: "Information published." },
  ],
])("successive items that share %s are two articles", async (_, first, second) => {
  const outlet = await (await startNewsroom()).addOutlet();
  await outlet.publish(first);
  expect(await outlet.publish(second)).toMatchObject({ added: 1, updated: 0 });
});

test.each(["link", "guid"])("items of one feed that share a %s are two articles", async (field) => {
  const outlet = await (await startNewsroom()).addOutlet();
  const first = { ...BREACH, guid: "1", [field]: "/same" };
  await outlet.publish(first);
  const counts = await outlet.publish({ ...MALWARE, guid: "2", [field]: "/same" }, first);
  expect(counts).toMatchObject({ added: 1, updated: 0 });
});

test("a date in the future is clamped to first sight, and stays there", async () => {
  const room = await startNewsroom();
  const outlet = await room.addOutlet();
  const item = { ...BREACH, pubDate: "2027-01-07 19:00:00" };
  await outlet.publish(item);
  room.advance(HOUR_MS);
  await outlet.publish(item);
  expect(await room.feed()).toMatchObject([{ publishedAt: NOW, updatedAt: NOW }]);

  room.advance(DAY_MS);
  await outlet.publish({ ...item, description: "Hackers stole 50,000 records." });
  expect(await room.feed()).toMatchObject([
    { publishedAt: NOW, summary: "Hackers stole 50,000 records." },
  ]);
});

const LEAK = rss([{ ...BREACH, title: "Société’s leak", link: "/leak" }]);
const inWindows1252 = (xml) => Buffer.from(xml.replace("’", "\x92"), "latin1");

test.each([
  ["declared UTF-8", Buffer.from(`<?xml version="1.0" encoding="UTF-8"?>${LEAK}`), {}],
  [
    "declared windows-1252",
    inWindows1252(`<?xml version='1.0' encoding='windows-1252'?>${LEAK}`),
    {},
  ],
  ["a charset header", inWindows1252(LEAK), { "content-type": "text/xml; charset=ISO-8859-1" }],
  ["a byte-order mark", Buffer.from(`\ufeff${LEAK}`, "utf16le"), {}],
])("text arrives whole by %s, and an alert matches it", async (_, bytes, headers) => {
  const room = await startNewsroom();
  const alert = await room.follow("Société");
  const outlet = await room.addOutlet();
  outlet.answer = (_, response) => response.writeHead(200, headers).end(bytes);
  await room.pollOnSchedule();
  expect(await room.feed()).toMatchObject([{ title: "Société’s leak" }]);
  const matches = await room.call("listAlertMatches", { alertId: alert.id }, room.reader);
  expect(matches.items).toHaveLength(1);
});

test("an article's severity follows a CVE that is scored and exploited after it", async () => {
  const room = await startNewsroom();
  const outlet = await room.addOutlet();
  await outlet.publish({ title: "Acme patches router vulnerability CVE-2027-90001" });
  expect((await room.feed())[0].severity).not.toBe("critical");

  room.advance(DAY_MS);
  await addCve(room, { id: "CVE-2027-90001", score: 9.8, kev: true });
  expect((await room.runJob("articleSeverity")).counts).toEqual({ reviewed: 1, changed: 1 });
  const rated = [{ severity: "critical", updatedAt: "2027-01-08T12:00:00.000Z" }];
  expect(await room.feed()).toMatchObject(rated);
  expect(await room.search("router")).toMatchObject(rated);
  expect((await room.runJob("articleSeverity")).counts).toEqual({ reviewed: 1, changed: 0 });
});
