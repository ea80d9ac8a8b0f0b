import type { CallName } from "@dawnwatch/shared/contract";
import type { AlertDraft } from "@dawnwatch/shared/models/alert";
import { api } from "../api";
import type { Thunk } from "../thunk";
import { requestPushPermission } from "./push";
import { callServer } from "./requests";

function invalidateCalls(...names: CallName[]): Thunk<void> {
  return (dispatch) =>
    void dispatch(api.util.invalidateTags(names.map((id) => ({ type: "Call", id }))));
}

/** Updates the alert with `id`, or creates one if `id` is omitted. */
export function saveAlert(draft: AlertDraft, id?: string): Thunk {
  return async (dispatch) => {
    await dispatch(
      id ? callServer("updateAlert", { id, ...draft }) : callServer("createAlert", draft),
    );
    dispatch(invalidateCalls("listAlerts", "listForYou", "listAlertMatches"));
    if (draft.push) void dispatch(requestPushPermission());
  };
}

export function deleteAlert(id: string): Thunk {
  return async (dispatch) => {
    await dispatch(callServer("deleteAlert", { id }));
    dispatch(invalidateCalls("listAlerts", "listForYou"));
  };
}
