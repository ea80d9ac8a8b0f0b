import { SymbolView } from "expo-symbols";
import type { ReactNode } from "react";
import { useTheme } from "@/contexts/theme";
import { SF_SYMBOLS, type IconProps } from "./icon-names";

export function Icon({ name, size = 20, color = "text" }: IconProps): ReactNode {
  return (
    <SymbolView
      aria-hidden
      name={SF_SYMBOLS[name]}
      size={size}
      tintColor={useTheme().colors[color]}
    />
  );
}
