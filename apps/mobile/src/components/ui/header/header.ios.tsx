import { isLiquidGlassAvailable } from "expo-glass-effect";
import { Stack, useNavigation } from "expo-router";
import type { ReactNode } from "react";
import { useServices } from "@/contexts/services";
import { useTheme } from "@/contexts/theme";
import { HeaderButtons } from "./header-buttons";
import { HeaderStart, type HeaderProps } from "./header-start";

/** The system's navigation bar, with its own large title and back button. */
export function Header({ title, kind, ownHeading, actions = [] }: HeaderProps): ReactNode {
  const { colors } = useTheme();
  const { contentNotice } = useServices();
  const navigation = useNavigation();
  const ownStart =
    kind === "tab" ? contentNotice !== undefined : kind === "modal" || !navigation.canGoBack();
  return (
    <Stack.Screen
      options={{
        title,
        headerLargeTitleEnabled: !ownHeading,
        headerLargeTitleStyle: { color: colors.accent },
        headerTitleStyle: { color: colors.text },
        headerTintColor: colors.text,
        headerBlurEffect: isLiquidGlassAvailable() ? undefined : "systemChromeMaterial",
        headerLeft: ownStart ? () => <HeaderStart kind={kind} /> : undefined,
        headerRight: actions.length > 0 ? () => <HeaderButtons actions={actions} /> : undefined,
      }}
    />
  );
}
