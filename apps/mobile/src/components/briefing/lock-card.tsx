import { formatCount } from "@dawnwatch/shared/format";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon/icon";
import { Column, Row } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { RADIUS, SPACE } from "@/constants/theme";
import { useTheme } from "@/contexts/theme";

export function LockCard({ lockedCount }: { lockedCount: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable onPress={() => router.push("/paywall")}>
      <Card>
        <Row wrap gap="md">
          <Icon name="lock" size={22} color="accent" />
          <Column style={styles.text}>
            <Text variant="label">{formatCount(lockedCount, "more story", "more stories")}</Text>
            <Text variant="caption" color="muted">
              Read them with Premium
            </Text>
          </Column>
          <Column style={[styles.pill, { backgroundColor: colors.accent }]}>
            <Text variant="label" color="background" centered>
              See plans
            </Text>
          </Column>
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  text: { flexGrow: 99, maxWidth: "100%" },
  pill: {
    flexGrow: 1,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 10,
    borderRadius: RADIUS.pill,
  },
});
