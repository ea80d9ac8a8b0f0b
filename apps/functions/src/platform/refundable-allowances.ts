import type { Context } from "./context";
import { guardedWrite } from "./guarded-write";
import { getUsageRef, spendAllowance, type RateLimit } from "./rate-limits";

export type Allowance = [limit: RateLimit, key: string];

/** Records one use of every allowance, or of none if any is exhausted. */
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

/** Removes the latest use of each allowance. */
export async function refundAllowances(ctx: Context, allowances: Allowance[]): Promise<void> {
  await Promise.all(
    allowances.map((allowance) =>
      guardedWrite(
        getUsageRef(ctx, ...allowance),
        (usage) => usage && { ...usage, usedAt: usage.usedAt.slice(0, -1) },
      ),
    ),
  );
}
