import type { User } from "@dawnwatch/shared/models/account";
import type { Transaction } from "firebase-admin/firestore";
import { users } from "../platform/callers";
import type { Context } from "../platform/context";
import { refusal } from "../platform/refusals";
import { bestPlan, type HeldPlan, type Holdings, type StoredPurchase } from "./holdings";
import { grants, purchaseRef, purchasesOf } from "./stored-holdings";

/**
 * The only writer of `plan` and `planExpiresAt`, which commit with the change that explains them.
 * Gives the updated user, or null if the account has been deleted.
 */
export function changeHoldings(
  ctx: Context,
  userId: string,
  change: (held: Holdings, transaction: Transaction) => Holdings | Promise<Holdings>,
): Promise<User | null> {
  return ctx.db.runTransaction(async (transaction) => {
    const [account, grant, bought] = await Promise.all([
      transaction.get(users(ctx).doc(userId)),
      transaction.get(grants(ctx).doc(userId)),
      transaction.get(purchasesOf(ctx, userId)),
    ]);
    const user = account.data();
    if (!user) {
      // Left by a write that raced the deletion.
      for (const { ref } of [grant, ...bought.docs]) transaction.delete(ref);
      return null;
    }
    const held = { grant: grant.data(), purchases: bought.docs.map((doc) => doc.data()) };
    const best = bestPlan(await change(held, transaction), ctx.realNow());
    if (best.plan !== user.plan || best.planExpiresAt !== user.planExpiresAt)
      transaction.update(account.ref, best);
    return { ...user, ...best };
  });
}

/** Replaces the account's grant, and leaves its purchases alone. */
export function grantPlan(ctx: Context, userId: string, grant: HeldPlan): Promise<User | null> {
  return changeHoldings(ctx, userId, (held, transaction) => {
    transaction.set(grants(ctx).doc(userId), grant);
    return { ...held, grant };
  });
}

export function recordPurchase(ctx: Context, purchase: StoredPurchase): Promise<User | null> {
  return changeHoldings(ctx, purchase.userId, async (held, transaction) => {
    const ref = purchaseRef(ctx, purchase);
    const owner = (await transaction.get(ref)).data()?.userId;
    if (owner && owner !== purchase.userId)
      throw refusal("already-exists", "This purchase belongs to another Dawnwatch account");
    transaction.set(ref, purchase);
    const others = held.purchases.filter(({ id }) => id !== purchase.id);
    return { ...held, purchases: [...others, purchase] };
  });
}
