import type { ThunkAction, ThunkDispatch, UnknownAction } from "@reduxjs/toolkit";
import type { Backend } from "@/lib/backend/backend";
import type { Services } from "@/lib/services";
import type { Shelf } from "@/lib/storage/shelf";
import type { deviceSlice } from "./slices/device";
import type { librarySlice } from "./slices/library";
import type { repliesSlice } from "./slices/replies";
import type { savedSlice } from "./slices/saved";
import type { sessionSlice } from "./slices/session";
import type { viewSlice } from "./slices/view";

export interface AppState {
  device: ReturnType<typeof deviceSlice.reducer>;
  library: ReturnType<typeof librarySlice.reducer>;
  replies: ReturnType<typeof repliesSlice.reducer>;
  saved: ReturnType<typeof savedSlice.reducer>;
  session: ReturnType<typeof sessionSlice.reducer>;
  view: ReturnType<typeof viewSlice.reducer>;
}

/** The outside world, as thunks reach it. */
export interface Outside extends Pick<Services, "billing" | "push"> {
  backend(): Promise<Backend>;
  /** Whole articles and CVEs, by id. What the reader saved is kept apart from the cache. */
  shelves: { cache: Shelf; saved: Shelf };
  /** Starts a sync once the one before has ended, so that no page is fetched twice. */
  inTurn(sync: () => Promise<void>): Promise<void>;
}

export type Thunk<Result = Promise<void>> = ThunkAction<Result, AppState, Outside, UnknownAction>;
export type AppDispatch = ThunkDispatch<AppState, Outside, UnknownAction>;
