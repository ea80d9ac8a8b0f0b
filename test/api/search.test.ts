import { draftArticle } from "@dawnwatch/functions/news/article-draft";
import { ingestArticles } from "@dawnwatch/functions/news/ingest-articles";
import { addMs, DAY_MS, HOUR_MS } from "@dawnwatch/shared/time";
import { splitWords } from "@dawnwatch/shared/words";
import { orderBy, range } from "es-toolkit";
import fc from "fast-check";
import { expect, test } from "vitest";
import { addArticle } from "../support/articles";
import { NOW, startBackend } from "../support/backend";
import { addCve, addCves } from "../support/cves";

const ago = (ms) => addMs(NOW, -ms).toISOString();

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

const titlesFound = async (...args) => (await searchAll(...args)).map((row) => row.title);

test("search equals a scan of everything, across pages, scopes and plans", async () => {
  const backend = startBackend();
  const word = fc.constantFrom("zorb", "zorblax", "Quillé", "quill", "vex.js", "C++", "7.4.3", "z");
  const item = fc.record({
    words: fc.array(word, { minLength: 3, maxLength: 7 }),
    // Few distinct times, so that ties cross the pages' edges.
    age: fc.constantFrom(0, HOUR_MS, 90 * DAY_MS, 90 * DAY_MS + 1, 400 * DAY_MS, 1830 * DAY_MS),
    isBlog: fc.boolean(),
  });
  const items = fc.sample(item, { numRuns: 70, unbiased: true }).map(({ words, age, isBlog }) => ({
    text: words.join(" "),
    publishedAt: ago(age),
    isBlog,
  }));
  const cves = items.map((one, n) => ({ ...one, id: `CVE-2027-${90001 + n}` }));
  await addCves(
    backend,
    cves.map(({ id, text, publishedAt }) => ({ id, description: text, published: publishedAt })),
  );
  const drafts = items.map(({ text: summary, publishedAt, isBlog: blog }, n) =>
    draftArticle(
      {
        title: `Malware campaign ${n + 100}`,
        summary,
        publishedAt,
        url: `https://news.example.test/${n}`,
      },
      { id: "wire", name: "Wire Report", blog, fullText: false },
    ),
  );
  await ingestArticles(backend.ctx, drafts, { silent: true });
  const stored = { cves, articles: items.map((one, n) => ({ ...one, id: drafts[n].id })) };
  const [premium, professional] = await Promise.all([
    backend.addUser(),
    backend.addUser("professional"),
  ]);
  const asker = fc.constantFrom(
    { scope: "articles", days: 90 },
    ...["articles", "cves"].flatMap((scope) => [
      { scope, user: premium, days: 90 },
      { scope, user: professional, days: 1826 },
    ]),
  );
  const last = fc.oneof(word, fc.constantFrom("zo", "QUI", "vex", "7.4", "zorbs"));
  let longest = 0;

  await fc.assert(
    fc.asyncProperty(
      asker,
      fc.array(word, { maxLength: 2 }),
      last,
      async ({ scope, user, days }, whole, end) => {
        const query = [...whole, end].join(" ");
        fc.pre(query.length > 1);
        const matching = stored[scope].filter(({ text, publishedAt, isBlog }) => {
          const has = splitWords(text);
          return (
            (user || isBlog) &&
            publishedAt >= ago(days * DAY_MS) &&
            splitWords(whole.join(" ")).every((one) => has.includes(one)) &&
            has.some((one) => one.startsWith(splitWords(end)[0]))
          );
        });
        const found = await searchAll(backend, query, user, scope);
        const expected = orderBy(matching, ["publishedAt", "id"], ["desc", "asc"]);
        expect(found.map((row) => row.id)).toEqual(expected.map((row) => row.id));
        longest = Math.max(longest, found.length);
      },
    ),
    { numRuns: 60, examples: [[{ scope: "articles", user: professional, days: 1826 }, [], "zo"]] },
  );
  expect(longest).toBeGreaterThan(30);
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
    expect(await titlesFound(backend, query, user)).toEqual([title]);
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
    expect(await titlesFound(backend, query, user), query).toEqual([title]);
});

test("a six-month-old article is found on Professional alone", async () => {
  const backend = startBackend();
  await addArticle(backend, { title: "Ransomware halts Halden", publishedAt: ago(182 * DAY_MS) });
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

test("too short a query gives an empty page, and bad input or scope a clear refusal", async () => {
  const backend = startBackend();
  await addArticle(backend, { title: "A breach at Acme", isBlog: true });
  const search = (input) => backend.call("search", { query: "acme", scope: "articles", ...input });
  for (const query of ["", "a", " a ", "?!", "__", "ﾞﾞ"])
    expect(await search({ query })).toEqual({ items: [], nextCursor: null, windowDays: 90 });
  await expect(search({ scope: "cves" })).rejects.toMatchObject({
    code: "permission-denied",
    details: { leastPlan: "premium" },
  });
  await expect(search({ cursor: "ImEvYiI" })).rejects.toMatchObject({
    details: { field: "cursor" },
  });
  await expect(search({ query: range(60).join(" ") })).rejects.toMatchObject({
    details: { field: "query" },
  });
});

test("a CVE that only an article cites is found, and opens with that article", async () => {
  const backend = startBackend();
  const user = await backend.addUser();
  const article = await addArticle(backend, { title: "Acme warns of flaw CVE-2027-90006" });
  expect(await searchAll(backend, "CVE-2027-90006", user)).toMatchObject([{ id: article.id }]);
  const [row] = await searchAll(backend, "“cve-2027-90006”", user, "cves");
  expect(await backend.call("getCve", { id: row.id }, user)).toMatchObject({
    id: "CVE-2027-90006",
    record: "missing",
    cvssScore: null,
    relatedArticles: [{ id: article.id }],
  });
  expect(await searchAll(backend, "CVE-2027-90007", user, "cves")).toEqual([]);
});

test("results follow changes to their items, and a rejected CVE is not found", async () => {
  const backend = startBackend();
  const user = await backend.addUser();
  const cve = { id: "CVE-2027-90005", vendor: "Norvane" };
  await addCve(backend, cve);
  await addCve(backend, { ...cve, score: 9.8 });
  const lead = await addArticle(backend, { title: `Norvane fixes flaw ${cve.id}` });
  await addArticle(backend, {
    title: "A gateway flaw",
    sourceName: "The Ledger",
    storyId: lead.storyId,
  });

  expect(await searchAll(backend, "norvane", user, "cves")).toMatchObject([{ cvssScore: 9.8 }]);
  expect(await searchAll(backend, "norvane", user)).toMatchObject([{ otherSourceCount: 1 }]);
  await addCve(backend, { ...cve, rejected: true });
  expect(await searchAll(backend, cve.id, user, "cves")).toEqual([]);
});
