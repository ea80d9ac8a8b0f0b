import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { NavigationThemeProvider } from "@/components/shell/navigation-theme";
import { ScreenStack } from "@/components/shell/screen-stack";
import { ToastHost } from "@/components/shell/toast-host";
import { useFinishLaunch } from "@/contexts/launch";
import { useAutoRefresh } from "@/hooks/use-auto-refresh";
import { useReceivedPushes } from "@/hooks/use-received-pushes";
import { useAppSelector } from "@/store/hooks";

// Declared in the root stack, because a plan change remounts the tabs.
const MODALS = ["sign-in", "paywall", "alert-editor", "terms", "privacy"];

export default function AppLayout(): ReactNode {
  const onboarded = useAppSelector((state) => state.device.onboarded);
  useAutoRefresh();
  useReceivedPushes();
  useFinishLaunch();

  return (
    <NavigationThemeProvider>
      <ScreenStack>
        <Stack.Protected guard={onboarded}>
          <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
        </Stack.Protected>
        <Stack.Protected guard={!onboarded}>
          <Stack.Screen name="onboarding" options={{ headerShown: false }} />
        </Stack.Protected>
        {MODALS.map((name) => (
          <Stack.Screen key={name} name={name} options={{ presentation: "modal" }} />
        ))}
      </ScreenStack>
      <ToastHost />
    </NavigationThemeProvider>
  );
}
