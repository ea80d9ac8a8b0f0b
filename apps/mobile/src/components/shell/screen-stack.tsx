import { Stack, type NativeStackNavigationOptions } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";
import { Platform } from "react-native";
import { CrashBoundary } from "./crash-boundary";

// Elsewhere than on iOS, each screen draws its own header.
const OPTIONS: NativeStackNavigationOptions = {
  headerShown: Platform.OS === "ios",
  headerTransparent: true,
  headerShadowVisible: false,
  headerBackButtonDisplayMode: "minimal",
  title: "",
};

export function ScreenStack({ children }: PropsWithChildren): ReactNode {
  return (
    <Stack
      screenOptions={OPTIONS}
      screenLayout={(screen) => <CrashBoundary>{screen.children}</CrashBoundary>}
    >
      {children}
    </Stack>
  );
}
