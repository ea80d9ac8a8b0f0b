import type { ReactNode } from "react";
import { Text } from "react-native";
import { useTheme } from "@/contexts/theme";
import { markMatches } from "@/lib/highlight";

/** Goes inside a `Text`, and marks the words that a search matched. */
export function Highlighted({ text, query }: { text: string; query?: string }): ReactNode {
  const { colors, tint } = useTheme();
  if (!query) return text;
  const mark = { color: colors.accent, backgroundColor: tint("accent") };
  return markMatches(text, query).map((piece, index) =>
    piece.matched ? (
      <Text key={index} style={mark}>
        {piece.text}
      </Text>
    ) : (
      piece.text
    ),
  );
}
