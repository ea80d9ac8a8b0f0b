import type { CallName } from "@dawnwatch/shared/contract";
import type { AlertDraft } from "@dawnwatch/shared/models/alert";
import { api } from "../api";
import type { Thunk } from "../thunk";
import { askForPushPermission } from "./push";
import { callServer } from "./requests";

function reload(...names: CallName[]): Thunk<void> {
  return (dispatch) =>
    void dispatch(api.util.invalidateTags(names.map((id) => ({ type: "Call", id }))));
}

/** Creates the alert, or changes the one with that `id`. */
export function saveAlert(draft: AlertDraft, id?: string): Thunk {
  return async (dispatch) => {
    await dispatch(
      id ? callServer("updateAlert", { id, ...draft }) : callServer("createAlert", draft),
    );
    dispatch(reload("listAlerts", "listForYou", "listAlertMatches"));
    if (draft.push) void dispatch(askForPushPermission());
  };
}

export function deleteAlert(id: string): Thunk {
  return async (dispatch) => {
    await dispatch(callServer("deleteAlert", { id }));
    dispatch(reload("listAlerts", "listForYou"));
  };
}
