import type { Purchase, User } from "@dawnwatch/shared/models/account";
import { planInForce, PLANS, PRODUCTS } from "@dawnwatch/shared/plans";
import { addMs, MINUTE_MS } from "@dawnwatch/shared/time";
import { orderBy } from "es-toolkit";

export type PlanWithExpiry = Pick<User, "plan" | "planExpiresAt">;

export interface StoredPurchase extends Purchase {
  userId: string;
  receipt: string;
  /** When its plan ends, including any grace period. Null if the store reports it as inactive. */
  validUntil: string | null;
  /** When the receipt is next verified. */
  checkAt: string | null;
}

/** Everything that can give one account a plan. */
export interface PlanSources {
  /** From an operator. */
  grant: PlanWithExpiry | undefined;
  purchases: StoredPurchase[];
}

/** Longer than the `plans` job can take to notice that a plan has ended. */
const DOWNGRADE_DELAY_MS = 20 * MINUTE_MS;

/** The highest plan in force at `now`, with its latest expiry. */
export function selectBestPlan({ grant, purchases }: PlanSources, now: Date): PlanWithExpiry {
  const purchasedPlans = purchases.flatMap(({ productId, validUntil }) =>
    validUntil ? [{ plan: PRODUCTS[productId].plan, planExpiresAt: validUntil }] : [],
  );
  const allPlans = grant ? [grant, ...purchasedPlans] : purchasedPlans;
  const [best, ...others] = orderBy(
    allPlans.filter((candidate) => planInForce(candidate, now) !== "free"),
    [({ plan }) => PLANS.indexOf(plan), getExpiryTime],
    ["desc", "desc"],
  );
  if (!best) return { plan: "free", planExpiresAt: null };

  // If a lower plan follows, the account must not be free until the `plans` job switches to it.
  if (best.planExpiresAt && others.some((other) => getExpiryTime(other) > getExpiryTime(best)))
    return { ...best, planExpiresAt: addMs(best.planExpiresAt, DOWNGRADE_DELAY_MS).toISOString() };
  return best;
}

function getExpiryTime({ planExpiresAt }: PlanWithExpiry): number {
  return planExpiresAt ? Date.parse(planExpiresAt) : Infinity;
}
