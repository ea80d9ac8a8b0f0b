import type { ItemRef } from "@dawnwatch/shared/models/common";
import { DAY_MS } from "@dawnwatch/shared/time";
import { pick } from "es-toolkit";
import type { Query } from "firebase-admin/firestore";
import { collection } from "../platform/collections";
import type { Context } from "../platform/context";
import { stableId } from "../platform/hashes";
import type { StoredAlert } from "./followers";
import type { Item } from "./items";

export interface StoredMatch extends ItemRef {
  userId: string;
  /** Of the alert and its phrase, so that a renamed alert has a fresh list at once. */
  listId: string;
  phrase: string[];
  matchedAt: string;
  exploited: boolean;
  /** It has had its chance of a push. Only the start of exploitation gives it another. */
  settled: boolean;
  notified: boolean;
}

export const matches = collection<StoredMatch>("alertMatches");

/** The span of an alert's count, and of the matches that a new alert starts with. */
export const RECENT_MS = 7 * DAY_MS;

export function listIdOf(alert: StoredAlert): string {
  return stableId(alert.id, ...alert.phrase);
}

export function matchIdOf(alert: StoredAlert, { itemId }: ItemRef): string {
  return stableId(alert.id, itemId, ...alert.phrase);
}

export function matchesOf(ctx: Context, alert: StoredAlert): Query<StoredMatch> {
  return matches(ctx).where("listId", "==", listIdOf(alert));
}

/** A match that is no news is dated by its item, so that a backlog swells no count. */
export function quietMatch(alert: StoredAlert, item: Item, now: Date): StoredMatch {
  return {
    ...pick(item, ["itemType", "itemId", "exploited"]),
    ...pick(alert, ["userId", "phrase"]),
    listId: listIdOf(alert),
    matchedAt: new Date(item.newsAt) < now ? item.newsAt : now.toISOString(),
    settled: false,
    notified: false,
  };
}
