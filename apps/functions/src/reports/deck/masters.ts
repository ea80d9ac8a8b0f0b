import type { Frame, Shape, Slide, TextStyle } from "./elements";
import { BODY, COLORS, PAGE, TYPE } from "./theme";

/** The layout that all slides of one kind share. */
export interface Master {
  background: string;
  shapes: Shape[];
  title: { frame: Frame; style: TextStyle };
  /** Holds the deck's name on the left and the page number on the right. */
  footer?: Frame;
}

const HORIZON = 410;
const SUN_X = 800;

function createRectangle(frame: Frame, color: string): Shape {
  return { kind: "shape", frame, color, radius: 0 };
}

function createCoverCircle(radius: number, color: string): Shape {
  const frame = { x: SUN_X - radius, y: HORIZON - radius, w: 2 * radius, h: 2 * radius };
  return { kind: "shape", frame, color, radius };
}

export const MASTERS: Record<Slide["master"], Master> = {
  cover: {
    background: COLORS.sky,
    shapes: [
      createCoverCircle(130, COLORS.haze),
      createCoverCircle(100, COLORS.accent),
      createCoverCircle(70, COLORS.sun),
      createRectangle({ x: 0, y: HORIZON, w: PAGE.w, h: PAGE.h - HORIZON }, COLORS.ground),
    ],
    title: { frame: { x: BODY.x, y: 196, w: 620, h: 180 }, style: TYPE.coverTitle },
  },
  content: {
    background: COLORS.white,
    shapes: [createRectangle({ x: 0, y: 0, w: PAGE.w, h: 6 }, COLORS.accent)],
    title: { frame: { ...BODY, y: 45, h: 56 }, style: TYPE.title },
    footer: { ...BODY, y: 510, h: 14 },
  },
};
