import { expect, test } from "vitest";
import { tokeniseArticle } from "./tokens";

function listWords(summary, part = "lead") {
  const tokens = tokeniseArticle({ title: "", summary });
  return tokens.filter((token) => token.part === part).map(({ word }) => word);
}

test("the lead ends at the first full stop", () => {
  expect(listWords("Version 2. Update now.", "rest")).toEqual(["update", "now"]);
});

test("an abbreviation does not end the lead", () => {
  expect(listWords("The U.S. arm of Zorbex Inc. was hit.", "rest")).toEqual([]);
});

test("a number with thousands separators is one token", () => {
  expect(listWords("1,250,000 people")).toEqual(["1250000", "people"]);
});

test("a percent sign equals the word", () => {
  expect(listWords("up 40%")).toEqual(listWords("up 40 percent"));
});

test("the token count is bounded for a megabyte of text", () => {
  const text = "a ".repeat(500_000);
  expect(tokeniseArticle({ title: text, summary: text })).toHaveLength(375);
});
