import { combineReducers, type Reducer } from "@reduxjs/toolkit";
import { api } from "./api";
import { isRehydrated, persistSlice, type PersistenceOptions } from "./persistence";
import { deviceSlice } from "./slices/device";
import { offlineSlice } from "./slices/offline";
import { responsesSlice } from "./slices/responses";
import { savedSlice } from "./slices/saved";
import { sessionSlice } from "./slices/session";
import { viewSlice } from "./slices/view";
import type { AppState } from "./thunk";

export function createRootReducer(
  options: PersistenceOptions,
  offlineReadAllowed?: Promise<void>,
): Reducer<AppState & { api: ReturnType<typeof api.reducer> }> {
  return combineReducers({
    api: api.reducer,
    view: viewSlice.reducer,
    device: persistSlice(deviceSlice, options),
    session: persistSlice(sessionSlice, options),
    responses: persistSlice(responsesSlice, options),
    offline: persistSlice(offlineSlice, options, offlineReadAllowed),
    saved: persistSlice(savedSlice, options),
  });
}

/** True once every slice that the first screen needs has been read from storage. */
export function selectHasLaunchState({ device, session, responses, saved }: AppState): boolean {
  return [device, session, responses, saved].every(isRehydrated);
}
