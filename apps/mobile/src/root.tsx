import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { ExpoRoot, SplashScreen } from "expo-router";
import { AppProviders } from "@/components/shell/app-providers";
import type { Services } from "@/lib/services";

const routes = require.context("./app", true, /\.tsx$/);

export function startApp(services: Services): void {
  // The root layout hides it, once what the phone had stored is on screen.
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(() => (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  ));
}
