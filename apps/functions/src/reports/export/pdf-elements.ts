import { formatNumber } from "@dawnwatch/shared/format";
import { sum, sumBy } from "es-toolkit";
import type { Content } from "pdfmake";
import type { BarChart, Element, Frame, Paragraph, Table } from "../deck/elements";
import { CELL_SPACING, CHART, COLORS, LINE_HEIGHT, TYPE } from "../deck/theme";
import { replaceMissingGlyphs, ROBOTO_LINE_HEIGHT } from "./pdf-font";

export function drawText(
  { x, y, w }: Omit<Frame, "h">,
  paragraphs: Paragraph[],
  alignment: "left" | "right" = "left",
): Content {
  const stack = paragraphs.map(({ text, size, color, bold, gap, link }): Content => ({
    text: replaceMissingGlyphs(text),
    fontSize: size,
    lineHeight: LINE_HEIGHT / ROBOTO_LINE_HEIGHT,
    margin: [0, gap, 0, 0],
    color,
    bold,
    alignment,
    ...(link && { link, decoration: "underline" }),
  }));
  return { absolutePosition: { x, y }, columns: [{ width: w, stack }] };
}

export function drawShape({ x, y, w, h }: Frame, color: string, radius = 0): Content {
  return {
    absolutePosition: { x, y },
    canvas: [{ type: "rect", x: 0, y: 0, w, h, r: radius, color }],
  };
}

function drawTable({ frame, widths, padding, rows }: Table): Content[] {
  return rows.flatMap(({ cells, height }, row) => {
    const top = frame.y + sumBy(rows.slice(0, row), (above) => above.height);
    const texts = widths.map((width, index) => {
      const x = frame.x + sum(widths.slice(0, index));
      const inside = { x, y: top + padding, w: width - CELL_SPACING };
      return drawText(inside, cells[index] ?? []);
    });
    return [...texts, drawShape({ ...frame, y: top + height, h: 0.75 }, COLORS.line)];
  });
}

function drawChart({ frame, bars }: BarChart): Content[] {
  const { labelWidth, valueWidth, spacing, barShare } = CHART;
  const step = frame.h / bars.length;
  const x = frame.x + labelWidth;
  const unit = (frame.w - labelWidth - valueWidth) / Math.max(...bars.map(({ count }) => count));
  return bars.flatMap(({ label, count, color }, index) => {
    const middle = frame.y + (index + 0.5) * step;
    const y = middle - (TYPE.chart.size * ROBOTO_LINE_HEIGHT) / 2;
    const bar = { x, y: middle - (step * barShare) / 2, w: count * unit, h: step * barShare };
    return [
      drawText(
        { x: frame.x, y, w: labelWidth - spacing },
        [{ ...TYPE.chart, text: label }],
        "right",
      ),
      drawShape(bar, color),
      drawText({ x: x + bar.w + spacing, y, w: valueWidth }, [
        { ...TYPE.chart, bold: true, text: formatNumber(count) },
      ]),
    ];
  });
}

export function drawElement(element: Element): Content[] {
  switch (element.kind) {
    case "text":
      return [drawText(element.frame, element.paragraphs)];
    case "shape":
      return [drawShape(element.frame, element.color, element.radius)];
    case "table":
      return drawTable(element);
    case "chart":
      return drawChart(element);
  }
}
