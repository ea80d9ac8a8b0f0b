import { configureStore } from "@reduxjs/toolkit";
import { Directory, File, Paths } from "expo-file-system";
import { persistStore } from "redux-persist";
import { readStoredDetail } from "@/store/actions/detail-cache";
import { createRootReducer } from "@/store/root-reducer";
import { itemUnsaved } from "@/store/slices/saved";
import { storedValues } from "./support/async-storage";
import { flushPendingWork, launchStore } from "./support/launch-store";

// Data as format version 1 stores it. Every later release must load it: do not edit.
const VERSION_1_ROW = { id: "article-1", title: "Acme confirms a data breach" };
const VERSION_1_SLICES = {
  saved: {
    items: [
      {
        itemType: "article",
        itemId: "article-1",
        savedAt: "2027-01-07T12:00:00.000Z",
        row: VERSION_1_ROW,
      },
    ],
  },
  device: {
    onboarded: true,
    appearance: "dark",
    recentSearches: ["acme"],
    pushPermission: "granted",
    pushToken: "token-1",
    shownPushIds: [],
  },
  session: {
    account: { id: "user-1", plan: "premium" },
    checkedAt: 1799323200000,
    graceExpired: false,
  },
};

function storeSlices(version) {
  for (const [name, slice] of Object.entries(VERSION_1_SLICES)) {
    const json = JSON.stringify({ ...slice, _persist: { version, rehydrated: true } });
    storedValues.set(`dawnwatch:${name}`, json);
  }
}

async function launchWithFormat(format) {
  const reducer = createRootReducer({ storageName: "dawnwatch", format, onWriteFailure() {} });
  const store = configureStore({ reducer, middleware: () => [] });
  persistStore(store);
  await flushPendingWork();
  return store;
}

test("version 1 slices load unchanged", async () => {
  storeSlices(1);

  const store = await launchStore();

  expect(store.getState()).toMatchObject(VERSION_1_SLICES);
});

test("a version 1 saved file loads unchanged", async () => {
  const directory = new Directory(Paths.document, "dawnwatch-saved");
  directory.create();
  new File(directory, "article-1.json").write(JSON.stringify(VERSION_1_ROW));

  const store = await launchStore();

  expect(await store.dispatch(readStoredDetail("article-1"))).toEqual(VERSION_1_ROW);
});

test("a later format applies its migration to a version 1 slice", async () => {
  storeSlices(1);
  const addNotes = (state) => ({
    ...state,
    items: state.items.map((item) => ({ ...item, note: "" })),
  });

  const store = await launchWithFormat({ version: 2, migrations: { saved: { 2: addNotes } } });

  expect(store.getState().saved.items).toEqual([{ ...VERSION_1_SLICES.saved.items[0], note: "" }]);
});

test("a slice written by a later release is not overwritten", async () => {
  storeSlices(99);
  const storedList = storedValues.get("dawnwatch:saved");
  const store = await launchStore();

  store.dispatch(itemUnsaved("article-1"));
  await flushPendingWork();

  expect(storedValues.get("dawnwatch:saved")).toBe(storedList);
});
