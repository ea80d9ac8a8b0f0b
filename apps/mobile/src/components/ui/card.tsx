import { GlassView, isLiquidGlassAvailable } from "expo-glass-effect";
import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { RADIUS, SPACE } from "@/constants/theme";
import { useTheme } from "@/contexts/theme";

export function Card({ style, ...props }: ViewProps): ReactNode {
  const { colors, fillStyles } = useTheme();
  if (isLiquidGlassAvailable())
    return <GlassView tintColor={colors.card} {...props} style={[styles.card, style]} />;
  return <View {...props} style={[styles.card, fillStyles.card, style]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderCurve: "continuous", padding: SPACE.lg, gap: SPACE.sm },
});
