import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance } from "react-native";
import type { Theme } from "@/constants/theme";

/** Has what the platform draws itself (bars, keyboards, menus) follow the theme. */
export function applyToPlatform(theme: Theme, followsSystem: boolean): void {
  Appearance.setColorScheme(followsSystem ? "unspecified" : theme.scheme);
  void setBackgroundColorAsync(theme.colors.background);
}
