import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLUMN, SPACE, TOUCH_TARGET } from "@/constants/theme";
import { useIsLaunching } from "@/contexts/launch";
import { Column, Row } from "../layout";
import { Text } from "../text";
import { HeaderButtons } from "./header-buttons";
import { HeaderStart, type HeaderProps } from "./header-start";

/** Android's and the browser's bar. It takes over the title once the large one has scrolled away. */
export function Header({
  title,
  kind,
  actions = [],
  scrolled,
}: HeaderProps & { scrolled: boolean }): ReactNode {
  const isLaunching = useIsLaunching();
  return (
    <Row gap="md" style={[styles.bar, { marginTop: useSafeAreaInsets().top }]}>
      {!(scrolled && kind === "tab") && (
        <Column style={styles.start}>
          <HeaderStart kind={kind} />
        </Column>
      )}
      <Column fill aria-hidden>
        {scrolled && (
          <Text variant="headline" numberOfLines={1}>
            {title}
          </Text>
        )}
      </Column>
      {!isLaunching && <HeaderButtons actions={actions} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { ...COLUMN, minHeight: TOUCH_TARGET + 2 * SPACE.sm, paddingHorizontal: SPACE.lg },
  start: { flexShrink: 1 },
});
