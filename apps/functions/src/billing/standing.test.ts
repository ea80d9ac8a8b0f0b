import { PLAN_GRACE_MS } from "@dawnwatch/shared/plans";
import { addMs, DAY_MS } from "@dawnwatch/shared/time";
import fc from "fast-check";
import { expect, test } from "vitest";
import { confirmedStanding, unconfirmedStanding } from "./standing";

const START = new Date("2027-01-07T12:00:00Z");

test("whenever the store is down, a renewing plan holds past its period, and by 72 hours at most", () => {
  const periods = fc.integer({ min: 1, max: 31 * DAY_MS });
  fc.assert(
    fc.property(periods, fc.infiniteStream(fc.boolean()), (periodMs, outages) => {
      const end = addMs(START, periodMs);
      const purchase = { status: "active", autoRenews: true, expiresAt: end.toISOString() };
      let standing = confirmedStanding(purchase, START);
      for (let now = START; now < end;) {
        const [nextCheck, heldUntil] = [standing.checkAt, standing.heldUntil].map(Date.parse);
        expect(nextCheck - now).toSatisfy((waitMs) => waitMs > 0 && waitMs <= DAY_MS);
        expect(heldUntil).toBeGreaterThan(nextCheck);
        expect(heldUntil - end).toBeLessThanOrEqual(PLAN_GRACE_MS);
        now = new Date(nextCheck);
        standing = (outages.next().value ? unconfirmedStanding : confirmedStanding)(purchase, now);
      }
    }),
  );
});
