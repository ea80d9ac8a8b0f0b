import { combineReducers, type Reducer } from "@reduxjs/toolkit";
import { api } from "./api";
import { persisted, type Persistence } from "./persistence";
import { deviceSlice } from "./slices/device";
import { librarySlice } from "./slices/library";
import { repliesSlice } from "./slices/replies";
import { savedSlice } from "./slices/saved";
import { sessionSlice } from "./slices/session";
import { viewSlice } from "./slices/view";
import type { AppState } from "./thunk";

export function createRootReducer(
  persistence: Persistence,
): Reducer<AppState & { api: ReturnType<typeof api.reducer> }> {
  return combineReducers({
    api: api.reducer,
    view: viewSlice.reducer,
    device: persisted(deviceSlice, persistence),
    session: persisted(sessionSlice, persistence),
    replies: persisted(repliesSlice, persistence),
    library: persisted(librarySlice, persistence),
    saved: persisted(savedSlice, persistence),
  });
}
