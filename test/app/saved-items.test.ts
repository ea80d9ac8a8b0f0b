import { File } from "expo-file-system";
import { readStoredDetail } from "@/store/actions/detail-cache";
import { refreshInBackground } from "@/store/actions/refresh";
import { endSession } from "@/store/actions/requests";
import {
  recoverSavedItems,
  refreshSavedCopy,
  saveItem,
  unsaveItem,
} from "@/store/actions/saved-items";
import { asyncStorage, storedValues } from "./support/async-storage";
import { startFakeServer } from "./support/fake-server";
import { createArticle, createCve } from "./support/fixtures";
import { flushPendingWork, launchSignedInStore, launchStore } from "./support/launch-store";

const SAVED_KEY = "dawnwatch:saved";
const ARTICLE = createArticle();

let server;
let store;

beforeEach(async () => {
  server = startFakeServer();
  store = await launchSignedInStore();
  await store.dispatch(saveItem(ARTICLE));
  await flushPendingWork();
});

const getSavedIds = () => store.getState().saved.items.map((item) => item.itemId);

async function relaunch() {
  store = await launchStore();
  await store.dispatch(recoverSavedItems());
  await flushPendingWork();
}

test("a saved item survives sign-out", async () => {
  await store.dispatch(endSession());
  await relaunch();

  expect(getSavedIds()).toEqual([ARTICLE.id]);
  expect(await store.dispatch(readStoredDetail(ARTICLE.id))).toEqual(ARTICLE);
});

test("a saved item survives its eviction from the offline set", async () => {
  server.articles = [];

  await store.dispatch(refreshInBackground());

  expect(await store.dispatch(readStoredDetail(ARTICLE.id))).toEqual(ARTICLE);
});

test("a sync updates a saved article whose link was corrected", async () => {
  const sourceUrl = "https://wire.example.test/corrected";
  server.articles = [createArticle({ sourceUrl })];

  await store.dispatch(refreshInBackground());

  expect(store.getState().saved.items).toMatchObject([{ row: { sourceUrl } }]);
});

test("an unsaved item stays unsaved after a restart", async () => {
  await store.dispatch(unsaveItem(ARTICLE.id));

  await relaunch();

  expect(getSavedIds()).toEqual([]);
});

test("after a failed read, the stored list is not overwritten", async () => {
  const storedList = storedValues.get(SAVED_KEY);
  const getItem = jest.spyOn(asyncStorage, "getItem").mockRejectedValue(new Error("I/O error"));
  store = await launchStore();
  getItem.mockRestore();

  await store.dispatch(saveItem(createCve()));
  await flushPendingWork();

  expect(storedValues.get(SAVED_KEY)).toBe(storedList);
});

test("a corrupt list is rebuilt from the saved files", async () => {
  storedValues.set(SAVED_KEY, storedValues.get(SAVED_KEY).slice(0, 50));

  await relaunch();

  expect(getSavedIds()).toEqual([ARTICLE.id]);
});

test("an item saved while the list could not be written is recovered", async () => {
  const cve = createCve();
  const setItem = jest.spyOn(asyncStorage, "setItem").mockRejectedValue(new Error("disk is full"));
  // redux-persist logs the failed write.
  jest.spyOn(console, "error").mockImplementationOnce(() => {});
  await store.dispatch(saveItem(cve));
  await flushPendingWork();
  setItem.mockRestore();

  await relaunch();

  expect(getSavedIds()).toEqual([cve.id, ARTICLE.id]);
});

test("a failed file write keeps the previous saved copy", async () => {
  const writeFile = File.prototype.write;
  jest.spyOn(File.prototype, "write").mockImplementationOnce(function (content) {
    writeFile.call(this, content.slice(0, 10));
    throw new Error("disk is full");
  });

  await store.dispatch(refreshSavedCopy(createArticle({ title: "Updated" }))).catch(() => {});

  expect(await store.dispatch(readStoredDetail(ARTICLE.id))).toEqual(ARTICLE);
});
