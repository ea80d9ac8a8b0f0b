import { expect, test } from "vitest";
import { extractExcerpt } from "./excerpt";

const SENTENCE = "Thousands of cameras now flood websites.";

test.each([
  ["a truncated sentence", "The operators also"],
  ["a call to read on", "Learn how to stay safe from Zorblax."],
  ["the cells of a table", "Title Zorblax Executive Summary Zorblax is a botnet."],
  ["a question", "Is Zorblax on your network?"],
  ["the introduction to a list", "The 12 affected models are listed below."],
  ["a quotation that does not end", "“We found 40 of them."],
  ["a transition with no detail", "That is only the start."],
])("an excerpt omits %s", (_, ending) => {
  expect(extractExcerpt(`${SENTENCE} ${ending}`)).toBe(SENTENCE);
});

test("an excerpt omits a standfirst that the next sentence restates", () => {
  expect(extractExcerpt(`Cameras flood websites. ${SENTENCE}`)).toBe(SENTENCE);
});

test("an excerpt keeps a second sentence that has a detail", () => {
  const summary = `${SENTENCE} The largest attack lasted 9 hours.`;
  expect(extractExcerpt(summary)).toBe(summary);
});

test("a summary with no complete sentence has no excerpt", () => {
  expect(extractExcerpt("Researchers counted thousands of devices that are used to…")).toBe("");
});
