import type { CallInput, CallName, CallOutput } from "@dawnwatch/shared/contract";
import { skipToken } from "@reduxjs/toolkit/query";
import { isContentDenied, toFailure, type Failure } from "@/lib/backend/failure";
import { api } from "@/store/api";
import { useAppSelector } from "@/store/hooks";
import { selectCachedResponse } from "@/store/slices/responses";

export interface CallStatus {
  fetching: boolean;
  /** True while a stored copy is being read, which is too brief for a skeleton. */
  readingStorage?: boolean;
  failure?: Failure;
  /** When the displayed data was fetched, in epoch milliseconds. */
  fetchedAt?: number | null;
  refetch(): Promise<unknown>;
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

export function toCallStatus(query: QueryState, cachedAt?: number | null): CallStatus {
  return {
    fetching: query.isFetching,
    failure: query.error ? toFailure(query.error) : undefined,
    fetchedAt: query.fulfilledTimeStamp ?? cachedAt,
    async refetch() {
      if (!query.isUninitialized) await query.refetch();
    },
  };
}

/** Calls a function, and returns the cached response while the call is pending or failing. */
export function useCall<Name extends CallName>(
  name: Name,
  input: CallInput<Name>,
  enabled = true,
): Call<CallOutput<Name>> {
  const query = api.useCallQuery(enabled ? { name, input } : skipToken);
  const cached = useAppSelector((state) =>
    enabled ? selectCachedResponse(state, { name, input }) : undefined,
  );
  const status = toCallStatus(query, cached?.fetchedAt);
  if (isContentDenied(status.failure)) return status;
  return { ...status, data: (query.currentData ?? cached?.data) as CallOutput<Name> | undefined };
}
