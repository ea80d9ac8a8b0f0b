import type { ReactNode } from "react";
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { TYPE, type ColorName, type TypeName } from "@/constants/theme";
import { useTheme } from "@/contexts/theme";

export interface TextProps extends NativeTextProps {
  variant?: TypeName;
  color?: ColorName;
  centered?: boolean;
}

export function Text({
  variant = "body",
  color = "text",
  centered,
  style,
  ...props
}: TextProps): ReactNode {
  const { textStyles } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[styles[variant], textStyles[color], centered && styles.centered, style]}
    />
  );
}

export function Heading({ level = 2, ...props }: TextProps & { level?: 1 | 2 }): ReactNode {
  return <Text role="heading" aria-level={level} variant="headline" {...props} />;
}

const styles = StyleSheet.create({ ...TYPE, centered: { textAlign: "center" } });
