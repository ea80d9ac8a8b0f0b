import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { HEADER_BAR, SPACE } from "@/constants/theme";
import { Column, Row } from "../layout";
import { Text } from "../text";
import { HeaderButtons } from "./header-buttons";
import { HeaderStart, type HeaderProps } from "./header-start";

/** Below this width, a CVE id does not fit between the buttons at the headline size. */
const MIN_HEADLINE_WIDTH = 360;

/** Android's and the browser's bar. It takes over the title once the large one has scrolled away. */
export function Header({
  title,
  kind,
  actions = [],
  scrolled,
}: HeaderProps & { scrolled: boolean }): ReactNode {
  return (
    <Row gap="xs" style={[styles.bar, { marginTop: useSafeAreaInsets().top }]}>
      {!(scrolled && kind === "tab") && (
        <Column style={styles.start}>
          <HeaderStart kind={kind} />
        </Column>
      )}
      <Column fill aria-hidden>
        {scrolled && <BarTitle title={title} />}
      </Column>
      <HeaderButtons actions={actions} />
    </Row>
  );
}

function BarTitle({ title }: { title: string }): ReactNode {
  const { width } = useWindowDimensions();
  return (
    <Text variant={width < MIN_HEADLINE_WIDTH ? "label" : "headline"} numberOfLines={1}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  bar: HEADER_BAR,
  start: { flexShrink: 1, marginRight: SPACE.xs },
});
