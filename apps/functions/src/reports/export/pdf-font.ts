import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { create, type Font } from "fontkit";

const { resolve } = createRequire(import.meta.url);

export const ROBOTO = {
  normal: resolve("pdfmake/fonts/Roboto/Roboto-Regular.ttf"),
  bold: resolve("pdfmake/fonts/Roboto/Roboto-Medium.ttf"),
};

const font = create(readFileSync(ROBOTO.normal)) as Font;

/** As a multiple of the type size. */
export const ROBOTO_LINE_HEIGHT = (font.ascent - font.descent) / font.unitsPerEm;

const OMISSION = "[…]";
const ARROWS: Record<string, string> = { "→": "->", "←": "<-" };

/** Roboto covers Latin, Greek and Cyrillic. Other scripts become OMISSION, and symbols are dropped. */
export function replaceMissingGlyphs(text: string): string {
  return text
    .replace(/\P{ASCII}/gu, (character) => {
      if (font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0)) return character;
      return ARROWS[character] ?? (/[\p{So}\p{Sk}\p{M}\p{Cf}]/u.test(character) ? "" : OMISSION);
    })
    .replace(/\[…\](?: ?\[…\])+/g, OMISSION);
}
