import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native-svg";
import { FONT_FAMILY } from "@/constants/theme";
import { useTheme } from "@/contexts/theme";

export function ChartLabel(props: TextProps): ReactNode {
  return <Text fontFamily={FONT_FAMILY} fontSize={12} fill={useTheme().colors.muted} {...props} />;
}
