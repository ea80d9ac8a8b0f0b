import fc from "fast-check";
import { markMatches } from "./highlight";

function getMatchedTexts(text, query) {
  return markMatches(text, query)
    .filter((segment) => segment.matched)
    .map((segment) => segment.text);
}

test("the segments concatenate to the original text", () => {
  const texts = fc.string({ unit: fc.constantFrom(..."aé .+#&’s😀") });
  fc.assert(
    fc.property(texts, texts, (text, query) => {
      expect(
        markMatches(text, query)
          .map((segment) => segment.text)
          .join(""),
      ).toBe(text);
    }),
  );
});

test("matching ignores case and accents", () => {
  expect(getMatchedTexts("La Société visée", "SOCIETE")).toEqual(["Société"]);
});

test("only the last query word matches as a prefix", () => {
  expect(getMatchedTexts("Ransomware hits banks", "ransom bank")).toEqual(["banks"]);
});
