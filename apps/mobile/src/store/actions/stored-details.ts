import {
  articleRowOf,
  cveRowOf,
  isArticle,
  refOf,
  type ItemDetail,
  type ItemRow,
} from "@/lib/items";
import { itemSaved, itemUnsaved, savedRowChanged, selectIsSaved } from "../slices/saved";
import { toastShown } from "../slices/view";
import type { Thunk } from "../thunk";
import { callServer } from "./requests";

const rowOf = (detail: ItemDetail): ItemRow =>
  isArticle(detail) ? articleRowOf(detail) : cveRowOf(detail);

export function readStoredDetail(id: string): Thunk<Promise<ItemDetail | null>> {
  return async (_dispatch, _getState, { shelves }) =>
    JSON.parse((await shelves.saved.read(id)) ?? (await shelves.cache.read(id)) ?? "null");
}

/** Keeps the reader's saved copy, if there is one, as new as what the server just sent. */
export function refreshSavedCopy(detail: ItemDetail): Thunk {
  return async (dispatch, getState, { shelves }) => {
    if (!selectIsSaved(getState(), detail.id)) return;
    await shelves.saved.write(detail.id, JSON.stringify(detail));
    dispatch(savedRowChanged(rowOf(detail)));
  };
}

/** Says whether the item was saved. A list has only its row, so the rest is fetched first. */
export function saveItem(item: ItemRow | ItemDetail): Thunk<Promise<boolean>> {
  return async (dispatch, getState, { shelves }) => {
    if (getState().view.unreadableSlices.includes("saved")) {
      dispatch(
        toastShown({
          title: "Not saved",
          body: "Your saved items could not be read. Restart Dawnwatch and try again.",
        }),
      );
      return false;
    }
    try {
      const detail = await dispatch(completeItem(item));
      await shelves.saved.write(item.id, JSON.stringify(detail));
      dispatch(
        itemSaved({ ...refOf(item), savedAt: new Date().toISOString(), row: rowOf(detail) }),
      );
      return true;
    } catch {
      dispatch(
        toastShown({
          title: "Not saved",
          body: "Check your connection and free space, then try again.",
        }),
      );
      return false;
    }
  };
}

export function unsaveItem(id: string): Thunk {
  return async (dispatch, _getState, { shelves }) => {
    dispatch(itemUnsaved(id));
    await shelves.saved.remove(id);
  };
}

function completeItem(item: ItemRow | ItemDetail): Thunk<Promise<ItemDetail>> {
  return async (dispatch) => {
    if ("bodyHtml" in item || "affected" in item) return item;
    const stored = await dispatch(readStoredDetail(item.id));
    return (
      stored ?? dispatch(callServer(isArticle(item) ? "getArticle" : "getCve", { id: item.id }))
    );
  };
}
