import { expect, test } from "vitest";
import { severityOfScore } from "./severity";

test.each([
  [null, null],
  [0, null],
  [0.1, "low"],
  [3.9, "low"],
  [4, "medium"],
  [6.9, "medium"],
  [7, "high"],
  [8.9, "high"],
  [9, "critical"],
  [10, "critical"],
])("CVSS %s is %s", (score, severity) => expect(severityOfScore(score)).toBe(severity));
