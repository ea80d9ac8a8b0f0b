import { expect, test } from "vitest";
import { extractMainClause } from "./main-clause";

test.each([
  [
    "Norvane revokes signing key after a copy was committed in public",
    "Norvane revokes signing key",
  ],
  [
    "Police charge nine Vexmoor members over a decade of bank fraud",
    "Police charge nine Vexmoor members",
  ],
  [
    "Vexmoor spies use fake job offers to steal diplomats’ passwords",
    "Vexmoor spies use fake job offers",
  ],
])("drops the trailing phrase of: %s", (headline, expected) => {
  expect(extractMainClause(headline)).toBe(expected);
});

test.each([
  "Police seize forum in Esterholm",
  "Norvane urges all customers to disconnect their appliances immediately",
  "Stolen Norvane signing keys used in long-running espionage operation",
])("keeps all of: %s", (headline) => {
  expect(extractMainClause(headline)).toBe(headline);
});
