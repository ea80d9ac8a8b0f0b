import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE } from "@/constants/theme";
import { useTheme } from "@/contexts/theme";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: Record<Value, string>;
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.card }]}
    >
      {(Object.keys(options) as Value[]).map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[
            styles.segment,
            { borderColor: colors.card },
            option === value && { backgroundColor: colors.raised },
          ]}
        >
          <Text variant={option === value ? "label" : "body"} centered>
            {options[option]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", flexWrap: "wrap", borderRadius: RADIUS.sheet },
  segment: {
    flexGrow: 1,
    minWidth: "33%",
    paddingHorizontal: SPACE.sm,
    borderWidth: 3,
    borderRadius: RADIUS.sheet,
  },
});
