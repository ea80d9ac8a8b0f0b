import { NativeTabs } from "expo-router/unstable-native-tabs";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { SF_SYMBOLS } from "@/components/ui/icon/icon-names";
import { useTheme } from "@/contexts/theme";
import { useTabs } from "./use-tabs";

export function AppTabs(): ReactNode {
  const { colors, getTint } = useTheme();
  return (
    <NativeTabs
      tintColor={colors.accent}
      backgroundColor={Platform.select({ android: colors.card })}
      indicatorColor={getTint("accent")}
      labelVisibilityMode="labeled"
      minimizeBehavior="onScrollDown"
    >
      {useTabs().map((tab) => (
        <NativeTabs.Trigger key={tab.name} name={tab.name} hidden={tab.hidden}>
          <NativeTabs.Trigger.Icon sf={SF_SYMBOLS[tab.icon]} md={tab.materialIcon} />
          <NativeTabs.Trigger.Label>{tab.label}</NativeTabs.Trigger.Label>
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
