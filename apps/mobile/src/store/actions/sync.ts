import type { CallOutput } from "@dawnwatch/shared/contract";
import { ENTITLEMENTS } from "@dawnwatch/shared/plans";
import { articleRowOf, cveRowOf } from "@/lib/items";
import { changesSynced, syncFinished } from "../slices/library";
import { selectPlan, selectViewer } from "../slices/session";
import type { AppState, Thunk } from "../thunk";
import { callServer } from "./requests";
import { refreshSavedCopy } from "./stored-details";

type SyncPage = CallOutput<"syncContent">;

const libraryIds = ({ library }: AppState): string[] =>
  [...library.articles, ...library.cves].map((row) => row.id);

/** Brings the offline library up to date. The position moves only once every page is stored. */
export function syncLibrary(): Thunk {
  return async (dispatch, getState) => {
    const viewer = selectViewer(getState());
    const { since } = getState().library;
    const pages: SyncPage[] = [];
    let page: SyncPage | undefined;
    do {
      page = await dispatch(callServer("syncContent", { since, cursor: page?.nextCursor }));
      // The next account check learns of the new plan, and starts afresh.
      if (page.plan !== selectPlan(getState())) return;
      await dispatch(storeDetails(page));
      if (selectViewer(getState()) !== viewer) return dispatch(pruneCache());
      dispatch(changesSynced(changesIn([page])));
      pages.push(page);
    } while (page.nextCursor);

    if (page.complete) {
      const whole = changesIn(pages);
      const sent = new Set([...whole.articles, ...whole.cves].map((row) => row.id));
      dispatch(
        changesSynced({
          ...whole,
          removedIds: libraryIds(getState()).filter((id) => !sent.has(id)),
        }),
      );
    }
    dispatch(syncFinished({ since: page.syncedAt, savedAt: Date.now() }));
    await dispatch(pruneCache());
  };
}

function changesIn(pages: SyncPage[]): Parameters<typeof changesSynced>[0] {
  // A paid Feed has one row a story, so an article that no longer leads its story leaves it.
  const displaced = pages.flatMap((page) =>
    ENTITLEMENTS[page.plan].fullFeed ? page.articles.filter((article) => !article.lead) : [],
  );
  return {
    articles: pages.flatMap((page) => page.articles.map(articleRowOf)),
    cves: pages.flatMap((page) => page.cves.map(cveRowOf)),
    removedIds: [
      ...displaced.map((article) => article.id),
      ...pages.flatMap((page) => page.removals.map((removal) => removal.itemId)),
    ],
  };
}

function storeDetails({ articles, cves }: SyncPage): Thunk<Promise<unknown>> {
  return (dispatch, _getState, { shelves }) =>
    Promise.all(
      [...articles, ...cves].flatMap((detail) => [
        shelves.cache.write(detail.id, JSON.stringify(detail)),
        dispatch(refreshSavedCopy(detail)),
      ]),
    );
}

/** Removes cached details, but for those of `keptIds`: by default, the library's. */
export function pruneCache(keptIds?: string[]): Thunk {
  return async (_dispatch, getState, { shelves }) => {
    const names = await shelves.cache.names();
    const kept = new Set(keptIds ?? libraryIds(getState()));
    await Promise.all(names.filter((name) => !kept.has(name)).map(shelves.cache.remove));
  };
}
