import type { User } from "@dawnwatch/shared/models/account";
import { Email } from "@dawnwatch/shared/models/common";
import { grantPlan } from "../billing/update-plan-sources";
import { adoptSubscription } from "../newsletter/adopt-subscription";
import { users } from "../platform/callers";
import { readAll } from "../platform/collections";
import type { Context } from "../platform/context";
import { guardedWrite } from "../platform/guarded-write";
import { claimAuthUser } from "./auth-users";

type UserFields = Omit<User, "id" | "email" | "createdAt">;

export const USER_DEFAULTS: UserFields = {
  plan: "free",
  planExpiresAt: null,
  role: "reader",
  displayName: "",
  organisation: "",
  newsletterOptIn: false,
  briefingHour: 7,
  timezone: "UTC",
  briefingPush: false,
  alertPush: true,
  criticalCvePush: false,
};

/** Finds or creates the user with `email`, then sets `fields`. `plan` is stored as a grant. */
export async function ensureUser(
  ctx: Context,
  email: string,
  { plan, planExpiresAt = null, ...fields }: Partial<UserFields> = {},
): Promise<User> {
  const user = { ...(await findOrCreateUser(ctx, Email.parse(email))), ...fields };
  if (Object.keys(fields).length > 0) await users(ctx).doc(user.id).update(fields);
  if (!plan) return user;
  return (await grantPlan(ctx, user.id, { plan, planExpiresAt })) ?? user;
}

/** `timezone` applies only to a new user. */
export async function findOrCreateUser(
  ctx: Context,
  email: string,
  timezone: string = USER_DEFAULTS.timezone,
): Promise<User> {
  const user = (await findUser(ctx, email)) ?? (await createUser(ctx, email, timezone));
  return adoptSubscription(ctx, user);
}

async function findUser(ctx: Context, email: string): Promise<User | undefined> {
  const [user] = await readAll(users(ctx).where("email", "==", email).limit(1));
  return user;
}

async function createUser(ctx: Context, email: string, timezone: string): Promise<User> {
  const id = await claimAuthUser(ctx, email);
  const newUser = { ...USER_DEFAULTS, id, email, timezone, createdAt: ctx.realNow().toISOString() };
  const created = await guardedWrite(users(ctx).doc(id), (stored) =>
    stored ? undefined : newUser,
  );
  // A concurrent first sign-in may have created the document.
  const user = created ?? (await findUser(ctx, email));
  if (!user) throw new Error(`Auth user ${id} and users/${id} have different email addresses`);
  return user;
}
