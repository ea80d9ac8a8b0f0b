import { sumBy } from "es-toolkit";
import { toSingleLine } from "../../content/single-line";
import { formatDay } from "../format";
import type { Headline } from "../report-text";
import type { Element, Frame, Paragraph, Slide, Table, TextBox } from "./elements";
import {
  estimateHeight,
  findWeakestReduction,
  fitText,
  reduceText,
  type Reduction,
} from "./fit-text";
import { getColumn, insetFrame } from "./frames";
import { MASTERS } from "./masters";
import { BODY, CARD_PADDING, CELL_SPACING, COLORS, TYPE } from "./theme";

const CELL_PADDING = { min: 3.5, max: 12 };

type Row = Paragraph[][];

export function createParagraph(style: keyof typeof TYPE, text: string, link?: string): Paragraph {
  return { ...TYPE[style], text: toSingleLine(text), link: link && new URL(link).href };
}

export function createSourceLink({ sourceName, sourceUrl, publishedAt }: Headline): Paragraph {
  return createParagraph("link", `${sourceName}, ${formatDay(publishedAt)}`, sourceUrl);
}

export function createTextBox(frame: Frame, paragraphs: Paragraph[]): TextBox {
  return { kind: "text", frame, paragraphs: fitText(paragraphs, frame) };
}

export function createCard(
  frame: Frame,
  paragraphs: Paragraph[],
  color: string = COLORS.card,
): Element[] {
  return [
    { kind: "shape", frame, color, radius: 12 },
    createTextBox(insetFrame(frame, CARD_PADDING), paragraphs),
  ];
}

/** Equal cards side by side, with one font scale for all. */
export function createCardColumns(frame: Frame, columns: Paragraph[][]): Element[] {
  const { w, h } = insetFrame(getColumn(frame, 0, columns.length), CARD_PADDING);
  const reduction = findWeakestReduction((candidate) =>
    columns.every((paragraphs) => estimateHeight(reduceText(paragraphs, candidate), w) <= h),
  );
  return columns.flatMap((paragraphs, index) =>
    createCard(getColumn(frame, index, columns.length), reduceText(paragraphs, reduction)),
  );
}

/** Column widths are proportional to `weight`. Spare height becomes cell padding. */
export function createTable(
  frame: Frame,
  columns: [header: string, weight: number][],
  bodyRows: Row[],
): Table {
  const totalWeight = sumBy(columns, ([, weight]) => weight);
  const widths = columns.map(([, weight]) => (frame.w * weight) / totalWeight);
  const allRows = [columns.map(([header]) => [createParagraph("label", header)]), ...bodyRows];
  const measureRow = (cells: Row): number =>
    Math.max(
      ...widths.map((width, index) => estimateHeight(cells[index] ?? [], width - CELL_SPACING)),
    );
  const getAvailablePadding = (rows: Row[]): number =>
    (frame.h - sumBy(rows, measureRow)) / (2 * rows.length);
  const reduceRows = (reduction: Reduction): Row[] =>
    allRows.map((cells) => cells.map((cell) => reduceText(cell, reduction)));

  const fittedRows = reduceRows(
    findWeakestReduction(
      (reduction) => getAvailablePadding(reduceRows(reduction)) >= CELL_PADDING.min,
    ),
  );
  const padding = Math.min(CELL_PADDING.max, getAvailablePadding(fittedRows));
  const rows = fittedRows.map((cells) => ({ cells, height: measureRow(cells) + 2 * padding }));
  return { kind: "table", frame, widths, padding, rows };
}

/** `section` is printed above `title`. */
export function createSlide(section: string, title: string, elements: Element[]): Slide {
  return {
    master: "content",
    title: createTextBox(MASTERS.content.title.frame, [createParagraph("title", title)]),
    elements: [
      createTextBox({ ...BODY, y: 26, h: 18 }, [createParagraph("heading", section)]),
      ...elements,
    ],
  };
}
