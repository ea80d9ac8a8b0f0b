import { addMs, HOUR_MS, MINUTE_MS } from "@dawnwatch/shared/time";
import fc from "fast-check";
import { expect, test } from "vitest";
import { cappedUntil, withPushSent } from "./push-cap";

test("a push is held exactly while the last 60 minutes hold ten, and until the oldest leaves", () => {
  const gaps = fc.array(fc.nat(8), { minLength: 30, maxLength: 200 });
  fc.assert(
    fc.property(gaps, (minutes) => {
      let now = new Date(0);
      let remembered = [];
      const everSent = [];
      for (const gap of minutes) {
        now = addMs(now, gap * MINUTE_MS);
        const lastHour = everSent.filter((moment) => now - moment < HOUR_MS);
        const until = cappedUntil(remembered, now);
        expect(until).toEqual(lastHour.length < 10 ? null : addMs(lastHour[0], HOUR_MS));
        if (until) continue;
        everSent.push(now);
        remembered = withPushSent(remembered, now);
      }
    }),
  );
});
