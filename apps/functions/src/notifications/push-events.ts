import type { User } from "@dawnwatch/shared/models/account";
import { compact, uniqBy } from "es-toolkit";
import { loadByIds } from "../alerts/batched-reads";
import type { StoredAlert } from "../alerts/followers";
import { compareUrgency, type Item } from "../alerts/items";
import { getMatchId, matches } from "../alerts/matches";
import type { Cause } from "../alerts/notices";
import { findPassage } from "../alerts/passages";
import { isSevereEnough } from "../alerts/weigh-match";
import type { Context } from "../platform/context";
import { stableId } from "../platform/hashes";
import { announcements } from "./announcements";
import type { ItemLoader } from "./item-loader";

/** An item that `alert` matched or, if `alert` is null, a CVE that is newly known to be exploited. */
export interface PushEvent {
  item: Item;
  alert: StoredAlert | null;
  matchId?: string;
  announcementId?: string;
}

/** The documents that record a delivered push, so that its events are not pushed again. */
interface DeduplicationIds {
  matchIds: string[];
  announcementIds: string[];
}

export interface Recipient {
  user: User;
  activeAlerts: StoredAlert[];
}

export function getDeduplicationIds(events: PushEvent[]): DeduplicationIds {
  return {
    matchIds: compact(events.map(({ matchId }) => matchId)),
    announcementIds: compact(events.map(({ announcementId }) => announcementId)),
  };
}

/** The events of `causes` that are still valid and were not pushed before, most urgent first. */
export async function resolveEvents(
  ctx: Context,
  causes: Cause[],
  recipient: Recipient,
  itemLoader: ItemLoader,
): Promise<PushEvent[]> {
  const events = await Promise.all(
    causes.map(async (cause) => {
      const item = await itemLoader.load(cause);
      return item && toEvent(cause, item, recipient);
    }),
  );
  return deduplicateEvents(ctx, compact(events));
}

/** Null if the item, the alert or the user's settings have changed so that no push is due. */
function toEvent(
  { alertId }: Cause,
  item: Item,
  { user, activeAlerts }: Recipient,
): PushEvent | null {
  if (alertId === null) {
    const announcementId = stableId(user.id, item.itemId);
    return user.criticalCvePush && item.exploited ? { item, alert: null, announcementId } : null;
  }
  const alert = activeAlerts.find(({ id }) => id === alertId);
  if (!user.alertPush || !alert?.push) return null;
  if (!findPassage(item.passages, alert.phrase) || !isSevereEnough(item, alert)) return null;
  const announcementId = item.article ? stableId(alert.id, item.article.storyId) : undefined;
  return { item, alert, matchId: getMatchId(alert, item), announcementId };
}

async function deduplicateEvents(ctx: Context, events: PushEvent[]): Promise<PushEvent[]> {
  const { matchIds, announcementIds } = getDeduplicationIds(events);
  const [storedMatches, storedAnnouncements] = await Promise.all([
    loadByIds(matches(ctx), matchIds),
    loadByIds(announcements(ctx), announcementIds),
  ]);
  const unsent = events
    .filter(({ matchId }) => !matchId || storedMatches.get(matchId)?.notified === false)
    .filter(({ announcementId }) => !announcementId || !storedAnnouncements.has(announcementId))
    .sort((a, b) => compareUrgency(a.item, b.item));
  return uniqBy(unsent, ({ announcementId, matchId }) => announcementId ?? matchId);
}
