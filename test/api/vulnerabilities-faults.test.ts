import { gunzipSync, gzipSync } from "node:zlib";
import { staleProviders } from "@dawnwatch/functions/vulnerabilities/provider-health";
import { HOUR_MS, MINUTE_MS } from "@dawnwatch/shared/time";
import { noop } from "es-toolkit";
import { afterEach, describe, expect, test, vi } from "vitest";
import { getIds, startCveBackend } from "../support/cve-providers";
import { addCves, createCveIds } from "../support/cves";

const [STORED_ID, NEW_ID] = createCveIds(2);
const OVERSIZED_BODY = gzipSync(Buffer.alloc(20_000_001, " "));

/** How to add CVEs to each provider, tell that one was ingested, and rename a required field. */
const PROVIDERS = {
  nvd: {
    publish: ({ data, ctx }, ids) =>
      data.nvd.push(...ids.map((id) => ({ id, published: ctx.contentNow() }))),
    isIngested: (cve) => cve.record === "published",
    renameField: (body) => body.replaceAll('"published"', '"datePublished"'),
  },
  kev: {
    publish: ({ data }, ids) => data.kev.push(...ids.map((id) => ({ id }))),
    isIngested: (cve) => cve.kev,
    renameField: (body) => body.replaceAll('"cveID"', '"cve"'),
  },
  euvd: {
    publish: ({ data }, ids) => data.euvd.push(...ids.map((id) => ({ id }))),
    isIngested: (cve) => cve.enisaExploited,
    renameField: (body) => body.replaceAll('"dateAdded"', '"added"'),
  },
  epss: {
    async publish(backend, ids) {
      await addCves(
        backend,
        ids.map((id) => ({ id })),
      );
      for (const id of ids) backend.data.epss[id] = 0.42;
    },
    isIngested: (cve) => cve.epss === 0.42,
    renameField: (body) => gzipSync(gunzipSync(body).toString().replace(",epss,", ",score,")),
  },
};

afterEach(() => vi.restoreAllMocks());

/** Never responds, and fires the download's timeout at once, so that the test does not wait for it. */
function createHangHandler() {
  let controller;
  vi.spyOn(AbortSignal, "timeout").mockImplementation(() => {
    controller = new AbortController();
    return controller.signal;
  });
  return () => controller.abort(new DOMException("Timed out", "TimeoutError"));
}

function sendOversizedBody(response) {
  response.setHeader("content-encoding", "gzip").end(OVERSIZED_BODY);
}

/** Runs a job until its first batch of CVEs is committed. Later batches hang, as in a dead process. */
async function runUntilKilled(backend, jobName) {
  const { db } = backend.ctx;
  const createBatch = db.batch.bind(db);
  let firstCommit;
  await new Promise((onKilled) => {
    vi.spyOn(db, "batch").mockImplementation(() => {
      const batch = createBatch();
      const commit = batch.commit.bind(batch);
      const set = vi.spyOn(batch, "set");
      batch.commit = () => {
        const writesCves = set.mock.calls.some(([ref]) => ref.parent.id === "cveSearch");
        if (!writesCves) return commit();
        if (!firstCommit) return (firstCommit = commit());
        onKilled();
        return new Promise(noop);
      };
      return batch;
    });
    void backend.runJob(jobName);
  });
  await firstCommit;
  vi.restoreAllMocks();
}

