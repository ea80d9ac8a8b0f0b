import type { Briefing } from "@dawnwatch/shared/models/briefing";
import { isLiquidGlassAvailable } from "expo-glass-effect";
import type { ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { initialWindowMetrics } from "react-native-safe-area-context";
import { BriefingView, FIRST_RENDER_ITEM_COUNT } from "@/components/briefing/briefing-view";
import { StaleDataWarning } from "@/components/briefing/freshness";
import { HeaderStart } from "@/components/ui/header/header-start";
import { Column, Row } from "@/components/ui/layout";
import { LargeTitle } from "@/components/ui/screen/large-title";
import { HEADER_BAR, SCREEN_CONTENT } from "@/constants/theme";

/** A static copy of the top of Today. Nothing that it renders may load expo-router. */
export function LaunchPreview({ briefing }: { briefing: Briefing }): ReactNode {
  const insets = initialWindowMetrics?.insets;
  const items = briefing.items.slice(0, FIRST_RENDER_ITEM_COUNT);
  return (
    <View style={{ marginTop: insets?.top, marginLeft: insets?.left, marginRight: insets?.right }}>
      <Row style={[styles.bar, Platform.OS === "ios" && styles.iosBar]}>
        <HeaderStart kind="tab" />
      </Row>
      <Column gap="md" style={styles.content}>
        <LargeTitle title="Today" />
        <StaleDataWarning freshness={briefing.freshness} />
        <BriefingView briefing={{ ...briefing, items }} />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: HEADER_BAR,
  // The height of the system's navigation bar, which replaces this one.
  iosBar: { minHeight: isLiquidGlassAvailable() ? 54 : 44 },
  content: SCREEN_CONTENT,
});
