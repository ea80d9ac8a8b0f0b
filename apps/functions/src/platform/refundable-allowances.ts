import { collection } from "./collections";
import type { Context } from "./context";
import { guardedWrite } from "./guarded-write";
import { keyedHash } from "./hashes";
import { spendAllowance, type RateLimit } from "./rate-limits";

const rateLimits = collection<{ usedAt: number[]; purgeAt: Date }>("rateLimits");

export type Allowance = [limit: RateLimit, who: string];

/** Counts one use of each, or of none: a refusal by one limit must not use up the others. */
export async function spendAllowances(ctx: Context, allowances: Allowance[]): Promise<void> {
  for (const [index, allowance] of allowances.entries()) {
    try {
      await spendAllowance(ctx, ...allowance);
    } catch (error) {
      await refundAllowances(ctx, allowances.slice(0, index));
      throw error;
    }
  }
}

export async function refundAllowances(ctx: Context, allowances: Allowance[]): Promise<void> {
  await Promise.all(
    allowances.map(([limit, who]) =>
      guardedWrite(
        rateLimits(ctx).doc(keyedHash(ctx, limit.name, who)),
        (current) => current && { ...current, usedAt: current.usedAt.slice(0, -1) },
      ),
    ),
  );
}
