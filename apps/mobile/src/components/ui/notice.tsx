import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE } from "@/constants/theme";
import { useTheme } from "@/contexts/theme";
import { Icon } from "./icon/icon";
import type { IconName } from "./icon/icon-names";
import { Column } from "./layout";
import { Heading, Text } from "./text";

/** An empty, locked or error state, with optional actions as `children`. */
export function Notice({
  icon,
  title,
  text,
  children,
}: PropsWithChildren<{ icon: IconName; title: string; text: string }>): ReactNode {
  const { tintStyles } = useTheme();
  return (
    <Column gap="sm" style={styles.notice}>
      <View style={[styles.iconBackground, tintStyles.accent]}>
        <Icon name={icon} size={28} color="accent" />
      </View>
      <Heading variant="heading" centered>
        {title}
      </Heading>
      <Text color="muted" centered style={styles.text}>
        {text}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { alignSelf: "center", width: "100%", maxWidth: 340, paddingVertical: SPACE.xxl },
  iconBackground: {
    alignSelf: "center",
    padding: SPACE.lg,
    marginBottom: SPACE.sm,
    borderRadius: RADIUS.pill,
  },
  text: { marginBottom: SPACE.md },
});
