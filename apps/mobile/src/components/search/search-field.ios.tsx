import { Stack } from "expo-router";
import { useEffect, useRef, type ReactNode } from "react";
import type { SearchBarCommands } from "react-native-screens";
import { useTheme } from "@/contexts/theme";
import type { SearchFieldProps } from "./search-field";

/** The navigation bar's own search field. */
export function SearchField({
  placeholder,
  value,
  onChange,
  onSubmit,
}: SearchFieldProps): ReactNode {
  const { colors } = useTheme();
  const bar = useRef<SearchBarCommands>(null);
  const typed = useRef("");
  // The native field keeps its own text, and is told only when a recent search is picked.
  useEffect(() => {
    if (value !== typed.current) bar.current?.setText(value);
  }, [value]);

  return (
    <Stack.Screen
      options={{
        headerSearchBarOptions: {
          ref: bar,
          placeholder,
          tintColor: colors.accent,
          autoCapitalize: "none",
          hideWhenScrolling: false,
          obscureBackground: false,
          onChangeText: ({ nativeEvent }) => onChange((typed.current = nativeEvent.text)),
          onSearchButtonPress: onSubmit,
        },
      }}
    />
  );
}
