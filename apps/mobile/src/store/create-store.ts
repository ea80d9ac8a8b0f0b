import { configureStore, createListenerMiddleware, type Store } from "@reduxjs/toolkit";
import { persistStore, type Persistor } from "redux-persist";
import type { Backend } from "@/lib/backend/backend";
import type { Services } from "@/lib/services";
import { openShelf } from "@/lib/storage/shelf";
import { startAfresh } from "./actions/refresh";
import { api } from "./api";
import { STORAGE_FORMAT } from "./persistence";
import { createRootReducer } from "./root-reducer";
import { selectViewer, sessionSlice } from "./slices/session";
import { sliceUnreadable, toastShown } from "./slices/view";
import type { AppDispatch, AppState, Outside } from "./thunk";

export type AppStore = Store<AppState> & { dispatch: AppDispatch };

export function createAppStore(services: Services): { store: AppStore; persistor: Persistor } {
  const viewerWatch = createListenerMiddleware<AppState, AppDispatch>();
  viewerWatch.startListening({
    predicate: (action, state, before) =>
      action.type.startsWith(sessionSlice.name) && selectViewer(state) !== selectViewer(before),
    effect: (_action, { dispatch }) => dispatch(startAfresh()),
  });

  const store: AppStore = configureStore({
    reducer: createRootReducer({
      storageName: services.storageName,
      format: STORAGE_FORMAT,
      onUnreadable: (name) => store.dispatch(sliceUnreadable(name)),
      onWriteFailure: () =>
        store.dispatch(
          toastShown({
            title: "Changes could not be stored",
            body: "Free some space on this device.",
          }),
        ),
    }),
    middleware: (defaults) =>
      // Both checks walk the whole library on every action.
      defaults({
        thunk: { extraArgument: connectOutside(services) },
        serializableCheck: false,
        immutableCheck: false,
      })
        .prepend(viewerWatch.middleware)
        .concat(api.middleware),
  });
  return { store, persistor: persistStore(store) };
}

function connectOutside({ loadBackend, storageName, billing, push }: Services): Outside {
  let loading: Promise<Backend> | undefined;
  let lastSync = Promise.resolve();
  return {
    billing,
    push,
    backend: () =>
      (loading ??= loadBackend().catch((error) => {
        // A browser fetches this code, and may have been offline.
        loading = undefined;
        throw error;
      })),
    inTurn: (sync) => (lastSync = lastSync.then(sync, sync)),
    shelves: { cache: openShelf(`${storageName}-cache`), saved: openShelf(`${storageName}-saved`) },
  };
}
