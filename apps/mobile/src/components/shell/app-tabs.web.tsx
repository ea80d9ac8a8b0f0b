import { TabList, Tabs, TabSlot, TabTrigger } from "expo-router/ui";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "@/components/ui/icon/icon";
import { Text } from "@/components/ui/text";
import { Touchable, type TouchableProps } from "@/components/ui/touchable";
import { FLOATING_SHADOW, RADIUS, SPACE } from "@/constants/theme";
import { useTheme } from "@/contexts/theme";
import { useTabs, type Tab } from "./use-tabs";

export function AppTabs(): ReactNode {
  const { colors } = useTheme();
  return (
    <Tabs>
      <TabSlot style={styles.screens} />
      <TabList
        role="navigation"
        style={[styles.bar, { backgroundColor: colors.card, borderColor: colors.line }]}
      >
        {useTabs().map((tab) => (
          <TabTrigger key={tab.name} name={tab.name} href={tab.href} asChild>
            <TabButton tab={tab} />
          </TabTrigger>
        ))}
      </TabList>
    </Tabs>
  );
}

function TabButton({
  tab,
  isFocused,
  ...link
}: TouchableProps & { tab: Tab; isFocused?: boolean }): ReactNode {
  const { tintStyles } = useTheme();
  if (tab.hidden) return null;
  const color = isFocused ? "accent" : "text";
  return (
    <Touchable
      {...link}
      role="link"
      aria-current={isFocused ? "page" : undefined}
      style={[styles.tab, isFocused && tintStyles.accent]}
    >
      <Icon name={tab.icon} size={22} color={color} />
      <Text color={color} numberOfLines={1} style={styles.label}>
        {tab.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  screens: { flexShrink: 1 },
  bar: {
    position: "absolute",
    left: SPACE.md,
    right: SPACE.md,
    bottom: SPACE.lg,
    maxWidth: 480,
    marginHorizontal: "auto",
    padding: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
    boxShadow: FLOATING_SHADOW,
  },
  tab: {
    flexGrow: 1,
    alignItems: "center",
    gap: 2,
    minHeight: 52,
    paddingHorizontal: 6,
    borderRadius: RADIUS.pill,
  },
  // Fixed size, like native tab bar labels, which ignore the font scale.
  label: { fontSize: 11, lineHeight: 14, fontWeight: "500" },
});
