import type { User } from "@dawnwatch/shared/models/account";
import { Email } from "@dawnwatch/shared/models/common";
import { grantPlan } from "../billing/change-holdings";
import { users } from "../platform/callers";
import { readAll } from "../platform/collections";
import type { Context } from "../platform/context";
import { guardedWrite } from "../platform/guarded-write";
import { claimAuthUser } from "./auth-users";

type UserFields = Partial<Omit<User, "id" | "email" | "createdAt">>;

const NEW_ACCOUNT: Required<UserFields> = {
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

/** The account of an address, made if need be, with `fields` set. A plan is recorded as a grant. */
export async function ensureUser(
  ctx: Context,
  email: string,
  { plan, planExpiresAt = null, ...fields }: UserFields = {},
): Promise<User> {
  const user = { ...(await findOrCreateUser(ctx, Email.parse(email))), ...fields };
  if (Object.keys(fields).length > 0) await users(ctx).doc(user.id).update(fields);
  return (plan && (await grantPlan(ctx, user.id, { plan, planExpiresAt }))) ?? user;
}

/** `timezone` is for a new account only. */
export async function findOrCreateUser(
  ctx: Context,
  email: string,
  timezone: string = NEW_ACCOUNT.timezone,
): Promise<User> {
  const find = async (): Promise<User | undefined> =>
    (await readAll(users(ctx).where("email", "==", email).limit(1)))[0];
  const create = async (): Promise<User | undefined> => {
    const id = await claimAuthUser(ctx, email);
    const fresh = { ...NEW_ACCOUNT, id, email, timezone, createdAt: ctx.realNow().toISOString() };
    return guardedWrite(users(ctx).doc(id), (current) => (current ? undefined : fresh));
  };
  // Of two first sign-ins at once, the loser finds the winner's record.
  const user = (await find()) ?? (await create()) ?? (await find());
  if (!user) throw new Error("The address's Auth user belongs to another account");
  return user;
}
