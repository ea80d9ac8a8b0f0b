import fc from "fast-check";
import { expect, test } from "vitest";
import { applyChange, NO_FACTS } from "./facts";

test("changes give the same facts in any order, also when repeated", () => {
  const expected = {
    nvd: { modifiedAt: "2027-01-07T09:00:00.000Z", hasIssuerProducts: true },
    kev: { dateAdded: "2027-01-06" },
    euvd: { dateAdded: "2027-01-05" },
    exploitedOn: "2027-01-01",
  };
  const changes = [
    ...Object.entries(expected).map(([source, facts]) => ({ facts: { [source]: facts } })),
    { facts: { nvd: { ...expected.nvd, modifiedAt: "2027-01-06T09:00:00.000Z" } } },
    { facts: { nvd: { ...expected.nvd, hasIssuerProducts: false } } },
  ];
  const repeated = [...changes, ...changes];
  fc.assert(
    fc.property(fc.shuffledSubarray(repeated, { minLength: repeated.length }), (shuffled) => {
      expect(shuffled.reduce(applyChange, NO_FACTS)).toEqual(expected);
    }),
  );
});
