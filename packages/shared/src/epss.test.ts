import fc from "fast-check";
import { expect, test } from "vitest";
import { formatEpss } from "./epss";

test.each([
  [0.42, "42%"],
  [0.29, "29%"],
  [0.09991, "9%"],
  [0.003, "0.3%"],
  [0.00001, "<0.1%"],
  [0.99999, "99%"],
])("%s reads %s", (epss, text) => expect(formatEpss(epss)).toBe(text));

test("10% or more is shown exactly for scores from 0.10 up", () => {
  fc.assert(
    fc.property(fc.integer({ min: 9_900, max: 10_100 }), (units) => {
      expect(parseFloat(formatEpss(units / 1e5)) >= 10).toBe(units >= 10_000);
    }),
  );
});
