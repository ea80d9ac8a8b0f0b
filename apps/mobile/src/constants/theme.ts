import { Platform, StyleSheet, type TextStyle } from "react-native";

const light = {
  background: "#ffffff",
  card: "#f4f4f6",
  /** Background of the selected segment. */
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
  /** Returns `color` at 10% (light) or 16% (dark) opacity; text in `color` keeps a 4.5:1 contrast on it. */
  getTint(color: ColorName): string;
  /** Precomputed, so that list rows allocate no style objects while scrolling. */
  textStyles: Record<ColorName, { color: string }>;
  fillStyles: Record<ColorName, { backgroundColor: string }>;
  tintStyles: Record<ColorName, { backgroundColor: string }>;
}

const SCHEMES = {
  light: { colors: light, tintAlphaHex: "1a" },
  dark: { colors: dark, tintAlphaHex: "29" },
};

function createTheme(scheme: Theme["scheme"]): Theme {
  const { colors, tintAlphaHex } = SCHEMES[scheme];
  const getTint = (color: ColorName): string => colors[color] + tintAlphaHex;
  function createStyles<Style extends TextStyle>(
    toStyle: (color: ColorName) => Style,
  ): Record<ColorName, Style> {
    const entries = (Object.keys(colors) as ColorName[]).map((color) => [color, toStyle(color)]);
    return StyleSheet.create(Object.fromEntries(entries));
  }
  return {
    scheme,
    colors,
    getTint,
    textStyles: createStyles((color) => ({ color: colors[color] })),
    fillStyles: createStyles((color) => ({ backgroundColor: colors[color] })),
    tintStyles: createStyles((color) => ({ backgroundColor: getTint(color) })),
  };
}

const themes: Partial<Record<Theme["scheme"], Theme>> = {};

/** Creates a scheme's styles on first use, so that launch pays for only one. */
export function getTheme(scheme: Theme["scheme"]): Theme {
  return (themes[scheme] ??= createTheme(scheme));
}

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { badge: 6, field: 12, card: 16, sheet: 24, pill: 999 } as const;
export const TOUCH_TARGET = 44;
export const FLOATING_SHADOW = "0 4px 20px rgba(0, 0, 0, 0.16)";

/** Constrains content to a centred column on wide screens. */
export const COLUMN = { width: "100%", maxWidth: 680, alignSelf: "center" } as const;

export const HEADER_BAR = {
  ...COLUMN,
  minHeight: TOUCH_TARGET + 2 * SPACE.sm,
  paddingHorizontal: SPACE.lg,
};
export const SCREEN_CONTENT = { ...COLUMN, paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs };

export const FONT_FAMILY = Platform.select({ web: "Inter, system-ui, sans-serif" });

/** Native platforms apply the font scale to points; browsers apply it only to `rem`. */
const toScalableSize = (points: number): number =>
  Platform.OS === "web" ? (`${points / 16}rem` as unknown as number) : points;

function createTextStyle(
  size: number,
  lineHeight: number,
  fontWeight: TextStyle["fontWeight"],
  letterSpacing = 0,
): TextStyle {
  return {
    fontFamily: FONT_FAMILY,
    fontSize: toScalableSize(size),
    lineHeight: toScalableSize(lineHeight),
    fontWeight,
    letterSpacing,
  };
}

export const TYPE = {
  // In points on the web too, because browsers ignore `maxFontSizeMultiplier`.
  largeTitle: { ...createTextStyle(32, 38, "700", -0.6), fontSize: 32, lineHeight: 38 },
  display: createTextStyle(32, 38, "700", -0.6),
  title: createTextStyle(26, 32, "700", -0.5),
  heading: createTextStyle(20, 26, "600", -0.3),
  headline: createTextStyle(17, 23, "600", -0.2),
  label: createTextStyle(15, 21, "600"),
  row: createTextStyle(16, 22, "400"),
  body: createTextStyle(15, 22, "400"),
  caption: createTextStyle(13, 18, "400"),
  badge: createTextStyle(12, 16, "600"),
};
export type TypeName = keyof typeof TYPE;
