import { formatAge, formatWeekday } from "./format";

const NOW = Date.parse("2027-01-07T12:00:00Z");

test.each([
  ["2027-01-07T12:00:30Z", "just now"],
  ["2027-01-07T11:42:00Z", "18 min ago"],
  ["2027-01-06T12:00:01Z", "23 h ago"],
  ["2027-01-06T12:00:00Z", "1 day ago"],
])("formatAge(%s) is %s", (time, expectedText) => {
  expect(formatAge(time, NOW)).toBe(expectedText);
});

test("formatWeekday formats a calendar date", () => {
  expect(formatWeekday("2027-01-07")).toMatch(/^Thursday,? 7 January$/);
});
