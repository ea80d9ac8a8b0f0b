import type { Frame } from "./elements";
import { GUTTER } from "./theme";

/** Returns a left frame of `width` and the rest, with a gutter between them. */
export function splitAtWidth(frame: Frame, width: number): [left: Frame, right: Frame] {
  return [
    { ...frame, w: width },
    { ...frame, x: frame.x + width + GUTTER, w: frame.w - width - GUTTER },
  ];
}

/** Returns a top frame of `height` and the rest, with a gutter between them. */
export function splitAtHeight(frame: Frame, height: number): [top: Frame, bottom: Frame] {
  return [
    { ...frame, h: height },
    { ...frame, y: frame.y + height + GUTTER, h: frame.h - height - GUTTER },
  ];
}

export function getColumn(frame: Frame, index: number, columnCount: number): Frame {
  const width = (frame.w - (columnCount - 1) * GUTTER) / columnCount;
  return { ...frame, x: frame.x + index * (width + GUTTER), w: width };
}

export function insetFrame({ x, y, w, h }: Frame, padding: number): Frame {
  return { x: x + padding, y: y + padding, w: w - 2 * padding, h: h - 2 * padding };
}
