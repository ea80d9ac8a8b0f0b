import type { User } from "@dawnwatch/shared/models/account";
import { users } from "../platform/callers";
import type { Context } from "../platform/context";
import { addressIdOf, subscribers } from "./subscribers";

/** Moves a subscription made before signing up into the account, whose toggle then controls it. */
export async function adoptSubscription(ctx: Context, user: User): Promise<User> {
  const subscription = await subscribers(ctx).doc(addressIdOf(user.email)).get();
  if (!subscription.exists) return user;
  await ctx.db
    .batch()
    .update(users(ctx).doc(user.id), { newsletterOptIn: true })
    .delete(subscription.ref)
    .commit();
  return { ...user, newsletterOptIn: true };
}
