import { expect, test } from "vitest";
import { findClause } from "./clauses";
import subjects from "./clauses.json";

test("no spelling of a listed clause is taken for another", () => {
  for (const [framework, listed] of Object.entries(subjects))
    for (const clause of Object.keys(listed))
      for (const written of [clause, clause.toUpperCase(), clause.replace("Art. ", "")])
        expect(findClause({ framework, clause: written })).toBe(clause);
});

test("the list has all 93 controls of ISO 27001's Annex A", () => {
  expect(Object.keys(subjects.ISO27001)).toHaveLength(93);
});
