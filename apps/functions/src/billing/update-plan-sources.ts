import type { User } from "@dawnwatch/shared/models/account";
import type { Transaction } from "firebase-admin/firestore";
import { users } from "../platform/callers";
import type { Context } from "../platform/context";
import {
  selectBestPlan,
  type PlanSources,
  type PlanWithExpiry,
  type StoredPurchase,
} from "./plan-sources";
import { getPurchaseRef, grants, queryPurchases } from "./stored-plan-sources";

/**
 * The only writer of a user's `plan` and `planExpiresAt`. They are derived from the sources that
 * `update` returns, and commit with its writes. Returns null if the user has been deleted.
 */
export function updatePlanSources(
  ctx: Context,
  userId: string,
  update: (sources: PlanSources, transaction: Transaction) => PlanSources | Promise<PlanSources>,
): Promise<User | null> {
  return ctx.db.runTransaction(async (transaction) => {
    const [userDoc, grantDoc, { docs: purchaseDocs }] = await Promise.all([
      transaction.get(users(ctx).doc(userId)),
      transaction.get(grants(ctx).doc(userId)),
      transaction.get(queryPurchases(ctx, userId)),
    ]);
    const user = userDoc.data();
    if (!user) return null;

    const sources = { grant: grantDoc.data(), purchases: purchaseDocs.map((doc) => doc.data()) };
    const bestPlan = selectBestPlan(await update(sources, transaction), ctx.realNow());
    if (bestPlan.plan !== user.plan || bestPlan.planExpiresAt !== user.planExpiresAt)
      transaction.update(userDoc.ref, bestPlan);
    return { ...user, ...bestPlan };
  });
}

/** Replaces the user's grant. Purchases are unaffected. */
export function grantPlan(
  ctx: Context,
  userId: string,
  grant: PlanWithExpiry,
): Promise<User | null> {
  return updatePlanSources(ctx, userId, (sources, transaction) => {
    transaction.set(grants(ctx).doc(userId), grant);
    return { ...sources, grant };
  });
}

/** Writes `purchase` in `transaction`, and returns `sources` with it added or replaced. */
export function writePurchase(
  ctx: Context,
  transaction: Transaction,
  sources: PlanSources,
  purchase: StoredPurchase,
): PlanSources {
  transaction.set(getPurchaseRef(ctx, purchase), purchase);
  const otherPurchases = sources.purchases.filter(({ id }) => id !== purchase.id);
  return { ...sources, purchases: [...otherPurchases, purchase] };
}
