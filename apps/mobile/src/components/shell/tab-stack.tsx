import { useIsFocused } from "expo-router";
import { useDeferredValue, type ReactNode } from "react";
import { ScreenStack } from "./screen-stack";

/** Native tabs mount every tab at once, so the unfocused ones wait until the first is on screen. */
export function TabStack(): ReactNode {
  const isFirstRender = useDeferredValue(false, true);
  const isFocused = useIsFocused();
  return isFirstRender && !isFocused ? null : <ScreenStack />;
}
