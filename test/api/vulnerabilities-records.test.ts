import { DAY_MS, HOUR_MS } from "@dawnwatch/shared/time";
import { omit, range } from "es-toolkit";
import { describe, expect, test } from "vitest";
import { getIds, startCveBackend } from "../support/cve-providers";
import { createCpes, createMetric, createNvdRecord, ISSUER } from "../support/cves";

const ID = "CVE-2027-90001";
const OTHER_ID = "CVE-2027-90002";
const NO_FLAGS = { kev: false, euCatalog: false, zeroDay: false, likelyExploited: false };

/** Ingests one CVE from each source that has fields for it. NVD publishes it on 5 January. */
async function ingestCve({ nvd, kev, euvd, epss }) {
  const backend = await startCveBackend({
    nvd: [{ id: ID, published: "2027-01-05T17:00:00Z", ...nvd }],
    kev: [{ id: ID, ...kev }],
    euvd: [{ id: ID, ...euvd }],
    epss: { [ID]: epss },
  });
  const sources = Object.entries({ nvd, kev, euvd, epss }).filter(([, fields]) => fields);
  await backend.runJobs(...sources.map(([name]) => name));
  return backend;
}

function createLargeRecord(rowCount) {
  const distributorRows = range(rowCount - 1).map((index) => ({
    vendor: "Globex",
    product: `Distro${index}`,
    packageName: "url-tools",
    versions: [{ version: "0:1.2-3.el9", lessThan: "*", status: "unaffected" }],
  }));
  return {
    score: 7.5,
    affected: [
      { source: ISSUER, affectedData: [{ vendor: "Go standard library", product: "net/url" }] },
      { source: "psirt@globex.example", affectedData: distributorRows },
    ],
  };
}

describe("derived fields", () => {
  test.each([
    [
      "no CVSS metric gives no score and no severity",
      { nvd: {} },
      { cvssScore: null, severity: null, epss: null, publishedAt: "2027-01-05T17:00:00.000Z" },
    ],
    ["a score of 0.0 has no severity", { nvd: { score: 0 } }, { cvssScore: 0, severity: null }],
    [
      "a CVSS 2 record with vendor n/a takes its names from the CPE",
      {
        nvd: {
          vendor: "n/a",
          product: "n/a",
          metrics: { cvssMetricV2: [createMetric(4.4)] },
          configurations: createCpes("php:php"),
        },
      },
      { cvssScore: 4.4, severity: "medium", vendor: "PHP", product: "PHP" },
    ],
    [
      "a CVSS 4 record without CPEs takes the issuer's names",
      {
        nvd: { vendor: "go-acme", product: "mux", metrics: { cvssMetricV40: [createMetric(5.1)] } },
      },
      { cvssScore: 5.1, severity: "medium", vendor: "go-acme", product: "mux" },
    ],
    [
      "NVD's score is used although the issuer's comes first",
      { nvd: { metrics: { cvssMetricV31: [createMetric(9.9, ISSUER), createMetric(7.5)] } } },
      { cvssScore: 7.5, severity: "high", scoredBy: "NVD" },
    ],
    [
      "a record with 2,687 affected rows is named after the issuer's row",
      { nvd: createLargeRecord(2687) },
      { cvssScore: 7.5, severity: "high", vendor: "Go standard library", product: "net/url" },
    ],
    [
      "a KEV entry on the day before publication is a zero-day",
      { nvd: { score: 9.8 }, kev: { dateAdded: "2027-01-04" } },
      { severity: "critical", kev: true, zeroDay: true },
    ],
    [
      "a KEV entry on the UTC day of publication is a zero-day",
      { nvd: { score: 9.8, published: "2027-01-05T01:16:00Z" }, kev: { dateAdded: "2027-01-05" } },
      { severity: "critical", kev: true, zeroDay: true },
    ],
    [
      "a KEV entry on the day after publication is neither a zero-day nor likely exploited",
      { nvd: { score: 9.8 }, kev: { dateAdded: "2027-01-06" }, epss: 0.88269 },
      { kev: true, kevDateAdded: "2027-01-06", epss: 0.88269 },
    ],
    [
      "the earlier catalog decides whether a CVE is a zero-day",
      { nvd: { score: 9.8 }, kev: { dateAdded: "2027-01-07" }, euvd: { dateAdded: "2027-01-05" } },
      { kev: true, euCatalog: true, zeroDay: true, exploitedSince: "2027-01-05" },
    ],
    [
      "an entry in the EU's catalog alone suppresses the likely exploited tag",
      { nvd: { score: 9.8 }, euvd: {}, epss: 0.25048 },
      { enisaExploited: true, euCatalog: true, enisaId: "EUVD-2027-90001" },
    ],
    [
      "EUVD's copy of a KEV entry is not an entry of the EU's catalog",
      { nvd: {}, euvd: { sources: ["cisa_kev"] } },
      { enisaExploited: true, euCatalog: false },
    ],
    [
      "EUVD's older source name and date format are accepted",
      { nvd: {}, euvd: { sources: ["eu_kev"], dateAdded: "2027/01/06" } },
      { euCatalog: true, exploitedSince: "2027-01-06" },
    ],
    [
      "EPSS 0.10001 is likely exploited",
      { nvd: { score: 6.5 }, epss: 0.10001 },
      { severity: "medium", likelyExploited: true },
    ],
    ["EPSS 0.09991 is not likely exploited", { nvd: {}, epss: 0.09991 }, { epss: 0.09991 }],
    [
      "a CVSS 2 score of 10.0 labelled HIGH is critical",
      { nvd: { metrics: { cvssMetricV2: [{ ...createMetric(10), baseSeverity: "HIGH" }] } } },
      { cvssScore: 10, severity: "critical" },
    ],
    [
      "KEV's names are trimmed and replace the record's",
      { nvd: { vendor: "acme-inc" }, kev: { vendor: " Acme ", product: "Edge Router " } },
      { kev: true, vendor: "Acme", product: "Edge Router" },
    ],
    [
      "the detail has the fixed version, the required action and the due date",
      { nvd: { vendor: "Acme", fixedIn: "7.4.3" }, kev: { ransomware: true } },
      {
        kev: true,
        kevRansomware: true,
        fixedVersions: ["7.4.3"],
        kevRequiredAction: "Apply the vendor's update.",
        kevDueDate: "2027-01-28",
      },
    ],
  ])("%s", async (_, sources, expected) => {
    const backend = await ingestCve(sources);
    expect(await backend.getCve(ID)).toMatchObject({ ...NO_FLAGS, ...expected });
  });
});

