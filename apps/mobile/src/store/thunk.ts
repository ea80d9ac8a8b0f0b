import type { ThunkAction, ThunkDispatch, UnknownAction } from "@reduxjs/toolkit";
import type { Backend } from "@/lib/backend/backend";
import type { Services } from "@/lib/services";
import type { BlobStore } from "@/lib/storage/blob-store";
import type { deviceSlice } from "./slices/device";
import type { offlineSlice } from "./slices/offline";
import type { responsesSlice } from "./slices/responses";
import type { savedSlice } from "./slices/saved";
import type { sessionSlice } from "./slices/session";
import type { viewSlice } from "./slices/view";

export interface AppState {
  device: ReturnType<typeof deviceSlice.reducer>;
  offline: ReturnType<typeof offlineSlice.reducer>;
  responses: ReturnType<typeof responsesSlice.reducer>;
  saved: ReturnType<typeof savedSlice.reducer>;
  session: ReturnType<typeof sessionSlice.reducer>;
  view: ReturnType<typeof viewSlice.reducer>;
}

export interface ThunkDependencies extends Pick<Services, "billing" | "push"> {
  /** Reads the offline set from storage, once. */
  finishRehydration(): Promise<void>;
  getBackend(): Promise<Backend>;
  /** JSON of the synced articles and CVEs, by id. Evictable. */
  cachedDetails: BlobStore;
  /** JSON of the saved articles and CVEs, by id. Never evicted. */
  savedDetails: BlobStore;
  /** Runs syncs one at a time, so that no page is fetched twice. */
  enqueueSync(runSync: () => Promise<void>): Promise<void>;
}

export type Thunk<Result = Promise<void>> = ThunkAction<
  Result,
  AppState,
  ThunkDependencies,
  UnknownAction
>;
export type AppDispatch = ThunkDispatch<AppState, ThunkDependencies, UnknownAction>;
