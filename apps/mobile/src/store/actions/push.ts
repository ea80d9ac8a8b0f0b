import { deviceChanged } from "../slices/device";
import { selectAccount } from "../slices/session";
import { pushRegistrationChanged } from "../slices/view";
import type { Thunk } from "../thunk";
import { callServer, ignoreFailure } from "./requests";

/** Registers the push token if signed in with permission granted, else unregisters it. */
export function updatePushRegistration(): Thunk {
  return async (dispatch, getState, { push }) => {
    if (!push) return;
    const pushPermission = await push.getPermission();
    dispatch(deviceChanged({ pushPermission }));
    const { pushToken } = getState().device;
    const account = selectAccount(getState());
    if (account && pushPermission === "granted") {
      const device = await push.registerToken();
      const registration = `${account.id}:${device.token}`;
      if (registration === getState().view.pushRegistration) return;
      dispatch(deviceChanged({ pushToken: device.token }));
      await dispatch(callServer("registerDevice", device));
      dispatch(pushRegistrationChanged(registration));
    } else if (pushToken) {
      dispatch(pushRegistrationChanged(null));
      await dispatch(callServer("unregisterDevice", { token: pushToken }));
      dispatch(deviceChanged({ pushToken: null }));
    }
  };
}

/** Prompts only if the permission is undetermined. Call when the user first enables a push. */
export function requestPushPermission(): Thunk {
  return async (dispatch, _getState, { push }) => {
    if ((await push?.getPermission()) !== "undetermined") return;
    await push?.requestPermission();
    await dispatch(updatePushRegistration()).catch(ignoreFailure);
  };
}
