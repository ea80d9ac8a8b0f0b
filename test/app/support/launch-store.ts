import { deleteApp, getApps } from "firebase/app";
import { createProductionServices } from "@/lib/production-services";
import { signInWithToken } from "@/store/actions/sign-in";
import { createAppStore } from "@/store/create-store";

afterEach(terminateApp);

/** Discards all in-memory state of the previous launch, as killing the process would. */
export async function terminateApp() {
  // `clearAllTimers` also resets the fake clock.
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
  await Promise.all(getApps().map(deleteApp));
}

/** Runs pending promises and short timers, including redux-persist's write queue. */
export async function flushPendingWork() {
  await jest.advanceTimersByTimeAsync(100);
}

/** Restarts the app without its UI, and returns the rehydrated store. */
export async function launchStore(services = createProductionServices()) {
  await flushPendingWork();
  await terminateApp();
  const store = createAppStore(services);
  void store.dispatch((_dispatch, _getState, { finishRehydration }) => finishRehydration());
  await flushPendingWork();
  return store;
}

/** Launches the store, signs in, and waits for the first sync. */
export async function launchSignedInStore(services) {
  const store = await launchStore(services);
  await store.dispatch(signInWithToken("custom-token"));
  await flushPendingWork();
  return store;
}
