import { beforeAll, expect, test } from "vitest";
import { call, signIn } from "../../dev/stack/client";

// What docs/development.md and the browser tests expect of the sample data, on the running dev stack.

let idToken;
let year;

beforeAll(async () => {
  idToken = await signIn("professional@example.test");
  const [newestCve] = (await call("listCves", {}, idToken)).items;
  year = newestCve.id.split("-")[1];
});

const searchArticles = (query, token) => call("search", { query, scope: "articles" }, token);

test("there are at least four briefings, each of 5 to 8 items", async () => {
  const editions = (await call("listBriefings", {}, idToken)).items;
  expect(editions.length).toBeGreaterThanOrEqual(4);
  for (const { date } of editions) {
    const { items } = await call("getBriefing", { date }, idToken);
    expect([5, 6, 7, 8], date).toContain(items.length);
  }
});

test.each(["listArticles", "listCves"])("%s has more than one page", async (name) => {
  expect((await call(name, {}, idToken)).nextCursor).toBeTypeOf("string");
});

test("the Feed's first page has ransomware stories that are critical and others that are not", async () => {
  const { items } = await call("listArticles", {}, idToken);
  const criticalFlags = items
    .filter(({ category }) => category === "ransomware")
    .map(({ severity }) => severity === "critical");
  expect(criticalFlags).toEqual(expect.arrayContaining([true, false]));
});

test("the indicators have at least five sectors and a breach trend", async () => {
  const indicator = await call("getIndicators", {}, idToken);
  expect(indicator.ransomwareBySector.length).toBeGreaterThanOrEqual(5);
  expect(indicator.breachChangePct).toBeTypeOf("number");
});

test("there are at least two reports", async () => {
  expect((await call("listReports", {}, idToken)).items.length).toBeGreaterThanOrEqual(2);
});

test.each([
  ["CVE-YYYY-90412", { cvssScore: 9.8, kev: true, enisaExploited: true, zeroDay: true }],
  ["CVE-YYYY-90377", { epss: 0.42, kev: false, enisaExploited: false, likelyExploited: true }],
  ["CVE-YYYY-90355", { kev: false, enisaExploited: true }],
  ["CVE-YYYY-90431", { record: "published", cvssScore: null, epss: null }],
  ["CVE-YYYY-90440", { record: "catalog", kev: true }],
  ["CVE-YYYY-90460", { record: "missing", relatedArticles: { length: 1 } }],
  ["CVE-YYYY-90370", { rejected: true }],
  ["CVE-2021-90118", { record: "published", kev: true, zeroDay: false }],
])("%s has %o", async (idPattern, expected) => {
  const id = idPattern.replace("YYYY", year);
  expect(await call("getCve", { id }, idToken)).toMatchObject(expected);
});

test("four outlets report the Norvane zero-day as one story", async () => {
  const { items } = await call("listArticles", {}, idToken);
  const stories = items.filter(({ cveIds }) => cveIds.includes(`CVE-${year}-90412`));
  expect(stories).toMatchObject([{ otherSourceCount: 3 }]);
});

test("only Professional finds the article on Quarrystone", async () => {
  const premiumToken = await signIn("premium@example.test");
  expect((await searchArticles("Quarrystone", premiumToken)).items).toEqual([]);
  expect((await searchArticles("Quarrystone", idToken)).items).toHaveLength(1);
});

test.each(["articles", "cves"])("no %s mention Acme, which tests follow", async (scope) => {
  expect((await call("search", { query: "Acme", scope }, idToken)).items).toEqual([]);
});
