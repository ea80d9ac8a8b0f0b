import { PRODUCTS } from "@dawnwatch/shared/plans";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Card } from "@/components/ui/card";
import { Column, Row } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useTheme } from "@/contexts/theme";
import type { Offer } from "@/lib/billing";

export const PERIOD_LABELS = { month: "Monthly", year: "Yearly" };

export function OfferCard({
  offer,
  chosen,
  onChoose,
}: {
  offer: Offer;
  chosen: boolean;
  onChoose(): void;
}): ReactNode {
  const { colors } = useTheme();
  const { period } = PRODUCTS[offer.productId];
  return (
    <Touchable role="radio" aria-checked={chosen} onPress={onChoose}>
      <Card style={[styles.card, { borderColor: chosen ? colors.accent : colors.card }]}>
        <Row wrap style={styles.line}>
          <Column style={styles.period}>
            <Text variant="label">{PERIOD_LABELS[period]}</Text>
            <Text variant="caption" color="muted">
              Renews every {period}
            </Text>
          </Column>
          <Text variant="headline">{offer.price}</Text>
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 2 },
  line: { justifyContent: "space-between" },
  period: { flexShrink: 1 },
});
