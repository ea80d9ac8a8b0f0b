import { Platform, type TextStyle } from "react-native";

const light = {
  background: "#ffffff",
  card: "#f4f4f6",
  /** The chosen segment, on a card. */
  raised: "#ffffff",
  line: "#dedee3",
  text: "#000000",
  muted: "#5c5c66",
  accent: "#00686b",
  critical: "#b3201a",
  high: "#964400",
  medium: "#6f5a00",
  low: "#2a5c99",
  likely: "#6a35c2",
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  background: "#000000",
  card: "#141416",
  raised: "#3a3a40",
  line: "#2a2a2e",
  text: "#ffffff",
  muted: "#a0a0a8",
  accent: "#3fd0c9",
  critical: "#ff7b72",
  high: "#ffa657",
  medium: "#e3c54a",
  low: "#8fb8e8",
  likely: "#c9a7ff",
};

export interface Theme {
  scheme: "light" | "dark";
  colors: Palette;
  /** The ground on which a colour keeps a contrast of 4.5: 10% of itself when light, 16% when dark. */
  tint(color: ColorName): string;
}

export const THEMES: Record<Theme["scheme"], Theme> = {
  light: { scheme: "light", colors: light, tint: (color) => `${light[color]}1a` },
  dark: { scheme: "dark", colors: dark, tint: (color) => `${dark[color]}29` },
};

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { badge: 6, field: 12, card: 16, sheet: 24, pill: 999 } as const;
export const TOUCH_TARGET = 44;
export const FLOATING_SHADOW = "0 4px 20px rgba(0, 0, 0, 0.16)";

/** Content keeps to a centred column on wide screens. */
export const COLUMN = { width: "100%", maxWidth: 680, alignSelf: "center" } as const;

export const FONT_FAMILY = Platform.select({ web: "Inter, system-ui, sans-serif" });

/** Phones scale points to the reader's text size; a browser does that only for `rem`. */
const scalable = (points: number): number =>
  Platform.OS === "web" ? (`${points / 16}rem` as unknown as number) : points;

function type(
  size: number,
  lineHeight: number,
  fontWeight: TextStyle["fontWeight"],
  letterSpacing = 0,
): TextStyle {
  return {
    fontFamily: FONT_FAMILY,
    fontSize: scalable(size),
    lineHeight: scalable(lineHeight),
    fontWeight,
    letterSpacing,
  };
}

export const TYPE = {
  display: type(32, 38, "700", -0.6),
  title: type(26, 32, "700", -0.5),
  heading: type(20, 26, "600", -0.3),
  headline: type(17, 23, "600", -0.2),
  label: type(15, 21, "600"),
  row: type(16, 22, "400"),
  body: type(15, 22, "400"),
  caption: type(13, 18, "400"),
  badge: type(12, 16, "600"),
};
export type TypeName = keyof typeof TYPE;
