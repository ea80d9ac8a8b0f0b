import { OFFLINE_ARTICLES, OFFLINE_CVES } from "@dawnwatch/shared/limits";
import type { ArticleRow } from "@dawnwatch/shared/models/article-row";
import type { CveRow } from "@dawnwatch/shared/models/cve-row";
import { createSlice, current, type PayloadAction } from "@reduxjs/toolkit";
import type { ItemRow } from "@/lib/items";
import { compareDescending } from "@/lib/offline-queries";
import { viewerChanged } from "./session";

/** List rows of the offline set, newest first. `since` is persisted atomically with them. */
interface OfflineState {
  articles: ArticleRow[];
  cves: CveRow[];
  /** The `since` argument of the next `syncContent` call. */
  since: string | null;
  fetchedAt: number | null;
}

export interface RowChanges {
  articles: ArticleRow[];
  cves: CveRow[];
  removedIds: string[];
}

/** Extra capacity for recently exploited CVEs that are too old to be among the newest. */
const MAX_OLDER_EXPLOITED_CVES = 50;

const initialState: OfflineState = { articles: [], cves: [], since: null, fetchedAt: null };

function mergeRows<Row extends ItemRow>(
  storedRows: Row[],
  changedRows: Row[],
  removedIds: string[],
): Row[] {
  const rowsById = new Map([...storedRows, ...changedRows].map((row) => [row.id, row]));
  for (const id of removedIds) rowsById.delete(id);
  return [...rowsById.values()].sort(compareDescending((row) => row.publishedAt));
}

function trimCves(sortedCves: CveRow[]): CveRow[] {
  const olderExploitedCves = sortedCves
    .slice(OFFLINE_CVES)
    .filter((cve) => cve.exploitedSince)
    .sort(compareDescending((cve) => cve.exploitedSince))
    .slice(0, MAX_OLDER_EXPLOITED_CVES);
  return [...sortedCves.slice(0, OFFLINE_CVES), ...olderExploitedCves];
}

export const offlineSlice = createSlice({
  name: "offline",
  initialState,
  reducers: {
    rowsSynced(state, { payload: changes }: PayloadAction<RowChanges>) {
      // Reading a snapshot avoids creating an Immer proxy per row.
      const stored = current(state);
      const articles = mergeRows(stored.articles, changes.articles, changes.removedIds);
      state.articles = articles.slice(0, OFFLINE_ARTICLES);
      state.cves = trimCves(mergeRows(stored.cves, changes.cves, changes.removedIds));
    },
    syncFinished(state, { payload }: PayloadAction<{ since: string; fetchedAt: number }>) {
      state.since = payload.since;
      state.fetchedAt = payload.fetchedAt;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(viewerChanged, (state, { payload: entitlements }) => {
      state.since = null;
      state.articles = state.articles.filter((article) =>
        entitlements.fullFeed ? article.lead : article.isBlog,
      );
      if (!entitlements.vulnerabilities) state.cves = [];
    }),
  selectors: {
    selectOfflineIds: (state): string[] => [...state.articles, ...state.cves].map((row) => row.id),
  },
});

export const { rowsSynced, syncFinished } = offlineSlice.actions;
export const { selectOfflineIds } = offlineSlice.selectors;
