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
  chosen?: boolean;
  icon?: IconName;
}

export function Chip({
  label,
  chosen = false,
  icon,
  role = "button",
  ...props
}: ChipProps): ReactNode {
  const { colors, tint } = useTheme();
  const color = chosen ? "accent" : "text";
  const mark = icon ?? (chosen && "check");
  return (
    <Touchable
      role={role}
      aria-checked={role === "button" ? undefined : chosen}
      style={styles.target}
      {...props}
    >
      <Row
        gap="xs"
        style={[
          styles.chip,
          chosen
            ? { borderColor: colors.accent, backgroundColor: tint("accent") }
            : { borderColor: colors.line },
        ]}
      >
        <Text variant="caption" color={color} style={styles.label}>
          {label}
        </Text>
        {mark && <Icon name={mark} size={13} color={color} />}
      </Row>
    </Touchable>
  );
}

interface ChipChoicesProps<Value extends string> {
  labels: Record<Value, string>;
  chosen: Value[];
  onChange(chosen: Value[]): void;
}

/** Any number of a fixed list of values. */
export function ChipChoices<Value extends string>({
  labels,
  chosen,
  onChange,
}: ChipChoicesProps<Value>): ReactNode {
  const values = Object.keys(labels) as Value[];
  const toggle = (tapped: Value): void =>
    onChange(values.filter((value) => chosen.includes(value) !== (value === tapped)));
  return (
    <ChipRow>
      {values.map((value) => (
        <Chip
          key={value}
          role="checkbox"
          label={labels[value]}
          chosen={chosen.includes(value)}
          onPress={() => toggle(value)}
        />
      ))}
    </ChipRow>
  );
}

/** A chip's touch target already spaces the lines. */
export function ChipRow(props: Parameters<typeof Row>[0]): ReactNode {
  return <Row wrap {...props} style={styles.row} />;
}

const styles = StyleSheet.create({
  target: { maxWidth: "100%" },
  chip: {
    borderWidth: 1,
    borderRadius: RADIUS.pill,
    paddingHorizontal: SPACE.md,
    paddingVertical: 7,
  },
  label: { fontWeight: "500", flexShrink: 1 },
  row: { rowGap: 0, columnGap: 6 },
});
