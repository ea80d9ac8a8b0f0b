import { addMs, utcDay } from "@dawnwatch/shared/time";
import { ITEM_TYPES, type ItemType } from "@dawnwatch/shared/vocabulary";
import { chunk } from "es-toolkit";
import { searchWords } from "../content/search-entries";
import { readByIds } from "../platform/collections";
import type { Context } from "../platform/context";
import { findItemIds } from "../search/find-item-ids";
import { readExploitedBetween } from "../vulnerabilities/exploited-between";
import { changeAlerts, type StoredAlert } from "./followers";
import { cveItem, readItems, type Item } from "./items";
import { listIdOf, matches, matchIdOf, quietMatch, RECENT_MS } from "./matches";
import { findPassage } from "./passages";

const PAGE = 500;

/** Gives a new or renamed alert the last 7 days' matches, and pushes none of them. */
export async function fillAlert(ctx: Context, alert: StoredAlert): Promise<void> {
  const now = ctx.contentNow();
  const since = addMs(now, -RECENT_MS);
  const [newlyExploited, ...published] = await Promise.all([
    // These are this week's news however long ago they were published.
    readExploitedBetween(ctx, utcDay(since), utcDay(now)),
    ...ITEM_TYPES.map((itemType) => readItemsWithWords(ctx, itemType, alert.phrase, since)),
  ]);
  const found = [...newlyExploited.filter((cve) => !cve.rejected).map(cveItem), ...published.flat()]
    .filter((item) => new Date(item.newsAt) >= since && findPassage(item.passages, alert.phrase))
    .map((item) => [matchIdOf(alert, item), quietMatch(alert, item, now)] as const);

  for (const page of chunk([...new Map(found)], PAGE)) {
    await changeAlerts(ctx, alert.userId, async (alerts, batch) => {
      const isStillThere = alerts.some((other) => listIdOf(other) === listIdOf(alert));
      if (!isStillThere) return alerts;
      const stored = await readByIds(matches(ctx), new Map(page).keys());
      for (const [id, match] of page) {
        if (!stored.has(id)) batch.set(matches(ctx).doc(id), { ...match, settled: true });
      }
      return alerts;
    });
  }
}

async function readItemsWithWords(
  ctx: Context,
  itemType: ItemType,
  phrase: string[],
  since: Date,
  after?: string,
): Promise<Item[]> {
  const words = searchWords(phrase.join(" "));
  const hits = await findItemIds(ctx, { itemType, words, since, after, limit: PAGE });
  const last = hits[PAGE - 1];
  const [items, older] = await Promise.all([
    readItems(
      ctx,
      hits.map(({ itemId }) => ({ itemType, itemId })),
    ),
    last ? readItemsWithWords(ctx, itemType, phrase, since, last.key) : [],
  ]);
  return [...items.values(), ...older];
}
