import NetInfo from "@react-native-community/netinfo";
import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { AppProviders } from "@/components/shell/app-providers";
import { LaunchGate } from "@/components/shell/launch-gate";
import { createProductionServices } from "@/lib/production-services";
import { createAppStore } from "@/store/create-store";
import { APP_URL } from "./fixtures";
import { flushPendingWork, launchSignedInStore, terminateApp } from "./launch-store";

/** Restarts the app on `initialUrl`, and stops before the launch preview is laid out. */
export async function renderLaunch(initialUrl, services = createProductionServices()) {
  await terminateApp();
  const launchUrl = initialUrl === "/" ? null : `${APP_URL}${initialUrl}`;
  jest.spyOn(jest.requireMock("expo-linking"), "getLinkingURL").mockReturnValue(launchUrl);
  const store = createAppStore(services);
  const result = renderRouter("./src/app", {
    initialUrl,
    wrapper: ({ children }) => (
      <AppProviders services={services} store={store}>
        <LaunchGate>{children}</LaunchGate>
      </AppProviders>
    ),
  });
  // Rehydrates the store.
  await act(flushPendingWork);
  return result;
}

export function queryLaunchPreview() {
  return screen.queryByTestId("launch-preview", { includeHiddenElements: true });
}

/** Restarts the app on `initialUrl`, with whatever the device has stored. */
export async function renderApp(initialUrl, services) {
  const result = await renderLaunch(initialUrl, services);
  const preview = queryLaunchPreview();
  if (preview) fireEvent(preview, "layout");
  // Settles the requests of the mounted screens.
  await act(flushPendingWork);
  return result;
}

export async function renderSignedInApp(initialUrl, services = createProductionServices()) {
  await launchSignedInStore(services);
  return renderApp(initialUrl, services);
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressButton(name) {
  fireEvent.press(screen.getByRole("button", { name }));
  await act(flushPendingWork);
}

export async function setConnected(isConnected) {
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  await act(async () => listener({ isConnected }));
}
