import fc from "fast-check";
import { expect, test } from "vitest";
import { compileList, compileLists, findPhrases, hasPhrase } from "./phrases";
import { tokeniseArticle } from "./tokens";

const tokeniseTitle = (title) => tokeniseArticle({ title, summary: "" });

test.each([
  ["data breach", "A DATA-BREACH notice"],
  ["flaw|bug", "A bug"],
  ["notify*", "Acme notifies"],
  ["stop*", "It stopped"],
  ["pay a? ransom", "pay ransom"],
  ["pay a? ransom", "pay a ransom"],
  ["# records", "780,000 records"],
  ["^ why", "Why now"],
  ["societe", "Société"],
])("the pattern %j matches %j", (pattern, title) => {
  expect(hasPhrase(tokeniseTitle(title), compileList([pattern]))).toBe(true);
});

test.each([
  ["rat", "A pirate"],
  ["^ why", "And why"],
  ["data breach", "Big data: breach found"],
  ["# records", "many records"],
])("the pattern %j does not match %j", (pattern, title) => {
  expect(hasPhrase(tokeniseTitle(title), compileList([pattern]))).toBe(false);
});

test("a phrase does not span the title and the summary", () => {
  const tokens = tokeniseArticle({ title: "Big data", summary: "Breach found" });
  expect(hasPhrase(tokens, compileList(["data breach"]))).toBe(false);
});

test("a longer phrase masks its prefix", () => {
  const trie = compileLists({ short: ["incident"], long: ["incident response"] });
  const matches = findPhrases(tokeniseTitle("incident response after an incident"), trie);
  expect(matches.map(({ value }) => value)).toEqual(["long", "short"]);
});

test("the trie agrees with a substring search", () => {
  const createPhraseArbitrary = (maxLength) =>
    fc
      .array(fc.constantFrom("aa", "bb", "cc"), { minLength: 1, maxLength })
      .map((words) => words.join(" "));
  fc.assert(
    fc.property(
      createPhraseArbitrary(10),
      fc.array(createPhraseArbitrary(4)),
      (title, patterns) => {
        const expected = patterns.some((pattern) => title.includes(pattern));
        expect(hasPhrase(tokeniseTitle(title), compileList(patterns))).toBe(expected);
      },
    ),
  );
});
