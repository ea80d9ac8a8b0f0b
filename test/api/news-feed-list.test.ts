import { PAGE_SIZE } from "@dawnwatch/shared/limits";
import { SEVERITIES } from "@dawnwatch/shared/severity";
import { DAY_MS } from "@dawnwatch/shared/time";
import { CATEGORIES } from "@dawnwatch/shared/vocabulary";
import { orderBy } from "es-toolkit";
import fc from "fast-check";
import { expect, test } from "vitest";
import { addArticle } from "../support/articles";
import { startNewsBackend } from "../support/news-backend";

// Few timestamps, at day boundaries, so that ties and boundary cases are common.
const TIMESTAMPS = [
  "2027-01-04T23:59:59.999Z",
  "2027-01-05T00:00:00.000Z",
  "2027-01-06T10:00:00.000Z",
];
const usuallyTrue = fc.nat(6).map((value) => value > 0);

const labels = fc.record({
  category: fc.constantFrom(...CATEGORIES),
  severity: fc.constantFrom(...SEVERITIES),
  sectors: fc.subarray(["healthcare", "finance"]),
  incident: usuallyTrue,
  isBlog: usuallyTrue,
  withdrawn: usuallyTrue.map((value) => !value),
  publishedAt: fc.constantFrom(...TIMESTAMPS),
});
const bound = fc.constantFrom(
  "2027-01-04",
  "2027-01-05",
  "2027-01-06T12:00:00+02:00",
  ...TIMESTAMPS,
);
const makeNullable = (arbitrary) => fc.option(arbitrary, { freq: 2 });
const anyFilters = fc.record({
  categories: makeNullable(fc.array(fc.constantFrom(...CATEGORIES))),
  severities: makeNullable(fc.array(fc.constantFrom(...SEVERITIES))),
  sector: makeNullable(fc.constantFrom("healthcare", "finance", "unknown")),
  incident: makeNullable(fc.boolean()),
  from: makeNullable(bound),
  to: makeNullable(bound),
});

function matchesFilters(article, { categories, severities, sector, incident, from, to }) {
  const time = Date.parse(article.publishedAt);
  return (
    (!categories?.length || categories.includes(article.category)) &&
    (!severities?.length || severities.includes(article.severity)) &&
    (!sector ||
      article.sectors.includes(sector) ||
      (sector === "unknown" && !article.sectors[0])) &&
    (incident ?? article.incident) === article.incident &&
    (!from || time >= Date.parse(from)) &&
    (!to || time < Date.parse(to) + (to.length === 10 ? DAY_MS : 1))
  );
}

test("every filter of the paid and the free Feed equals a brute-force scan, across pages", async () => {
  const backend = await startNewsBackend();
  let storyId = null;
  for (const [index, fields] of fc.sample(labels, { numRuns: 56, unbiased: true }).entries()) {
    const story = { storyId: index % 6 === 1 ? storyId : null };
    ({ storyId } = await addArticle(backend, { title: `Item${index}`, ...fields, ...story }));
  }
  const stored = orderBy(await backend.readArticles(), ["publishedAt", "id"], ["desc", "desc"]);
  const leads = stored.filter((article) => article.lead);
  const blog = stored.filter((article) => article.isBlog && !article.withdrawn);
  expect(Math.min(leads.length, blog.length)).toBeGreaterThan(PAGE_SIZE);

  const getIds = (articles) => articles.map(({ id }) => id);
  const multiPageFilters = [{}, { incident: true }, { categories: CATEGORIES, from: "2027-01-04" }];
  await fc.assert(
    fc.asyncProperty(anyFilters, async (filters) => {
      const [paid, free] = await Promise.all([
        backend.listFeed(filters),
        backend.listFeed(filters, null),
      ]);
      expect(getIds(paid)).toEqual(
        getIds(leads.filter((article) => matchesFilters(article, filters))),
      );
      expect(getIds(free)).toEqual(
        getIds(blog.filter((article) => matchesFilters(article, filters))),
      );
    }),
    { numRuns: 60, examples: multiPageFilters.map((filters) => [filters]) },
  );
});

test("a long summary and CVE list are truncated in a row but not in the article", async () => {
  const backend = await startNewsBackend();
  const summary = Array.from({ length: 40 }, (_, index) => `Patch CVE-2027-900${index + 10}.`).join(
    " ",
  );
  const { id } = await addArticle(backend, { title: "Acme fixes 40 flaws", summary });
  const [row] = await backend.listFeed();
  expect(JSON.stringify(row).length).toBeLessThan(1000);
  const article = await backend.call("getArticle", { id }, backend.reader);
  expect([article.summary, article.cveIds.length]).toEqual([summary, 40]);
});
