import type { ReactNode } from "react";
import { Text } from "react-native";
import { useTheme } from "@/contexts/theme";
import { markMatches } from "@/lib/highlight";

/** Highlights the words of `text` that match `query`. Must be nested in a `Text`. */
export function Highlighted({ text, query }: { text: string; query?: string }): ReactNode {
  const { textStyles, tintStyles } = useTheme();
  if (!query) return text;
  return markMatches(text, query).map((segment, index) =>
    segment.matched ? (
      <Text key={index} style={[textStyles.accent, tintStyles.accent]}>
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}
