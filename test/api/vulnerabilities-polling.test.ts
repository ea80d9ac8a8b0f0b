import { matchMarks } from "@dawnwatch/functions/content/match-marks";
import { readAll } from "@dawnwatch/functions/platform/collections";
import { reserveRequestSlot } from "@dawnwatch/functions/vulnerabilities/provider-requests";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@dawnwatch/shared/time";
import { range } from "es-toolkit";
import { describe, expect, test } from "vitest";
import { startBackend } from "../support/backend";
import { getIds, startCveBackend } from "../support/cve-providers";
import { createCveIds, createKevEntry, createKevFile } from "../support/cves";

const [ID, OTHER_ID, THIRD_ID] = createCveIds(3);

async function readUpdateTimes({ ctx }, collectionNames) {
  const snapshots = await Promise.all(collectionNames.map((name) => ctx.db.collection(name).get()));
  return snapshots.flatMap(({ docs }) => docs.map((doc) => [doc.ref.path, doc.updateTime]));
}

/** Makes NVD return at most `pageSize` records a page, and calls `onPage` after building each. */
function limitNvdPageSize(backend, pageSize, onPage) {
  backend.handlers.nvd = (response, body) => {
    const page = JSON.parse(body);
    onPage?.(page);
    response.end(
      JSON.stringify({ ...page, vulnerabilities: page.vulnerabilities.slice(0, pageSize) }),
    );
  };
}

describe("an unchanged poll", () => {
  const JOB_NAMES = ["epss", "nvd", "kev", "euvd"];
  const CONTENT_COLLECTIONS = ["cves", "cveSearch", "matchMarks", "epssShards"];
  const DATA = {
    // Inside the overlap of the next window, so that the next poll receives it again.
    nvd: [{ id: ID, vendor: "Acme", score: 9.8, published: "2027-01-07T11:50:00Z" }],
    kev: [{ id: ID }],
    euvd: [{ id: ID }],
    epss: { [ID]: 0.42 },
  };

  test.each(JOB_NAMES)("of %s writes no item, even if the server ignores ETags", async (name) => {
    const backend = await startCveBackend(DATA);
    backend.handlers[name] = (response, body) => response.end(body);
    await backend.runJobs(...JOB_NAMES);
    const expected = await readUpdateTimes(backend, CONTENT_COLLECTIONS);
    backend.advance(2 * HOUR_MS);
    await backend.runJobs(name);
    expect(await readUpdateTimes(backend, CONTENT_COLLECTIONS)).toEqual(expected);
  });

  test.each(["kev", "euvd", "epss"])("of %s is a conditional request", async (name) => {
    const backend = await startCveBackend(DATA);
    await backend.runJobs(name, name);
    expect(backend.requests[name][1].headers).toHaveProperty("if-none-match");
  });
});

