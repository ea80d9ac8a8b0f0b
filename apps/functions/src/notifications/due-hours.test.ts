import { addMs, MINUTE_MS } from "@dawnwatch/shared/time";
import { range } from "es-toolkit";
import fc from "fast-check";
import { expect, test } from "vitest";
import { dueHours } from "./due-hours";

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
])("in %s at %s the hours due are %j", (zone, moment, hours) => {
  expect(dueHours(zone, new Date(moment))).toEqual(hours);
});

test("in any zone, every hour falls due on a day of clock changes", () => {
  const zones = fc.oneof(
    fc.constantFrom("Australia/Lord_Howe", "Pacific/Chatham", "America/St_Johns"),
    fc.constantFrom(...Intl.supportedValuesOf("timeZone")),
  );
  const eves = fc.constantFrom(
    "2027-03-13",
    "2027-03-27",
    "2027-04-03",
    "2027-10-02",
    "2027-10-30",
  );
  fc.assert(
    fc.property(zones, eves, (zone, eve) => {
      const quarters = range(26 * 4).map((quarter) =>
        addMs(`${eve}T09:00Z`, quarter * 15 * MINUTE_MS),
      );
      expect(new Set(quarters.flatMap((moment) => dueHours(zone, moment))).size).toBe(24);
    }),
    { numRuns: 40 },
  );
});
