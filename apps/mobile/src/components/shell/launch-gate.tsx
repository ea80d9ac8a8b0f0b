import { getLinkingURL } from "expo-linking";
import * as SplashScreen from "expo-splash-screen";
import { useState, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { LaunchContext } from "@/contexts/launch";
import { useServices } from "@/contexts/services";
import { useTheme } from "@/contexts/theme";
import { useAppSelector } from "@/store/hooks";
import { selectCachedBriefing } from "@/store/slices/responses";
import { CrashBoundary } from "./crash-boundary";
import { LaunchPreview } from "./launch-preview";

/**
 * Draws the cached briefing first, and mounts the router (`children`) under it once it is laid out.
 * A launch that does not lead to a cached briefing mounts the router at once.
 */
export function LaunchGate({ children }: PropsWithChildren): ReactNode {
  const { appUrl } = useServices();
  const { fillStyles } = useTheme();
  const isOnboarded = useAppSelector((state) => state.device.onboarded);
  const briefing = useAppSelector(selectCachedBriefing);
  const [launchUrl] = useState(getLinkingURL);
  const [isPreviewLaidOut, setIsPreviewLaidOut] = useState(false);
  const [isRouterMounted, setIsRouterMounted] = useState(false);

  function handlePreviewLayout(): void {
    // Not in an effect, which would run only after the router has rendered.
    SplashScreen.hide();
    setIsPreviewLaidOut(true);
  }

  function finishLaunch(): void {
    SplashScreen.hide();
    setIsRouterMounted(true);
  }

  const opensToday = isOnboarded && (!launchUrl || launchUrl === `${appUrl}/`);
  const showsPreview = opensToday && briefing !== undefined && !isRouterMounted;
  return (
    <LaunchContext value={finishLaunch}>
      {(!showsPreview || isPreviewLaidOut) && children}
      {showsPreview && (
        <View
          testID="launch-preview"
          aria-hidden
          onLayout={handlePreviewLayout}
          style={[styles.overlay, fillStyles.background]}
        >
          <CrashBoundary>
            <LaunchPreview briefing={briefing} />
          </CrashBoundary>
        </View>
      )}
    </LaunchContext>
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "none" },
});
