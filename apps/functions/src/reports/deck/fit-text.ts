import { sumBy } from "es-toolkit";
import { shorten } from "../../content/shorten";
import type { Frame, Paragraph } from "./elements";
import { LINE_HEIGHT } from "./theme";

const SCALES = [1, 0.92, 0.84, 0.76, 0.68, 0.6];
const SMALLEST_SIZE = 9;

/**
 * Widths in ems, a little over Arial's and Roboto's. PowerPoint wraps the text itself, in whatever
 * font the reader has, so a generous estimate serves better than one font's exact measure.
 */
const WIDTHS: [RegExp, number][] = [
  [/[ ijlftI.,:;!'’‘/|]/, 0.29],
  [/[r()[\]-]/, 0.36],
  [/[mMW@%…—]/, 0.95],
  [/[w&A-Z]/, 0.73],
  [/[\p{ASCII}“”·–]/u, 0.56],
  [/\p{Ll}/u, 0.64],
];
const WIDEST = 1.05;
const BOLD_WIDENING = 1.08;

function lineCount({ text, size, bold }: Paragraph, width: number): number {
  const room = width / size / (bold ? BOLD_WIDENING : 1);
  let lines = 1;
  let used = 0;
  for (const word of text.split(/(?<= )/)) {
    const ems = sumBy([...word], (sign) => WIDTHS.find(([kind]) => kind.test(sign))?.[1] ?? WIDEST);
    if (used > 0 && used + ems > room) {
      lines++;
      used = 0;
    }
    // A word longer than a line is broken.
    lines += Math.floor((used + ems) / room);
    used = (used + ems) % room;
  }
  return lines;
}

export function estimateHeight(paragraphs: Paragraph[], width: number): number {
  return sumBy(paragraphs, (each) => each.gap + lineCount(each, width) * each.size * LINE_HEIGHT);
}

export type Squeeze = (paragraphs: Paragraph[]) => Paragraph[];

function squeeze(scale: number, longest: number): Squeeze {
  return (paragraphs) =>
    paragraphs.map((each, index) => ({
      ...each,
      text: shorten(each.text, longest),
      size: Math.max(SMALLEST_SIZE, Math.round(each.size * scale)),
      gap: index === 0 ? 0 : Math.round(each.gap * scale),
    }));
}

/** The gentlest treatment that `fits`: smaller type first, and fewer words only as a last resort. */
export function gentlestSqueeze(fits: (squeezed: Squeeze) => boolean): Squeeze {
  const smallest = Math.min(...SCALES);
  const candidates = [
    ...SCALES.map((scale) => squeeze(scale, Infinity)),
    ...[600, 400, 280, 200, 140, 100, 70, 50, 35, 20].map((longest) => squeeze(smallest, longest)),
  ];
  return candidates.find(fits) ?? squeeze(smallest, 10);
}

export function fitText(paragraphs: Paragraph[], { w, h }: Frame): Paragraph[] {
  return gentlestSqueeze((squeezed) => estimateHeight(squeezed(paragraphs), w) <= h)(paragraphs);
}
