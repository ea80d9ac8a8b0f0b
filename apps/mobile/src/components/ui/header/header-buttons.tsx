import type { ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { RADIUS } from "@/constants/theme";
import { useTheme } from "@/contexts/theme";
import { Icon } from "../icon/icon";
import type { IconName } from "../icon/icon-names";
import { Touchable } from "../touchable";

export interface HeaderAction {
  icon: IconName;
  label: string;
  onPress(): void;
}

export function HeaderButtons({ actions }: { actions: HeaderAction[] }): ReactNode {
  const { colors } = useTheme();
  return (
    // iOS draws its own ground behind a bar's buttons.
    <View style={[styles.pill, Platform.OS !== "ios" && { backgroundColor: colors.card }]}>
      {actions.map(({ icon, label, onPress }, position) => (
        <Touchable key={position} aria-label={label} onPress={onPress} style={styles.button}>
          <Icon name={icon} color={icon === "saved" ? "accent" : "text"} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { flexDirection: "row", borderRadius: RADIUS.pill },
  button: { alignItems: "center" },
});
