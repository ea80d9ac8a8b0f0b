import type { Purchase, User } from "@dawnwatch/shared/models/account";
import { planInForce, PLANS, PRODUCTS } from "@dawnwatch/shared/plans";
import { orderBy } from "es-toolkit";

export type HeldPlan = Pick<User, "plan" | "planExpiresAt">;

export interface StoredPurchase extends Purchase {
  userId: string;
  receipt: string;
  /** When its plan ends, grace included. Null once the store has said that it is over. */
  heldUntil: string | null;
  /** When to ask the store again. */
  checkAt: string | null;
}

/** All that can give one account a plan. */
export interface Holdings {
  /** From an operator. */
  grant: HeldPlan | undefined;
  purchases: StoredPurchase[];
}

/** The highest plan held at `now`, with its latest expiry. */
export function bestPlan({ grant, purchases }: Holdings, now: Date): HeldPlan {
  const bought = purchases.flatMap(({ productId, heldUntil }) =>
    heldUntil ? [{ plan: PRODUCTS[productId].plan, planExpiresAt: heldUntil }] : [],
  );
  const [best] = orderBy(
    [...(grant ? [grant] : []), ...bought].filter((held) => planInForce(held, now) !== "free"),
    [
      ({ plan }) => PLANS.indexOf(plan),
      ({ planExpiresAt }) => (planExpiresAt ? Date.parse(planExpiresAt) : Infinity),
    ],
    ["desc", "desc"],
  );
  return best ?? { plan: "free", planExpiresAt: null };
}
