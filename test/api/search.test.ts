import { draftArticle } from "@dawnwatch/functions/news/article-draft";
import { ingestArticles } from "@dawnwatch/functions/news/ingest-articles";
import { PAGE_SIZE } from "@dawnwatch/shared/limits";
import { addMs, DAY_MS, HOUR_MS } from "@dawnwatch/shared/time";
import { splitWords } from "@dawnwatch/shared/words";
import { orderBy, range } from "es-toolkit";
import fc from "fast-check";
import { expect, test } from "vitest";
import { countOperations } from "../../bench/support/operations";
import { addArticle } from "../support/articles";
import { NOW, startBackend } from "../support/backend";
import { addCve, addCves, createCveIds } from "../support/cves";

const getTimeAgo = (ms) => addMs(NOW, -ms).toISOString();

async function searchAll(backend, query, user, scope = "articles") {
  const rows = [];
  let cursor = null;
  do {
    const page = await backend.call("search", { query, scope, cursor }, user);
    rows.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return rows;
}

const searchTitles = async (...args) => (await searchAll(...args)).map((row) => row.title);

const anyWord = fc.constantFrom(
  "zorb",
  "zorblax",
  "Quillé",
  "quill",
  "vex.js",
  "C++",
  "7.4.3",
  "z",
);

/** Stores each random text as an article and as a CVE, and returns the items by scope. */
async function addRandomItems(backend, count) {
  const anyItem = fc.record({
    text: fc.array(anyWord, { minLength: 3, maxLength: 7 }).map((words) => words.join(" ")),
    // Few distinct times, so that ties cross page boundaries.
    publishedAt: fc
      .constantFrom(0, HOUR_MS, 90 * DAY_MS, 90 * DAY_MS + 1, 400 * DAY_MS, 1830 * DAY_MS)
      .map(getTimeAgo),
    isBlog: fc.boolean(),
  });
  const items = fc.sample(anyItem, { numRuns: count, unbiased: true });
  const cves = items.map((item, index) => ({ ...item, id: `CVE-2027-${90001 + index}` }));
  await addCves(
    backend,
    cves.map(({ id, text, publishedAt }) => ({ id, description: text, published: publishedAt })),
  );
  const drafts = items.map(({ text: summary, publishedAt, isBlog: blog }, index) =>
    draftArticle(
      {
        title: `Malware campaign ${index + 100}`,
        summary,
        publishedAt,
        url: `https://news.example.test/${index}`,
      },
      { id: "wire", name: "Wire Report", blog, fullText: false },
    ),
  );
  await ingestArticles(backend.ctx, drafts, { silent: true });
  return { cves, articles: items.map((item, index) => ({ ...item, id: drafts[index].id })) };
}

/** The reference implementation: a linear scan that returns the matching ids in result order. */
function scanItems(items, query, { windowDays, blogOnly }) {
  const queryWords = splitWords(query);
  const matches = items.filter(({ text, publishedAt, isBlog }) => {
    const words = splitWords(text);
    return (
      (isBlog || !blogOnly) &&
      publishedAt >= getTimeAgo(windowDays * DAY_MS) &&
      queryWords.slice(0, -1).every((word) => words.includes(word)) &&
      words.some((word) => word.startsWith(queryWords.at(-1)))
    );
  });
  return orderBy(matches, ["publishedAt", "id"], ["desc", "asc"]).map((item) => item.id);
}

test("search equals a brute-force scan, across pages, scopes and plans", async () => {
  const backend = startBackend();
  const itemsByScope = await addRandomItems(backend, 70);
  const premium = await backend.addUser("premium");
  const professional = await backend.addUser("professional");
  const callers = [
    { scope: "articles", windowDays: 90, blogOnly: true },
    { scope: "articles", windowDays: 90, user: premium },
    { scope: "cves", windowDays: 90, user: premium },
    { scope: "articles", windowDays: 1826, user: professional },
    { scope: "cves", windowDays: 1826, user: professional },
  ];
  const anyLastWord = fc.oneof(anyWord, fc.constantFrom("zo", "QUI", "vex", "7.4", "zorbs"));
  const anyQuery = fc
    .tuple(fc.array(anyWord, { maxLength: 2 }), anyLastWord)
    .map((words) => words.flat().join(" "))
    .filter((query) => query.length > 1);
  let maxResultCount = 0;

  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...callers), anyQuery, async (caller, query) => {
      const rows = await searchAll(backend, query, caller.user, caller.scope);
      expect(rows.map((row) => row.id)).toEqual(
        scanItems(itemsByScope[caller.scope], query, caller),
      );
      maxResultCount = Math.max(maxResultCount, rows.length);
    }),
    { numRuns: 60, examples: callers.map((caller) => [caller, "zo"]) },
  );
  expect(maxResultCount).toBeGreaterThan(PAGE_SIZE);
});

test("a full page costs at most five reads more than its rows", async () => {
  const backend = startBackend();
  const user = await backend.addUser();
  await addCves(
    backend,
    createCveIds(40).map((id) => ({ id, description: "Flaw" })),
  );
  let page;
  const { reads } = await countOperations(async () => {
    page = await backend.call("search", { query: "flaw", scope: "cves" }, user);
  });
  expect(page.items).toHaveLength(PAGE_SIZE);
  expect(reads).toBeLessThanOrEqual(PAGE_SIZE + 5);
});

