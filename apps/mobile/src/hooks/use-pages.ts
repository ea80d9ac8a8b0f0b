import type { CallInput, CallName, CallOutput } from "@dawnwatch/shared/contract";
import { PAGE_SIZE } from "@dawnwatch/shared/limits";
import type { Page } from "@dawnwatch/shared/models/common";
import { api } from "@/store/api";
import { useAppSelector } from "@/store/hooks";
import { selectCachedResponse } from "@/store/slices/responses";
import { toCallStatus, type Call } from "./use-call";
import { useConnectionIssue } from "./use-connection-issue";

type PagedCallName = {
  [Name in CallName]: CallOutput<Name> extends Page<unknown> ? Name : never;
}[CallName];
type PageItem<Name extends PagedCallName> = CallOutput<Name>["items"][number];

export interface Pages<Item> extends Call<Item[]> {
  loadingMore?: boolean;
  loadMore?(): void;
}

interface PagesOptions<Item> {
  enabled?: boolean;
  /** The result of the same query over the offline set. */
  offlineRows?: Item[];
}

/** Returns a paged list, falling back to stored rows while the server is slow or unreachable. */
export function usePages<Name extends PagedCallName>(
  name: Name,
  input: CallInput<Name>,
  { enabled = true, offlineRows }: PagesOptions<PageItem<Name>> = {},
): Pages<PageItem<Name>> {
  const query = api.usePagesInfiniteQuery({ name, input }, { skip: !enabled });
  const cached = useAppSelector((state) => selectCachedResponse(state, { name, input }));
  const syncedAt = useAppSelector((state) => (offlineRows ? state.offline.fetchedAt : null));
  const status = toCallStatus(query, cached?.fetchedAt ?? syncedAt);
  const connectionIssue = useConnectionIssue(status);

  function selectRows(): PageItem<Name>[] | undefined {
    const pages = query.currentData?.pages ?? (cached && [cached.data]);
    const fetchedRows = pages?.flatMap((page) => (page as Page<PageItem<Name>>).items);
    if (!offlineRows) return fetchedRows;
    const hasMoreOffline = offlineRows.length >= (fetchedRows?.length ?? 0);
    if (connectionIssue && syncedAt && hasMoreOffline) return offlineRows;
    if (fetchedRows || offlineRows.length === 0) return fetchedRows;
    // One page only, so that the list does not shrink when the server's first page arrives.
    return offlineRows.slice(0, PAGE_SIZE);
  }

  return {
    ...status,
    data: selectRows(),
    loadingMore: query.isFetchingNextPage,
    loadMore() {
      if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
    },
  };
}
