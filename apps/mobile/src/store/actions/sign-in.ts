import { createPasskey, presentPasskey, thisDeviceName } from "@/lib/passkeys";
import type { Thunk } from "../thunk";
import { checkAccount, deviceTimezone, loadAccount } from "./account";
import { askBackend, callServer } from "./requests";

export function redeemPasscode(challengeId: string, code: string): Thunk<Promise<string>> {
  return async (dispatch) =>
    (
      await dispatch(
        callServer("verifyPasscode", { challengeId, code, timezone: deviceTimezone() }),
      )
    ).token;
}

export function signInWithToken(token: string): Thunk {
  return async (dispatch) => {
    await dispatch(askBackend((backend) => backend.signIn(token)));
    await dispatch(checkAccount());
  };
}

export function signInWithPasskey(): Thunk {
  return async (dispatch) => {
    const { challengeId, options } = await dispatch(callServer("beginPasskeySignIn", {}));
    const response = await presentPasskey(options);
    const { token } = await dispatch(callServer("finishPasskeySignIn", { challengeId, response }));
    await dispatch(signInWithToken(token));
  };
}

export function addPasskey(): Thunk {
  return async (dispatch) => {
    const { challengeId, options } = await dispatch(callServer("beginPasskeyRegistration", {}));
    const response = await createPasskey(options);
    await dispatch(
      callServer("finishPasskeyRegistration", { challengeId, response, name: thisDeviceName() }),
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
