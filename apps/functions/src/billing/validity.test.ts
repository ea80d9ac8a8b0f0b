import { PLAN_GRACE_MS } from "@dawnwatch/shared/plans";
import { addMs, DAY_MS } from "@dawnwatch/shared/time";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { getUnverifiedValidity, getVerifiedValidity } from "./validity";

const PERIOD_START = new Date("2027-01-07T12:00:00Z");

/** Runs `assertion` after each check of a renewing purchase, for any period and store outages. */
function assertAfterEachCheck(assertion) {
  const periods = fc.integer({ min: 1, max: 31 * DAY_MS });
  fc.assert(
    fc.property(periods, fc.infiniteStream(fc.boolean()), (periodMs, outages) => {
      const periodEnd = addMs(PERIOD_START, periodMs);
      const purchase = { status: "active", autoRenews: true, expiresAt: periodEnd.toISOString() };
      let now = PERIOD_START;
      let validity = getVerifiedValidity(purchase, now);
      while (now < periodEnd) {
        const checkAt = new Date(validity.checkAt);
        assertion({ now, periodEnd, checkAt, validUntil: new Date(validity.validUntil) });
        now = checkAt;
        const getValidity = outages.next().value ? getUnverifiedValidity : getVerifiedValidity;
        validity = getValidity(purchase, now);
      }
    }),
  );
}

describe("a renewing purchase", () => {
  test("is checked again within a day", () => {
    assertAfterEachCheck(({ now, checkAt }) => {
      expect(checkAt - now).toBeGreaterThan(0);
      expect(checkAt - now).toBeLessThanOrEqual(DAY_MS);
    });
  });

  test("stays valid until after its next check", () => {
    assertAfterEachCheck(({ checkAt, validUntil }) => {
      expect(validUntil - checkAt).toBeGreaterThan(0);
    });
  });

  test("is valid for at most 72 hours after its period", () => {
    assertAfterEachCheck(({ periodEnd, validUntil }) => {
      expect(validUntil - periodEnd).toBeLessThanOrEqual(PLAN_GRACE_MS);
    });
  });
});
