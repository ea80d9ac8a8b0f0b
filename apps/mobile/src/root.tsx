import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { ExpoRoot, SplashScreen } from "expo-router";
import { AppProviders } from "@/components/shell/app-providers";
import type { Services } from "@/lib/services";
import { createAppStore } from "@/store/create-store";

const routes = require.context("./app", true, /\.tsx$/);

export function startApp(services: Services): void {
  // The root layout hides it, once what the phone had stored is on screen.
  void SplashScreen.preventAutoHideAsync();
  // Created first, so that storage is read while the router's modules load.
  const store = createAppStore(services);
  registerRootComponent(() => (
    <AppProviders services={services} store={store}>
      <ExpoRoot context={routes} />
    </AppProviders>
  ));
}
