import type { Tally } from "../report-figures";
import type { Element, Frame } from "./elements";
import { paragraph, textBox } from "./parts";
import { COLORS } from "./theme";

const HEADING_HEIGHT = 24;
const TALLEST_BAR = 38;

export function barChart(frame: Frame, name: string, tallies: Tally[]): Element[] {
  const heading = paragraph("heading", name);
  if (tallies.length === 0)
    return [textBox(frame, [heading, paragraph("body", "None in this period.")])];
  const h = Math.min(frame.h - HEADING_HEIGHT, tallies.length * TALLEST_BAR);
  const bars = tallies.map((tally) => ({
    ...tally,
    color: tally.remainder ? COLORS.faint : COLORS.accent,
  }));
  return [
    textBox({ ...frame, h: HEADING_HEIGHT }, [heading]),
    { kind: "chart", frame: { ...frame, y: frame.y + HEADING_HEIGHT, h }, name, bars },
  ];
}
