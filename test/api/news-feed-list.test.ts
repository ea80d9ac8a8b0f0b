import { PAGE_SIZE } from "@dawnwatch/shared/limits";
import { SEVERITIES } from "@dawnwatch/shared/severity";
import { DAY_MS } from "@dawnwatch/shared/time";
import { CATEGORIES } from "@dawnwatch/shared/vocabulary";
import { orderBy } from "es-toolkit";
import fc from "fast-check";
import { expect, test } from "vitest";
import { addArticle } from "../support/articles";
import { startNewsroom } from "../support/newsroom";

// Few moments, at the edges of days, so that ties and boundaries are common.
const MOMENTS = [
  "2027-01-04T23:59:59.999Z",
  "2027-01-05T00:00:00.000Z",
  "2027-01-06T10:00:00.000Z",
];
const mostly = (value, other) => fc.constantFrom(value, value, value, value, value, value, other);

const labels = fc.record({
  category: fc.constantFrom(...CATEGORIES),
  severity: fc.constantFrom(...SEVERITIES),
  sectors: fc.subarray(["healthcare", "finance"]),
  incident: mostly(true, false),
  isBlog: mostly(true, false),
  withdrawn: mostly(false, true),
  publishedAt: fc.constantFrom(...MOMENTS),
});
const bound = fc.constantFrom("2027-01-04", "2027-01-05", "2027-01-06T12:00:00+02:00", ...MOMENTS);
const sometimes = (arbitrary) => fc.option(arbitrary, { freq: 2 });
const anyFilters = fc.record({
  categories: sometimes(fc.array(fc.constantFrom(...CATEGORIES))),
  severities: sometimes(fc.array(fc.constantFrom(...SEVERITIES))),
  sector: sometimes(fc.constantFrom("healthcare", "finance", "unknown")),
  incident: sometimes(fc.boolean()),
  from: sometimes(bound),
  to: sometimes(bound),
});

function passes(article, { categories, severities, sector, incident, from, to }) {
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

test("every filter of the paid and the free Feed equals a scan, across pages", async () => {
  const room = await startNewsroom();
  let storyId = null;
  for (const [n, fields] of fc.sample(labels, { numRuns: 56, unbiased: true }).entries()) {
    const story = { storyId: n % 6 === 1 ? storyId : null };
    ({ storyId } = await addArticle(room, { title: `Item${n}`, ...fields, ...story }));
  }
  const stored = orderBy(await room.stored(), ["publishedAt", "id"], ["desc", "desc"]);
  const leads = stored.filter((article) => article.lead);
  const blog = stored.filter((article) => article.isBlog && !article.withdrawn);
  expect(Math.min(leads.length, blog.length)).toBeGreaterThan(PAGE_SIZE);

  const ids = (articles) => articles.map(({ id }) => id);
  const wide = [{}, { incident: true }, { categories: CATEGORIES, from: "2027-01-04" }];
  await fc.assert(
    fc.asyncProperty(anyFilters, async (filters) => {
      const [paid, free] = await Promise.all([room.feed(filters), room.feed(filters, null)]);
      expect(ids(paid)).toEqual(ids(leads.filter((article) => passes(article, filters))));
      expect(ids(free)).toEqual(ids(blog.filter((article) => passes(article, filters))));
    }),
    { numRuns: 60, examples: wide.map((filters) => [filters]) },
  );
});

test("a row carries only the start of a long summary and of a long list of CVEs", async () => {
  const room = await startNewsroom();
  const summary = Array.from({ length: 40 }, (_, n) => `Patch CVE-2027-900${n + 10}.`).join(" ");
  const { id } = await addArticle(room, { title: "Acme fixes 40 flaws", summary });
  const [row] = await room.feed();
  expect(JSON.stringify(row).length).toBeLessThan(1000);
  const article = await room.call("getArticle", { id }, room.reader);
  expect([article.summary, article.cveIds.length]).toEqual([summary, 40]);
});
