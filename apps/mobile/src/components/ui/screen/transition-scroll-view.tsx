import { startTransition, type ComponentProps, type ReactNode } from "react";
import { ScrollView } from "react-native";

/** Runs `onScroll` in a transition, so that React can interrupt the renders that it causes. */
export function TransitionScrollView({
  onScroll,
  ...props
}: ComponentProps<typeof ScrollView>): ReactNode {
  return <ScrollView {...props} onScroll={(event) => startTransition(() => onScroll?.(event))} />;
}
