import { randomBytes } from "node:crypto";
import { addMs, DAY_MS, HOUR_MS } from "@dawnwatch/shared/time";
import { pick } from "es-toolkit";
import { warn } from "firebase-functions/logger";
import { users } from "../platform/callers";
import type { CallHandler } from "../platform/calls";
import type { Context } from "../platform/context";
import { keyedHash } from "../platform/hashes";
import { refundAllowances, spendAllowances } from "../platform/refundable-allowances";
import { refusal } from "../platform/refusals";
import { confirmUrl } from "./links";
import { buildConfirmationMail } from "./mails";
import {
  addressIdOf,
  CONFIRMATION_HOURS,
  subscribers,
  subscriptionRequests,
  type Subscriber,
} from "./subscribers";

const PER_CALLER = { name: "newsletterCaller", uses: 30, windowMs: HOUR_MS };
const PER_ADDRESS = { name: "newsletterAddress", uses: 3, windowMs: DAY_MS };
const DEFAULT_HOUR = 7;

const requestIdOf = (ctx: Context, token: string): string => keyedHash(ctx, "subscribe", token);

/** Does the same for every address, so that it reveals no account or subscription. */
export const subscribeNewsletter: CallHandler<"subscribeNewsletter"> = async (
  ctx,
  { email, timezone, briefingHour },
  { address },
) => {
  await spendAllowances(ctx, [
    [PER_CALLER, address],
    [PER_ADDRESS, email],
  ]);
  const token = randomBytes(24).toString("hex");
  const purgeAt = addMs(ctx.realNow(), CONFIRMATION_HOURS * HOUR_MS);
  await subscriptionRequests(ctx)
    .doc(requestIdOf(ctx, token))
    .set({
      email,
      timezone: timezone ?? "UTC",
      briefingHour: briefingHour ?? DEFAULT_HOUR,
      expiresAt: purgeAt.toISOString(),
      purgeAt,
    });
  try {
    await ctx.mail.send(await buildConfirmationMail(email, confirmUrl(ctx, token)));
  } catch (error) {
    warn(`A confirmation mail failed: ${String(error)}`);
    await refundAllowances(ctx, [[PER_ADDRESS, email]]);
    throw refusal("unavailable", "The confirmation mail could not be sent. Try again later.");
  }
  return {};
};

/** Who asked for this token, unless it is unknown or has expired. */
export async function readRequest(ctx: Context, token: string): Promise<Subscriber | null> {
  const request = (await subscriptionRequests(ctx).doc(requestIdOf(ctx, token)).get()).data();
  if (!request || new Date(request.expiresAt) <= ctx.realNow()) return null;
  return pick(request, ["email", "timezone", "briefingHour"]);
}

/** An address that has an account gets its toggle switched on, and keeps the account's hour. */
export async function subscribe(ctx: Context, subscriber: Subscriber): Promise<void> {
  const [account] = (await users(ctx).where("email", "==", subscriber.email).get()).docs;
  if (account) await account.ref.update({ newsletterOptIn: true });
  else await subscribers(ctx).doc(addressIdOf(subscriber.email)).set(subscriber);
}
