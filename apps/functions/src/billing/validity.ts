import type { Purchase } from "@dawnwatch/shared/models/account";
import { PLAN_GRACE_MS } from "@dawnwatch/shared/plans";
import { addMs, DAY_MS, HOUR_MS, MINUTE_MS } from "@dawnwatch/shared/time";
import type { StoredPurchase } from "./plan-sources";

type Validity = Pick<StoredPurchase, "validUntil" | "checkAt">;

/** The longest time before a refund is detected. */
const CHECK_INTERVAL_MS = DAY_MS;
const PRE_EXPIRY_CHECK_MS = HOUR_MS;
const RETRY_INTERVAL_MS = 15 * MINUTE_MS;
/** How long stores retry a declined payment. A success reactivates the subscription. */
const BILLING_RETRY_PERIOD_MS = 60 * DAY_MS;

/** The validity of a purchase whose state the store confirmed at `now`. */
export function getVerifiedValidity(
  { status, expiresAt, autoRenews }: Purchase,
  now: Date,
): Validity {
  const remainingMs = Date.parse(expiresAt) - now.getTime();
  if (status !== "active") {
    const canReactivate = remainingMs > -BILLING_RETRY_PERIOD_MS;
    return { validUntil: null, checkAt: canReactivate ? addDelay(now, CHECK_INTERVAL_MS) : null };
  }
  if (remainingMs > PRE_EXPIRY_CHECK_MS) {
    const delayMs = Math.min(CHECK_INTERVAL_MS, remainingMs - PRE_EXPIRY_CHECK_MS);
    return { validUntil: expiresAt, checkAt: addDelay(now, delayMs) };
  }
  // A store may report a renewal only after `expiresAt`, and the plan must continue until then.
  return {
    validUntil: autoRenews ? addDelay(expiresAt, PLAN_GRACE_MS) : expiresAt,
    checkAt: addDelay(now, remainingMs > 0 ? remainingMs : RETRY_INTERVAL_MS),
  };
}

/** The validity while the store is unreachable: the paid period plus `PLAN_GRACE_MS`. */
export function getUnverifiedValidity({ status, expiresAt }: Purchase, now: Date): Validity {
  return status === "active"
    ? { validUntil: addDelay(expiresAt, PLAN_GRACE_MS), checkAt: addDelay(now, RETRY_INTERVAL_MS) }
    : { validUntil: null, checkAt: addDelay(now, CHECK_INTERVAL_MS) };
}

function addDelay(time: Date | string, delayMs: number): string {
  return addMs(time, delayMs).toISOString();
}
