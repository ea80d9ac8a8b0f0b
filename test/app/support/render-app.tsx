import NetInfo from "@react-native-community/netinfo";
import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { AppProviders } from "@/components/shell/app-providers";
import { createProductionServices } from "@/lib/production-services";
import { createAppStore } from "@/store/create-store";
import { flushPendingWork, launchSignedInStore, terminateApp } from "./launch-store";

/** Restarts the app on `initialUrl`, with whatever the device has stored. */
export async function renderApp(initialUrl, services = createProductionServices()) {
  await terminateApp();
  const store = createAppStore(services);
  const result = renderRouter("./src/app", {
    initialUrl,
    wrapper: ({ children }) => (
      <AppProviders services={services} store={store}>
        {children}
      </AppProviders>
    ),
  });
  // The first flush rehydrates the store; the second settles the requests of the mounted screens.
  await act(flushPendingWork);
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
