import { planInForce } from "@dawnwatch/shared/plans";
import { isEqual } from "es-toolkit";
import pMap from "p-map";
import { readAll } from "../platform/collections";
import type { Context } from "../platform/context";
import type { JobWork } from "../platform/jobs";
import type { StoredPurchase } from "./plan-sources";
import { grants, purchases } from "./stored-plan-sources";
import { updatePlanSources, writePurchase } from "./update-plan-sources";
import { getUnverifiedValidity, getVerifiedValidity } from "./validity";
import { verifyReceipt } from "./verify-receipt";

/** Fits in the job's timeout even if every verification times out. */
const MAX_ITEMS_PER_RUN = 1000;
const MAP_OPTIONS = { concurrency: 25, stopOnError: false };

/** Applies renewals, expiries, refunds and ended grants without a call from the app. */
export const reviewPlans: JobWork = async (ctx) => {
  const now = ctx.realNow().toISOString();
  const [expiredGrants, duePurchases] = await Promise.all([
    grants(ctx).where("planExpiresAt", "<=", now).limit(MAX_ITEMS_PER_RUN).get(),
    readAll(purchases(ctx).where("checkAt", "<=", now).limit(MAX_ITEMS_PER_RUN)),
  ]);
  await pMap(expiredGrants.docs, ({ id }) => deleteExpiredGrant(ctx, id), MAP_OPTIONS);
  const results = await pMap(duePurchases, (stored) => recheckPurchase(ctx, stored), MAP_OPTIONS);
  const failureCount = results.filter((result) => result === "unreachable").length;
  if (failureCount > 0)
    throw new Error(`The store was unreachable for ${failureCount} of ${results.length} purchases`);
  return { purchasesChecked: duePurchases.length, grantsEnded: expiredGrants.size };
};

async function deleteExpiredGrant(ctx: Context, userId: string): Promise<void> {
  await updatePlanSources(ctx, userId, (sources, batch) => {
    // The operator may have replaced the grant since the query.
    if (planInForce(sources.grant, ctx.realNow()) === "free") batch.delete(grants(ctx).doc(userId));
    return sources;
  });
}

async function recheckPurchase(
  ctx: Context,
  stored: StoredPurchase,
): Promise<"checked" | "unreachable"> {
  const result = ctx.purchaseCheck
    ? await verifyReceipt(ctx.purchaseCheck, stored.receipt)
    : "unreachable";
  const now = ctx.realNow();
  if (result === "unreachable") {
    await replaceIfUnchanged(ctx, stored, { ...stored, ...getUnverifiedValidity(stored, now) });
    return "unreachable";
  }
  const current: StoredPurchase =
    result === "invalid"
      ? { ...stored, status: "expired", autoRenews: false }
      : { ...stored, ...result, id: stored.id };
  await replaceIfUnchanged(ctx, stored, { ...current, ...getVerifiedValidity(current, now) });
  return "checked";
}

/** A claim made since `expected` was read has a newer receipt, which must not be overwritten. */
async function replaceIfUnchanged(
  ctx: Context,
  expected: StoredPurchase,
  replacement: StoredPurchase,
): Promise<void> {
  await updatePlanSources(ctx, expected.userId, (sources, batch) =>
    sources.purchases.some((purchase) => isEqual(purchase, expected))
      ? writePurchase(ctx, batch, sources, replacement)
      : sources,
  );
}
