import { createStore, del, get, keys, set } from "idb-keyval";
import type { Shelf } from "./shelf";

export function openShelf(shelfName: string): Shelf {
  const store = createStore(shelfName, "texts");
  return {
    read: (name) => get<string>(name, store),
    write: (name, text) => set(name, text, store),
    remove: (name) => del(name, store),
    names: () => keys<string>(store),
  };
}
