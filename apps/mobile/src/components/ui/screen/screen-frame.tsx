import { useState, type ReactNode } from "react";
import {
  KeyboardAvoidingView,
  Platform,
  RefreshControl,
  StyleSheet,
  type ScrollViewProps,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SCREEN_CONTENT, SPACE } from "@/constants/theme";
import { useTheme } from "@/contexts/theme";
import type { CallStatus } from "@/hooks/use-call";
import { Header } from "../header/header";
import type { HeaderProps } from "../header/header-start";
import { LargeTitle } from "./large-title";

const LARGE_TITLE_HEIGHT = 40;
/** The web tab bar overlays the content; native tab bars add their own inset. */
const TAB_BAR_CLEARANCE = Platform.OS === "web" ? 80 : 0;

interface ScreenFrameProps extends HeaderProps {
  /** Enables pull-to-refresh. */
  status?: CallStatus;
  /** Receives the scroll view's props and the large title to render as its first child. */
  children(
    scrollProps: Omit<ScrollViewProps, "maintainVisibleContentPosition" | "style">,
    largeTitle: ReactNode,
  ): ReactNode;
}

/** Provides the header, safe-area insets, keyboard avoidance and pull-to-refresh. */
export function ScreenFrame({ status, children, ...header }: ScreenFrameProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [scrolled, setScrolled] = useState(false);
  const [refreshing, setRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setRefreshing(true);
    await status?.refetch();
    setRefreshing(false);
  }

  const paddingBottom = SPACE.xl + insets.bottom + (header.kind === "tab" ? TAB_BAR_CLEARANCE : 0);
  // On Android and web the control wraps the scroll view, so adding it later would remount the content.
  const hasRefreshControl = status !== undefined || Platform.OS !== "ios";
  const largeTitle = Platform.OS !== "ios" && !header.ownHeading && (
    <LargeTitle title={header.title} />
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
          contentContainerStyle: { ...SCREEN_CONTENT, paddingBottom },
          contentInsetAdjustmentBehavior: "automatic",
          automaticallyAdjustKeyboardInsets: true,
          keyboardShouldPersistTaps: "handled",
          scrollEventThrottle: 16,
          onScroll: ({ nativeEvent }) =>
            setScrolled(nativeEvent.contentOffset.y > LARGE_TITLE_HEIGHT),
          refreshControl: hasRefreshControl ? (
            <RefreshControl
              refreshing={refreshing}
              onRefresh={handleRefresh}
              colors={[colors.accent]}
              enabled={status !== undefined}
            />
          ) : undefined,
        },
        largeTitle,
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
