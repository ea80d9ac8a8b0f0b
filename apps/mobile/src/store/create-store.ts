import { configureStore, createListenerMiddleware, type Store } from "@reduxjs/toolkit";
import { persistStore, type Persistor } from "redux-persist";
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

export function createAppStore(services: Services): { store: AppStore; persistor: Persistor } {
  const viewerListener = createListenerMiddleware<AppState, AppDispatch>();
  viewerListener.startListening({
    // Only session actions count: rehydration also changes the key, and must keep the caches.
    predicate: (action, state, previousState) =>
      action.type.startsWith(sessionSlice.name) &&
      selectViewerKey(state) !== selectViewerKey(previousState),
    effect: (_action, { dispatch }) => dispatch(resetCaches()),
  });

  const store: AppStore = configureStore({
    reducer: createRootReducer({
      storageName: services.storageName,
      format: STORAGE_FORMAT,
      onWriteFailure: () => store.dispatch(toastShown(WRITE_FAILURE_TOAST)),
    }),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: createThunkDependencies(services) },
        // Both checks would traverse all 700 offline rows on every action.
        serializableCheck: false,
        immutableCheck: false,
      })
        .prepend(viewerListener.middleware)
        .concat(api.middleware),
  });
  return { store, persistor: persistStore(store) };
}

function createThunkDependencies(services: Services): ThunkDependencies {
  let backendPromise: Promise<Backend> | undefined;
  let lastSync = Promise.resolve();
  return {
    billing: services.billing,
    push: services.push,
    cachedDetails: openBlobStore(`${services.storageName}-cache`),
    savedDetails: openBlobStore(`${services.storageName}-saved`),
    getBackend() {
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
