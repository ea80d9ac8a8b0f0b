import { addMs, MINUTE_MS } from "@dawnwatch/shared/time";
import { collection } from "./collections";
import type { Context } from "./context";
import { guardedWrite } from "./guarded-write";
import { keyedHash } from "./hashes";
import { refusal } from "./refusals";

const rateLimits = collection<{ usedAt: number[]; purgeAt: Date }>("rateLimits");

export interface RateLimit {
  name: string;
  uses: number;
  windowMs: number;
}

/** Counts one use by `who` (stored only as a keyed hash), or refuses with 429. */
export async function spendAllowance(ctx: Context, limit: RateLimit, who: string): Promise<void> {
  const now = ctx.realNow();
  const windowStart = now.getTime() - limit.windowMs;
  await guardedWrite(rateLimits(ctx).doc(keyedHash(ctx, limit.name, who)), (current) => {
    const usedAt = current?.usedAt.filter((moment) => moment > windowStart) ?? [];
    if (usedAt.length >= limit.uses) {
      const minutes = Math.ceil((Math.min(...usedAt) - windowStart) / MINUTE_MS);
      throw refusal("resource-exhausted", `Too many attempts. Try again in ${minutes} min.`);
    }
    return { usedAt: [...usedAt, now.getTime()], purgeAt: addMs(now, limit.windowMs) };
  });
}
