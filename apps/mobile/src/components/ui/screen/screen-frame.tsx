import { useState, type ReactNode } from "react";
import {
  KeyboardAvoidingView,
  Platform,
  RefreshControl,
  StyleSheet,
  type ScrollViewProps,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLUMN, SPACE } from "@/constants/theme";
import { useTheme } from "@/contexts/theme";
import type { CallStatus } from "@/hooks/use-call";
import { Header } from "../header/header";
import type { HeaderProps } from "../header/header-start";
import { Heading } from "../text";

const LARGE_TITLE_HEIGHT = 40;
/** The browser's tab bar floats over the content; native bars inset it themselves. */
const TAB_BAR_CLEARANCE = Platform.OS === "web" ? 80 : 0;

interface ScreenFrameProps extends HeaderProps {
  /** Pulling down reloads it. */
  status?: CallStatus;
  /** Gets the props for its scroller, and the title to put first in it. */
  children(
    scrolling: Omit<ScrollViewProps, "maintainVisibleContentPosition" | "style">,
    largeTitle: ReactNode,
  ): ReactNode;
}

/** What scrolling screens and lists share: the header, insets, keyboard handling and pull to refresh. */
export function ScreenFrame({ status, children, ...header }: ScreenFrameProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [scrolled, setScrolled] = useState(false);
  const [pulled, setPulled] = useState(false);

  async function refresh(): Promise<void> {
    setPulled(true);
    await status?.reload();
    setPulled(false);
  }

  const paddingBottom = SPACE.xl + insets.bottom + (header.kind === "tab" ? TAB_BAR_CLEARANCE : 0);
  const largeTitle = Platform.OS !== "ios" && !header.ownHeading && (
    <Heading level={1} variant="display" color="accent">
      {header.title}
    </Heading>
  );
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      enabled={Platform.OS === "android"}
      style={[
        styles.frame,
        {
          backgroundColor: colors.background,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <Header {...header} scrolled={scrolled} />
      {children(
        {
          contentContainerStyle: {
            ...COLUMN,
            paddingHorizontal: SPACE.lg,
            paddingTop: SPACE.xs,
            paddingBottom,
          },
          contentInsetAdjustmentBehavior: "automatic",
          automaticallyAdjustKeyboardInsets: true,
          keyboardShouldPersistTaps: "handled",
          scrollEventThrottle: 16,
          onScroll: ({ nativeEvent }) =>
            setScrolled(nativeEvent.contentOffset.y > LARGE_TITLE_HEIGHT),
          refreshControl: status && (
            <RefreshControl refreshing={pulled} onRefresh={refresh} colors={[colors.accent]} />
          ),
        },
        largeTitle,
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
