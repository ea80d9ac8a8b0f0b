import type { User } from "@dawnwatch/shared/models/account";
import { collection } from "../platform/collections";
import { stableId } from "../platform/hashes";

export type Subscriber = Pick<User, "email" | "timezone" | "briefingHour">;

/** Confirmed readers who have no account, by address id. An account has `newsletterOptIn`. */
export const subscribers = collection<Subscriber>("subscribers");

export const CONFIRMATION_HOURS = 48;

/** Waiting for a confirmation, by the keyed hash of the token that was mailed. */
export const subscriptionRequests = collection<Subscriber & { expiresAt: string; purgeAt: Date }>(
  "subscriptionRequests",
);

interface Mailing {
  email: string;
  /** The date of the last edition that was sent, or is being sent. */
  edition: string;
  /** Null once it has been sent. Until then no other run tries, on the real clock. */
  retryAt: string | null;
  purgeAt: Date;
}

/** The latest mail to each address, by address id. Unsubscribe links lead here too. */
export const mailings = collection<Mailing>("mailings");

export function addressIdOf(email: string): string {
  return stableId("newsletter", email);
}
