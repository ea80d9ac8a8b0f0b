import type { Preferences } from "@dawnwatch/shared/models/account";
import { getCalendars } from "expo-localization";
import {
  accountChecked,
  accountCheckFailed,
  preferencesChanged,
  selectAccount,
} from "../slices/session";
import type { Thunk } from "../thunk";
import { claimUnlinkedPurchase } from "./purchases";
import { askBackend, callServer, endSession, leaveToNextRefresh } from "./requests";

export const deviceTimezone = (): string => getCalendars()[0].timeZone ?? "UTC";

export function loadAccount(): Thunk {
  return async (dispatch) =>
    void dispatch(accountChecked(await dispatch(callServer("getAccount", {}))));
}

/** The entitlement check. While it fails, the last known plan holds for 72 hours. */
export function checkAccount(): Thunk {
  return async (dispatch, getState) => {
    try {
      const signedIn =
        selectAccount(getState()) ??
        (await dispatch(askBackend((backend) => backend.hasSession())));
      if (!signedIn) return;
      await dispatch(loadAccount());
    } catch (failure) {
      dispatch(accountCheckFailed(Date.now()));
      throw failure;
    }
    await dispatch(claimUnlinkedPurchase()).catch(leaveToNextRefresh);
    // The briefing hour is local, so it travels with the reader.
    const timezone = deviceTimezone();
    if (selectAccount(getState())?.timezone !== timezone)
      await dispatch(savePreferences({ timezone })).catch(leaveToNextRefresh);
  };
}

/** Shows the change at once, and takes it back if it cannot be stored. */
export function savePreferences(change: Partial<Preferences>): Thunk {
  return async (dispatch, getState) => {
    const account = selectAccount(getState());
    if (!account) return;
    const { id } = account;
    dispatch(preferencesChanged({ id, ...change }));
    try {
      await dispatch(askBackend((backend) => backend.savePreferences(id, change)));
      // An account check that was under way may have brought the old values back.
      dispatch(preferencesChanged({ id, ...change }));
    } catch (failure) {
      const before = Object.entries(account).filter(([field]) => field in change);
      dispatch(preferencesChanged({ id, ...Object.fromEntries(before) }));
      throw failure;
    }
  };
}

export function deleteAccount(): Thunk {
  return async (dispatch) => {
    await dispatch(callServer("deleteAccount", {}));
    await dispatch(endSession());
  };
}
