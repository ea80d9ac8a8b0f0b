import { expect, test } from "vitest";
import { parseDevOptions } from "./options";

test.each(["2026-08-10", "2026-08-10T13:00Z", "2026-08-10 13:00", "2026-08-10t15:00:00+02:00"])(
  "--at %s is 13:00 UTC",
  (text) => {
    const { replay } = parseDevOptions(["--replay", "recordings", "--at", text]);
    expect(replay.at.toISOString()).toBe("2026-08-10T13:00:00.000Z");
  },
);

test.each([
  ["--at 2026-08-10", "--at needs --replay"],
  ["--live --replay x", "either --live or --replay"],
  ["--replay x --at 10/08/2026", "--at takes a time"],
  ["--replay x --until 2026-02-30", "--until takes a time"],
  ["--replay x --until 2026-08-01", "--until is before"],
  ["--replay x --days 0", "--days takes a whole number"],
  ["--repaly x", "Unknown option '--repaly'"],
])("%s is refused with its cause", (line, cause) => {
  expect(() => parseDevOptions(line.split(" "))).toThrow(cause);
});
