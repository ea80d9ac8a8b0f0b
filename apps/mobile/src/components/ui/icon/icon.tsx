import type { ReactNode } from "react";
import { View } from "react-native";
import { useTheme } from "@/contexts/theme";
import type { IconProps } from "./icon-names";
import { LUCIDE_ICONS } from "./lucide-icons";

export function Icon({ name, size = 20, color = "text" }: IconProps): ReactNode {
  const stroke = useTheme().colors[color];
  const LucideIcon = LUCIDE_ICONS[name];
  return (
    <View aria-hidden>
      <LucideIcon size={size} color={stroke} fill={name === "saved" ? stroke : "none"} />
    </View>
  );
}
