import type { ArticleFilters } from "@dawnwatch/shared/models/article-row";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Failure } from "@/lib/backend/failure";
import { accountChecked, accountCheckFailed } from "./session";

export interface Toast {
  title: string;
  body?: string;
  /** The route that a tap opens. */
  path?: string;
}

/** State that is not persisted. */
interface ViewState {
  online: boolean;
  /** The error of the last account check, if it failed. */
  accountFailure?: Failure;
  feedFilters: ArticleFilters;
  toast: Toast | null;
  /** The account id and token last registered for pushes since launch. */
  pushRegistration: string | null;
}

const initialState: ViewState = {
  online: true,
  feedFilters: {},
  toast: null,
  pushRegistration: null,
};

export const viewSlice = createSlice({
  name: "view",
  initialState,
  reducers: {
    connectionChanged(state, { payload }: PayloadAction<boolean>) {
      state.online = payload;
    },
    feedFiltered(state, { payload }: PayloadAction<ArticleFilters>) {
      state.feedFilters = payload;
    },
    pushRegistrationChanged(state, { payload }: PayloadAction<string | null>) {
      state.pushRegistration = payload;
    },
    toastShown(state, { payload }: PayloadAction<Toast>) {
      state.toast = payload;
    },
    toastDismissed(state) {
      state.toast = null;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(accountChecked, (state) => {
        state.accountFailure = undefined;
      })
      .addCase(accountCheckFailed, (state, { payload }) => {
        state.accountFailure = payload.failure;
      }),
});

export const {
  connectionChanged,
  feedFiltered,
  pushRegistrationChanged,
  toastShown,
  toastDismissed,
} = viewSlice.actions;
