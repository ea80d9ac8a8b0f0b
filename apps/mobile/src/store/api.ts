import type { Page } from "@dawnwatch/shared/models/common";
import { createApi, type BaseQueryFn } from "@reduxjs/toolkit/query/react";
import { toFailure, type Failure } from "@/lib/backend/failure";
import type { Offer } from "@/lib/billing";
import type { ItemDetail } from "@/lib/items";
import { readStoredDetail } from "./actions/detail-cache";
import { fetchOffers } from "./actions/purchases";
import { fetchAndCache } from "./actions/requests";
import type { CallRequest } from "./slices/responses";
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

/** `call` and `pages` serve every read callable; `useCall` and `usePages` add the contract's types. */
export const api = createApi({
  baseQuery: runThunk,
  tagTypes: ["Call"],
  refetchOnMountOrArgChange: 30,
  endpoints: (build) => ({
    call: build.query<unknown, CallRequest>({
      query: ({ name, input }) => fetchAndCache(name, input),
      providesTags: (_result, _error, { name }) => [{ type: "Call", id: name }],
    }),
    pages: build.infiniteQuery<Page<unknown>, CallRequest, string>({
      infiniteQueryOptions: { initialPageParam: "", getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg: { name, input }, pageParam: cursor }) =>
        fetchAndCache(name, cursor ? { ...input, cursor } : input),
      providesTags: (_result, _error, { name }) => [{ type: "Call", id: name }],
    }),
    storedDetail: build.query<ItemDetail | null, string>({
      query: readStoredDetail,
      keepUnusedDataFor: 0,
    }),
    offers: build.query<Offer[], void>({ query: fetchOffers }),
  }),
});
