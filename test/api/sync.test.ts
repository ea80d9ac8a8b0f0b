import { correctArticle } from "@dawnwatch/functions/news/correct-article";
import { OFFLINE_CVES } from "@dawnwatch/shared/limits";
import { addMs, DAY_MS, MINUTE_MS } from "@dawnwatch/shared/time";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { countOperations } from "../../bench/support/operations";
import { createIsolatedBackend } from "../../dev/isolated-backend";
import { addArticle } from "../support/articles";
import { NOW, startBackend } from "../support/backend";
import { addCve, addCves, createCveIds } from "../support/cves";

const CVE_ID = "CVE-2027-90001";
const NO_CHANGES = { articles: [], cves: [], removals: [], complete: false };

/** Returns a function that syncs from where its last call ended, and merges the pages. */
function createSyncClient(backend, user) {
  let since;
  return async function syncAll({ afterFirstPage } = {}) {
    let page = await backend.call("syncContent", { since }, user);
    const pages = [page];
    await afterFirstPage?.(page);
    while (page.nextCursor) {
      page = await backend.call("syncContent", { since, cursor: page.nextCursor }, user);
      pages.push(page);
    }
    since = page.syncedAt;
    return {
      ...page,
      articles: pages.flatMap(({ articles }) => articles),
      cves: pages.flatMap(({ cves }) => cves),
      removals: pages.flatMap(({ removals }) => removals),
    };
  };
}

/** A backend with one article and one CVE, which a Premium client has already synced. */
async function startSynced() {
  const backend = startBackend();
  const syncAll = createSyncClient(backend, await backend.addUser());
  const article = await addArticle(backend, {
    title: "Breach at Acme",
    bodyHtml: "<p>In full.</p>",
  });
  await addCve(backend, { id: CVE_ID });
  return { backend, syncAll, article, firstSync: await syncAll() };
}

function addSecondOutlet(backend, { storyId }) {
  return addArticle(backend, { title: "Acme hacked", sourceName: "The Ledger", storyId });
}

test("the first sync returns the complete set with bodies", async () => {
  const { article, firstSync } = await startSynced();
  expect(firstSync).toMatchObject({
    articles: [{ id: article.id, bodyHtml: "<p>In full.</p>" }],
    cves: [{ id: CVE_ID }],
    complete: true,
    plan: "premium",
  });
});

test("a later sync returns only the changed items", async () => {
  const { backend, syncAll, article } = await startSynced();
  const secondArticle = await addSecondOutlet(backend, article);
  expect(await syncAll()).toMatchObject({
    ...NO_CHANGES,
    articles: [{ id: article.id, coverage: [{ id: secondArticle.id }] }],
  });
});

test("a withdrawn lead is removed, and replaced by the story's next article", async () => {
  const { backend, syncAll, article } = await startSynced();
  const secondArticle = await addSecondOutlet(backend, article);
  await correctArticle(backend.ctx, article.id, { withdrawn: true });
  expect(await syncAll()).toMatchObject({
    articles: [{ id: secondArticle.id, lead: true }],
    removals: [{ itemType: "article", itemId: article.id }],
  });
});

test("a rejected CVE is removed once", async () => {
  const { backend, syncAll } = await startSynced();
  await addCve(backend, { id: CVE_ID, rejected: true });
  expect((await syncAll()).removals).toEqual([{ itemType: "cve", itemId: CVE_ID }]);
  expect(await syncAll()).toMatchObject(NO_CHANGES);
});

test("a change timestamped before a sync but committed after it is in the next sync", async () => {
  const { backend, syncAll } = await startSynced();
  backend.advance(-MINUTE_MS);
  await addCve(backend, { id: "CVE-2027-90002" });
  backend.advance(2 * MINUTE_MS);
  expect(await syncAll()).toMatchObject({ ...NO_CHANGES, cves: [{ id: "CVE-2027-90002" }] });
});

