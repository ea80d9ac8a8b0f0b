import { foldText } from "@dawnwatch/shared/words";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { PushPermission } from "@/lib/push";
import { accountChecked, signedOut } from "./session";

export type AppearanceChoice = "system" | "light" | "dark";

interface DeviceState {
  onboarded: boolean;
  appearance: AppearanceChoice;
  recentSearches: string[];
  pushPermission: PushPermission;
  /** The token that the server holds for this phone. */
  pushToken: string | null;
  shownPushIds: string[];
}

const RECENT_SEARCHES = 8;
const REMEMBERED_PUSHES = 100;

const initialState: DeviceState = {
  onboarded: false,
  appearance: "system",
  recentSearches: [],
  pushPermission: "undetermined",
  pushToken: null,
  shownPushIds: [],
};

export const deviceSlice = createSlice({
  name: "device",
  initialState,
  reducers: {
    deviceChanged: (state, { payload }: PayloadAction<Partial<DeviceState>>) => ({
      ...state,
      ...payload,
    }),
    searchMade(state, { payload: query }: PayloadAction<string>) {
      const others = state.recentSearches.filter((recent) => foldText(recent) !== foldText(query));
      state.recentSearches = [query, ...others].slice(0, RECENT_SEARCHES);
    },
    pushShown(state, { payload: id }: PayloadAction<string>) {
      state.shownPushIds = [id, ...state.shownPushIds].slice(0, REMEMBERED_PUSHES);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(accountChecked, (state) => ({ ...state, onboarded: true }))
      .addCase(signedOut, (state) => ({ ...state, recentSearches: [] })),
});

export const { deviceChanged, searchMade, pushShown } = deviceSlice.actions;
