import { readStoredDetail } from "@/store/actions/detail-cache";
import { refreshInBackground } from "@/store/actions/refresh";
import { saveItem } from "@/store/actions/saved-items";
import { selectPlan } from "@/store/slices/session";
import { MAX_VALUE_BYTES, storedValues } from "./support/async-storage";
import { CallableError, createSyncPage, startFakeServer } from "./support/fake-server";
import { createAccount, createArticle, createBriefing, createCve, NOW } from "./support/fixtures";
import { launchSignedInStore, launchStore } from "./support/launch-store";

const subtractMinutes = (minuteCount) =>
  new Date(Date.parse(NOW) - minuteCount * 60_000).toISOString();
const getArticleIds = (store) => store.getState().offline.articles.map((article) => article.id);

function createArticles(count, fields = {}) {
  return Array.from({ length: count }, (_, index) =>
    createArticle({ id: `article-${index}`, publishedAt: subtractMinutes(index + 1), ...fields }),
  );
}

describe("with 200 articles of 40 KB, 500 CVEs and 5 saved items, after an offline restart", () => {
  const bodyHtml = `<p>${"é".repeat(20_000)}</p>`;
  let store;

  beforeEach(async () => {
    const articles = createArticles(200, { bodyHtml, summary: "s".repeat(600) });
    const cves = Array.from({ length: 500 }, (_, index) =>
      createCve({ id: `CVE-2027-${10_000 + index}`, description: "d".repeat(4000) }),
    );
    const server = startFakeServer({ articles, cves });
    const firstStore = await launchSignedInStore();
    for (const article of articles.slice(0, 5)) await firstStore.dispatch(saveItem(article));
    server.reachable = false;
    store = await launchStore();
  });

  test("the lists, the saved items, the plan and the bodies are restored", async () => {
    const state = store.getState();
    expect(state.offline.articles).toHaveLength(200);
    expect(state.offline.cves).toHaveLength(500);
    expect(state.saved.items).toHaveLength(5);
    expect(selectPlan(state)).toBe("premium");
    expect(await store.dispatch(readStoredDetail("article-199"))).toMatchObject({ bodyHtml });
  });

  test("no AsyncStorage value reaches half of Android's limit", () => {
    const valueSizes = [...storedValues.values()].map((value) => Buffer.byteLength(value));

    expect(Math.max(...valueSizes)).toBeLessThan(MAX_VALUE_BYTES / 2);
  });
});

describe("after a first sync of 200 articles", () => {
  let server;
  let store;

  beforeEach(async () => {
    server = startFakeServer({ articles: createArticles(200) });
    store = await launchSignedInStore();
  });

  function syncPage(fields) {
    server.handlers.syncContent = () => createSyncPage(fields);
    return store.dispatch(refreshInBackground());
  }

  test("the next sync requests only the changes", async () => {
    await syncPage({ syncedAt: "2027-01-07T12:30:00.000Z" });

    await syncPage({});

    expect(server.getCalls("syncContent").at(-1).input.since).toBe("2027-01-07T12:30:00.000Z");
  });

  test("a new article evicts the oldest row and its detail", async () => {
    await syncPage({ articles: [createArticle({ id: "new" })] });

    expect(getArticleIds(store)).toEqual(["new", ...createArticles(199).map(({ id }) => id)]);
    expect(await store.dispatch(readStoredDetail("article-199"))).toBeNull();
  });

  test("a removal deletes the row and its detail", async () => {
    await syncPage({ removals: [{ itemType: "article", itemId: "article-7" }] });

    expect(getArticleIds(store)).not.toContain("article-7");
    expect(await store.dispatch(readStoredDetail("article-7"))).toBeNull();
  });

  test("a removal deletes a detail that the briefing links to", async () => {
    server.articles = [];

    await syncPage({ removals: [{ itemType: "article", itemId: "article-1" }] });

    expect(await store.dispatch(readStoredDetail("article-1"))).toBeNull();
  });

  test("a complete sync removes the rows that it omits", async () => {
    await syncPage({
      complete: true,
      articles: [createArticle({ id: "old", publishedAt: subtractMinutes(999) })],
    });

    expect(getArticleIds(store)).toEqual(["old"]);
  });

  test("a sync that fails on its second page does not advance `since`", async () => {
    const { since } = store.getState().offline;
    server.handlers.syncContent = ({ cursor }) => {
      if (cursor) throw new CallableError("UNAVAILABLE");
      return createSyncPage({ nextCursor: "page-2", syncedAt: "2027-01-07T12:30:00.000Z" });
    };

    await store.dispatch(refreshInBackground());

    expect(store.getState().offline.since).toBe(since);
  });

  test("a plan change starts a full sync", async () => {
    server.account = createAccount({ plan: "professional" });
    server.calls.length = 0;

    await store.dispatch(refreshInBackground());

    expect(server.getCalls("syncContent")[0].input.since).toBeNull();
  });
});

test("a CVE that the briefing links to is cached although the offline set omits it", async () => {
  const oldCve = createCve({ id: "CVE-2010-90002" });
  startFakeServer({
    briefing: createBriefing({ cveId: oldCve.id }),
    handlers: { getCve: () => oldCve },
  });

  const store = await launchSignedInStore();

  expect(await store.dispatch(readStoredDetail(oldCve.id))).toEqual(oldCve);
});
