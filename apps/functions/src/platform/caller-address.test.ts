import { expect, test } from "vitest";
import { callerAddress } from "./caller-address";

test.each([
  ["192.0.2.7", "192.0.2.7"],
  ["198.51.100.1, 192.0.2.7", "192.0.2.7"],
  ["2001:db8:0:1:aaaa:bbbb:cccc:dddd", "2001:db8:0:1::/64"],
  ["2001:0DB8::1:0:0:0:9", "2001:db8:0:1::/64"],
  ["2001:db8::9", "2001:db8:0:0::/64"],
  ["::ffff:192.0.2.7", "::ffff:192.0.2.7"],
  [undefined, "203.0.113.5"],
])("a caller forwarded for %s counts as %s", (header, expected) => {
  expect(callerAddress(header, "203.0.113.5")).toBe(expected);
});