describe("NVD", () => {
  const FIVE_IDS = createCveIds(5);
  const createFiveRecords = () => FIVE_IDS.map((id) => ({ id }));

  test("a poll reads every page", async () => {
    const backend = await startCveBackend({ nvd: createFiveRecords() });
    limitNvdPageSize(backend, 2);
    await backend.runJobs("nvd");
    expect(getIds(await backend.readStoredCves())).toEqual(FIVE_IDS);
  });

  test("a record that leaves the window during paging causes no other to be skipped", async () => {
    const backend = await startCveBackend({ nvd: createFiveRecords() });
    limitNvdPageSize(backend, 2, () => (backend.data.nvd = createFiveRecords().slice(1)));
    await backend.runJobs("nvd");
    expect(getIds(await backend.readStoredCves())).toEqual(FIVE_IDS);
  });

  test("a poll that reaches its deadline continues in a task", async () => {
    const backend = await startCveBackend({ nvd: createFiveRecords() });
    limitNvdPageSize(backend, 2, () => backend.advance(5 * MINUTE_MS));
    await backend.runJobs("nvd");
    expect(await backend.readStoredCves()).toHaveLength(2);
    limitNvdPageSize(backend, 2);
    await backend.runTasks();
    expect(getIds(await backend.readStoredCves())).toEqual(FIVE_IDS);
  });

  test("a poll after 300 days catches up in windows that NVD accepts", async () => {
    const backend = await startCveBackend();
    await backend.runJobs("nvd");
    backend.data.nvd = [
      { id: ID, published: "2027-02-01T00:00:00Z" },
      { id: OTHER_ID, published: "2027-10-01T00:00:00Z" },
    ];
    backend.advance(300 * DAY_MS);
    await backend.runJobs("nvd");
    expect(getIds(await backend.readStoredCves())).toEqual([ID, OTHER_ID]);
  });

  test("an invalid record is skipped, and requested by id until it is valid", async () => {
    const backend = await startCveBackend({ nvd: [{ id: ID }, { id: OTHER_ID, score: 11 }] });
    expect(await backend.runJob("nvd")).toMatchObject({ counts: { added: 1, skipped: 1 } });
    backend.data.nvd[1].score = 10;
    await backend.runJobs("nvd");
    expect(getIds(await backend.readStoredCves())).toEqual([ID, OTHER_ID]);
  });

  test("the record of an exploited CVE of any age is fetched by id", async () => {
    const backend = await startCveBackend({
      nvd: [{ id: ID, score: 9.8, published: "2010-03-01T00:00:00Z" }],
      kev: [{ id: ID }],
    });
    await backend.runJobs("kev");
    await backend.runTasks();
    expect(await backend.getCve(ID)).toMatchObject({ record: "published", cvssScore: 9.8 });
  });

  test("more than 100 exploited CVEs are fetched in several requests", async () => {
    const ids = createCveIds(101);
    const backend = await startCveBackend({ kev: ids.map((id) => ({ id })) });
    await backend.runJobs("kev", "nvd");
    const requestedIds = backend.requests.nvd.flatMap(
      ({ query }) => query.cveIds?.split(",") ?? [],
    );
    expect(requestedIds.sort()).toEqual(ids);
  });

  test("the API key is sent as a header", async () => {
    const backend = await startCveBackend({}, { nvdApiKey: "test-key" });
    await backend.runJobs("nvd");
    expect(backend.requests.nvd[0].headers.apikey).toBe("test-key");
  });

  test("concurrent requests receive slots one pause apart", async () => {
    const { ctx } = startBackend();
    const delays = await Promise.all(range(3).map(() => reserveRequestSlot(ctx, "nvd", 6000)));
    expect(delays.sort((a, b) => a - b)).toEqual([0, 6000, 12_000]);
  });
});

describe("the NVD backfill", () => {
  const RECORDS = [
    { id: ID, published: "2026-12-20T00:00:00Z" },
    { id: OTHER_ID, published: "2022-01-20T00:00:00Z" },
    { id: THIRD_ID, published: "2020-01-01T00:00:00Z" },
  ];

  async function runBackfill() {
    const backend = await startCveBackend({ nvd: RECORDS });
    await backend.runJobs("nvd");
    await backend.runTasks();
    return backend;
  }

  test("covers five years", async () => {
    const backend = await runBackfill();
    expect(getIds(await backend.readStoredCves())).toEqual([ID, OTHER_ID]);
  });

  test("requests contiguous windows, newest first", async () => {
    const queries = (await runBackfill()).requests.nvd.map(({ query }) => query);
    expect(queries.slice(1).map((query) => query.pubEndDate)).toEqual(
      queries.slice(0, -1).map((query) => query.pubStartDate),
    );
  });

  test("is not queued again once complete", async () => {
    const backend = await runBackfill();
    await backend.runJobs("nvd");
    expect(backend.queued).toEqual([]);
  });

  test("is resumed by the next poll after its task failed", async () => {
    const backend = await startCveBackend({ nvd: RECORDS });
    backend.handlers.nvd = (response, body) =>
      body.includes(OTHER_ID) ? response.writeHead(503).end() : response.end(body);
    await backend.runJobs("nvd");
    await expect(backend.runTasks()).rejects.toThrow("503");
    delete backend.handlers.nvd;
    await backend.runJobs("nvd");
    await backend.runTasks();
    expect(getIds(await backend.readStoredCves())).toEqual([ID, OTHER_ID]);
  });
});

describe.each([
  ["kev", "kev"],
  ["euvd", "enisaExploited"],
])("the %s catalog", (name, flag) => {
  const IDS = createCveIds(25);

  async function loadCatalog() {
    const backend = await startCveBackend({ [name]: IDS.map((id) => ({ id })) });
    await backend.runJobs(name);
    return backend;
  }

  async function readFlaggedIds(backend) {
    return getIds((await backend.readStoredCves()).filter((cve) => cve[flag]));
  }

  test("notifies of a later addition, but not of its first load", async () => {
    const backend = await loadCatalog();
    backend.data[name].push({ id: "CVE-2010-90002" });
    await backend.runJobs(name);
    const marks = await readAll(matchMarks(backend.ctx));
    expect(marks.filter((mark) => !mark.silent)).toMatchObject([
      { itemId: "CVE-2010-90002", newlyExploited: true },
    ]);
  });

  test("clears the flag of a withdrawn entry", async () => {
    const backend = await loadCatalog();
    backend.data.nvd = [{ id: ID }];
    backend.data[name].shift();
    await backend.runJobs("nvd", name);
    expect(await backend.getCve(ID)).toMatchObject({ [flag]: false, exploitedSince: null });
  });

  test.each([
    ["empty", 0],
    ["truncated", 4],
  ])("fails and clears no flag when it is %s", async (_, entryCount) => {
    const backend = await loadCatalog();
    backend.data[name].length = entryCount;
    expect(await backend.runJob(name)).toMatchObject({ status: "failed" });
    expect(await readFlaggedIds(backend)).toEqual(IDS);
  });

  test("keeps the flag of an entry that became invalid", async () => {
    const backend = await loadCatalog();
    backend.handlers[name] = (response, body) => response.end(body.replace("2027-01-07", "soon"));
    expect(await backend.runJob(name)).toMatchObject({ counts: { skipped: 1 } });
    expect(await readFlaggedIds(backend)).toEqual(IDS);
  });
});

