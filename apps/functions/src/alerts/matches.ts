import type { ItemRef } from "@dawnwatch/shared/models/common";
import { DAY_MS } from "@dawnwatch/shared/time";
import type { Query } from "firebase-admin/firestore";
import { collection } from "../platform/collections";
import type { Context } from "../platform/context";
import { stableId } from "../platform/hashes";
import type { StoredAlert } from "./followers";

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
