import type { ItemRef } from "@dawnwatch/shared/models/common";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { ItemRow } from "@/lib/items";

export interface SavedItem extends ItemRef {
  savedAt: string;
  row: ItemRow;
}

const initialState: { items: SavedItem[] } = { items: [] };

/** The reader's own: no sync, change of plan or sign-out removes any. */
export const savedSlice = createSlice({
  name: "saved",
  initialState,
  reducers: {
    itemSaved(state, { payload }: PayloadAction<SavedItem>) {
      state.items = [payload, ...state.items.filter((item) => item.itemId !== payload.itemId)];
    },
    itemUnsaved(state, { payload: id }: PayloadAction<string>) {
      state.items = state.items.filter((item) => item.itemId !== id);
    },
    savedRowChanged(state, { payload: row }: PayloadAction<ItemRow>) {
      const saved = state.items.find((item) => item.itemId === row.id);
      if (saved) saved.row = row;
    },
  },
  selectors: {
    selectIsSaved: (state, id: string): boolean => state.items.some((item) => item.itemId === id),
  },
});

export const { itemSaved, itemUnsaved, savedRowChanged } = savedSlice.actions;
export const { selectIsSaved } = savedSlice.selectors;
