import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";
import { useTheme } from "@/contexts/theme";

/** Applies the app's colors to what the navigators draw. */
export function NavigationThemeProvider({ children }: PropsWithChildren): ReactNode {
  const theme = useTheme();
  const baseTheme = theme.scheme === "dark" ? DarkTheme : DefaultTheme;
  const { accent, background, line, text } = theme.colors;
  const colors = {
    ...baseTheme.colors,
    primary: accent,
    background,
    card: background,
    border: line,
    text,
  };
  return <ThemeProvider value={{ ...baseTheme, colors }}>{children}</ThemeProvider>;
}
