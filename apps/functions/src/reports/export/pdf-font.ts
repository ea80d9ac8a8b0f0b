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

/** Roboto has Latin, Greek and Cyrillic. Other scripts are marked as left out, not drawn as boxes. */
export function replaceMissingGlyphs(text: string): string {
  return text
    .replace(/\P{ASCII}/gu, (sign) => {
      if (font.hasGlyphForCodePoint(sign.codePointAt(0) ?? 0)) return sign;
      return ARROWS[sign] ?? (/[\p{So}\p{Sk}\p{M}\p{Cf}]/u.test(sign) ? "" : OMISSION);
    })
    .replace(/\[…\](?: ?\[…\])+/g, OMISSION);
}
