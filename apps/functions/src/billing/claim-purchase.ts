import type { User } from "@dawnwatch/shared/models/account";
import { HOUR_MS } from "@dawnwatch/shared/time";
import type { Context } from "../platform/context";
import { spendAllowance, type RateLimit } from "../platform/rate-limits";
import { refusal } from "../platform/refusals";
import { getPurchaseRef } from "./stored-plan-sources";
import { updatePlanSources, writePurchase } from "./update-plan-sources";
import { getVerifiedValidity } from "./validity";
import { verifyReceipt } from "./verify-receipt";

const CLAIMS_PER_USER: RateLimit = { name: "purchase-claims", uses: 120, windowMs: HOUR_MS };

/** Verifies `receipt` with the store, and assigns its purchase to the user. */
export async function claimPurchase(ctx: Context, userId: string, receipt: string): Promise<User> {
  if (!ctx.purchaseCheck) throw refusal("failed-precondition", "Purchases are not available");
  await spendAllowance(ctx, CLAIMS_PER_USER, userId);
  const result = await verifyReceipt(ctx.purchaseCheck, receipt);
  if (result === "unreachable")
    throw refusal("unavailable", "The store could not be reached. Restore your purchase later.");
  if (result === "invalid")
    throw refusal("invalid-argument", "The store does not know this purchase", {
      field: "receipt",
    });

  const purchase = { ...result, ...getVerifiedValidity(result, ctx.realNow()), userId, receipt };
  const user = await updatePlanSources(ctx, userId, async (sources, batch) => {
    const ownerId = (await getPurchaseRef(ctx, purchase).get()).data()?.userId;
    if (ownerId && ownerId !== userId)
      throw refusal("already-exists", "This purchase belongs to another Dawnwatch account");
    return writePurchase(ctx, batch, sources, purchase);
  });
  if (!user) throw refusal("unauthenticated", "This account has been deleted");
  return user;
}
