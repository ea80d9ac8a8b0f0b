import fc from "fast-check";
import { expect, test } from "vitest";
import { containsPhrase, findWords, splitWords } from "./words";

test.each([
  ["A C++ parser, in C#.", ["a", "c++", "parser", "in", "c#"]],
  ["Flaw in .NET (not example.net)", ["flaw", "in", ".net", "not", "example.net"]],
  ["AT&T’s Node.js v7.4.3", ["at&t", "node.js", "7.4.3"]],
  ["La SANTÉ de Łódź", ["la", "sante", "de", "lodz"]],
  [
    "zero\u2011day palo_alto ran\u00adsom\u00a0ﬁle",
    ["zero", "day", "palo", "alto", "ransom", "file"],
  ],
  ["Wait...Net income", ["wait", "net", "income"]],
])("%s", (text, words) => expect(splitWords(text)).toEqual(words));

test("a phrase needs its words together and in order", () => {
  const words = splitWords("Supply-chain attack on a chain store");
  expect(containsPhrase(words, splitWords("supply chain"))).toBe(true);
  expect(containsPhrase(words, splitWords("chain supply"))).toBe(false);
  expect(containsPhrase(words, [])).toBe(false);
});

const prose = fc.string({ unit: fc.constantFrom(..."abvséñØ09 .&+#-_'\n"), maxLength: 40 });

test("case and the encoding of accents change no word", () => {
  fc.assert(
    fc.property(prose, (text) => {
      expect(splitWords(text.toUpperCase().normalize("NFD"))).toEqual(splitWords(text));
    }),
  );
});

test("each span, cut out of its text, is that one word", () => {
  fc.assert(
    fc.property(prose, (text) => {
      for (const { word, start, end } of findWords(text))
        expect(splitWords(text.slice(start, end))).toEqual([word]);
    }),
  );
});
