import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS } from "@/constants/theme";
import { useTheme } from "@/contexts/theme";

/** Drawn, since the browser's `Switch` would put a second control inside its row. */
export function SwitchMark({ on }: { on: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.track, { backgroundColor: on ? colors.accent : colors.line }]}>
      <View
        style={[
          styles.thumb,
          on && styles.on,
          { backgroundColor: on ? colors.background : colors.muted },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 4, borderRadius: RADIUS.pill },
  thumb: {
    width: 20,
    height: 20,
    borderRadius: RADIUS.pill,
    transitionProperty: "transform",
    transitionDuration: "120ms",
  },
  on: { transform: "translateX(20px)" },
});