describe.each(Object.entries(PROVIDERS))("%s", (name, { publish, isIngested, renameField }) => {
  /** One CVE is ingested, and `newIds` are published since. */
  async function startWithPendingCves(newIds = [NEW_ID]) {
    const backend = await startCveBackend();
    await publish(backend, [STORED_ID]);
    await backend.runJobs(name);
    backend.advance(2 * HOUR_MS);
    await publish(backend, newIds);
    return backend;
  }

  async function readIngestedIds(backend) {
    return getIds((await backend.readStoredCves()).filter(isIngested));
  }

  async function expectRecoveryFrom(backend, faultHandler, expectedCause) {
    backend.handlers[name] = faultHandler;
    await backend.runJob(name);
    expect(await backend.readJobRecord(name)).toMatchObject({
      errorCount: 1,
      lastError: expect.stringMatching(expectedCause),
    });
    expect(await readIngestedIds(backend)).toEqual([STORED_ID]);

    backend.handlers[name] = undefined;
    backend.advance(2 * HOUR_MS);
    await backend.runJobs(name);
    expect(await readIngestedIds(backend)).toEqual([STORED_ID, NEW_ID]);
  }

  test.each([
    [
      "a connection reset in the body",
      (response, body) => response.write(body.slice(0, -10), () => response.destroy()),
      /connection failed/,
    ],
    ["status 403", (response) => response.writeHead(403).end(), /403 Forbidden/],
    ["status 429", (response) => response.writeHead(429, { "retry-after": "60" }).end(), /429/],
    ["status 503", (response) => response.writeHead(503).end(), /503 Service Unavailable/],
    [
      "a web page with status 200",
      (response) => response.end("<!DOCTYPE html><title>Maintenance</title>"),
      /not in the provider's format/,
    ],
    [
      "a redirect loop",
      (response, _, url) => response.writeHead(302, { location: url.href }).end(),
      /redirect count exceeded/,
    ],
    ["a body past the size limit", sendOversizedBody, /20 MB/],
    [
      "a renamed field",
      (response, body) => response.end(renameField(body)),
      /not in the provider's format \(.*(published|cveID|dateAdded|epss)/,
    ],
  ])("recovers from %s", async (_, faultHandler, expectedCause) => {
    await expectRecoveryFrom(await startWithPendingCves(), faultHandler, expectedCause);
  });

  test("recovers from a hang", async () => {
    await expectRecoveryFrom(await startWithPendingCves(), createHangHandler(), /within \d+ s/);
  });

  test("sends no request until Retry-After has elapsed", async () => {
    const backend = await startCveBackend();
    backend.handlers[name] = (response) => response.writeHead(429, { "retry-after": "1800" }).end();
    await backend.runJob(name);
    backend.advance(29 * MINUTE_MS);
    await backend.runJob(name);
    expect(backend.requests[name]).toHaveLength(1);
  });

  test("skips a run that starts during another", async () => {
    const backend = await startWithPendingCves();
    let secondOutcome;
    backend.handlers[name] = async (response, body) => {
      secondOutcome = await backend.runJob(name);
      response.end(body);
    };
    await backend.runJobs(name);
    expect(secondOutcome).toEqual({ status: "busy" });
    expect(await readIngestedIds(backend)).toEqual([STORED_ID, NEW_ID]);
  });

  test("completes a run that was killed halfway, writing only the remainder", async () => {
    const newIds = createCveIds(60, 91001);
    const backend = await startWithPendingCves(newIds);
    await runUntilKilled(backend, name);
    const remainingCount = newIds.length + 1 - (await readIngestedIds(backend)).length;
    expect(remainingCount).toSatisfy((count) => count > 0 && count < newIds.length);

    backend.advance(10 * MINUTE_MS);
    const { counts } = await backend.runJob(name);
    expect((counts.added ?? 0) + counts.updated).toBe(remainingCount);
    expect(await readIngestedIds(backend)).toEqual([STORED_ID, ...newIds]);
  });
});

test.each([
  ["status 403", 403, {}],
  ["status 503", 503, {}],
  ["status 429 with Retry-After: 0", 429, { "retry-after": "0" }],
])("NVD is retried within the run after %s", async (_, status, headers) => {
  const backend = await startCveBackend({ nvd: [{ id: NEW_ID }] });
  backend.handlers.nvd = (response) => {
    delete backend.handlers.nvd;
    response.writeHead(status, headers).end();
  };
  expect(await backend.runJob("nvd")).toMatchObject({ counts: { added: 1 } });
});

test("an NVD page past the size limit is requested again with fewer records", async () => {
  const backend = await startCveBackend({ nvd: [{ id: NEW_ID }] });
  backend.handlers.nvd = (response, body, url) =>
    Number(url.searchParams.get("resultsPerPage")) > 100
      ? sendOversizedBody(response)
      : response.end(body);
  expect(await backend.runJob("nvd")).toMatchObject({ counts: { added: 1 } });
});

test.each([
  ["nvd", "metrics"],
  ["kev", "knownRansomwareCampaignUse"],
])("%s fails if its optional field %s is renamed in every row", async (name, field) => {
  const backend = await startCveBackend({ [name]: createCveIds(20).map((id) => ({ id })) });
  backend.handlers[name] = (response, body) => response.end(body.replaceAll(field, "renamed"));
  expect(await backend.runJob(name)).toEqual({
    status: "failed",
    error: expect.stringContaining(field),
  });
});

test("only the failing provider is reported as stale", async () => {
  const backend = await startCveBackend({ kev: [{ id: NEW_ID }], euvd: [{ id: NEW_ID }] });
  backend.handlers.epss = (response) => response.writeHead(403).end();
  await Promise.all(Object.keys(PROVIDERS).map(backend.runJob));
  expect(await staleProviders(backend.ctx)).toEqual(["EPSS"]);
});
