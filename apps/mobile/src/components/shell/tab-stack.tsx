import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { useIsLaunching } from "@/contexts/launch";
import { ScreenStack } from "./screen-stack";

/** Native tabs mount every tab at once, so the unfocused ones wait until the first is on screen. */
export function TabStack(): ReactNode {
  const isLaunching = useIsLaunching();
  const isFocused = useIsFocused();
  return isLaunching && !isFocused ? null : <ScreenStack />;
}
