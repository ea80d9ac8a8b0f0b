import { Fragment, type ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FullWindowOverlay } from "react-native-screens";
import { SPACE } from "@/constants/theme";
import { useAppSelector } from "@/store/hooks";
import { ToastCard } from "./toast-card";

// On iOS, anything else would lie under an open modal.
const Overlay = Platform.OS === "ios" ? FullWindowOverlay : Fragment;
const ABOVE_TAB_BAR = 92;

export function ToastHost(): ReactNode {
  const toast = useAppSelector((state) => state.view.toast);
  const insets = useSafeAreaInsets();
  if (!toast) return null;
  return (
    <Overlay>
      <View role="alert" style={[styles.host, { bottom: insets.bottom + ABOVE_TAB_BAR }]}>
        <ToastCard toast={toast} />
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  host: { position: "absolute", left: SPACE.lg, right: SPACE.lg, pointerEvents: "box-none" },
});
