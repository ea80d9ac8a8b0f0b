import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { RADIUS, type ColorName } from "@/constants/theme";
import { useTheme } from "@/contexts/theme";
import { Text } from "./text";

export function Badge({ label, color = "muted" }: { label: string; color?: ColorName }): ReactNode {
  const { tintStyles } = useTheme();
  return (
    <Text variant="badge" color={color} style={[styles.badge, tintStyles[color]]}>
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 7, paddingVertical: 3, borderRadius: RADIUS.badge, maxWidth: "100%" },
});
