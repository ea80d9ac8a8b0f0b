import { Children, Fragment, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/constants/theme";
import { useTheme } from "@/contexts/theme";
import { Card } from "./card";
import { Column } from "./layout";
import { Heading, Text } from "./text";

type SectionProps = PropsWithChildren<{ title?: string; note?: string }>;

export function Section({ title, note, children }: SectionProps): ReactNode {
  return (
    <Column gap="sm" style={title !== undefined && styles.titled}>
      {title !== undefined && (
        <Heading variant="label" color="muted">
          {title}
        </Heading>
      )}
      {children}
      {note !== undefined && (
        <Text variant="caption" color="muted">
          {note}
        </Text>
      )}
    </Column>
  );
}

/** Rows on one card, with a line between them. With no rows, nothing is shown. */
export function Group({ children, ...section }: SectionProps): ReactNode {
  const { colors } = useTheme();
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <Section {...section}>
      <Card style={styles.group}>
        {Children.map(rows, (row, index) => (
          <Fragment>
            {index > 0 && <View style={[styles.line, { backgroundColor: colors.line }]} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  titled: { marginTop: SPACE.xs },
  group: { paddingVertical: 2, gap: 0 },
  line: { height: 1 },
});
