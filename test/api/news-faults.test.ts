import { gzipSync } from "node:zlib";
import { newsFreshness } from "@dawnwatch/functions/news/source-health";
import { FEED_LIMITS } from "@dawnwatch/functions/news/sources/download-feed";
import { pollWhenDue } from "@dawnwatch/functions/news/sources/poll-source";
import { HOUR_MS, MINUTE_MS } from "@dawnwatch/shared/time";
import { range } from "es-toolkit";
import { WriteBatch } from "firebase-admin/firestore";
import { afterEach, expect, test, vi } from "vitest";
import { NOW } from "../support/backend";
import { rss, startNewsroom } from "../support/newsroom";

const ITEMS = [{ title: "Acme confirms data breach" }, { title: "Glowworm malware spreads" }];
const XML = rss(ITEMS);

afterEach(() => vi.restoreAllMocks());

/** The server that hangs ends the time limit itself, so that the test need not wait it out. */
let deadline;
const hang = () => deadline.abort(new DOMException("Timed out", "TimeoutError"));

test.each([
  ["a hang", hang, "No complete reply within 20 s"],
  [
    "a reset in the body",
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
  ["XML that stops short", (_, response) => response.end(XML.slice(0, -40)), "broken or cut short"],
  [
    "a redirect loop",
    (_, response) => response.writeHead(302, { location: "/" }).end(),
    "redirect count exceeded",
  ],
  [
    "a body that unpacks past the limit",
    (_, response) =>
      response
        .setHeader("content-encoding", "gzip")
        .end(gzipSync(XML.padEnd(FEED_LIMITS.maxBytes + 1))),
    "larger than 10 MB",
  ],
])(
  "%s costs only that poll of that source, and is named in its health",
  async (_, fault, cause) => {
    const room = await startNewsroom();
    const [broken, sound] = [await room.addOutlet("Broken"), await room.addOutlet("Sound")];
    deadline = new AbortController();
    vi.spyOn(AbortSignal, "timeout").mockReturnValueOnce(deadline.signal);
    broken.answer = fault;
    sound.items = [{ title: "Initech patches a router flaw" }];
    await room.pollOnSchedule();
    expect(await room.stored()).toMatchObject([{ sourceName: "Sound" }]);
    expect(await broken.health()).toMatchObject({
      enabled: true,
      lastSuccessAt: null,
      lastErrorAt: NOW,
      lastError: expect.stringContaining(cause),
    });

    broken.answer = (_, response) => response.end(XML);
    room.advance(5 * MINUTE_MS);
    await room.pollOnSchedule();
    expect(await room.stored()).toHaveLength(3);
    expect(await broken.health()).toMatchObject({ errorCount: 0, stale: false });
  },
);

test("Retry-After holds back the schedule and the operator alike", async () => {
  const room = await startNewsroom({ now: new Date().toISOString() });
  const outlet = await room.addOutlet();
  outlet.answer = (_, response) => response.writeHead(429, { "retry-after": "1800" }).end();
  await room.pollOnSchedule();

  outlet.answer = (_, response) => response.end(XML);
  room.advance(25 * MINUTE_MS);
  await room.pollOnSchedule();
  const refused = await room.ask("POST", `/sources/${outlet.id}/poll`);
  expect(refused.body.error.message).toContain("asked us to wait until");
  expect(outlet.requests).toHaveLength(1);

  room.advance(10 * MINUTE_MS);
  await room.pollOnSchedule();
  expect(await room.stored()).toHaveLength(2);
});

test("a failing source is asked less often, up to hourly, and is reported as stale", async () => {
  const room = await startNewsroom();
  const outlet = await room.addOutlet();
  await outlet.publish(...ITEMS);
  const askedAt = [];
  for (const minute of range(0, 200, 5)) {
    outlet.answer = (_, response) => {
      askedAt.push(minute);
      response.writeHead(404).end();
    };
    await pollWhenDue(room.ctx, { sourceId: outlet.id });
    room.advance(5 * MINUTE_MS);
  }
  expect(askedAt).toEqual([0, 5, 15, 35, 75, 135, 195]);
  expect(await outlet.health()).toMatchObject({ stale: true, errorCount: 7, lastSuccessAt: NOW });
  expect(await newsFreshness(room.ctx)).toEqual({
    newsCheckedAt: NOW,
    sourceCount: 1,
    staleSourceCount: 1,
  });

  outlet.answer = (_, response) => response.end(XML);
  await outlet.poll();
  expect(await outlet.health()).toMatchObject({ stale: false, waitingUntil: null });
});

test.each([
  ["an error served as an empty feed", rss([]), 'The feed "News" holds no items'],
  ["a renamed field", XML.replaceAll("link>", "url>"), "it has no http or https link"],
])("%s is named in the health, and the source goes stale", async (_, xml, warning) => {
  const room = await startNewsroom();
  const outlet = await room.addOutlet();
  outlet.answer = (_, response) => response.end(xml);
  room.advance(2 * HOUR_MS);
  await outlet.poll();
  const { stale, warnings } = await outlet.health();
  expect([stale, warnings[0]]).toEqual([true, expect.stringContaining(warning)]);

  outlet.answer = (_, response) => response.end(XML);
  expect(await outlet.poll()).toMatchObject({ added: 2 });
  expect(await outlet.health()).toMatchObject({ stale: false, warnings: [] });
});

test("a second run of a source that is being polled does nothing", async () => {
  const room = await startNewsroom();
  const outlet = await room.addOutlet();
  const run = () => pollWhenDue(room.ctx, { sourceId: outlet.id });
  outlet.answer = (_, response) => run().then(() => response.end(XML));
  await run();
  expect(outlet.requests).toHaveLength(1);
  expect(await room.stored()).toHaveLength(2);
});

test("a run killed halfway is finished by the next, with nothing lost or doubled", async () => {
  const room = await startNewsroom();
  const alert = await room.follow("Firm0");
  const outlet = await room.addOutlet();
  outlet.items = range(25).map((n) => ({ title: `Firm${n} confirms data breach` }));
  const { commit } = WriteBatch.prototype;
  await new Promise((killed) => {
    vi.spyOn(WriteBatch.prototype, "commit").mockImplementation(async function () {
      return (await room.stored()).length > 0 ? new Promise(() => killed()) : commit.call(this);
    });
    void pollWhenDue({ ...room.ctx }, { sourceId: outlet.id });
  });
  vi.restoreAllMocks();
  expect(await room.stored()).toHaveLength(20);

  room.advance(5 * MINUTE_MS);
  await room.runJob("sweep");
  await room.pollOnSchedule();
  const titles = (articles) => articles.map(({ title }) => title).sort();
  expect(titles(await room.stored())).toEqual(titles(outlet.items));
  const matches = await room.call("listAlertMatches", { alertId: alert.id }, room.reader);
  expect(matches.items).toHaveLength(1);
});
