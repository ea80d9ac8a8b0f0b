import { z } from "zod";
import { PLANS, PRODUCT_IDS } from "../plans";
import { Moment } from "./common";

function isTimezone(name: string): boolean {
  try {
    new Intl.DateTimeFormat("en", { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

export const Timezone = z.string().max(64).refine(isTimezone, "Not a known time zone");

/** The only fields of `users/{uid}` that their owner may write; firestore.rules lists them too. */
export const Preferences = z.object({
  displayName: z.string().trim().max(80, "Use at most 80 characters"),
  organisation: z.string().trim().max(80, "Use at most 80 characters"),
  newsletterOptIn: z.boolean(),
  briefingHour: z.int().min(0).max(23),
  timezone: Timezone,
  briefingPush: z.boolean(),
  alertPush: z.boolean(),
  criticalCvePush: z.boolean(),
});
export type Preferences = z.infer<typeof Preferences>;

export const User = Preferences.extend({
  id: z.string(),
  email: z.string(),
  createdAt: Moment,
  plan: z.enum(PLANS),
  planExpiresAt: Moment.nullable(),
  role: z.enum(["reader", "operator"]),
});
export type User = z.infer<typeof User>;

export const Purchase = z.object({
  id: z.string(),
  productId: z.enum(PRODUCT_IDS),
  status: z.enum(["active", "expired", "refunded"]),
  purchasedAt: Moment,
  expiresAt: Moment,
  autoRenews: z.boolean(),
});
export type Purchase = z.infer<typeof Purchase>;

export const Passkey = z.object({
  id: z.string(),
  name: z.string(),
  createdAt: Moment,
  lastUsedAt: Moment.nullable(),
});
export type Passkey = z.infer<typeof Passkey>;

/** `plan` is the plan in force now. */
export const Account = User.extend({ purchases: z.array(Purchase), passkeys: z.array(Passkey) });
export type Account = z.infer<typeof Account>;
