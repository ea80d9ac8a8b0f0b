import { DETAIL_CALLS, getItemType, toItemRow, type ItemDetail, type ItemRow } from "@/lib/items";
import { itemSaved, itemUnsaved, savedRowChanged, selectIsSaved } from "../slices/saved";
import type { Thunk } from "../thunk";
import { readStoredDetail } from "./detail-cache";
import { callServer } from "./requests";

/** Saves the full item. Rejects if it cannot be fetched or written. */
export function saveItem(item: ItemRow | ItemDetail): Thunk {
  return async (dispatch, _getState, { savedDetails }) => {
    const detail = await dispatch(resolveDetail(item));
    await savedDetails.write(detail.id, JSON.stringify(detail));
    dispatch(addToSavedList(detail));
  };
}

export function unsaveItem(id: string): Thunk {
  return async (dispatch, _getState, { savedDetails }) => {
    dispatch(itemUnsaved(id));
    await savedDetails.remove(id);
  };
}

/** Replaces the saved copy of `detail`, if the item is saved. */
export function refreshSavedCopy(detail: ItemDetail): Thunk {
  return async (dispatch, getState, { savedDetails }) => {
    if (!selectIsSaved(getState(), detail.id)) return;
    await savedDetails.write(detail.id, JSON.stringify(detail));
    dispatch(savedRowChanged(toItemRow(detail)));
  };
}

/** Rebuilds list entries from `savedDetails`, in case the list could not be read or written. */
export function recoverSavedItems(): Thunk {
  return async (dispatch, getState, { savedDetails }) => {
    for (const id of await savedDetails.listKeys()) {
      if (selectIsSaved(getState(), id)) continue;
      const json = await savedDetails.read(id);
      if (json) dispatch(addToSavedList(JSON.parse(json)));
    }
  };
}

function addToSavedList(detail: ItemDetail): ReturnType<typeof itemSaved> {
  return itemSaved({
    itemType: getItemType(detail),
    itemId: detail.id,
    savedAt: new Date().toISOString(),
    row: toItemRow(detail),
  });
}

function resolveDetail(item: ItemRow | ItemDetail): Thunk<Promise<ItemDetail>> {
  return async (dispatch) => {
    if ("bodyHtml" in item || "affected" in item) return item;
    const storedDetail = await dispatch(readStoredDetail(item.id));
    return storedDetail ?? dispatch(callServer(DETAIL_CALLS[getItemType(item)], { id: item.id }));
  };
}
