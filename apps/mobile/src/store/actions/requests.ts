import type { CallInput, CallName, CallOutput } from "@dawnwatch/shared/contract";
import type { Backend } from "@/lib/backend/backend";
import { TIMED_OUT, toFailure, type Failure } from "@/lib/backend/failure";
import { responseReceived } from "../slices/responses";
import { selectAccount, selectViewerKey, signedOut } from "../slices/session";
import { connectionChanged, toastShown } from "../slices/view";
import type { Thunk } from "../thunk";

const REQUEST_TIMEOUT_MS = 15_000;

const VIEWER_CHANGED: Failure = {
  kind: "rejected",
  message: "Your account changed meanwhile. Try again.",
};

/** Runs a backend request with a timeout. Rejects only with a `Failure`. */
export function requestBackend<Result>(
  sendRequest: (backend: Backend) => Promise<Result>,
): Thunk<Promise<Result>> {
  return (_dispatch, _getState, { getBackend }) =>
    new Promise((resolve, reject) => {
      const timer = setTimeout(() => reject(TIMED_OUT), REQUEST_TIMEOUT_MS);
      getBackend()
        .then(sendRequest)
        .then(resolve, (error) => reject(toFailure(error)))
        .finally(() => clearTimeout(timer));
    });
}

/** Calls a function. Discards the response if the account or plan has changed; signs out on 401. */
export function callServer<Name extends CallName>(
  name: Name,
  input: CallInput<Name>,
): Thunk<Promise<CallOutput<Name>>> {
  return async (dispatch, getState) => {
    const viewerKey = selectViewerKey(getState());
    const wasOnline = getState().view.online;
    const [result] = await Promise.allSettled([
      dispatch(requestBackend((backend) => backend.call(name, input))),
    ]);
    if (selectViewerKey(getState()) !== viewerKey) throw VIEWER_CHANGED;
    if (result.status === "fulfilled") {
      // NetInfo can report no connection while the server is reachable, for example over loopback.
      if (!wasOnline) dispatch(connectionChanged(true));
      return result.value;
    }

    const failure: Failure = result.reason;
    if (failure.kind === "unauthenticated") {
      if (selectAccount(getState())) dispatch(toastShown({ title: failure.message }));
      await dispatch(endSession());
    }
    throw failure;
  };
}

/** Calls a read-only function and persists the response for offline use. */
export function fetchAndCache<Name extends CallName>(
  name: Name,
  input: CallInput<Name>,
): Thunk<Promise<CallOutput<Name>>> {
  return async (dispatch) => {
    const data = await dispatch(callServer(name, input));
    dispatch(responseReceived({ request: { name, input }, data, fetchedAt: Date.now() }));
    return data;
  };
}

export function endSession(): Thunk {
  return async (dispatch) => {
    await dispatch(requestBackend((backend) => backend.signOut()));
    dispatch(signedOut());
  };
}

/** Rejection handler for background work that the next refresh retries. */
export function ignoreFailure(): void {}
