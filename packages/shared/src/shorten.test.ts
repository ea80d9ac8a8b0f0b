import fc from "fast-check";
import { expect, test } from "vitest";
import { shorten } from "./shorten";

test("shortening cuts between words", () => {
  expect(shorten("Acme was hit, again and again", 16)).toBe("Acme was hit…");
});

test("shortened text fits, starts the original and splits no character", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme" }), fc.integer({ min: 2, max: 20 }), (text, most) => {
      const short = shorten(text, most);
      expect(short.length).toBeLessThanOrEqual(most);
      expect(text.startsWith(short.replace(/…$/, ""))).toBe(true);
      expect(short.isWellFormed()).toBe(true);
    }),
  );
});
