import type { User } from "@dawnwatch/shared/models/account";
import type { WriteBatch } from "firebase-admin/firestore";
import { users } from "../platform/callers";
import { readAll } from "../platform/collections";
import type { Context } from "../platform/context";
import { guardedWrite } from "../platform/guarded-write";
import {
  selectBestPlan,
  type PlanSources,
  type PlanWithExpiry,
  type StoredPurchase,
} from "./plan-sources";
import { getPurchaseRef, grants, planRevisions, queryPurchases } from "./stored-plan-sources";

/**
 * The only writer of a user's `plan` and `planExpiresAt`. They are derived from the sources that
 * `update` returns, and commit with its writes. Returns null if the user has been deleted.
 */
export async function updatePlanSources(
  ctx: Context,
  userId: string,
  update: (sources: PlanSources, batch: WriteBatch) => PlanSources | Promise<PlanSources>,
): Promise<User | null> {
  let updatedUser: User | null = null;
  await guardedWrite(planRevisions(ctx).doc(userId), async (current, batch) => {
    const [userDoc, grantDoc, purchases] = await Promise.all([
      users(ctx).doc(userId).get(),
      grants(ctx).doc(userId).get(),
      readAll(queryPurchases(ctx, userId)),
    ]);
    const user = userDoc.data();
    if (!user) {
      updatedUser = null;
      return undefined;
    }
    const sources = await update({ grant: grantDoc.data(), purchases }, batch);
    const bestPlan = selectBestPlan(sources, ctx.realNow());
    batch.update(userDoc.ref, bestPlan);
    updatedUser = { ...user, ...bestPlan };
    return { revision: (current?.revision ?? 0) + 1 };
  });
  return updatedUser;
}

/** Replaces the user's grant. Purchases are unaffected. */
export function grantPlan(
  ctx: Context,
  userId: string,
  grant: PlanWithExpiry,
): Promise<User | null> {
  return updatePlanSources(ctx, userId, (sources, batch) => {
    batch.set(grants(ctx).doc(userId), grant);
    return { ...sources, grant };
  });
}

/** Writes `purchase` in `batch`, and returns `sources` with it added or replaced. */
export function writePurchase(
  ctx: Context,
  batch: WriteBatch,
  sources: PlanSources,
  purchase: StoredPurchase,
): PlanSources {
  const ref = getPurchaseRef(ctx, purchase);
  // `create` fails if another account has claimed the purchase concurrently.
  if (sources.purchases.some(({ id }) => id === purchase.id)) batch.set(ref, purchase);
  else batch.create(ref, purchase);
  const otherPurchases = sources.purchases.filter(({ id }) => id !== purchase.id);
  return { ...sources, purchases: [...otherPurchases, purchase] };
}
