import { gzipSync } from "node:zlib";
import { newsFreshness } from "@dawnwatch/functions/news/source-health";
import { FEED_LIMITS } from "@dawnwatch/functions/news/sources/download-feed";
import { pollWhenDue } from "@dawnwatch/functions/news/sources/poll-source";
import { HOUR_MS, MINUTE_MS } from "@dawnwatch/shared/time";
import { range } from "es-toolkit";
import { WriteBatch } from "firebase-admin/firestore";
import { afterEach, expect, test, vi } from "vitest";
import { NOW } from "../support/backend";
import { buildRss, startNewsBackend } from "../support/news-backend";

const ITEMS = [{ title: "Acme confirms data breach" }, { title: "Glowworm malware spreads" }];
const XML = buildRss(ITEMS);

afterEach(() => vi.restoreAllMocks());

let timeoutController;
/** Sends no response and fires the download's timeout at once, so that the test does not wait. */
const simulateHang = () => timeoutController.abort(new DOMException("Timed out", "TimeoutError"));

test.each([
  ["a hang", simulateHang, "No complete reply within 20 s"],
  [
    "a connection reset mid-body",
    (_, response) => response.write(XML.slice(0, -40), () => response.destroy()),
    "The connection failed",
  ],
  ["403", (_, response) => response.writeHead(403).end(), "answered 403 Forbidden"],
  ["503", (_, response) => response.writeHead(503).end(), "answered 503 Service Unavailable"],
  [
    "a web page",
    (_, response) => response.end("<!DOCTYPE html><html><title>Just a moment</title></html>"),
    "a web page, not an RSS or Atom feed",
  ],
  ["truncated XML", (_, response) => response.end(XML.slice(0, -40)), "malformed or truncated"],
  [
    "a redirect loop",
    (_, response) => response.writeHead(302, { location: "/" }).end(),
    "redirect count exceeded",
  ],
  [
    "a body that decompresses past the limit",
    (_, response) =>
      response
        .setHeader("content-encoding", "gzip")
        .end(gzipSync(XML.padEnd(FEED_LIMITS.maxBytes + 1))),
    "larger than 10 MB",
  ],
])(
  "%s is recorded, affects no other source, and the next poll recovers",
  async (_, fault, expectedError) => {
    const backend = await startNewsBackend();
    const [faulty, healthy] = [
      await backend.addSource("Faulty"),
      await backend.addSource("Healthy"),
    ];
    timeoutController = new AbortController();
    vi.spyOn(AbortSignal, "timeout").mockReturnValueOnce(timeoutController.signal);
    faulty.handler = fault;
    healthy.items = [{ title: "Initech patches a router flaw" }];
    await backend.runScheduledPolls();
    expect(await backend.readArticles()).toMatchObject([{ sourceName: "Healthy" }]);
    expect(await faulty.getHealth()).toMatchObject({
      enabled: true,
      lastSuccessAt: null,
      lastErrorAt: NOW,
      lastError: expect.stringContaining(expectedError),
    });

    faulty.handler = (_, response) => response.end(XML);
    backend.advance(5 * MINUTE_MS);
    await backend.runScheduledPolls();
    expect(await backend.readArticles()).toHaveLength(3);
    expect(await faulty.getHealth()).toMatchObject({ errorCount: 0, stale: false });
  },
);

test("Retry-After defers both scheduled and manual polls", async () => {
  const backend = await startNewsBackend({ now: new Date().toISOString() });
  const source = await backend.addSource();
  source.handler = (_, response) => response.writeHead(429, { "retry-after": "1800" }).end();
  await backend.runScheduledPolls();

  source.handler = (_, response) => response.end(XML);
  backend.advance(25 * MINUTE_MS);
  await backend.runScheduledPolls();
  const refused = await backend.requestAdmin("POST", `/sources/${source.id}/poll`);
  expect(refused.body.error.message).toContain("asked us to wait until");
  expect(source.requests).toHaveLength(1);

  backend.advance(10 * MINUTE_MS);
  await backend.runScheduledPolls();
  expect(await backend.readArticles()).toHaveLength(2);
});

