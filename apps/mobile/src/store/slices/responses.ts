import type { CallInput, CallName } from "@dawnwatch/shared/contract";
import type { Briefing } from "@dawnwatch/shared/models/briefing";
import { FREE_BRIEFING_ITEMS } from "@dawnwatch/shared/plans";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { viewerChanged } from "./session";

export interface CallRequest {
  name: CallName;
  input: CallInput<CallName>;
}

interface CachedResponse {
  key: string;
  data: unknown;
  fetchedAt: number;
}

/** The last response to each request, newest first. Shown while a request is pending or failing. */
interface ResponsesState {
  entries: CachedResponse[];
}

const MAX_ENTRY_COUNT = 30;

/** These are online-only, or are served offline by the offline set and the detail stores. */
const UNCACHED_CALLS: CallName[] = [
  "search",
  "suggestCompanies",
  "listArticles",
  "listCves",
  "getArticle",
  "getCve",
];

const getCacheKey = ({ name, input }: CallRequest): string => `${name}${JSON.stringify(input)}`;
const TODAY_KEY = getCacheKey({ name: "getBriefing", input: {} });

function removePaidItems(briefing: Briefing): Briefing {
  const items = briefing.items.slice(0, FREE_BRIEFING_ITEMS);
  const removedCount = briefing.items.length - items.length;
  return { ...briefing, items, lockedCount: briefing.lockedCount + removedCount };
}

const initialState: ResponsesState = { entries: [] };

export const responsesSlice = createSlice({
  name: "responses",
  initialState,
  reducers: {
    responseReceived(
      state,
      { payload }: PayloadAction<{ request: CallRequest; data: unknown; fetchedAt: number }>,
    ) {
      const { request, data, fetchedAt } = payload;
      if (UNCACHED_CALLS.includes(request.name) || "cursor" in request.input) return;
      const key = getCacheKey(request);
      const otherEntries = state.entries.filter((entry) => entry.key !== key);
      state.entries = [{ key, data, fetchedAt }, ...otherEntries].filter(
        (entry, index) => index < MAX_ENTRY_COUNT || entry.key === TODAY_KEY,
      );
    },
  },
  extraReducers: (builder) =>
    builder.addCase(viewerChanged, (state, { payload: entitlements }) => {
      state.entries = state.entries.filter((entry) => entry.key === TODAY_KEY);
      if (entitlements.fullBriefing) return;
      for (const entry of state.entries) entry.data = removePaidItems(entry.data as Briefing);
    }),
  selectors: {
    selectCachedResponse(state, request: CallRequest): CachedResponse | undefined {
      const key = getCacheKey(request);
      return state.entries.find((entry) => entry.key === key);
    },
    selectCachedBriefing: (state): Briefing | undefined =>
      state.entries.find((entry) => entry.key === TODAY_KEY)?.data as Briefing | undefined,
  },
});

export const { responseReceived } = responsesSlice.actions;
export const { selectCachedResponse, selectCachedBriefing } = responsesSlice.selectors;
