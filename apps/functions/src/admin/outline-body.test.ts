import { expect, test } from "vitest";
import { outlineBody } from "./outline-body";

test.each([
  ["masks an email address", { email: "ana@example.com" }, { email: "a…@example.com" }],
  ["truncates a long string", { text: "x".repeat(201) }, { text: `${"x".repeat(200)}…` }],
  ["keeps a short array of strings", { tags: ["a", "b"] }, { tags: ["a", "b"] }],
  ["counts an array of objects", { items: [{}, {}] }, { items: "(list of 2)" }],
  ["counts a long array of strings", { tags: Array(21).fill("a") }, { tags: "(list of 21)" }],
])("outlineBody %s", (_, body, expected) => {
  expect(JSON.parse(outlineBody(body))).toEqual(expected);
});
