import { api } from "../api";
import { selectEntitlements, viewerChanged } from "../slices/session";
import { feedFiltered } from "../slices/view";
import type { Thunk } from "../thunk";
import { checkAccount } from "./account";
import { updatePushRegistration } from "./push";
import { leaveToNextRefresh } from "./requests";
import { pruneCache, syncLibrary } from "./sync";

/** Has every open screen ask the server again. */
export function reloadScreens(): Thunk<void> {
  return (dispatch) => void dispatch(api.util.invalidateTags(["Call"]));
}

/** Catches up on all that no open screen asks for: the plan, the library and the push token. */
export function refreshInBackground(): Thunk {
  return async (dispatch, _getState, { push, inTurn }) => {
    await dispatch(checkAccount()).catch(leaveToNextRefresh);
    await Promise.allSettled([
      inTurn(() => dispatch(syncLibrary())),
      dispatch(updatePushRegistration()),
    ]);
    push?.catchUp?.();
  };
}

/** After a change of account or plan, nothing that was cut to the earlier one may remain. */
export function startAfresh(): Thunk {
  return async (dispatch, getState, { inTurn }) => {
    dispatch(viewerChanged(selectEntitlements(getState())));
    dispatch(feedFiltered({}));
    dispatch(api.util.resetApiState());
    const emptied = dispatch(pruneCache([]));
    await Promise.allSettled([
      inTurn(() => emptied.then(() => dispatch(syncLibrary()))),
      dispatch(updatePushRegistration()),
    ]);
  };
}
