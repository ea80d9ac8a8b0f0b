import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { SPACE } from "@/constants/theme";

interface LayoutProps extends ViewProps {
  gap?: keyof typeof SPACE;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap, fill, style, ...props }: LayoutProps): ReactNode {
  return <View {...props} style={[gap && { gap: SPACE[gap] }, fill && styles.fill, style]} />;
}

export function Row({
  gap = "sm",
  wrap,
  style,
  ...props
}: LayoutProps & { wrap?: boolean }): ReactNode {
  return <Column gap={gap} {...props} style={[styles.row, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap" },
});
