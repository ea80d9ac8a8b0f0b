import { useEffect, useEffectEvent, type PropsWithChildren, type ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLUMN, RADIUS, SPACE } from "@/constants/theme";
import { useTheme } from "@/contexts/theme";
import { HeaderButtons } from "../header/header-buttons";
import { Column, Row } from "../layout";
import { Heading } from "../text";

const SLIDE = { duration: 220 };
const DRAG_TO_CLOSE = 80;

interface SheetPanelProps {
  title: string;
  open: boolean;
  onClose(): void;
  onGone(): void;
}

/** Reanimated skips the slide by itself for readers who ask for reduced motion. */
export function SheetPanel({
  title,
  open,
  onClose,
  onGone,
  children,
}: PropsWithChildren<SheetPanelProps>): ReactNode {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const drop = useSharedValue(height);

  const leave = useEffectEvent(onGone);
  useEffect(() => {
    drop.set(withTiming(open ? 0 : height, SLIDE));
    const timer = open ? undefined : setTimeout(() => leave(), SLIDE.duration);
    return () => clearTimeout(timer);
  }, [open, height, drop]);

  const tapOutside = Gesture.Tap().runOnJS(true).onStart(onClose);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) =>
      translationY > DRAG_TO_CLOSE ? onClose() : drop.set(withTiming(0, SLIDE)),
    );
  const fading = useAnimatedStyle(() => ({ opacity: 1 - drop.get() / height }));
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));

  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={tapOutside}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, fading]} />
      </GestureDetector>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.stage, { paddingTop: insets.top + SPACE.xl }]}
      >
        <Animated.View
          style={[
            styles.panel,
            { backgroundColor: colors.background, borderColor: colors.line },
            sliding,
          ]}
        >
          <Row style={styles.bar}>
            <GestureDetector gesture={drag}>
              <Column fill collapsable={false} style={styles.grip}>
                <Heading variant="heading">{title}</Heading>
              </Column>
            </GestureDetector>
            <HeaderButtons actions={[{ icon: "close", label: "Close", onPress: onClose }]} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACE.xl }]}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: "rgba(0, 0, 0, 0.55)" },
  stage: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  panel: {
    ...COLUMN,
    flexShrink: 1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  bar: { paddingHorizontal: SPACE.lg },
  grip: { paddingVertical: SPACE.xl },
  content: { paddingHorizontal: SPACE.lg, gap: SPACE.md },
});
