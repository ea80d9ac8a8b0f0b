import type { ReactNode } from "react";
import { View } from "react-native";
import { useIsLaunching } from "@/contexts/launch";
import { useTheme } from "@/contexts/theme";
import type { IconProps } from "./icon-names";
import { LUCIDE_ICONS } from "./lucide-icons";

export function Icon({ name, size = 20, color = "text" }: IconProps): ReactNode {
  const stroke = useTheme().colors[color];
  // SVG views are slow to mount, so the launch render only reserves their space.
  if (useIsLaunching()) return <View style={{ width: size, height: size }} />;

  const LucideIcon = LUCIDE_ICONS[name];
  return (
    <View aria-hidden>
      <LucideIcon size={size} color={stroke} fill={name === "saved" ? stroke : "none"} />
    </View>
  );
}
