import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { RADIUS, SPACE, type ColorName } from "@/constants/theme";
import { useTheme } from "@/contexts/theme";
import { Icon } from "./icon/icon";
import type { IconName } from "./icon/icon-names";
import { Text } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

export const BUTTON_HEIGHT = 50;

const LOOKS = {
  primary: { ground: "accent", ink: "background" },
  secondary: { ground: "card", ink: "accent" },
  danger: { ground: "card", ink: "critical" },
  plain: { ground: null, ink: "accent" },
} as const satisfies Record<string, { ground: ColorName | null; ink: ColorName }>;

interface ButtonProps extends TouchableProps {
  label: string;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  busy?: boolean;
}

export function Button({
  label,
  look = "primary",
  icon,
  busy = false,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { ground, ink } = LOOKS[look];
  return (
    <Touchable
      aria-busy={busy}
      {...props}
      style={[styles.button, ground && [styles.filled, { backgroundColor: colors[ground] }], style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={18} color={ink} />
      )}
      <Text variant="label" color={ink} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: "row", alignItems: "center", gap: SPACE.sm, maxWidth: "100%" },
  filled: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
