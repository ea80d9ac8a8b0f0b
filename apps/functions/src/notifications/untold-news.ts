import type { User } from "@dawnwatch/shared/models/account";
import { compact, uniqBy } from "es-toolkit";
import type { StoredAlert } from "../alerts/followers";
import { byUrgency, type Item } from "../alerts/items";
import { matches, matchIdOf } from "../alerts/matches";
import type { Cause } from "../alerts/notices";
import { findPassage } from "../alerts/passages";
import { isSevereEnough } from "../alerts/weigh-match";
import { readByIds } from "../platform/collections";
import type { Context } from "../platform/context";
import { stableId } from "../platform/hashes";
import { announcements } from "./announcements";

/** An item that an alert matched or, with no alert, that has just become known to be exploited. */
export interface News {
  item: Item;
  alert: StoredAlert | null;
  matchId?: string;
  announcementId?: string;
}

/** What a delivered push has told its reader. */
export interface Told {
  matchIds: string[];
  announcementIds: string[];
}

export function toldBy(news: News[]): Told {
  return {
    matchIds: compact(news.map(({ matchId }) => matchId)),
    announcementIds: compact(news.map(({ announcementId }) => announcementId)),
  };
}

/** Null if the item was withdrawn, or the reader has since changed what they want to hear of. */
export function ifWanted(
  { alertId }: Cause,
  item: Item | undefined,
  reader: User,
  alerts: StoredAlert[],
): News | null {
  if (!item) return null;
  if (alertId === null) {
    const announcementId = stableId(reader.id, item.itemId);
    return reader.criticalCvePush ? { item, alert: null, announcementId } : null;
  }
  const alert = alerts.find(({ id }) => id === alertId);
  if (!reader.alertPush || !alert?.push) return null;
  if (!findPassage(item.passages, alert.phrase) || !isSevereEnough(item, alert)) return null;
  const announcementId = item.article ? stableId(alert.id, item.article.storyId) : undefined;
  return { item, alert, matchId: matchIdOf(alert, item), announcementId };
}

/** The most urgent first, without what the reader has been told before. */
export async function withoutRepeats(ctx: Context, candidates: News[]): Promise<News[]> {
  const { matchIds, announcementIds } = toldBy(candidates);
  const [stored, announced] = await Promise.all([
    readByIds(matches(ctx), matchIds),
    readByIds(announcements(ctx), announcementIds),
  ]);
  const untold = candidates
    .filter(({ matchId }) => !matchId || stored.get(matchId)?.notified === false)
    .filter(({ announcementId }) => !announcementId || !announced.has(announcementId))
    .sort((a, b) => byUrgency(a.item, b.item));
  return uniqBy(untold, ({ announcementId, matchId }) => announcementId ?? matchId);
}
