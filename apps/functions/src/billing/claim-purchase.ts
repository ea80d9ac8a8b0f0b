import type { User } from "@dawnwatch/shared/models/account";
import { HOUR_MS } from "@dawnwatch/shared/time";
import type { Context } from "../platform/context";
import { spendAllowance, type RateLimit } from "../platform/rate-limits";
import { refusal } from "../platform/refusals";
import { askStore } from "./ask-store";
import { recordPurchase } from "./change-holdings";
import { confirmedStanding } from "./standing";

const CLAIMS: RateLimit = { name: "purchase-claims", uses: 120, windowMs: HOUR_MS };

/** Gives the account the plan behind `receipt`, if the store vouches for it. */
export async function claimPurchase(ctx: Context, userId: string, receipt: string): Promise<User> {
  if (!ctx.purchaseCheck) throw refusal("failed-precondition", "Purchases are not available");
  await spendAllowance(ctx, CLAIMS, userId);
  const answer = await askStore(ctx.purchaseCheck, receipt);
  if (answer === "unreachable")
    throw refusal("unavailable", "The store could not be reached. Restore your purchase later.");
  if (answer === "not-genuine")
    throw refusal("invalid-argument", "The store does not know this purchase", {
      field: "receipt",
    });
  const standing = confirmedStanding(answer, ctx.realNow());
  const user = await recordPurchase(ctx, { ...answer, ...standing, userId, receipt });
  if (!user) throw refusal("unauthenticated", "This account has been deleted");
  return user;
}
