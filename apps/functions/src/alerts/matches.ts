import type { ItemRef } from "@dawnwatch/shared/models/common";
import { DAY_MS } from "@dawnwatch/shared/time";
import { pick } from "es-toolkit";
import type { Query } from "firebase-admin/firestore";
import { collection } from "../platform/collections";
import type { Context } from "../platform/context";
import { stableId } from "../platform/hashes";
import type { StoredAlert } from "./followers";
import { getGroupId, getUrgencyKey, type Item } from "./items";

export interface StoredMatch extends ItemRef {
  userId: string;
  /** Derived from the alert's id and phrase, so that a renamed alert starts with an empty list. */
  listId: string;
  phrase: string[];
  /** The item's group when it was last matched. */
  groupId: string;
  matchedAt: string;
  /** `matchedAt`, then urgency: the exploited CVEs of a large batch sort before the rest of it. */
  sortKey: string;
  exploited: boolean;
  /** The push decision was made. Only the start of exploitation reopens it. */
  settled: boolean;
  notified: boolean;
}

export const matches = collection<StoredMatch>("alertMatches");

/** The window of an alert's match count and of a new alert's backfill. */
export const RECENT_WINDOW_MS = 7 * DAY_MS;

export function getListId(alert: StoredAlert): string {
  return stableId(alert.id, ...alert.phrase);
}

export function getMatchId(alert: StoredAlert, { itemId }: ItemRef): string {
  return stableId(alert.id, itemId, ...alert.phrase);
}

export function queryMatches(ctx: Context, alert: StoredAlert): Query<StoredMatch> {
  return matches(ctx).where("listId", "==", getListId(alert));
}

export function buildMatch(alert: StoredAlert, item: Item, matchedAt: string): StoredMatch {
  return {
    ...pick(item, ["itemType", "itemId", "exploited"]),
    ...pick(alert, ["userId", "phrase"]),
    listId: getListId(alert),
    groupId: getGroupId(item),
    matchedAt,
    sortKey: `${matchedAt} ${getUrgencyKey(item)}`,
    settled: false,
    notified: false,
  };
}

/** A silent match takes its item's date, so that a backlog does not inflate the 7-day count. */
export function getSilentMatchTime(item: Item, now: Date): string {
  return new Date(item.lastEventAt) < now ? item.lastEventAt : now.toISOString();
}
