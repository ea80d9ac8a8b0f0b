import type { CallInput, CallName } from "@dawnwatch/shared/contract";
import type { Page } from "@dawnwatch/shared/models/common";
import { createApi, type BaseQueryFn } from "@reduxjs/toolkit/query/react";
import { toFailure, type Failure } from "@/lib/backend/failure";
import type { Offer } from "@/lib/billing";
import type { ItemDetail } from "@/lib/items";
import { callServer } from "./actions/requests";
import { readStoredDetail } from "./actions/stored-details";
import { replyReceived, type CallRequest } from "./slices/replies";
import type { AppDispatch, Thunk } from "./thunk";

const runThunk: BaseQueryFn<Thunk<Promise<unknown>>, unknown, Failure> = async (
  thunk,
  { dispatch },
) => {
  try {
    return { data: await (dispatch as AppDispatch)(thunk) };
  } catch (error) {
    return { error: toFailure(error) };
  }
};

function read({ name, input }: CallRequest, cursor?: string): Thunk<Promise<unknown>> {
  return async (dispatch) => {
    const data = await dispatch(
      callServer(name, (cursor ? { ...input, cursor } : input) as CallInput<CallName>),
    );
    if (!cursor) dispatch(replyReceived({ name, input, data, savedAt: Date.now() }));
    return data;
  };
}

/** The contract types each call, so two endpoints serve them all; see `useCall` and `usePages`. */
export const api = createApi({
  baseQuery: runThunk,
  tagTypes: ["Call"],
  refetchOnMountOrArgChange: 30,
  endpoints: (build) => ({
    reply: build.query<unknown, CallRequest>({
      query: (request) => read(request),
      providesTags: (_reply, _error, { name }) => [{ type: "Call", id: name }],
    }),
    pages: build.infiniteQuery<Page<unknown>, CallRequest, string>({
      infiniteQueryOptions: { initialPageParam: "", getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg, pageParam }) => read(queryArg, pageParam),
      providesTags: (_reply, _error, { name }) => [{ type: "Call", id: name }],
    }),
    storedDetail: build.query<ItemDetail | null, string>({
      query: readStoredDetail,
      keepUnusedDataFor: 0,
    }),
    offers: build.query<Offer[], void>({
      query:
        () =>
        async (_dispatch, _getState, { billing }) =>
          (await billing?.getOffers()) ?? [],
    }),
  }),
});
