import fc from "fast-check";
import { expect, test } from "vitest";
import { readDate } from "./dates";

test.each([
  "Wed, 25 Nov 2026 14:30:00 +0000",
  "Wed, 25 Nov 26 14:30:00 +0000",
  "Wed, 25 Nov 2026 14:30:00 Z",
  "Wed, 25 Nov 2026 15:30:00 CET",
  "Wed, 25 Nov 2026 16:30:00 CEST",
  "Wed, 25 Nov 2026 10:30:00 EDT",
  "Wed, 25 Nov 2026 20:00:00 +0530",
  "Mon, 25 Nov 2026 14:30 GMT",
  "\n  wednesday,\u00a025 november 2026  14:30:00 utc ",
  "Nov 25, 2026 09:30:00-0500",
  "November 25th, 2026 at 2:30 PM",
  "Wed Nov 25 2026 15:30:00 GMT+0100 (Central European Standard Time)",
  "25 Nov 2026 14:30:00",
  "25 Nov 2026 16:30 GMT+2",
  "26 Nov 2026 00:30 +10",
  "2026-11-25T14:30:00Z",
  "2026-11-25T06:30:00.000000-08:00",
  "2026-11-25 14:30:00",
  "2026/11/25 14:30",
  "25.11.2026 14:30",
  "25/11/2026 14:30",
  "Wed, 11/25/2026 - 14:30",
])("reads %j", (written) => {
  expect(readDate(written)).toBe("2026-11-25T14:30:00.000Z");
});

test("a day alone starts at midnight UTC", () => {
  expect(readDate("2026-11-25")).toBe("2026-11-25T00:00:00.000Z");
});

test.each([
  "",
  "yesterday",
  "Volume 5",
  "25 Nov",
  "01/02/2026",
  "2026-13-01",
  "2026-02-30",
  "25 Nov 2026 14:30 IST",
  "25 Nov 2026 25:30 GMT",
  "Thu, 01 Jan 1970 00:00:00 +0000",
])("does not guess at %j", (written) => {
  expect(readDate(written)).toBeNull();
});

test("reads back any moment in both standard spellings, and with a two-digit year", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1e9, max: 2.1e9 }), (seconds) => {
      const moment = new Date(seconds * 1000);
      const rfc822 = moment.toUTCString();
      for (const written of [moment.toISOString(), rfc822, rfc822.replace(/ 20(\d\d) /, " $1 ")])
        expect(readDate(written)).toBe(moment.toISOString());
    }),
  );
});