describe("a record with thousands of affected rows", () => {
  test("has a small detail that counts every product", async () => {
    const backend = await ingestCve({ nvd: createLargeRecord(2687) });
    const cve = await backend.getCve(ID);
    expect(cve.affectedCount).toBe(2687);
    expect(JSON.stringify(cve).length).toBeLessThan(5000);
  });

  test("matches an alert on its last product", async () => {
    const backend = await startCveBackend({ nvd: [{ id: ID, ...createLargeRecord(500) }] });
    const user = await backend.addUser();
    const alert = await backend.call(
      "createAlert",
      { type: "term", value: "Distro498", push: false },
      user,
    );
    await backend.runJobs("nvd");
    await backend.runTasks();
    const { items } = await backend.call("listAlertMatches", { alertId: alert.id }, user);
    expect(items).toMatchObject([{ itemId: ID }]);
  });
});

describe("a rejected CVE", () => {
  async function ingestRejectedCve() {
    const backend = await ingestCve({ nvd: { vendor: "Acme", score: 9.8 }, epss: 0.42 });
    backend.advance(HOUR_MS);
    const { published } = backend.data.nvd[0];
    backend.data.nvd = [
      { id: ID, published, lastModified: backend.ctx.contentNow(), rejected: true },
    ];
    await backend.runJobs("nvd");
    return backend;
  }

  test("leaves the list", async () => {
    const backend = await ingestRejectedCve();
    expect(await backend.listCves()).toEqual([]);
  });

  test("leaves search", async () => {
    const backend = await ingestRejectedCve();
    const page = await backend.call(
      "search",
      { query: ID, scope: "cves" },
      await backend.addUser(),
    );
    expect(page.items).toEqual([]);
  });

  test("has a detail without the likely exploited tag", async () => {
    const backend = await ingestRejectedCve();
    expect(await backend.getCve(ID)).toMatchObject({ rejected: true, likelyExploited: false });
  });

  test("is not restored by an older copy of its record", async () => {
    const backend = await ingestRejectedCve();
    const response = await backend.request("admin", "/cves", {
      method: "POST",
      user: await backend.addUser("free", { role: "operator" }),
      json: { vulnerabilities: [createNvdRecord({ id: ID, score: 9.8 })] },
    });
    expect(await response.json()).toEqual({ added: 0, updated: 0, unchanged: 1 });
  });
});

describe("source order", () => {
  const DATA = {
    nvd: [{ id: ID, vendor: "fortinet", product: "FortiOS", score: 9.8, fixedIn: "7.4.3" }],
    kev: [{ id: ID, vendor: "Fortinet", product: "FortiOS" }],
    euvd: [{ id: ID, dateAdded: "2027-01-06" }],
    epss: { [ID]: 0.42 },
  };

  async function readContent(backend) {
    const { docs } = await backend.ctx.db.collection("cveSearch").get();
    return {
      cves: (await backend.readStoredCves()).map((cve) => omit(cve, ["updatedAt"])),
      searchEntries: docs.map((doc) => [doc.id, doc.data()]),
    };
  }

  async function ingestInOrder(jobNames) {
    const backend = await startCveBackend(DATA);
    await backend.runJobs(...jobNames);
    return readContent(backend);
  }

  test.each(["euvd kev nvd epss", "kev epss euvd nvd", "nvd euvd epss kev"])(
    "%s stores the same CVE and search entry as the default order",
    async (order) => {
      const expected = await ingestInOrder(["epss", "nvd", "kev", "euvd"]);
      expect(await ingestInOrder(order.split(" "))).toEqual(expected);
    },
  );

  test("concurrent jobs store the same CVE and search entry as sequential ones", async () => {
    const backend = await startCveBackend(DATA);
    await Promise.all(Object.keys(DATA).map((name) => backend.runJobs(name)));
    expect(await readContent(backend)).toEqual(await ingestInOrder(Object.keys(DATA)));
  });
});

