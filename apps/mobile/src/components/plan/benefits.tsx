import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "@/components/ui/icon/icon";
import { Column, Row } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { SPACE } from "@/constants/theme";

export function Benefits({ items }: { items: readonly string[] }): ReactNode {
  return (
    <Column gap="md" style={styles.list}>
      {items.map((benefit) => (
        <Row key={benefit} gap="md">
          <Icon name="check" size={18} color="accent" />
          <Column fill>
            <Text>{benefit}</Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
});
