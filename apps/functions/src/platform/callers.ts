import type { Access } from "@dawnwatch/shared/calls/access";
import type { User } from "@dawnwatch/shared/models/account";
import { isAtLeast, planInForce, type Plan } from "@dawnwatch/shared/plans";
import { collection } from "./collections";
import type { Context } from "./context";
import { planRefusal, refusal } from "./refusals";

export const users = collection<User>("users");

export interface Caller {
  user: User | null;
  /** The plan in force now. */
  plan: Plan;
}

/** Works out who is calling, and refuses them unless `access` lets them in. */
export async function admitCaller(
  ctx: Context,
  uid: string | undefined,
  access: Access,
): Promise<Caller> {
  const user = uid ? ((await users(ctx).doc(uid).get()).data() ?? null) : null;
  // A deleted account's token stays valid for up to an hour, so the record decides.
  if (!user && (uid || access.needsSession))
    throw refusal("unauthenticated", "Sign in to continue");
  const plan = planInForce(user, ctx.realNow());
  if (!isAtLeast(plan, access.leastPlan)) throw planRefusal(access.leastPlan);
  return { user, plan };
}

/** The user id behind an HTTP function's Authorization header. */
export async function verifyBearer(
  ctx: Context,
  authorization: string | undefined,
): Promise<string> {
  const token = /^Bearer\s+(\S+)$/i.exec(authorization?.trim() ?? "")?.[1] ?? "";
  try {
    return (await ctx.auth.verifyIdToken(token)).uid;
  } catch {
    throw refusal("unauthenticated", "Send a valid ID token as a Bearer header");
  }
}
