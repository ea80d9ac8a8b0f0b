import { useRef, useState } from "react";
import { toFailure, type Failure } from "@/lib/backend/failure";
import { useAppDispatch } from "@/store/hooks";
import { toastShown } from "@/store/slices/view";
import type { Thunk } from "@/store/thunk";

export interface Action {
  busy: boolean;
  failure?: Failure;
  /** Does nothing while busy, so a double tap acts once. */
  run<Result>(work: Thunk<Promise<Result>>, onDone?: (result: Result) => void): Promise<void>;
  clearFailure(): void;
}

/** Something that the reader asks for. A failure is shown under `toastTitle`, or left to the caller. */
export function useAction(toastTitle?: string): Action {
  const dispatch = useAppDispatch();
  const running = useRef(false);
  const [state, setState] = useState<Pick<Action, "busy" | "failure">>({ busy: false });

  return {
    ...state,
    async run(work, onDone) {
      if (running.current) return;
      running.current = true;
      setState({ busy: true });
      const [outcome] = await Promise.allSettled([dispatch(work)]);
      running.current = false;
      const failure = outcome.status === "rejected" ? toFailure(outcome.reason) : undefined;
      setState({ busy: false, failure });
      if (outcome.status === "fulfilled") onDone?.(outcome.value);
      else if (toastTitle) dispatch(toastShown({ title: toastTitle, body: failure?.message }));
    },
    clearFailure: () => setState(({ busy }) => ({ busy })),
  };
}
