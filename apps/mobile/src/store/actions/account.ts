import type { Preferences } from "@dawnwatch/shared/models/account";
import { getCalendars } from "expo-localization";
import { toFailure } from "@/lib/backend/failure";
import {
  accountChecked,
  accountCheckFailed,
  preferencesChanged,
  selectAccount,
} from "../slices/session";
import type { Thunk } from "../thunk";
import { claimUnlinkedPurchase } from "./purchases";
import { requestBackend, callServer, endSession, ignoreFailure } from "./requests";

export const getDeviceTimezone = (): string => getCalendars()[0].timeZone ?? "UTC";

export function loadAccount(): Thunk {
  return async (dispatch) =>
    void dispatch(accountChecked(await dispatch(callServer("getAccount", {}))));
}

/** Refreshes the account. While this fails, the last known plan applies for 72 hours. */
export function checkAccount(): Thunk {
  return async (dispatch, getState) => {
    try {
      const signedIn =
        selectAccount(getState()) ??
        (await dispatch(requestBackend((backend) => backend.hasSession())));
      if (!signedIn) return;
      await dispatch(loadAccount());
    } catch (error) {
      dispatch(accountCheckFailed({ failure: toFailure(error), now: Date.now() }));
      throw error;
    }
    await dispatch(claimUnlinkedPurchase()).catch(ignoreFailure);
    // `briefingHour` is local time, so the stored time zone follows the device.
    const timezone = getDeviceTimezone();
    if (selectAccount(getState())?.timezone !== timezone)
      await dispatch(savePreferences({ timezone })).catch(ignoreFailure);
  };
}

/** Applies `change` optimistically, and rolls it back if the write fails. */
export function savePreferences(change: Partial<Preferences>): Thunk {
  return async (dispatch, getState) => {
    const account = selectAccount(getState());
    if (!account) return;
    const { id } = account;
    dispatch(preferencesChanged({ id, ...change }));
    try {
      await dispatch(requestBackend((backend) => backend.savePreferences(id, change)));
      // A concurrent account check may have restored the previous values.
      dispatch(preferencesChanged({ id, ...change }));
    } catch (failure) {
      const previousValues = Object.entries(account).filter(([field]) => field in change);
      dispatch(preferencesChanged({ id, ...Object.fromEntries(previousValues) }));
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