describe("KEV", () => {
  function serveKevFile(backend, ids, fields) {
    const entries = ids.map((id) => createKevEntry({ id }));
    backend.handlers.kev = (response) => response.end(createKevFile(entries, fields));
  }

  test.each([
    ["with fewer entries than its count", { count: 2 }],
    ["older than the last one", { dateReleased: "2027-01-05T18:00:00Z" }],
  ])("a file %s clears no flag", async (_, fields) => {
    const backend = await startCveBackend();
    serveKevFile(backend, [ID, OTHER_ID], { dateReleased: "2027-01-06T18:00:00Z" });
    await backend.runJobs("kev");
    serveKevFile(backend, [ID], fields);
    await backend.runJob("kev");
    expect(await backend.getCve(OTHER_ID)).toMatchObject({ kev: true });
  });

  test("ransomware use that becomes known is stored", async () => {
    const backend = await startCveBackend({ kev: [{ id: ID }] });
    await backend.runJobs("kev");
    backend.data.kev = [{ id: ID, ransomware: true }];
    await backend.runJobs("kev");
    expect(await backend.getCve(ID)).toMatchObject({ kevRansomware: true });
  });
});

describe("EPSS", () => {
  async function loadScore(score) {
    const backend = await startCveBackend({ nvd: [{ id: ID }], epss: { [ID]: score } });
    await backend.runJobs("nvd", "epss");
    return backend;
  }

  async function pollScores(backend, epss, epssDate = "2027-01-08") {
    backend.advance(DAY_MS);
    Object.assign(backend.data, { epss, epssDate });
    await backend.runJobs("epss");
  }

  test("a change that is not displayed rewrites no CVE", async () => {
    const backend = await loadScore([0.421, 0.97]);
    const expected = await readUpdateTimes(backend, ["cves", "cveSearch"]);
    await pollScores(backend, { [ID]: [0.429, 0.98] });
    expect(await readUpdateTimes(backend, ["cves", "cveSearch"])).toEqual(expected);
  });

  test("the detail has the newest file's exact score, percentile and date", async () => {
    const backend = await loadScore([0.421, 0.97]);
    await pollScores(backend, { [ID]: [0.429, 0.98] });
    expect(await backend.getCve(ID)).toMatchObject({
      epss: 0.429,
      epssPercentile: 0.98,
      epssDate: "2027-01-08",
    });
  });

  test.each([
    [0.09991, 0.10001, true],
    [0.10001, 0.09991, false],
  ])("a change from %d to %d updates the tag in lists", async (before, after, likelyExploited) => {
    const backend = await loadScore(before);
    await pollScores(backend, { [ID]: after });
    expect(await backend.listCves()).toMatchObject([{ epss: after, likelyExploited }]);
  });

  test.each([
    ["an older file", { [ID]: 0.01 }, "2027-01-06"],
    ["a file without the CVE", { [OTHER_ID]: 0.01 }, "2027-01-08"],
  ])("%s keeps the stored score and its date", async (_, scores, date) => {
    const backend = await loadScore(0.42);
    await pollScores(backend, scores, date);
    expect(await backend.getCve(ID)).toMatchObject({ epss: 0.42, epssDate: "2027-01-07" });
  });

  test("a redirect to the file is followed", async () => {
    const backend = await loadScore(0.42);
    backend.handlers.epss = (response, body, url) =>
      url.pathname === "/epss"
        ? response.writeHead(301, { location: "/epss/moved.csv.gz" }).end()
        : response.end(body);
    await pollScores(backend, { [ID]: 0.6 });
    expect(await backend.getCve(ID)).toMatchObject({ epss: 0.6, epssDate: "2027-01-08" });
  });
});
