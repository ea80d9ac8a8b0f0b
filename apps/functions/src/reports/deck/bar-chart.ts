import type { Tally } from "../report-figures";
import type { Element, Frame } from "./elements";
import { createParagraph, createTextBox } from "./create-elements";
import { COLORS } from "./theme";

const HEADING_HEIGHT = 24;
const MAX_BAR_HEIGHT = 38;

export function createBarChart(frame: Frame, name: string, tallies: Tally[]): Element[] {
  const heading = createParagraph("heading", name);
  if (tallies.length === 0)
    return [createTextBox(frame, [heading, createParagraph("body", "None in this period.")])];
  const h = Math.min(frame.h - HEADING_HEIGHT, tallies.length * MAX_BAR_HEIGHT);
  const bars = tallies.map((tally) => ({
    ...tally,
    color: tally.remainder ? COLORS.faint : COLORS.accent,
  }));
  return [
    createTextBox({ ...frame, h: HEADING_HEIGHT }, [heading]),
    { kind: "chart", frame: { ...frame, y: frame.y + HEADING_HEIGHT, h }, name, bars },
  ];
}