test("a client that is over 30 days behind gets the complete set", async () => {
  const { backend, syncAll } = await startSynced();
  backend.advance(31 * DAY_MS);
  await addArticle(backend, { title: "Notes on new malware" });
  expect(await syncAll()).toMatchObject({ cves: [{ id: CVE_ID }], complete: true });
});

test("a client whose `since` is in the future gets the complete set", async () => {
  const page = await startBackend().call("syncContent", { since: "2030-01-01T00:00:00Z" });
  expect(page.complete).toBe(true);
});

test("a free client gets no paid content", async () => {
  const backend = startBackend();
  await addCve(backend, { id: CVE_ID, description: "Paid description." });
  const post = await addArticle(backend, { title: `Notes on the flaw ${CVE_ID}`, isBlog: true });
  await addArticle(backend, {
    title: "Paid news of a flaw",
    sourceName: "The Ledger",
    storyId: post.storyId,
  });
  const result = await createSyncClient(backend)();
  expect(result).toMatchObject({ articles: [{ id: post.id }], cves: [], plan: "free" });
  expect(JSON.stringify(result)).not.toContain("Paid");
});

test("a free client is told to remove an article that left the blog", async () => {
  const backend = startBackend();
  const syncAll = createSyncClient(backend);
  const { id } = await addArticle(backend, { title: "Notes on new malware", isBlog: true });
  await syncAll();
  await correctArticle(backend.ctx, id, { isBlog: false });
  expect(await syncAll()).toMatchObject({ ...NO_CHANGES, removals: [{ itemId: id }] });
});

// These tests share one store because filling it is slow. Each has its own client and CVEs.
describe("with more CVEs than the offline set holds", () => {
  const exploitedCve = { id: "CVE-2010-90002", published: "2010-05-01", kev: true };
  const recentCves = createCveIds(OFFLINE_CVES + 10).map((id, index) => ({
    id,
    description: "Flaw",
    published: addMs(NOW, -index * MINUTE_MS),
  }));
  let backend;
  let user;

  beforeAll(async () => {
    backend = createIsolatedBackend({ now: NOW });
    user = await backend.addUser();
    await addCves(backend, [...recentCves, exploitedCve], { backlog: true });
  });
  afterAll(() => backend.close());

  test("the set is the newest 500 and the newly exploited", async () => {
    const { cves } = await createSyncClient(backend, user)();
    const expected = [exploitedCve, ...recentCves.slice(0, OFFLINE_CVES)];
    expect(cves.map((cve) => cve.id)).toEqual(expected.map((cve) => cve.id));
  });

  test("a change between two pages is in the next sync", async () => {
    const syncAll = createSyncClient(backend, user);
    const [{ id }] = recentCves;
    await syncAll({ afterFirstPage: () => addCve(backend, { id, score: 9.8 }) });
    expect(await syncAll()).toMatchObject({ ...NO_CHANGES, cves: [{ id, cvssScore: 9.8 }] });
  });

  test("a sync with no changes costs at most 10 reads and 5 KB", async () => {
    const { syncedAt: since } = await backend.call("syncContent", {}, user);
    let page;
    const { reads } = await countOperations(async () => {
      page = await backend.call("syncContent", { since }, user);
    });
    expect(reads).toBeLessThanOrEqual(10);
    expect(JSON.stringify(page).length).toBeLessThanOrEqual(5000);
  });

  test("a change to a CVE outside the set is not sent", async () => {
    const { syncedAt: since } = await backend.call("syncContent", {}, user);
    await addCve(backend, { ...recentCves.at(-1), score: 5 });
    expect(await backend.call("syncContent", { since }, user)).toMatchObject(NO_CHANGES);
  });

  test("a paid cursor restarts a free client's sync", async () => {
    const { nextCursor: cursor } = await backend.call("syncContent", {}, user);
    expect(await backend.call("syncContent", { cursor })).toMatchObject({
      cves: [],
      complete: true,
    });
  });
});
