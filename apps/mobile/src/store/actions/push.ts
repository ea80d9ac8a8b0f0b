import { deviceChanged } from "../slices/device";
import { selectAccount } from "../slices/session";
import type { Thunk } from "../thunk";
import { callServer, leaveToNextRefresh } from "./requests";

/** The server holds this phone's token exactly while a reader is signed in and allows pushes. */
export function updatePushRegistration(): Thunk {
  return async (dispatch, getState, { push }) => {
    if (!push) return;
    const pushPermission = await push.getPermission();
    dispatch(deviceChanged({ pushPermission }));
    const { pushToken } = getState().device;
    if (selectAccount(getState()) && pushPermission === "granted") {
      const device = await push.registerToken();
      dispatch(deviceChanged({ pushToken: device.token }));
      await dispatch(callServer("registerDevice", device));
    } else if (pushToken) {
      await dispatch(callServer("unregisterDevice", { token: pushToken }));
      dispatch(deviceChanged({ pushToken: null }));
    }
  };
}

/** For the moment when the reader first wants a push. */
export function askForPushPermission(): Thunk {
  return async (dispatch, _getState, { push }) => {
    if ((await push?.getPermission()) !== "undetermined") return;
    await push?.requestPermission();
    await dispatch(updatePushRegistration()).catch(leaveToNextRefresh);
  };
}
