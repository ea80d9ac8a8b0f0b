import type { Purchase } from "@dawnwatch/shared/models/account";
import { PLAN_GRACE_MS } from "@dawnwatch/shared/plans";
import { addMs, DAY_MS, HOUR_MS, MINUTE_MS } from "@dawnwatch/shared/time";
import type { StoredPurchase } from "./holdings";

type Standing = Pick<StoredPurchase, "heldUntil" | "checkAt">;

/** How soon a refund is noticed. */
const ROUTINE_CHECK_MS = DAY_MS;
const LAST_CHECK_LEAD_MS = HOUR_MS;
const RETRY_MS = 15 * MINUTE_MS;
/** Stores go on trying a declined card, and revive the subscription if it pays. */
const REVIVAL_MS = 60 * DAY_MS;

const after = (moment: Date | string, ms: number): string => addMs(moment, ms).toISOString();

/** How long a purchase gives its plan, and when to ask again, given the store's word at `now`. */
export function confirmedStanding(
  { status, expiresAt, autoRenews }: Purchase,
  now: Date,
): Standing {
  const leftMs = Date.parse(expiresAt) - now.getTime();
  if (status !== "active")
    return { heldUntil: null, checkAt: leftMs > -REVIVAL_MS ? after(now, ROUTINE_CHECK_MS) : null };
  if (leftMs > LAST_CHECK_LEAD_MS) {
    const waitMs = Math.min(ROUTINE_CHECK_MS, leftMs - LAST_CHECK_LEAD_MS);
    return { heldUntil: expiresAt, checkAt: after(now, waitMs) };
  }
  // A renewal may show only once the period is over, and the plan must not drop out till then.
  return {
    heldUntil: autoRenews ? after(expiresAt, PLAN_GRACE_MS) : expiresAt,
    checkAt: after(now, leftMs > 0 ? leftMs : RETRY_MS),
  };
}

/** The same when the store cannot be reached: what was paid for holds, and then the grace. */
export function unconfirmedStanding({ status, expiresAt }: Purchase, now: Date): Standing {
  return status === "active"
    ? { heldUntil: after(expiresAt, PLAN_GRACE_MS), checkAt: after(now, RETRY_MS) }
    : { heldUntil: null, checkAt: after(now, ROUTINE_CHECK_MS) };
}
