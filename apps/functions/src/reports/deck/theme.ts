import type { Frame, TextStyle } from "./elements";

/** The app's light palette, plus the colours of the cover illustration. */
export const COLORS = {
  text: "#000000",
  muted: "#5c5c66",
  faint: "#a0a0a8",
  line: "#dedee3",
  card: "#f4f4f6",
  white: "#ffffff",
  accent: "#00686b",
  critical: "#b3201a",
  high: "#964400",
  medium: "#6f5a00",
  low: "#2a5c99",
  tint: "#e6f0f0",
  ground: "#012224",
  sky: "#02393c",
  haze: "#014a4d",
  sun: "#3fd0c9",
} as const;

export const TYPE = {
  coverTitle: { size: 48, color: COLORS.white, bold: true, gap: 0 },
  coverLead: { size: 20, color: COLORS.sun, bold: true, gap: 0 },
  coverLabel: { size: 12, color: COLORS.sun, bold: true, gap: 0 },
  coverText: { size: 16, color: COLORS.white, gap: 4 },
  title: { size: 22, color: COLORS.text, bold: true, gap: 0 },
  figure: { size: 38, color: COLORS.accent, bold: true, gap: 2 },
  numeral: { size: 18, color: COLORS.accent, bold: true, gap: 0 },
  heading: { size: 13, color: COLORS.accent, bold: true, gap: 20 },
  label: { size: 11, color: COLORS.muted, bold: true, gap: 6 },
  lead: { size: 16, color: COLORS.text, gap: 8 },
  strongLead: { size: 17, color: COLORS.text, bold: true, gap: 8 },
  body: { size: 14, color: COLORS.text, gap: 6 },
  strong: { size: 14, color: COLORS.text, bold: true, gap: 4 },
  headline: { size: 14, color: COLORS.text, bold: true, gap: 14 },
  small: { size: 12, color: COLORS.text, gap: 2 },
  note: { size: 11, color: COLORS.muted, gap: 3 },
  link: { size: 11, color: COLORS.accent, gap: 3 },
  chart: { size: 12, color: COLORS.text, gap: 0 },
  footer: { size: 9, color: COLORS.muted, gap: 0 },
} satisfies Record<string, TextStyle>;

/** As a multiple of the font size. */
export const LINE_HEIGHT = 1.25;

/** PowerPoint's 16:9 page. */
export const PAGE = { w: 960, h: 540 };
export const BODY: Frame = { x: 48, y: 112, w: 864, h: 384 };
export const GUTTER = 20;
export const CARD_PADDING = 16;
export const CELL_SPACING = 16;
export const CHART = { labelWidth: 160, valueWidth: 40, spacing: 8, barShare: 0.62 };
