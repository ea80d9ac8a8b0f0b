import { expect, test } from "vitest";
import { formatCount, formatMonth, formatShortDay } from "./format";

test("formatCount groups thousands", () => {
  expect(formatCount(1256, "match", "matches")).toBe("1,256 matches");
});

test("formatCount uses the singular for 1", () => {
  expect(formatCount(1, "match", "matches")).toBe("1 match");
});

test("formatMonth names a month", () => {
  expect(formatMonth("2026-07")).toBe("July 2026");
});

test("formatShortDay uses the UTC day", () => {
  expect(formatShortDay("2026-07-14T23:30:00-05:00")).toBe("15 Jul");
});
