import { addMs, MINUTE_MS } from "@dawnwatch/shared/time";
import type { DocumentReference } from "firebase-admin/firestore";
import { collection } from "./collections";
import type { Context } from "./context";
import { guardedWrite } from "./guarded-write";
import { keyedHash } from "./hashes";
import { refusal } from "./refusals";

/** A sliding window: at most `uses` in any `windowMs`. */
export interface RateLimit {
  name: string;
  uses: number;
  windowMs: number;
}

interface Usage {
  usedAt: number[];
  purgeAt: Date;
}

const rateLimits = collection<Usage>("rateLimits");

/** `key` is an email address, IP address or user id, so it is stored only as a keyed hash. */
export function getUsageRef(ctx: Context, limit: RateLimit, key: string): DocumentReference<Usage> {
  return rateLimits(ctx).doc(keyedHash(ctx, limit.name, key));
}

/** Records one use by `key`, or throws a 429 error if `limit` is exhausted. */
export async function spendAllowance(ctx: Context, limit: RateLimit, key: string): Promise<void> {
  const now = ctx.realNow();
  const windowStart = now.getTime() - limit.windowMs;
  await guardedWrite(getUsageRef(ctx, limit, key), (usage) => {
    const usedAt = usage?.usedAt.filter((time) => time > windowStart) ?? [];
    if (usedAt.length >= limit.uses) {
      const retryDelay = formatDelay(Math.min(...usedAt) - windowStart);
      throw refusal("resource-exhausted", `Too many attempts. Try again in ${retryDelay}.`);
    }
    return { usedAt: [...usedAt, now.getTime()], purgeAt: addMs(now, limit.windowMs) };
  });
}

function formatDelay(delayMs: number): string {
  const minutes = Math.ceil(delayMs / MINUTE_MS);
  return minutes <= 60 ? `${minutes} min` : `${Math.ceil(minutes / 60)} hours`;
}
