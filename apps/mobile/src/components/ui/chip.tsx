import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { RADIUS, SPACE } from "@/constants/theme";
import { useTheme } from "@/contexts/theme";
import { Icon } from "./icon/icon";
import type { IconName } from "./icon/icon-names";
import { Row } from "./layout";
import { Text } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

interface ChipProps extends TouchableProps {
  label: string;
  selected?: boolean;
  icon?: IconName;
}

export function Chip({
  label,
  selected = false,
  icon,
  role = "button",
  ...props
}: ChipProps): ReactNode {
  const { colors, getTint } = useTheme();
  const color = selected ? "accent" : "text";
  const trailingIcon = icon ?? (selected && "check");
  return (
    <Touchable
      role={role}
      aria-checked={role === "button" ? undefined : selected}
      style={styles.target}
      {...props}
    >
      <Row
        gap="xs"
        style={[
          styles.chip,
          selected
            ? { borderColor: colors.accent, backgroundColor: getTint("accent") }
            : { borderColor: colors.line },
        ]}
      >
        <Text variant="caption" color={color} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={13} color={color} />}
      </Row>
    </Touchable>
  );
}

interface ChipChoicesProps<Value extends string> {
  labels: Record<Value, string>;
  selected: Value[];
  onChange(selected: Value[]): void;
}

/** Multi-select chip group. */
export function ChipChoices<Value extends string>({
  labels,
  selected,
  onChange,
}: ChipChoicesProps<Value>): ReactNode {
  const values = Object.keys(labels) as Value[];
  const toggleValue = (toggledValue: Value): void =>
    onChange(values.filter((value) => selected.includes(value) !== (value === toggledValue)));
  return (
    <ChipRow>
      {values.map((value) => (
        <Chip
          key={value}
          role="checkbox"
          label={labels[value]}
          selected={selected.includes(value)}
          onPress={() => toggleValue(value)}
        />
      ))}
    </ChipRow>
  );
}

/** Has no row gap, because each chip's 44-point touch target provides the spacing. */
export function ChipRow(props: Parameters<typeof Row>[0]): ReactNode {
  return <Row wrap {...props} style={styles.row} />;
}

const styles = StyleSheet.create({
  target: { maxWidth: "100%" },
  chip: {
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: RADIUS.pill,
    paddingHorizontal: SPACE.md,
    paddingVertical: 7,
  },
  label: { fontWeight: "500", flexShrink: 1 },
  row: { rowGap: 0, columnGap: 6 },
});
