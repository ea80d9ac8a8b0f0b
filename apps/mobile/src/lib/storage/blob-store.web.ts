import { createStore, del, get, keys, set } from "idb-keyval";
import type { BlobStore } from "./blob-store";

export function openBlobStore(storeName: string): BlobStore {
  const store = createStore(storeName, "values");
  return {
    read: (key) => get<string>(key, store),
    write: (key, value) => set(key, value, store),
    remove: (key) => del(key, store),
    listKeys: () => keys<string>(store),
  };
}
