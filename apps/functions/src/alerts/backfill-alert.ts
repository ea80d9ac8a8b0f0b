import { addMs, utcDay } from "@dawnwatch/shared/time";
import { ITEM_TYPES, type ItemType } from "@dawnwatch/shared/vocabulary";
import { chunk, uniqBy } from "es-toolkit";
import { searchWords } from "../content/search-entries";
import { readByIds } from "../platform/collections";
import type { Context } from "../platform/context";
import { findItemIds } from "../search/find-item-ids";
import { readExploitedBetween } from "../vulnerabilities/exploited-between";
import { commitForCurrentAlerts, type StoredAlert } from "./followers";
import { readItems, toCveItem, type Item } from "./items";
import {
  buildMatch,
  getListId,
  getMatchId,
  getSilentMatchTime,
  matches,
  RECENT_WINDOW_MS,
} from "./matches";
import { findPassage } from "./passages";
import { isSevereEnough } from "./weigh-match";

const ITEMS_PER_PAGE = 500;

/** Stores the last 7 days' matches of a new or renamed alert, without a push. */
export async function backfillAlert(ctx: Context, alert: StoredAlert): Promise<void> {
  const now = ctx.contentNow();
  const since = addMs(now, -RECENT_WINDOW_MS);
  const [exploitedCves, ...searchResults] = await Promise.all([
    // The search index is keyed by publication date, so it misses old CVEs exploited this week.
    readExploitedBetween(ctx, utcDay(since), utcDay(now)),
    ...ITEM_TYPES.map((itemType) => searchItems(ctx, itemType, alert.phrase, since)),
  ]);
  const candidates = [...exploitedCves.map(toCveItem), ...searchResults.flat()];
  const items = uniqBy(candidates, (item) => item.itemId).filter(
    (item) => new Date(item.lastEventAt) >= since && findPassage(item.passages, alert.phrase),
  );
  for (const page of chunk(items, ITEMS_PER_PAGE)) await createMissingMatches(ctx, alert, page);
}

function createMissingMatches(ctx: Context, alert: StoredAlert, items: Item[]): Promise<void> {
  const itemsByMatchId = new Map(items.map((item) => [getMatchId(alert, item), item]));
  return commitForCurrentAlerts(ctx, alert.userId, async (currentAlerts, batch) => {
    if (!currentAlerts.map(getListId).includes(getListId(alert))) return;
    const storedMatches = await readByIds(matches(ctx), itemsByMatchId.keys());
    for (const [id, item] of itemsByMatchId) {
      if (storedMatches.has(id)) continue;
      const match = buildMatch(alert, item, getSilentMatchTime(item, ctx.contentNow()));
      // A CVE below `minSeverity` stays unsettled, so that a later, higher score pushes it.
      batch.create(matches(ctx).doc(id), { ...match, settled: isSevereEnough(item, alert) });
    }
  });
}

async function searchItems(
  ctx: Context,
  itemType: ItemType,
  phrase: string[],
  since: Date,
): Promise<Item[]> {
  const words = searchWords(phrase.join(" "));
  const items: Item[] = [];
  let after: string | undefined;
  do {
    const hits = await findItemIds(ctx, { itemType, words, since, after, limit: ITEMS_PER_PAGE });
    const refs = hits.map(({ itemId }) => ({ itemType, itemId }));
    items.push(...(await readItems(ctx, refs)).values());
    after = hits[ITEMS_PER_PAGE - 1]?.key;
  } while (after);
  return items;
}
