import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { createContext, use, useLayoutEffect, type PropsWithChildren, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { getTheme, type Theme } from "@/constants/theme";
import { applyToPlatform } from "@/lib/platform-appearance";
import { useAppSelector } from "@/store/hooks";

const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (!theme) throw new Error("useTheme must be called inside AppThemeProvider");
  return theme;
}

export function AppThemeProvider({ children }: PropsWithChildren): ReactNode {
  const choice = useAppSelector((state) => state.device.appearance);
  const system = useColorScheme() === "dark" ? "dark" : "light";
  const theme = getTheme(choice === "system" ? system : choice);
  useLayoutEffect(() => applyToPlatform(theme, choice === "system"), [theme, choice]);

  const base = theme.scheme === "dark" ? DarkTheme : DefaultTheme;
  const { accent, background, line, text } = theme.colors;
  const colors = {
    ...base.colors,
    primary: accent,
    background,
    card: background,
    border: line,
    text,
  };
  return (
    <ThemeContext value={theme}>
      <ThemeProvider value={{ ...base, colors }}>{children}</ThemeProvider>
      <StatusBar style={base.dark ? "light" : "dark"} />
    </ThemeContext>
  );
}
