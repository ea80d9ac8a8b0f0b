import { correctArticle } from "@dawnwatch/functions/news/correct-article";
import { addMs, DAY_MS, MINUTE_MS } from "@dawnwatch/shared/time";
import { range } from "es-toolkit";
import { expect, test } from "vitest";
import { countOperations } from "../../bench/support/operations";
import { addArticle } from "../support/articles";
import { NOW, startBackend } from "../support/backend";
import { addCve, addCves } from "../support/cves";

const NOTHING = { articles: [], cves: [], removals: [], complete: false };

/** A phone: each call syncs from where the last one ended, and gives all the pages as one. */
function phoneOf(backend, user) {
  let since;
  return async (betweenPages = async () => {}) => {
    const pages = [await backend.call("syncContent", { since }, user)];
    await betweenPages(pages[0]);
    for (let cursor; (cursor = pages.at(-1).nextCursor);)
      pages.push(await backend.call("syncContent", { since, cursor }, user));
    since = pages.at(-1).syncedAt;
    const all = (field) => pages.flatMap((page) => page[field]);
    return {
      ...pages.at(-1),
      articles: all("articles"),
      cves: all("cves"),
      removals: all("removals"),
    };
  };
}

test("the first sync is whole, and later ones hold only changes and removals", async () => {
  const backend = startBackend();
  const sync = phoneOf(backend, await backend.addUser());
  const lead = await addArticle(backend, { title: "Breach at Acme", bodyHtml: "<p>In full.</p>" });
  await addCve(backend, { id: "CVE-2027-90001" });
  expect(await sync()).toMatchObject({
    articles: [{ id: lead.id, bodyHtml: "<p>In full.</p>" }],
    cves: [{ id: "CVE-2027-90001" }],
    complete: true,
    plan: "premium",
  });
  expect(await sync()).toMatchObject(NOTHING);

  const second = await addArticle(backend, {
    title: "Acme hacked",
    sourceName: "The Ledger",
    storyId: lead.storyId,
  });
  expect(await sync()).toMatchObject({
    ...NOTHING,
    articles: [{ id: lead.id, coverage: [{ id: second.id }] }],
  });

  await correctArticle(backend.ctx, lead.id, { withdrawn: true });
  await addCve(backend, { id: "CVE-2027-90001", rejected: true });
  expect(await sync()).toMatchObject({
    ...NOTHING,
    articles: [{ id: second.id, lead: true }],
    removals: [
      { itemType: "article", itemId: lead.id },
      { itemType: "cve", itemId: "CVE-2027-90001" },
    ],
  });
  expect(await sync()).toMatchObject(NOTHING);
});

test("a change stamped before a sync but committed after it comes with the next", async () => {
  const backend = startBackend();
  const sync = phoneOf(backend, await backend.addUser());
  await addCve(backend, { id: "CVE-2027-90001" });
  await sync();
  backend.advance(-MINUTE_MS);
  await addCve(backend, { id: "CVE-2027-90002" });
  backend.advance(2 * MINUTE_MS);
  expect(await sync()).toMatchObject({ ...NOTHING, cves: [{ id: "CVE-2027-90002" }] });
});

test("a free phone gets the blog alone, and loses an article that leaves it", async () => {
  const backend = startBackend();
  const sync = phoneOf(backend);
  await addCve(backend, { id: "CVE-2027-90001", description: "Paid description." });
  const blog = await addArticle(backend, {
    title: "Notes on the flaw CVE-2027-90001",
    isBlog: true,
  });
  await addArticle(backend, { title: "Paid news of a flaw", storyId: blog.storyId });
  const first = await sync();
  expect(first).toMatchObject({ articles: [{ id: blog.id }], cves: [], plan: "free" });
  expect(JSON.stringify(first)).not.toContain("Paid");

  await correctArticle(backend.ctx, blog.id, { isBlog: false });
  expect(await sync()).toMatchObject({ ...NOTHING, removals: [{ itemId: blog.id }] });
});

test("a phone that is a month behind, or ahead of the server, starts afresh", async () => {
  const backend = startBackend();
  const sync = phoneOf(backend);
  await sync();
  backend.advance(31 * DAY_MS);
  const { id } = await addArticle(backend, { title: "Notes on new malware", isBlog: true });
  const whole = { articles: [{ id }], complete: true };
  expect(await sync()).toMatchObject(whole);
  expect(await backend.call("syncContent", { since: "2030-01-01T00:00:00Z" })).toMatchObject(whole);
});

test("with more CVEs than a phone holds", async () => {
  const backend = startBackend();
  const user = await backend.addUser();
  const sync = phoneOf(backend, user);
  const specs = range(540).map((n) => ({
    id: `CVE-2027-${10000 + n}`,
    description: "Flaw",
    published: addMs(NOW, -n * MINUTE_MS),
  }));
  const exploited = { id: "CVE-2010-90002", published: "2010-05-01", kev: true };
  await addCves(backend, [...specs, exploited], { backlog: true });

  // The whole set is the newest 500 and the newly exploited, and a change between pages is not lost.
  const whole = await sync((page) => addCve(backend, { id: page.cves[1].id, score: 9.8 }));
  expect(whole.cves.map((cve) => cve.id)).toEqual(
    [exploited, ...specs.slice(0, 500)].map((cve) => cve.id),
  );
  expect(await sync()).toMatchObject({ ...NOTHING, cves: [{ id: specs[0].id, cvssScore: 9.8 }] });

  // Nothing new is cheap, even though all was written a moment ago.
  expect((await countOperations(sync)).reads).toBeLessThanOrEqual(10);

  // New scores for CVEs outside the set stay on the server.
  await addCves(
    backend,
    specs.slice(499).map((spec) => ({ ...spec, score: 5 })),
  );
  expect(await sync()).toMatchObject({ ...NOTHING, cves: [{ id: specs[499].id }] });

  // A paid cursor gives a free caller nothing.
  const { nextCursor: cursor } = await backend.call("syncContent", {}, user);
  expect(await backend.call("syncContent", { cursor })).toMatchObject({
    ...NOTHING,
    complete: true,
  });
});