test("a catalog entry without an NVD record is listed from the catalog's text", async () => {
  const backend = await ingestCve({ kev: { shortDescription: "Gateway allows code execution." } });
  expect(await backend.listCves()).toMatchObject([
    { id: ID, vendor: "Acme", description: "Gateway allows code execution.", zeroDay: false },
  ]);
});

test("an unscored CVE receives its score from a later poll", async () => {
  const backend = await ingestCve({ nvd: {} });
  backend.advance(DAY_MS);
  Object.assign(backend.data.nvd[0], { score: 9.8, lastModified: backend.ctx.contentNow() });
  await backend.runJobs("nvd");
  expect(await backend.listCves()).toMatchObject([{ cvssScore: 9.8, severity: "critical" }]);
});

test("an edit to an old CVE does not sort it first under newest", async () => {
  const backend = await ingestCve({ nvd: {} });
  backend.advance(HOUR_MS);
  const lastModified = backend.ctx.contentNow();
  backend.data.nvd.push({ id: OTHER_ID, published: "2010-03-01T00:00:00Z", lastModified });
  await backend.runJobs("nvd");
  expect(getIds(await backend.listCves({ sort: "newest" }))).toEqual([ID, OTHER_ID]);
});

describe("the operator's routes", () => {
  async function callAdmin(backend, method, path, json) {
    const user = await backend.addUser("free", { role: "operator" });
    const response = await backend.request("admin", path, { method, user, json });
    return { status: response.status, body: await response.json() };
  }

  test("POST /cves imports an NVD response", async () => {
    const backend = await startCveBackend();
    const vulnerabilities = [createNvdRecord({ id: ID, vendor: "Fortinet, Inc.", score: 7 })];
    await callAdmin(backend, "POST", "/cves", { totalResults: 1, vulnerabilities });
    expect(await backend.listCves()).toMatchObject([{ vendor: "Fortinet", severity: "high" }]);
  });

  test("POST /cves names the invalid field and imports nothing", async () => {
    const backend = await startCveBackend();
    const vulnerabilities = [{ id: ID }, { id: "GHSA-1234" }].map(createNvdRecord);
    expect(await callAdmin(backend, "POST", "/cves", { vulnerabilities })).toMatchObject({
      status: 400,
      body: { error: { field: "vulnerabilities.1.cve.id" } },
    });
    expect(await backend.readStoredCves()).toEqual([]);
  });

  test("an exploitation date marks a zero-day, and survives later polls", async () => {
    const backend = await ingestCve({ nvd: {} });
    await callAdmin(backend, "PATCH", `/cves/${ID}`, { exploitedOn: "2027-01-02" });
    await backend.runJobs("kev");
    expect(await backend.getCve(ID)).toMatchObject({ kev: true, zeroDay: true });
  });

  test("a null exploitation date removes the zero-day mark", async () => {
    const backend = await ingestCve({ nvd: {} });
    await callAdmin(backend, "PATCH", `/cves/${ID}`, { exploitedOn: "2027-01-02" });
    const { body } = await callAdmin(backend, "PATCH", `/cves/${ID}`, { exploitedOn: null });
    expect(body.zeroDay).toBe(false);
  });

  test.each([
    ["in the future", ID, "2027-01-08", 400],
    ["for an unknown CVE", OTHER_ID, "2027-01-02", 404],
  ])("an exploitation date %s is refused", async (_, id, exploitedOn, expectedStatus) => {
    const backend = await ingestCve({ nvd: {} });
    const { status } = await callAdmin(backend, "PATCH", `/cves/${id}`, { exploitedOn });
    expect(status).toBe(expectedStatus);
  });

  test.each([
    [0.05, [ID, OTHER_ID]],
    [0.5, []],
  ])("an EPSS threshold of %d retags the stored CVEs", async (epssThreshold, expectedIds) => {
    const backend = await startCveBackend({
      nvd: [{ id: ID }, { id: OTHER_ID }],
      epss: { [ID]: 0.42, [OTHER_ID]: 0.05 },
    });
    await backend.runJobs("epss", "nvd");
    await callAdmin(backend, "PATCH", "/settings", { epssThreshold });
    const tagged = await backend.listCves({ filters: { likelyExploited: true }, sort: "epss" });
    expect(getIds(tagged)).toEqual(expectedIds);
  });
});
