import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import type { ReactNode } from "react";
import { AppProviders } from "@/components/shell/app-providers";
import { LaunchGate } from "@/components/shell/launch-gate";
import type { Services } from "@/lib/services";
import { createAppStore } from "@/store/create-store";

const routes = require.context("./app", true, /\.tsx$/);

/** A separate component, so that inline requires load expo-router only when it renders. */
function AppRouter(): ReactNode {
  return <ExpoRoot context={routes} />;
}

export function startApp(services: Services): void {
  void SplashScreen.preventAutoHideAsync();
  // Created first, so that storage is read while React starts.
  const store = createAppStore(services);
  registerRootComponent(() => (
    <AppProviders services={services} store={store}>
      <LaunchGate>
        <AppRouter />
      </LaunchGate>
    </AppProviders>
  ));
}
