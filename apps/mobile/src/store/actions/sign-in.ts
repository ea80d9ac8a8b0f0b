import { createPasskey, getPasskeyAssertion, getDeviceName } from "@/lib/passkeys";
import type { Thunk } from "../thunk";
import { checkAccount, getDeviceTimezone, loadAccount } from "./account";
import { requestBackend, callServer } from "./requests";

export function redeemPasscode(challengeId: string, code: string): Thunk<Promise<string>> {
  return async (dispatch) =>
    (
      await dispatch(
        callServer("verifyPasscode", { challengeId, code, timezone: getDeviceTimezone() }),
      )
    ).token;
}

export function signInWithToken(token: string): Thunk {
  return async (dispatch) => {
    await dispatch(requestBackend((backend) => backend.signIn(token)));
    await dispatch(checkAccount());
  };
}

export function signInWithPasskey(): Thunk {
  return async (dispatch) => {
    const { challengeId, options } = await dispatch(callServer("beginPasskeySignIn", {}));
    const response = await getPasskeyAssertion(options);
    const { token } = await dispatch(callServer("finishPasskeySignIn", { challengeId, response }));
    await dispatch(signInWithToken(token));
  };
}

export function addPasskey(): Thunk {
  return async (dispatch) => {
    const { challengeId, options } = await dispatch(callServer("beginPasskeyRegistration", {}));
    const response = await createPasskey(options);
    await dispatch(
      callServer("finishPasskeyRegistration", { challengeId, response, name: getDeviceName() }),
    );
    await dispatch(loadAccount());
  };
}

export function removePasskey(id: string): Thunk {
  return async (dispatch) => {
    await dispatch(callServer("deletePasskey", { id }));
    await dispatch(loadAccount());
  };
}
