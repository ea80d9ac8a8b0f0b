import fc from "fast-check";
import { axisTicks } from "./chart-scale";

test("at most five ticks span 0 to the maximum value", () => {
  fc.assert(
    fc.property(fc.nat(100_000), (maxValue) => {
      const ticks = axisTicks(maxValue);

      expect(ticks[0]).toBe(0);
      expect(ticks.at(-1)).toBeGreaterThanOrEqual(Math.max(1, maxValue));
      expect(ticks.length).toBeLessThanOrEqual(5);
    }),
  );
});

test("ticks are round numbers", () => {
  expect(axisTicks(14)).toEqual([0, 5, 10, 15]);
});
