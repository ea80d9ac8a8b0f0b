import type { CallName } from "@dawnwatch/shared/contract";
import type { Briefing } from "@dawnwatch/shared/models/briefing";
import { FREE_BRIEFING_ITEMS } from "@dawnwatch/shared/plans";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { viewerChanged } from "./session";

export interface CallRequest {
  name: CallName;
  input: object;
}

interface StoredReply {
  key: string;
  data: unknown;
  savedAt: number;
}

/** The last reply to each call, newest first, shown while the next is on its way or unreachable. */
interface RepliesState {
  stored: StoredReply[];
}

const MAX_REPLIES = 30;

/** These need a connection, or have the library and the shelves instead. */
const NOT_STORED: CallName[] = [
  "search",
  "suggestCompanies",
  "listArticles",
  "listCves",
  "getArticle",
  "getCve",
];

const keyOf = ({ name, input }: CallRequest): string => `${name}${JSON.stringify(input)}`;
const isToday = ({ key }: StoredReply): boolean =>
  key === keyOf({ name: "getBriefing", input: {} });

function withPaidItemsLocked(briefing: Briefing): Briefing {
  const items = briefing.items.slice(0, FREE_BRIEFING_ITEMS);
  return {
    ...briefing,
    items,
    lockedCount: briefing.lockedCount + briefing.items.length - items.length,
  };
}

const initialState: RepliesState = { stored: [] };

export const repliesSlice = createSlice({
  name: "replies",
  initialState,
  reducers: {
    replyReceived(
      state,
      {
        payload: { data, savedAt, ...request },
      }: PayloadAction<CallRequest & Omit<StoredReply, "key">>,
    ) {
      if (NOT_STORED.includes(request.name)) return;
      const key = keyOf(request);
      const newestFirst = [
        { key, data, savedAt },
        ...state.stored.filter((reply) => reply.key !== key),
      ];
      state.stored = newestFirst.filter((reply, age) => age < MAX_REPLIES || isToday(reply));
    },
  },
  extraReducers: (builder) =>
    builder.addCase(viewerChanged, (state, { payload: entitlements }) => {
      state.stored = state.stored.filter(isToday);
      if (entitlements.fullBriefing) return;
      for (const reply of state.stored) reply.data = withPaidItemsLocked(reply.data as Briefing);
    }),
  selectors: {
    selectStoredReply(state, request: CallRequest): StoredReply | undefined {
      const key = keyOf(request);
      return state.stored.find((reply) => reply.key === key);
    },
  },
});

export const { replyReceived } = repliesSlice.actions;
export const { selectStoredReply } = repliesSlice.selectors;
