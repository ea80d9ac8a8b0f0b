import type { CallOutput } from "@dawnwatch/shared/contract";
import { ENTITLEMENTS } from "@dawnwatch/shared/plans";
import { toArticleRow, toCveRow } from "@/lib/items";
import { rowsSynced, selectOfflineIds, syncFinished, type RowChanges } from "../slices/offline";
import { selectPlan, selectViewerKey } from "../slices/session";
import type { Thunk } from "../thunk";
import { clearDetailCache } from "./detail-cache";
import { callServer } from "./requests";
import { refreshSavedCopy } from "./saved-items";

type SyncPage = CallOutput<"syncContent">;

/** Updates the offline set. `since` advances only after the last page is stored. */
export function syncOfflineSet(): Thunk {
  return async (dispatch, getState) => {
    const viewerKey = selectViewerKey(getState());
    const { since } = getState().offline;
    const pages: SyncPage[] = [];
    let page: SyncPage | undefined;
    do {
      page = await dispatch(callServer("syncContent", { since, cursor: page?.nextCursor }));
      // The server has a different plan. The next account check detects it and resets the caches.
      if (page.plan !== selectPlan(getState())) return;
      await dispatch(updateDetails(page));
      // The viewer changed during the writes, which may have outlasted the cache reset.
      if (selectViewerKey(getState()) !== viewerKey) return dispatch(clearDetailCache());
      if (hasChanges(page)) dispatch(rowsSynced(getRowChanges([page])));
      pages.push(page);
    } while (page.nextCursor);

    if (page.complete) dispatch(replaceRows(getRowChanges(pages)));
    dispatch(syncFinished({ since: page.syncedAt, fetchedAt: Date.now() }));
  };
}

function hasChanges({ articles, cves, removals }: SyncPage): boolean {
  return articles.length + cves.length + removals.length > 0;
}

function getRowChanges(pages: SyncPage[]): RowChanges {
  // The paid Feed has one row per story, so an article that is no longer the lead is removed.
  const formerLeads = pages.flatMap((page) =>
    ENTITLEMENTS[page.plan].fullFeed ? page.articles.filter((article) => !article.lead) : [],
  );
  return {
    articles: pages.flatMap((page) => page.articles.map(toArticleRow)),
    cves: pages.flatMap((page) => page.cves.map(toCveRow)),
    removedIds: [
      ...formerLeads.map((article) => article.id),
      ...pages.flatMap((page) => page.removals.map((removal) => removal.itemId)),
    ],
  };
}

/** Applies a full sync: every stored row that it does not contain is removed. */
function replaceRows(changes: RowChanges): Thunk<void> {
  return (dispatch, getState) => {
    const syncedIds = new Set([...changes.articles, ...changes.cves].map((row) => row.id));
    const staleIds = selectOfflineIds(getState()).filter((id) => !syncedIds.has(id));
    dispatch(rowsSynced({ ...changes, removedIds: [...changes.removedIds, ...staleIds] }));
  };
}

function updateDetails({ articles, cves, removals }: SyncPage): Thunk {
  return async (dispatch, _getState, { cachedDetails }) => {
    await Promise.all(removals.map(({ itemId }) => cachedDetails.remove(itemId)));
    await Promise.all(
      [...articles, ...cves].map(async (detail) => {
        await cachedDetails.write(detail.id, JSON.stringify(detail));
        await dispatch(refreshSavedCopy(detail));
      }),
    );
  };
}
