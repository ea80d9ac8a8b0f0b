import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useReducedMotion, type CSSAnimationProperties } from "react-native-reanimated";
import { RADIUS, SPACE } from "@/constants/theme";
import { useTheme } from "@/contexts/theme";
import { Card } from "./card";

const LINE_WIDTHS = ["35%", "95%", "70%", "45%"] as const;

const PULSE = {
  animationName: { to: { opacity: 0.45 } },
  animationDuration: "800ms",
  animationDirection: "alternate",
  animationIterationCount: "infinite",
} as const satisfies CSSAnimationProperties;

export function Skeleton({ cards = 4 }: { cards?: number }): ReactNode {
  const { colors } = useTheme();
  const still = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.cards, !still && PULSE]}
    >
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index}>
          {LINE_WIDTHS.map((width) => (
            <View key={width} style={[styles.line, { width, backgroundColor: colors.line }]} />
          ))}
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACE.md },
  line: { height: 16, borderRadius: RADIUS.badge },
});
