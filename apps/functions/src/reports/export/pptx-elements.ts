import { mapValues, sumBy } from "es-toolkit";
import type PptxGenJS from "pptxgenjs";
import type {
  BarChart,
  Element,
  Frame,
  Paragraph,
  Shape,
  Table,
  TextStyle,
} from "../deck/elements";
import { CELL_SPACING, CHART, COLORS, LINE_HEIGHT, TYPE } from "../deck/theme";

/** Preinstalled on Windows and macOS; a PPTX does not embed its fonts. */
export const FONT = "Arial";
const SINGLE_SPACING = 1.2;

const toInches = (points: number): number => points / 72;

function toPosition(frame: Frame): Frame {
  return mapValues(frame, toInches);
}

export function toTextPosition(frame: Frame): Frame & { margin: 0; valign: "top"; align: "left" } {
  return { ...toPosition(frame), margin: 0, valign: "top", align: "left" };
}

export function toFontOptions({ size, color, bold }: TextStyle): PptxGenJS.TextBaseProps {
  return { fontSize: size, color, bold, lang: "en-GB" };
}

export function toTextRuns(paragraphs: Paragraph[]): PptxGenJS.TextProps[] {
  return paragraphs.map(({ text, link, ...style }) => ({
    text,
    options: {
      ...toFontOptions(style),
      breakLine: true,
      paraSpaceBefore: style.gap,
      lineSpacingMultiple: LINE_HEIGHT / SINGLE_SPACING,
      ...(link && { hyperlink: { url: link } }),
    },
  }));
}

export function toShapeOptions({
  frame,
  color,
  radius,
}: Shape): PptxGenJS.ShapeProps & { shape: PptxGenJS.SHAPE_NAME } {
  const shape = radius > 0 ? "roundRect" : "rect";
  return { ...toPosition(frame), shape, fill: { color }, rectRadius: toInches(radius) };
}

function addTable(page: PptxGenJS.Slide, { frame, widths, padding, rows }: Table): void {
  const noBorder = { type: "none" } as const;
  const toCell = (paragraphs: Paragraph[]): PptxGenJS.TableCell => ({
    text: toTextRuns(paragraphs),
    options: {
      // The default size for text that a user types into an empty cell.
      fontSize: paragraphs.at(-1)?.size,
      valign: "top",
      margin: [toInches(padding), toInches(CELL_SPACING), toInches(padding), 0],
      border: [noBorder, noBorder, { pt: 0.75, color: COLORS.line }, noBorder],
    },
  });
  page.addTable(
    rows.map(({ cells }) => cells.map(toCell)),
    {
      ...toPosition({ ...frame, h: sumBy(rows, ({ height }) => height) }),
      colW: widths.map(toInches),
      rowH: rows.map(({ height }) => toInches(height)),
    },
  );
}

function addChart(page: PptxGenJS.Slide, { frame, name, bars }: BarChart): void {
  const labels = bars.map(({ label }) => label);
  const values = bars.map(({ count }) => count);
  const labelShare = CHART.labelWidth / frame.w;
  page.addChart("bar", [{ name, labels, values }], {
    ...toPosition(frame),
    altText: `${name}: ${bars.map(({ label, count }) => `${label} ${count}`).join(", ")}`,
    // With an automatic layout, LibreOffice omits every second label of a long chart.
    layout: { x: labelShare, y: 0, w: 1 - labelShare, h: 1 },
    barDir: "bar",
    barGapWidthPct: 60,
    chartColors: bars.map(({ color }) => color.slice(1)),
    catAxisOrientation: "maxMin" as "minMax",
    catAxisLineShow: false,
    catAxisLabelFontFace: FONT,
    catAxisLabelFontSize: TYPE.chart.size,
    valAxisHidden: true,
    valAxisMinVal: 0,
    valGridLine: { style: "none" },
    showValue: true,
    dataLabelPosition: "outEnd",
    dataLabelFontFace: FONT,
    dataLabelFontSize: TYPE.chart.size,
    dataLabelFontBold: true,
  });
}

export function addElement(page: PptxGenJS.Slide, element: Element): void {
  switch (element.kind) {
    case "text":
      page.addText(toTextRuns(element.paragraphs), {
        ...toTextPosition(element.frame),
        isTextBox: true,
      });
      return;
    case "shape": {
      const { shape, ...options } = toShapeOptions(element);
      page.addShape(shape, options);
      return;
    }
    case "table":
      return addTable(page, element);
    case "chart":
      return addChart(page, element);
  }
}
