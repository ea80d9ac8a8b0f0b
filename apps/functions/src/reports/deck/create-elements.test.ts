import { sumBy } from "es-toolkit";
import fc from "fast-check";
import { openSync } from "fontkit";
import { expect, test } from "vitest";
import { ROBOTO } from "../export/pdf-font";
import { estimateHeight } from "./fit-text";
import { createParagraph, createSlide, createTable } from "./create-elements";
import { BODY, LINE_HEIGHT, TYPE } from "./theme";

const word = fc.constantFrom(
  "a",
  "flaw",
  "Łódź",
  "AT&T",
  "WWW.MMM.COM",
  "CVE-2027-90001",
  "шифрование",
  "ЩОЖ",
  "ransomware",
  "#$+~",
  "x".repeat(90),
);
const text = fc
  .array(word, { minLength: 1, maxLength: 60, size: "max" })
  .map((words) => words.join(" "));

test("a title of the greatest length is set smaller and keeps every word", () => {
  const title = "Ransomware Gang Claims Attack on Łódź Water Works ".repeat(6).trim();
  const [fitted] = createSlide("Key event", title, []).title.paragraphs;
  expect(fitted.text).toBe(title);
  expect(fitted.size).toBeLessThan(TYPE.title.size);
});

test("text that is estimated to fit a line does fit it in the PDF's font", () => {
  const fonts = { body: openSync(ROBOTO.normal), strong: openSync(ROBOTO.bold) };
  fc.assert(
    fc.property(word, fc.constantFrom("body", "strong"), (written, style) => {
      const line = { ...createParagraph(style, written), gap: 0 };
      const width =
        (fonts[style].layout(written).advanceWidth / fonts[style].unitsPerEm) * line.size;
      expect(estimateHeight([line], width * 0.99)).toBeGreaterThan(line.size * LINE_HEIGHT);
    }),
  );
});

test("a table stays inside its frame, whatever its cells hold", () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(text, text), { minLength: 1, maxLength: 5 }), (rows) => {
      const body = rows.map((cells) => cells.map((cell) => [createParagraph("body", cell)]));
      const laidOut = createTable(
        BODY,
        [
          ["Product", 1],
          ["Proof", 4],
        ],
        body,
      );
      expect(Math.round(sumBy(laidOut.rows, (row) => row.height))).toBeLessThanOrEqual(BODY.h);
    }),
    { numRuns: 25 },
  );
});
