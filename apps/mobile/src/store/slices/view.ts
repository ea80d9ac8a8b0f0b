import type { ArticleFilters } from "@dawnwatch/shared/models/article-row";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export interface Toast {
  title: string;
  body?: string;
  /** The app path that a tap opens. */
  path?: string;
}

/** What lasts only while the app runs. */
interface ViewState {
  online: boolean;
  feedFilters: ArticleFilters;
  toast: Toast | null;
  /** Slices whose stored copy could not be read, and which are therefore not written. */
  unreadableSlices: string[];
}

const initialState: ViewState = {
  online: true,
  feedFilters: {},
  toast: null,
  unreadableSlices: [],
};

export const viewSlice = createSlice({
  name: "view",
  initialState,
  reducers: {
    connectionChanged: (state, { payload: online }: PayloadAction<boolean>) => ({
      ...state,
      online,
    }),
    feedFiltered: (state, { payload: feedFilters }: PayloadAction<ArticleFilters>) => ({
      ...state,
      feedFilters,
    }),
    toastShown: (state, { payload: toast }: PayloadAction<Toast>) => ({ ...state, toast }),
    toastDismissed: (state) => ({ ...state, toast: null }),
    sliceUnreadable(state, { payload: name }: PayloadAction<string>) {
      state.unreadableSlices.push(name);
    },
  },
});

export const { connectionChanged, feedFiltered, toastShown, toastDismissed, sliceUnreadable } =
  viewSlice.actions;
