import type { ItemRef } from "@dawnwatch/shared/models/common";
import { DETAIL_CALLS, type ItemDetail } from "@/lib/items";
import { selectOfflineIds } from "../slices/offline";
import { selectCachedBriefing } from "../slices/responses";
import { selectEntitlements } from "../slices/session";
import type { AppState, Thunk } from "../thunk";
import { callServer } from "./requests";

export function readStoredDetail(id: string): Thunk<Promise<ItemDetail | null>> {
  return async (_dispatch, _getState, { savedDetails, cachedDetails }) => {
    const json = (await savedDetails.read(id)) ?? (await cachedDetails.read(id));
    return json ? JSON.parse(json) : null;
  };
}

/** Caches the items that today's briefing links to, which may be older than the offline set. */
export function cacheBriefingLinks(): Thunk {
  return async (dispatch, getState, { cachedDetails }) => {
    const cachedIds = new Set(await cachedDetails.listKeys());
    const missingLinks = getBriefingLinks(getState()).filter((link) => !cachedIds.has(link.itemId));
    await Promise.allSettled(
      missingLinks.map(async ({ itemType, itemId }) => {
        const detail = await dispatch(callServer(DETAIL_CALLS[itemType], { id: itemId }));
        await cachedDetails.write(itemId, JSON.stringify(detail));
      }),
    );
  };
}

/** Evicts the details that neither the offline set nor today's briefing references. */
export function pruneDetailCache(): Thunk {
  return async (_dispatch, getState, { cachedDetails }) => {
    const cachedIds = await cachedDetails.listKeys();
    const referencedIds = new Set([
      ...selectOfflineIds(getState()),
      ...getBriefingLinks(getState()).map((link) => link.itemId),
    ]);
    await Promise.all(cachedIds.filter((id) => !referencedIds.has(id)).map(cachedDetails.remove));
  };
}

export function clearDetailCache(): Thunk {
  return async (_dispatch, _getState, { cachedDetails }) => {
    const cachedIds = await cachedDetails.listKeys();
    await Promise.all(cachedIds.map(cachedDetails.remove));
  };
}

/** On the free plan the only links that open are blog posts, which the offline set has. */
function getBriefingLinks(state: AppState): ItemRef[] {
  if (!selectEntitlements(state).fullFeed) return [];
  const linksById = new Map<string, ItemRef>();
  for (const { articleId, cveId } of selectCachedBriefing(state)?.items ?? []) {
    if (articleId) linksById.set(articleId, { itemType: "article", itemId: articleId });
    if (cveId) linksById.set(cveId, { itemType: "cve", itemId: cveId });
  }
  return [...linksById.values()];
}
