import type { Alert } from "@dawnwatch/shared/models/alert";
import { ENTITLEMENTS, type Plan } from "@dawnwatch/shared/plans";
import { uniq } from "es-toolkit";
import type { WriteBatch } from "firebase-admin/firestore";
import { collection } from "../platform/collections";
import type { Context } from "../platform/context";
import { guardedWrite } from "../platform/guarded-write";
import { retryLostRaces } from "../platform/lost-races";
import { refusal } from "../platform/refusals";
import { recountKeys } from "./alert-index";
import { loadDocument } from "./batched-reads";
import { keyOfPhrase } from "./phrases";

export interface StoredAlert extends Omit<Alert, "paused" | "recentMatchCount" | "lastMatchAt"> {
  phrase: string[];
}

/** All of a user's alerts share one document, so that one conditional write enforces the limit. */
interface Follower {
  /** Oldest first. */
  alerts: StoredAlert[];
  /** The index keys of the alerts' phrases, which the fan-out queries. */
  keys: string[];
}

/** By user id. */
export const followers = collection<Follower>("followers");

export async function readAlerts(ctx: Context, userId: string): Promise<StoredAlert[]> {
  return (await loadDocument(followers(ctx).doc(userId))).data()?.alerts ?? [];
}

/** The oldest, up to the plan's limit. The rest are paused. */
export function getActiveAlerts(alerts: StoredAlert[], plan: Plan): StoredAlert[] {
  return alerts.slice(0, ENTITLEMENTS[plan].alertLimit);
}

export function requireAlert(alerts: StoredAlert[], id: string): StoredAlert {
  const alert = alerts.find((candidate) => candidate.id === id);
  if (!alert) throw refusal("not-found", "Alert not found");
  return alert;
}

/** Replaces the user's alerts with the result of `change`, which runs again after a conflict. */
export async function changeAlerts(
  ctx: Context,
  userId: string,
  change: (alerts: StoredAlert[]) => StoredAlert[],
): Promise<{ before: StoredAlert[]; after: StoredAlert[] }> {
  let before: StoredAlert[] = [];
  const stored = await guardedWrite(followers(ctx).doc(userId), (current, batch) => {
    before = current?.alerts ?? [];
    const alerts = change(before);
    const keys = uniq(alerts.map((alert) => keyOfPhrase(alert.phrase)));
    recountKeys(ctx, batch, current?.keys ?? [], keys);
    return { alerts, keys };
  });
  return { before, after: stored.alerts };
}

/**
 * Commits the writes of `stageWrites` only if the user's alerts are unchanged, and otherwise runs
 * it again. A deleted alert or account therefore never gains a match.
 */
export function commitForCurrentAlerts<Result>(
  ctx: Context,
  userId: string,
  stageWrites: (alerts: StoredAlert[], batch: WriteBatch) => Promise<Result>,
): Promise<Result> {
  return retryLostRaces(async () => {
    const snapshot = await loadDocument(followers(ctx).doc(userId));
    const follower = snapshot.data();
    const batch = ctx.db.batch();
    const result = await stageWrites(follower?.alerts ?? [], batch);
    // A no-op update carries the precondition but keeps `updateTime`, so fan-outs do not conflict.
    if (follower)
      batch.update(snapshot.ref, { keys: follower.keys }, { lastUpdateTime: snapshot.updateTime });
    await batch.commit();
    return result;
  });
}
