import { router, type Href } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { Icon } from "@/components/ui/icon/icon";
import { Column, Row } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { COLUMN, FLOATING_SHADOW, RADIUS, SPACE } from "@/constants/theme";
import { useTheme } from "@/contexts/theme";
import { useAppDispatch } from "@/store/hooks";
import { toastDismissed, type Toast } from "@/store/slices/view";

const FADE = { duration: 200 };
const SHOWN_MS = 6000;

export function ToastCard({ toast }: { toast: Toast }): ReactNode {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const shown = useSharedValue(0);
  const rising = useAnimatedStyle(() => ({
    opacity: shown.get(),
    transform: [{ translateY: (1 - shown.get()) * 16 }],
  }));

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${toast.title}. ${toast.body ?? ""}`);
    shown.set(withTiming(1, FADE));
    const timers = [
      setTimeout(() => shown.set(withTiming(0, FADE)), SHOWN_MS),
      setTimeout(() => dispatch(toastDismissed()), SHOWN_MS + FADE.duration),
    ];
    return () => timers.forEach(clearTimeout);
  }, [toast, shown, dispatch]);

  function open(): void {
    dispatch(toastDismissed());
    if (toast.path) router.navigate(toast.path as Href);
  }

  return (
    <Animated.View style={[styles.toast, { backgroundColor: colors.text }, rising]}>
      <Touchable
        onPress={open}
        accessibilityHint={toast.path ? "Opens it" : "Dismisses this message"}
        style={styles.content}
      >
        <Row gap="md">
          {!!toast.path && <Icon name="bell" color="background" />}
          <Column fill>
            <Text variant="label" color="background">
              {toast.title}
            </Text>
            {!!toast.body && (
              <Text variant="caption" color="background" numberOfLines={4}>
                {toast.body}
              </Text>
            )}
          </Column>
        </Row>
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: { ...COLUMN, maxWidth: 440, borderRadius: RADIUS.card, boxShadow: FLOATING_SHADOW },
  content: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
