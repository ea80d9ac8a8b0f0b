import { expect, test } from "vitest";
import { stripPreamble } from "./list-rows";

test.each([
  [
    "In the Linux kernel, the following vulnerability has been resolved:\n\nnet: fix a leak",
    "Linux kernel: net: fix a leak",
  ],
  [
    "Acme Mux is a router for Node.js apps. Prior to 2.1, it leaks tokens.",
    "Acme Mux: Prior to 2.1, it leaks tokens.",
  ],
])("%j becomes %j", (description, expected) => {
  expect(stripPreamble(description)).toBe(expected);
});

test("an opening sentence that describes the flaw is kept", () => {
  const description = "Acme Mux is vulnerable to SQL injection. Versions before 2.1 are affected.";
  expect(stripPreamble(description)).toBe(description);
});
