import { expect, test } from "vitest";
import { findCompleteSentences } from "./sentences";

test.each([
  ["Acme was hit. It shut two plants.", ["Acme was hit.", "It shut two plants."]],
  ["Acme was hit. The attackers th", ["Acme was hit."]],
  ["Acme was hit. The attackers…", ["Acme was hit."]],
  ["Acme was hit. The attackers...", ["Acme was hit."]],
  ["It was found by Dr.", []],
  [
    "The U.S. Treasury warned banks. Two closed.",
    ["The U.S. Treasury warned banks.", "Two closed."],
  ],
  ["It spread in the U.S. The rest is unknown.", ["It spread in the U.S.", "The rest is unknown."]],
  [
    "Acme Inc. fixed 7.4.3 on Jan. 5. iOS is safe.",
    ["Acme Inc. fixed 7.4.3 on Jan. 5.", "iOS is safe."],
  ],
  ["“We paid nothing.”\n Is it over? No!", ["“We paid nothing.”", "Is it over?", "No!"]],
  ["", []],
])("finds the complete sentences of %j", (text, expected) => {
  expect(findCompleteSentences(text)).toEqual(expected);
});
