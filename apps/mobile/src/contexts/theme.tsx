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

  return (
    <ThemeContext value={theme}>
      {children}
      <StatusBar style={theme.scheme === "dark" ? "light" : "dark"} />
    </ThemeContext>
  );
}
