import type { Alert } from "@dawnwatch/shared/models/alert";
import { ENTITLEMENTS, type Plan } from "@dawnwatch/shared/plans";
import { uniq } from "es-toolkit";
import type { WriteBatch } from "firebase-admin/firestore";
import { collection } from "../platform/collections";
import type { Context } from "../platform/context";
import { guardedWrite } from "../platform/guarded-write";
import { refusal } from "../platform/refusals";
import { recountKeys } from "./alert-index";
import { keyOfPhrase } from "./phrases";

export interface StoredAlert extends Omit<Alert, "paused" | "recentMatchCount" | "lastMatchAt"> {
  phrase: string[];
}

/** All of one reader's alerts share a document, so that one write holds them to their limit. */
interface Follower {
  /** Oldest first. */
  alerts: StoredAlert[];
  /** Of the alerts' phrases: what items find this reader by. */
  keys: string[];
  /** Rises with every write, so that a racing writer notices one that changed no alert. */
  revision: number;
}

/** By user id. */
export const followers = collection<Follower>("followers");

export async function readAlerts(ctx: Context, userId: string): Promise<StoredAlert[]> {
  return (await followers(ctx).doc(userId).get()).data()?.alerts ?? [];
}

/** The oldest, up to the plan's limit. The rest are paused. */
export function activeAlerts(alerts: StoredAlert[], plan: Plan): StoredAlert[] {
  return alerts.slice(0, ENTITLEMENTS[plan].alertLimit);
}

export function findAlert(alerts: StoredAlert[], id: string): StoredAlert {
  const alert = alerts.find((candidate) => candidate.id === id);
  if (!alert) throw refusal("not-found", "Alert not found");
  return alert;
}

/** Stores what `change` makes of a reader's alerts, with its other writes, one writer at a time. */
export async function changeAlerts(
  ctx: Context,
  userId: string,
  change: (alerts: StoredAlert[], batch: WriteBatch) => StoredAlert[] | Promise<StoredAlert[]>,
): Promise<StoredAlert[]> {
  const stored = await guardedWrite(followers(ctx).doc(userId), async (current, batch) => {
    const alerts = await change(current?.alerts ?? [], batch);
    const keys = uniq(alerts.map((alert) => keyOfPhrase(alert.phrase)));
    recountKeys(ctx, batch, current?.keys ?? [], keys);
    return { alerts, keys, revision: (current?.revision ?? 0) + 1 };
  });
  return stored.alerts;
}
