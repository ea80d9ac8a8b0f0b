import { expect, test } from "vitest";
import { describeImpact } from "./flaw-impact";

test.each([
  ["A crafted request can execute arbitrary OS commands.", "Run their own commands on the system"],
  ["A SQL injection leads to remote code execution.", "Run their own commands on the system"],
  ["The console has a hard-coded password.", "Get in without an account of their own"],
  ["A local user can elevate privileges.", "Gain more rights than they should have"],
  ["A path traversal lets anyone read arbitrary files.", "Get at protected data"],
  ["An unspecified error in the parser.", null],
])("describes %j as %j", (description, expected) => {
  expect(describeImpact({ kevName: null, description })).toBe(expected);
});
