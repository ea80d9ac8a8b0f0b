import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { SPACE } from "@/constants/theme";

interface LayoutProps extends ViewProps {
  gap?: keyof typeof gapStyles;
  /** Applies `flex: 1`. */
  fill?: boolean;
}

export function Column({ gap, fill, style, ...props }: LayoutProps): ReactNode {
  return <View {...props} style={[gap && gapStyles[gap], fill && styles.fill, style]} />;
}

export function Row({
  gap = "sm",
  fill,
  wrap,
  style,
  ...props
}: LayoutProps & { wrap?: boolean }): ReactNode {
  return (
    <View
      {...props}
      style={[styles.row, gapStyles[gap], fill && styles.fill, wrap && styles.wrap, style]}
    />
  );
}

const gapStyles = StyleSheet.create({
  xs: { gap: SPACE.xs },
  sm: { gap: SPACE.sm },
  md: { gap: SPACE.md },
  lg: { gap: SPACE.lg },
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap" },
});
