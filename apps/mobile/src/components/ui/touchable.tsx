import type { ReactNode } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { TOUCH_TARGET } from "@/constants/theme";

export interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

/** Whatever can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Touchable({ style, role = "button", ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role={role}
      {...props}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: "center" },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
