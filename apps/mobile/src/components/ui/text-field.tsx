import type { ReactNode } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { RADIUS, SPACE, TYPE } from "@/constants/theme";
import { useTheme } from "@/contexts/theme";
import { Column } from "./layout";
import { Text } from "./text";

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** For a field whose screen's title already names it. */
  hideLabel?: boolean;
  error?: string;
}

export function TextField({ label, hideLabel, error, style, ...props }: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const look = {
    color: colors.text,
    backgroundColor: colors.card,
    borderColor: error ? colors.critical : colors.line,
    outlineColor: error ? colors.critical : colors.accent,
  };
  return (
    <Column gap="sm">
      {!hideLabel && (
        <Text aria-hidden variant="label" color="muted">
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        selectionColor={colors.accent}
        {...props}
        style={[styles.input, look, style]}
      />
      <InlineError message={error} />
    </Column>
  );
}

export function InlineError({ message }: { message?: string }): ReactNode {
  return message ? (
    <Text role="alert" aria-live="assertive" color="critical">
      {message}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  // A line height would push iOS's text off centre.
  input: {
    ...TYPE.row,
    lineHeight: undefined,
    minHeight: 50,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
});
