import { addMs, MINUTE_MS } from "@dawnwatch/shared/time";
import { range } from "es-toolkit";
import fc from "fast-check";
import { expect, test } from "vitest";
import { getDueHours } from "./due-hours";

test.each([
  ["Europe/Paris", "2027-03-28T00:59Z", [1]],
  ["Europe/Paris", "2027-03-28T01:00Z", [2, 3]],
  ["Europe/Paris", "2027-10-31T00:00Z", [2]],
  ["Europe/Paris", "2027-10-31T01:00Z", []],
  ["Asia/Katmandu", "2027-01-07T01:14Z", [6]],
  ["Asia/Kathmandu", "2027-01-07T01:15Z", [7]],
  ["America/Havana", "2027-03-14T05:00Z", [0, 1]],
  ["Antarctica/Troll", "2027-10-31T01:00Z", []],
  ["us/eastern", "2027-01-07T05:00Z", [0]],
  ["", "2027-01-07T05:00Z", [5]],
])("in %s at %s the due hours are %j", (zone, time, expectedHours) => {
  expect(getDueHours(zone, new Date(time)).hours).toEqual(expectedHours);
});

test.each([
  ["Europe/Paris", "2027-01-07T04:00Z"],
  ["Asia/Kolkata", "2027-01-07T03:30Z"],
  ["Asia/Kathmandu", "2027-01-07T03:15Z"],
])("at 04:10 UTC, the hour in %s began at %s", (zone, expectedStart) => {
  const { startedAt } = getDueHours(zone, new Date("2027-01-07T04:10Z"));
  expect(startedAt).toEqual(new Date(expectedStart));
});

test("in any zone, every hour becomes due on a day with a clock change", () => {
  const zones = fc.oneof(
    fc.constantFrom("Australia/Lord_Howe", "Pacific/Chatham", "America/St_Johns"),
    fc.constantFrom(...Intl.supportedValuesOf("timeZone")),
  );
  const daysBeforeChange = fc.constantFrom(
    "2027-03-13",
    "2027-03-27",
    "2027-04-03",
    "2027-10-02",
    "2027-10-30",
  );
  fc.assert(
    fc.property(zones, daysBeforeChange, (zone, day) => {
      const runTimes = range(26 * 4).map((index) => addMs(`${day}T09:00Z`, index * 15 * MINUTE_MS));
      expect(new Set(runTimes.flatMap((time) => getDueHours(zone, time).hours)).size).toBe(24);
    }),
    { numRuns: 25 },
  );
});
