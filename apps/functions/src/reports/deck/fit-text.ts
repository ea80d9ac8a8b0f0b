import { shorten } from "@dawnwatch/shared/shorten";
import { memoize, sumBy } from "es-toolkit";
import type { Frame, Paragraph } from "./elements";
import { LINE_HEIGHT } from "./theme";

/**
 * Character widths in ems, rounded up from Arial and Roboto. PowerPoint wraps text itself, possibly
 * in a substitute font, so an upper estimate is safer than one font's exact metrics.
 */
const CHARACTER_WIDTHS: [characters: RegExp, ems: number][] = [
  [/[ ijlI.,:;!'’‘|]/, 0.28],
  [/[frt()[\]-]/, 0.35],
  [/[cksvxyz/]/, 0.53],
  [/[mMW@%…—]/, 0.95],
  [/[w&A-Z#+~<>=]/, 0.75],
  [/[\p{ASCII}“”·]/u, 0.57],
  [/[æœфжшщюымω]/, 0.92],
  [/[\p{Ll}–]/u, 0.66],
];
const FALLBACK_CHARACTER_WIDTH = 1.05;
const BOLD_WIDTH_FACTOR = 1.07;
const MIN_FONT_SIZE = 9;

export interface Reduction {
  fontScale: number;
  /** Of each paragraph, in characters. */
  maxLength: number;
}

const STRONGEST_REDUCTION: Reduction = { fontScale: 0.6, maxLength: 10 };
/** Weakest first: the font shrinks before any text is truncated. */
const REDUCTIONS: Reduction[] = [
  ...[1, 0.92, 0.84, 0.76, 0.68, 0.6].map((fontScale) => ({ fontScale, maxLength: Infinity })),
  ...[600, 400, 280, 200, 140, 100, 70, 50, 35, 20].map((maxLength) => ({
    ...STRONGEST_REDUCTION,
    maxLength,
  })),
];

const getCharacterWidth = memoize(
  (character: string): number =>
    CHARACTER_WIDTHS.find(([characters]) => characters.test(character))?.[1] ??
    FALLBACK_CHARACTER_WIDTH,
);

function estimateLineCount({ text, size, bold }: Paragraph, width: number): number {
  const lineEms = width / size / (bold ? BOLD_WIDTH_FACTOR : 1);
  let lineCount = 1;
  let usedEms = 0;
  for (const word of text.split(/(?<= )/)) {
    const wordEms = sumBy([...word], (character) => getCharacterWidth(character));
    if (usedEms > 0 && usedEms + wordEms > lineEms) {
      lineCount++;
      usedEms = 0;
    }
    // A word wider than `width` breaks across lines.
    lineCount += Math.floor((usedEms + wordEms) / lineEms);
    usedEms = (usedEms + wordEms) % lineEms;
  }
  return lineCount;
}

export function estimateHeight(paragraphs: Paragraph[], width: number): number {
  return sumBy(
    paragraphs,
    (paragraph) =>
      paragraph.gap + estimateLineCount(paragraph, width) * paragraph.size * LINE_HEIGHT,
  );
}

export function reduceText(
  paragraphs: Paragraph[],
  { fontScale, maxLength }: Reduction,
): Paragraph[] {
  return paragraphs.map((paragraph, index) => ({
    ...paragraph,
    text: shorten(paragraph.text, maxLength),
    size: Math.max(MIN_FONT_SIZE, Math.round(paragraph.size * fontScale)),
    gap: index === 0 ? 0 : Math.round(paragraph.gap * fontScale),
  }));
}

export function findWeakestReduction(isSufficient: (reduction: Reduction) => boolean): Reduction {
  return REDUCTIONS.find(isSufficient) ?? STRONGEST_REDUCTION;
}

export function fitText(paragraphs: Paragraph[], frame: Frame): Paragraph[] {
  const reduction = findWeakestReduction(
    (candidate) => estimateHeight(reduceText(paragraphs, candidate), frame.w) <= frame.h,
  );
  return reduceText(paragraphs, reduction);
}
