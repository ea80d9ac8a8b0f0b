import { OFFLINE_ARTICLES, OFFLINE_CVES } from "@dawnwatch/shared/limits";
import type { ArticleRow } from "@dawnwatch/shared/models/article-row";
import type { CveRow } from "@dawnwatch/shared/models/cve-row";
import { createSlice, original, type PayloadAction } from "@reduxjs/toolkit";
import type { ItemRow } from "@/lib/items";
import { highestFirst } from "@/lib/stored-lists";
import { viewerChanged } from "./session";

/** The rows of what opens offline, newest first. The sync's position is stored with them. */
interface LibraryState {
  articles: ArticleRow[];
  cves: CveRow[];
  since: string | null;
  savedAt: number | null;
}

interface Changes {
  articles: ArticleRow[];
  cves: CveRow[];
  removedIds: string[];
}

/** Old CVEs that were exploited lately would never be among the newest. */
const LATELY_EXPLOITED_CVES = 50;

const initialState: LibraryState = { articles: [], cves: [], since: null, savedAt: null };

function merge<Row extends ItemRow>(held: Row[], changed: Row[], removedIds: string[]): Row[] {
  const rows = new Map([...held, ...changed].map((row) => [row.id, row]));
  for (const id of removedIds) rows.delete(id);
  return [...rows.values()].sort(highestFirst((row) => row.publishedAt));
}

function trimCves(newestFirst: CveRow[]): CveRow[] {
  const exploited = newestFirst
    .slice(OFFLINE_CVES)
    .filter((cve) => cve.exploitedSince)
    .sort(highestFirst((cve) => cve.exploitedSince));
  return [...newestFirst.slice(0, OFFLINE_CVES), ...exploited.slice(0, LATELY_EXPLOITED_CVES)];
}

export const librarySlice = createSlice({
  name: "library",
  initialState,
  reducers: {
    changesSynced(state, { payload }: PayloadAction<Changes>) {
      const held = original(state) ?? state;
      state.articles = merge(held.articles, payload.articles, payload.removedIds).slice(
        0,
        OFFLINE_ARTICLES,
      );
      state.cves = trimCves(merge(held.cves, payload.cves, payload.removedIds));
    },
    syncFinished: (state, { payload }: PayloadAction<Pick<LibraryState, "since" | "savedAt">>) => ({
      ...state,
      ...payload,
    }),
  },
  extraReducers: (builder) =>
    builder.addCase(viewerChanged, (state, { payload: entitlements }) => {
      state.since = null;
      state.articles = state.articles.filter((article) =>
        entitlements.fullFeed ? article.lead : article.isBlog,
      );
      if (!entitlements.vulnerabilities) state.cves = [];
    }),
});

export const { changesSynced, syncFinished } = librarySlice.actions;
