import { sumBy } from "es-toolkit";
import type { Headline } from "../report-text";
import { dayInWords } from "../wording";
import type { Element, Frame, Paragraph, Slide, Table, TextBox } from "./elements";
import { fitText, gentlestSqueeze, heightOf, type Squeeze } from "./fit-text";
import { MASTERS } from "./masters";
import { BODY, CARD_PADDING, CELL_SPACING, COLORS, GUTTER, TYPE } from "./theme";

const CELL_PADDING = { least: 3.5, most: 12 };

/** Control characters and lone surrogates would make a PPTX's XML invalid. */
function printable(text: string): string {
  return text
    .normalize()
    .replace(/[\s\p{Cc}\p{Cs}\p{Noncharacter_Code_Point}]+/gu, " ")
    .replace(/[\p{Bidi_Control}\u00ad]/gu, "");
}

export function paragraph(style: keyof typeof TYPE, text: string, link?: string): Paragraph {
  return { ...TYPE[style], text: printable(text), link: link && new URL(link).href };
}

export function sourceLink({ sourceName, sourceUrl, publishedAt }: Headline): Paragraph {
  return paragraph("link", `${sourceName}, ${dayInWords(publishedAt)}`, sourceUrl);
}

export function textBox(frame: Frame, paragraphs: Paragraph[]): TextBox {
  return { kind: "text", frame, paragraphs: fitText(paragraphs, frame) };
}

export function card(frame: Frame, text: Paragraph[], color: string = COLORS.card): Element[] {
  const inside = {
    x: frame.x + CARD_PADDING,
    y: frame.y + CARD_PADDING,
    w: frame.w - 2 * CARD_PADDING,
    h: frame.h - 2 * CARD_PADDING,
  };
  return [{ kind: "shape", frame, color, radius: 12 }, textBox(inside, text)];
}

/** `columns` gives each header its share of the width. Rows spread out where there is room. */
export function table(
  frame: Frame,
  columns: [header: string, share: number][],
  body: Paragraph[][][],
): Table {
  const shares = sumBy(columns, ([, share]) => share);
  const widths = columns.map(([, share]) => (frame.w * share) / shares);
  const content = [columns.map(([header]) => [paragraph("label", header)]), ...body];
  const heightOfRow = (cells: Paragraph[][]): number =>
    Math.max(...widths.map((w, index) => heightOf(cells[index] ?? [], w - CELL_SPACING)));
  const paddingLeftBy = (squeezed: Squeeze): number =>
    (frame.h - sumBy(content, (cells) => heightOfRow(cells.map(squeezed)))) / (2 * content.length);
  const squeezed = gentlestSqueeze((candidate) => paddingLeftBy(candidate) >= CELL_PADDING.least);
  const padding = Math.min(CELL_PADDING.most, paddingLeftBy(squeezed));
  const rows = content
    .map((cells) => cells.map(squeezed))
    .map((cells) => ({ cells, height: heightOfRow(cells) + 2 * padding }));
  return { kind: "table", frame, widths, padding, rows };
}

/** A frame of width `w` on the left, and what remains. */
export function splitAcross(frame: Frame, w: number): [Frame, Frame] {
  return [
    { ...frame, w },
    { ...frame, x: frame.x + w + GUTTER, w: frame.w - w - GUTTER },
  ];
}

/** A frame of height `h` at the top, and what remains. */
export function splitDown(frame: Frame, h: number): [Frame, Frame] {
  return [
    { ...frame, h },
    { ...frame, y: frame.y + h + GUTTER, h: frame.h - h - GUTTER },
  ];
}

/** One of `count` equal columns. */
export function column(frame: Frame, index: number, count: number): Frame {
  const w = (frame.w - (count - 1) * GUTTER) / count;
  return { ...frame, x: frame.x + index * (w + GUTTER), w };
}

/** The section's name stands above the title, which says what to take from the slide. */
export function slide(section: string, title: string, elements: Element[]): Slide {
  return {
    master: "content",
    title: textBox(MASTERS.content.title.frame, [paragraph("title", title)]),
    elements: [textBox({ ...BODY, y: 30, h: 18 }, [paragraph("heading", section)]), ...elements],
  };
}