test("the last word of a 4,000-character description is found", async () => {
  const backend = startBackend();
  const description = `${range(10_000, 10_660).join(" ")} zorblax`;
  const { id } = await addCve(backend, { id: "CVE-2027-90001", description });
  expect(await searchAll(backend, "zorblax", await backend.addUser(), "cves")).toMatchObject([
    { id },
  ]);
});

test(".NET, Node.js and 7.4.3 each find their item, and .NET does not find net income", async () => {
  const backend = startBackend();
  const user = await backend.addUser();
  const titles = {
    ".NET": "Flaw in .NET runtime",
    "Node.js": "Node.js fixes a parser flaw",
    "7.4.3": "Gateway flaw fixed in v7.4.3",
    "net income": "Breach cuts Acme's net income",
    constructor: "Ransomware halts a constructor",
  };
  for (const title of Object.values(titles)) await addArticle(backend, { title });
  for (const [query, title] of Object.entries(titles))
    expect(await searchTitles(backend, query, user)).toEqual([title]);
});

test("pasted text finds what clean text finds", async () => {
  const backend = startBackend();
  const user = await backend.addUser();
  const { title } = await addArticle(backend, {
    title: "Société Norvane's zero-day fixed: CVE-2027-90001",
  });
  const queries = [
    "societe norvane",
    "  “SOCIÉTÉ”\u00a0Norvane’s \n",
    "zero\u2011day ﬁxed",
    "Nor\u00advane",
    "cve\u20132027\u201390001",
    "CVE\u00ad2027\u00ad90001",
  ];
  for (const query of queries)
    expect(await searchTitles(backend, query, user), query).toEqual([title]);
});

test("a six-month-old article is found on Professional alone", async () => {
  const backend = startBackend();
  await addArticle(backend, {
    title: "Ransomware halts Halden",
    publishedAt: getTimeAgo(182 * DAY_MS),
  });
  const input = { query: "ransomware", scope: "articles" };
  expect(await backend.call("search", input, await backend.addUser("premium"))).toMatchObject({
    items: [],
    windowDays: 90,
  });
  expect(await backend.call("search", input, await backend.addUser("professional"))).toMatchObject({
    items: [{ title: "Ransomware halts Halden" }],
    windowDays: 1826,
  });
});

test("a query of under two word characters returns an empty page", async () => {
  const backend = startBackend();
  await addArticle(backend, { title: "A breach at Acme", isBlog: true });
  for (const query of ["", "a", " a ", "?!", "__", "ﾞﾞ"])
    expect(await searchAll(backend, query), query).toEqual([]);
});

test.each([
  ["the CVE scope on the free plan", { scope: "cves" }, { leastPlan: "premium" }],
  ["an invalid cursor", { cursor: "ImEvYiI" }, { field: "cursor" }],
  ["a query of 60 words", { query: range(60).join(" ") }, { field: "query" }],
])("%s is refused with its cause", async (_, input, details) => {
  const request = startBackend().call("search", { query: "acme", scope: "articles", ...input });
  await expect(request).rejects.toMatchObject({ details });
});

test("a CVE that only an article cites is found, and opens with that article", async () => {
  const backend = startBackend();
  const user = await backend.addUser();
  const article = await addArticle(backend, { title: "Acme warns of flaw CVE-2027-90006" });
  const [row] = await searchAll(backend, "“cve-2027-90006”", user, "cves");
  expect(await backend.call("getCve", { id: row.id }, user)).toMatchObject({
    id: "CVE-2027-90006",
    record: "missing",
    cvssScore: null,
    relatedArticles: [{ id: article.id }],
  });
});

test("a CVE with no record and no article is not found", async () => {
  const backend = startBackend();
  expect(await searchAll(backend, "CVE-2027-90007", await backend.addUser(), "cves")).toEqual([]);
});

test("a CVE result has the record's latest score", async () => {
  const backend = startBackend();
  const cve = { id: "CVE-2027-90005", vendor: "Norvane" };
  await addCve(backend, cve);
  await addCve(backend, { ...cve, score: 9.8 });
  const rows = await searchAll(backend, "norvane", await backend.addUser(), "cves");
  expect(rows).toMatchObject([{ cvssScore: 9.8 }]);
});

test("an article result has its story's latest source count", async () => {
  const backend = startBackend();
  const { storyId } = await addArticle(backend, { title: "Norvane fixes flaw" });
  await addArticle(backend, { title: "A gateway flaw", sourceName: "The Ledger", storyId });
  const rows = await searchAll(backend, "norvane", await backend.addUser());
  expect(rows).toMatchObject([{ otherSourceCount: 1 }]);
});

test("a rejected CVE is not found, even if an article cites it", async () => {
  const backend = startBackend();
  const id = "CVE-2027-90005";
  await addCve(backend, { id });
  await addArticle(backend, { title: `Norvane fixes flaw ${id}` });
  await addCve(backend, { id, rejected: true });
  expect(await searchAll(backend, id, await backend.addUser(), "cves")).toEqual([]);
});
