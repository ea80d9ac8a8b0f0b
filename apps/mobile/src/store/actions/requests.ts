import type { CallInput, CallName, CallOutput } from "@dawnwatch/shared/contract";
import type { Backend } from "@/lib/backend/backend";
import { TIMED_OUT, toFailure, type Failure } from "@/lib/backend/failure";
import { selectAccount, selectViewer, signedOut } from "../slices/session";
import { toastShown } from "../slices/view";
import type { Thunk } from "../thunk";

const TIMEOUT_MS = 15_000;
const SUPERSEDED: Failure = {
  kind: "refused",
  message: "Your account changed meanwhile. Try again.",
};

/** Every request passes here: it gives up after 15 seconds, and rejects only with a `Failure`. */
export function askBackend<Result>(
  ask: (backend: Backend) => Promise<Result>,
): Thunk<Promise<Result>> {
  return (_dispatch, _getState, outside) =>
    new Promise((resolve, reject) => {
      const timer = setTimeout(() => reject(TIMED_OUT), TIMEOUT_MS);
      outside
        .backend()
        .then(ask)
        .then(resolve, (error) => reject(toFailure(error)))
        .finally(() => clearTimeout(timer));
    });
}

/** A reply meant for an earlier account or plan is dropped, and a dead session signs the reader out. */
export function callServer<Name extends CallName>(
  name: Name,
  input: CallInput<Name>,
): Thunk<Promise<CallOutput<Name>>> {
  return async (dispatch, getState) => {
    const viewer = selectViewer(getState());
    const [outcome] = await Promise.allSettled([
      dispatch(askBackend((backend) => backend.call(name, input))),
    ]);
    if (selectViewer(getState()) !== viewer) throw SUPERSEDED;
    if (outcome.status === "fulfilled") return outcome.value;
    const failure: Failure = outcome.reason;
    if (failure.kind === "signed-out") {
      if (selectAccount(getState())) dispatch(toastShown({ title: failure.message }));
      await dispatch(endSession());
    }
    throw failure;
  };
}

export function endSession(): Thunk {
  return async (dispatch) => {
    await dispatch(askBackend((backend) => backend.signOut()));
    dispatch(signedOut());
  };
}

/** For work in the background that the next refresh repeats, and whose failure the screens show. */
export function leaveToNextRefresh(): void {}
