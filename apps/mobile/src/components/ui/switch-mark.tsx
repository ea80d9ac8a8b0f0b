import type { ReactNode } from "react";
import { StyleSheet, Switch, View } from "react-native";
import { useTheme } from "@/contexts/theme";

/** The platform's switch, as a picture of its row's state. */
export function SwitchMark({ on }: { on: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.picture}>
      <Switch
        value={on}
        trackColor={{ true: colors.accent, false: colors.muted }}
        thumbColor="#ffffff"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { pointerEvents: "none" },
});
