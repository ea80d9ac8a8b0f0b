import type { CallInput, CallName, CallOutput } from "@dawnwatch/shared/contract";
import { skipToken } from "@reduxjs/toolkit/query";
import { toFailure, type Failure } from "@/lib/backend/failure";
import { api } from "@/store/api";
import { useAppSelector } from "@/store/hooks";
import { selectStoredReply } from "@/store/slices/replies";

/** How a screen's request stands. */
export interface CallStatus {
  fetching: boolean;
  failure?: Failure;
  /** When what is on screen came from the server. */
  savedAt?: number | null;
  reload(): Promise<unknown>;
}

export interface Call<Data> extends CallStatus {
  data?: Data;
}

interface QueryState {
  isFetching: boolean;
  isUninitialized: boolean;
  error?: unknown;
  fulfilledTimeStamp?: number;
  refetch(): Promise<unknown>;
}

export function statusOf(query: QueryState, storedAt?: number | null): CallStatus {
  return {
    fetching: query.isFetching,
    failure: query.error ? toFailure(query.error) : undefined,
    savedAt: query.fulfilledTimeStamp ?? storedAt,
    reload: async () => query.isUninitialized || query.refetch(),
  };
}

/** Calls the server, and gives the phone's last reply to the same call until it answers. */
export function useCall<Name extends CallName>(
  name: Name,
  input: CallInput<Name>,
  enabled = true,
): Call<CallOutput<Name>> {
  const query = api.useReplyQuery(enabled ? { name, input } : skipToken);
  const stored = useAppSelector((state) =>
    enabled ? selectStoredReply(state, { name, input }) : undefined,
  );
  const status = statusOf(query, stored?.savedAt);
  const withheld = status.failure?.kind === "not-found" || status.failure?.kind === "locked";
  return {
    ...status,
    data: withheld
      ? undefined
      : ((query.currentData ?? stored?.data) as CallOutput<Name> | undefined),
  };
}
