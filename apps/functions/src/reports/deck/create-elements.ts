import { sumBy } from "es-toolkit";
import type { Headline } from "../report-text";
import { formatDay } from "../format";
import type { Element, Frame, Paragraph, Slide, Table, TextBox } from "./elements";
import { fitText, gentlestSqueeze, estimateHeight, type Squeeze } from "./fit-text";
import { MASTERS } from "./masters";
import { BODY, CARD_PADDING, CELL_SPACING, COLORS, GUTTER, TYPE } from "./theme";

const CELL_PADDING = { least: 3.5, most: 12 };

/** Control characters and lone surrogates would make a PPTX's XML invalid. */
function removeControlCharacters(text: string): string {
  return text
    .normalize()
    .replace(/[\s\p{Cc}\p{Cs}\p{Noncharacter_Code_Point}]+/gu, " ")
    .replace(/[\p{Bidi_Control}\u00ad]/gu, "");
}

export function createParagraph(style: keyof typeof TYPE, text: string, link?: string): Paragraph {
  return { ...TYPE[style], text: removeControlCharacters(text), link: link && new URL(link).href };
}

export function createSourceLink({ sourceName, sourceUrl, publishedAt }: Headline): Paragraph {
  return createParagraph("link", `${sourceName}, ${formatDay(publishedAt)}`, sourceUrl);
}

export function createTextBox(frame: Frame, paragraphs: Paragraph[]): TextBox {
  return { kind: "text", frame, paragraphs: fitText(paragraphs, frame) };
}

export function createCard(
  frame: Frame,
  text: Paragraph[],
  color: string = COLORS.card,
): Element[] {
  const inside = {
    x: frame.x + CARD_PADDING,
    y: frame.y + CARD_PADDING,
    w: frame.w - 2 * CARD_PADDING,
    h: frame.h - 2 * CARD_PADDING,
  };
  return [{ kind: "shape", frame, color, radius: 12 }, createTextBox(inside, text)];
}

/** `columns` gives each header its share of the width. Rows spread out where there is room. */
export function createTable(
  frame: Frame,
  columns: [header: string, share: number][],
  body: Paragraph[][][],
): Table {
  const shares = sumBy(columns, ([, share]) => share);
  const widths = columns.map(([, share]) => (frame.w * share) / shares);
  const content = [columns.map(([header]) => [createParagraph("label", header)]), ...body];
  const heightOfRow = (cells: Paragraph[][]): number =>
    Math.max(...widths.map((w, index) => estimateHeight(cells[index] ?? [], w - CELL_SPACING)));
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
export function splitAtWidth(frame: Frame, w: number): [Frame, Frame] {
  return [
    { ...frame, w },
    { ...frame, x: frame.x + w + GUTTER, w: frame.w - w - GUTTER },
  ];
}

/** A frame of height `h` at the top, and what remains. */
export function splitAtHeight(frame: Frame, h: number): [Frame, Frame] {
  return [
    { ...frame, h },
    { ...frame, y: frame.y + h + GUTTER, h: frame.h - h - GUTTER },
  ];
}

/** One of `count` equal columns. */
export function getColumn(frame: Frame, index: number, count: number): Frame {
  const w = (frame.w - (count - 1) * GUTTER) / count;
  return { ...frame, x: frame.x + index * (w + GUTTER), w };
}

/** The section's name stands above the title, which says what to take from the slide. */
export function createSlide(section: string, title: string, elements: Element[]): Slide {
  return {
    master: "content",
    title: createTextBox(MASTERS.content.title.frame, [createParagraph("title", title)]),
    elements: [
      createTextBox({ ...BODY, y: 30, h: 18 }, [createParagraph("heading", section)]),
      ...elements,
    ],
  };
}