test("a new URL is polled despite the old URL's Retry-After", async () => {
  const backend = await startNewsBackend({ now: new Date().toISOString() });
  const source = await backend.addSource();
  source.handler = ({ url }, response) =>
    response.writeHead(url === "/new" ? 200 : 429, { "retry-after": "1800" }).end(XML);
  await backend.runScheduledPolls();
  await backend.callAdmin("PATCH", `/sources/${source.id}`, { url: `${source.url}/new` });
  await backend.runScheduledPolls();
  expect(await backend.readArticles()).toHaveLength(2);
});

test("a failing source backs off exponentially, up to an hour", async () => {
  const backend = await startNewsBackend();
  const source = await backend.addSource();
  const requestMinutes = [];
  for (const minute of range(0, 200, 5)) {
    source.handler = (_, response) => {
      requestMinutes.push(minute);
      response.writeHead(404).end();
    };
    await pollWhenDue(backend.ctx, { sourceId: source.id });
    backend.advance(5 * MINUTE_MS);
  }
  expect(requestMinutes).toEqual([0, 5, 15, 35, 75, 135, 195]);
});

test("a source with no successful poll for an hour is reported as stale", async () => {
  const backend = await startNewsBackend();
  const source = await backend.addSource();
  await source.publishItems(...ITEMS);
  source.handler = (_, response) => response.writeHead(404).end();
  backend.advance(HOUR_MS + 1);
  await backend.runScheduledPolls();
  expect(await source.getHealth()).toMatchObject({ stale: true, lastSuccessAt: NOW });
  expect(await newsFreshness(backend.ctx)).toEqual({
    newsCheckedAt: NOW,
    sourceCount: 1,
    staleSourceCount: 1,
  });
});

test.each([
  ["an error served as an empty feed", buildRss([]), 'The feed "News" contains no items'],
  ["a renamed field", XML.replaceAll("link>", "url>"), "it has no http or https link"],
])("%s records a warning and makes the source stale until it recovers", async (_, xml, warning) => {
  const backend = await startNewsBackend();
  const source = await backend.addSource();
  source.handler = (_, response) => response.end(xml);
  backend.advance(2 * HOUR_MS);
  await source.pollFeed();
  const { stale, warnings } = await source.getHealth();
  expect([stale, warnings[0]]).toEqual([true, expect.stringContaining(warning)]);

  source.handler = (_, response) => response.end(XML);
  expect(await source.pollFeed()).toMatchObject({ added: 2 });
  expect(await source.getHealth()).toMatchObject({ stale: false, warnings: [] });
});

test("a concurrent poll of the same source sends no request", async () => {
  const backend = await startNewsBackend();
  const source = await backend.addSource();
  const pollSource = () => pollWhenDue(backend.ctx, { sourceId: source.id });
  source.handler = (_, response) => pollSource().then(() => response.end(XML));
  await pollSource();
  expect(source.requests).toHaveLength(1);
  expect(await backend.readArticles()).toHaveLength(2);
});

test("a run killed halfway is finished by the next, with no loss or duplicate", async () => {
  const backend = await startNewsBackend();
  const alert = await backend.createPushAlert("Firm0");
  const source = await backend.addSource();
  source.items = range(25).map((index) => ({ title: `Firm${index} confirms data breach` }));
  const { commit } = WriteBatch.prototype;
  // Every commit after the first batch of articles hangs, as if the process had been killed.
  await new Promise((onKilled) => {
    vi.spyOn(WriteBatch.prototype, "commit").mockImplementation(async function () {
      return (await backend.readArticles()).length > 0
        ? new Promise(() => onKilled())
        : commit.call(this);
    });
    void pollWhenDue({ ...backend.ctx }, { sourceId: source.id });
  });
  vi.restoreAllMocks();
  expect(await backend.readArticles()).toHaveLength(20);

  backend.advance(5 * MINUTE_MS);
  await backend.runJob("sweep");
  await backend.runScheduledPolls();
  const getTitles = (articles) => articles.map(({ title }) => title).sort();
  expect(getTitles(await backend.readArticles())).toEqual(getTitles(source.items));
  expect(await backend.listMatches(alert)).toHaveLength(1);
});
