import { expect, test } from "vitest";
import { getMonthPeriod, getPreviousMonth } from "./months";

test.each([
  ["2027-01", "2027-01-31", "2026-12"],
  ["2027-02", "2027-02-28", "2027-01"],
  ["2028-02", "2028-02-29", "2028-01"],
  ["2027-04", "2027-04-30", "2027-03"],
  ["2027-12", "2027-12-31", "2027-11"],
])("%s ends on %s and follows %s", (month, to, before) => {
  expect(getMonthPeriod(month)).toEqual({ from: `${month}-01`, to });
  expect(getPreviousMonth(month)).toBe(before);
});
