import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { RADIUS, SPACE, type ColorName } from "@/constants/theme";
import { useTheme } from "@/contexts/theme";
import { Icon } from "./icon/icon";
import type { IconName } from "./icon/icon-names";
import { Row } from "./layout";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface BannerProps {
  icon: IconName;
  text: string;
  color?: ColorName;
  action?: { label: string; onPress(): void };
}

export function Banner({ icon, text, color = "medium", action }: BannerProps): ReactNode {
  const { tintStyles } = useTheme();
  return (
    <Row role="status" aria-live="polite" style={[styles.banner, tintStyles[color]]}>
      <Icon name={icon} size={16} color={color} />
      <Row fill wrap style={styles.lines}>
        <Text variant="caption" color={color} style={styles.text}>
          {text}
        </Text>
        {action && (
          <Touchable onPress={action.onPress}>
            <Text variant="label" color={color}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACE.md, borderRadius: RADIUS.field },
  lines: { rowGap: 0 },
  text: { flexGrow: 1, flexBasis: "65%", paddingVertical: 10 },
});
