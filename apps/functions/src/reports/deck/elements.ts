import type { Tally } from "../report-figures";

/** In points, from the slide's top left corner. */
export interface Frame {
  x: number;
  y: number;
  w: number;
  h: number;
}

export interface TextStyle {
  size: number;
  color: string;
  bold?: boolean;
  /** The space above, unless the paragraph comes first. */
  gap: number;
}

export interface Paragraph extends TextStyle {
  text: string;
  link?: string;
}

export interface TextBox {
  kind: "text";
  frame: Frame;
  paragraphs: Paragraph[];
}

export interface Shape {
  kind: "shape";
  frame: Frame;
  color: string;
  radius: number;
}

export interface Table {
  kind: "table";
  frame: Frame;
  widths: number[];
  /** Above and below the text of each cell. */
  padding: number;
  /** The first is the header. */
  rows: { height: number; cells: Paragraph[][] }[];
}

export interface BarChart {
  kind: "chart";
  frame: Frame;
  /** What the bars count. */
  name: string;
  bars: (Tally & { color: string })[];
}

export type Element = TextBox | Shape | Table | BarChart;

export interface Slide {
  master: "cover" | "content";
  title: TextBox;
  elements: Element[];
}

/** A report laid out once, for the PDF and the PPTX to draw alike. */
export interface Deck {
  title: string;
  footer: string;
  slides: Slide[];
}
