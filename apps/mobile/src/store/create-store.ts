import { configureStore, createListenerMiddleware, type Store } from "@reduxjs/toolkit";
import { persistStore } from "redux-persist";
import type { Backend } from "@/lib/backend/backend";
import type { Services } from "@/lib/services";
import { openBlobStore } from "@/lib/storage/blob-store";
import { resetCaches } from "./actions/refresh";
import { api } from "./api";
import { STORAGE_FORMAT } from "./persistence";
import { createRootReducer } from "./root-reducer";
import { selectViewerKey, sessionSlice } from "./slices/session";
import { toastShown } from "./slices/view";
import type { AppDispatch, AppState, ThunkDependencies } from "./thunk";

export type AppStore = Store<AppState> & { dispatch: AppDispatch };

const WRITE_FAILURE_TOAST = {
  title: "Changes could not be stored",
  body: "Free some space on this device.",
};

export function createAppStore(services: Services): AppStore {
  const viewerListener = createListenerMiddleware<AppState, AppDispatch>();
  viewerListener.startListening({
    // Only session actions count: rehydration also changes the key, and must keep the caches.
    predicate: (action, state, previousState) =>
      action.type.startsWith(sessionSlice.name) &&
      selectViewerKey(state) !== selectViewerKey(previousState),
    effect: (_action, { dispatch }) => dispatch(resetCaches()),
  });

  // The offline set is by far the largest slice, so it is read only after the first render.
  let allowOfflineRead: () => void;
  const offlineReadAllowed = new Promise<void>((resolve) => (allowOfflineRead = resolve));

  function finishRehydration(): Promise<void> {
    allowOfflineRead();
    return rehydrated;
  }

  const store: AppStore = configureStore({
    reducer: createRootReducer(
      {
        storageName: services.storageName,
        format: STORAGE_FORMAT,
        onWriteFailure: () => store.dispatch(toastShown(WRITE_FAILURE_TOAST)),
      },
      offlineReadAllowed,
    ),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: createThunkDependencies(services, finishRehydration) },
        // Both checks would traverse all 700 offline rows on every action.
        serializableCheck: false,
        immutableCheck: false,
      })
        .prepend(viewerListener.middleware)
        .concat(api.middleware),
  });
  const rehydrated = new Promise<void>((resolve) => persistStore(store, null, resolve));
  return store;
}

function createThunkDependencies(
  services: Services,
  finishRehydration: () => Promise<void>,
): ThunkDependencies {
  let backendPromise: Promise<Backend> | undefined;
  let lastSync = Promise.resolve();
  return {
    billing: services.billing,
    push: services.push,
    cachedDetails: openBlobStore(`${services.storageName}-cache`),
    savedDetails: openBlobStore(`${services.storageName}-saved`),
    finishRehydration,
    async getBackend() {
      // A later rehydration would overwrite what a response changes, such as a sign-out's cache reset.
      await finishRehydration();
      backendPromise ??= services.loadBackend().catch((error) => {
        // On the web this is a network fetch of a chunk, so a failure is not memoized.
        backendPromise = undefined;
        throw error;
      });
      return backendPromise;
    },
    enqueueSync(runSync) {
      lastSync = lastSync.then(runSync, runSync);
      return lastSync;
    },
  };
}
