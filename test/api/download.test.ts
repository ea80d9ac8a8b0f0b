import { text } from "node:stream/consumers";
import { setFlagsFromString } from "node:v8";
import { runInNewContext } from "node:vm";
import { download } from "@dawnwatch/functions/platform/download";
import { DAY_MS, HOUR_MS } from "@dawnwatch/shared/time";
import { expect, test } from "vitest";
import { startLocalServer } from "../support/local-server";

const LIMITS = { timeoutMs: 20_000, maxBytes: 1000, retries: 2 };

test("follows a redirect, names itself, and asks conditionally the next time", async () => {
  const lastModified = "Thu, 07 Jan 2027 09:00:00 GMT";
  const url = await startLocalServer(({ url: path, headers }, response) => {
    if (path === "/") return response.writeHead(301, { location: "/moved" }).end();
    const unchanged =
      headers["if-none-match"] === '"1"' && headers["if-modified-since"] === lastModified;
    response.writeHead(unchanged ? 304 : 200, { etag: '"1"', "last-modified": lastModified });
    response.end(`${headers["user-agent"]} ${"if-none-match" in headers}`);
  });
  const first = await download(url, LIMITS);
  expect(first.url).toBe(`${url}/moved`);
  expect(await text(first.body)).toMatch(/^Dawnwatch\/.* false$/);
  expect(await download(url, { ...LIMITS, validators: first.validators })).toBeNull();
});

test("tries again after a passing failure, but not after a refusal", async () => {
  const statuses = [503, 429, 200, 403, 200];
  const url = await startLocalServer((_, response) =>
    response.writeHead(statuses.shift(), { "retry-after": "0", message: "Bad key" }).end("ok"),
  );
  expect(await text((await download(url, LIMITS)).body)).toBe("ok");
  await expect(download(url, LIMITS)).rejects.toThrow("The server answered 403 Bad key");
  expect(statuses).toEqual([200]);
});

test.each([
  ["seconds", "3600", HOUR_MS],
  ["a date", new Date(Date.now() + HOUR_MS).toUTCString(), HOUR_MS],
  ["years, which counts as a day", "9".repeat(20), DAY_MS],
])("a long Retry-After in %s ends the download and is passed on", async (_, header, waitMs) => {
  let requests = 0;
  const url = await startLocalServer((_, response) => {
    requests++;
    response.writeHead(429, { "retry-after": header }).end();
  });
  const error = await download(url, LIMITS).catch((thrown) => thrown);
  expect(error.message).toBe("The server answered 429 Too Many Requests");
  expect(Math.round((error.retryAt - Date.now()) / HOUR_MS)).toBe(waitMs / HOUR_MS);
  expect(requests).toBe(1);
});

test("a body that stalls runs into the time limit, also after a garbage collection", async () => {
  setFlagsFromString("--expose-gc");
  const collectGarbage = runInNewContext("gc");
  const url = await startLocalServer((_, response) => response.write("The start"));
  const reading = download(url, { ...LIMITS, timeoutMs: 500 }).then(({ body }) => {
    setImmediate(collectGarbage);
    return text(body);
  });
  await expect(reading).rejects.toThrow("No complete reply within 0.5 s");
});

test("a body past the size limit is refused before its end", async () => {
  const url = await startLocalServer((_, response) => response.write("x".repeat(1001)));
  await expect(text((await download(url, LIMITS)).body)).rejects.toThrow("larger than 0.001 MB");
});
