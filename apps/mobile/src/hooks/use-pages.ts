import type { CallInput, CallName, CallOutput } from "@dawnwatch/shared/contract";
import { PAGE_SIZE } from "@dawnwatch/shared/limits";
import type { Page } from "@dawnwatch/shared/models/common";
import { api } from "@/store/api";
import { useAppSelector } from "@/store/hooks";
import { selectStoredReply } from "@/store/slices/replies";
import { statusOf, type Call } from "./use-call";
import { useTrouble } from "./use-trouble";

type PagedName = {
  [Name in CallName]: CallOutput<Name> extends Page<unknown> ? Name : never;
}[CallName];
type ItemOf<Name extends PagedName> = CallOutput<Name>["items"][number];

export interface Pages<Item> extends Call<Item[]> {
  loadingMore?: boolean;
  loadMore?(): void;
}

interface PagesOptions<Item> {
  enabled?: boolean;
  /** The same list, as far as the offline library holds it. */
  libraryRows?: Item[];
}

/** A paged list, which gives what the phone has stored while the server is slow or unreachable. */
export function usePages<Name extends PagedName>(
  name: Name,
  input: CallInput<Name>,
  { enabled = true, libraryRows }: PagesOptions<ItemOf<Name>> = {},
): Pages<ItemOf<Name>> {
  const query = api.usePagesInfiniteQuery({ name, input }, { skip: !enabled });
  const stored = useAppSelector((state) => selectStoredReply(state, { name, input }));
  const librarySavedAt = useAppSelector((state) => (libraryRows ? state.library.savedAt : null));
  const status = statusOf(query, stored?.savedAt ?? librarySavedAt);
  const trouble = useTrouble(status);

  const pages = (query.currentData?.pages ?? (stored && [stored.data])) as
    Page<ItemOf<Name>>[] | undefined;
  let data = pages?.flatMap((page) => page.items);
  if (libraryRows && librarySavedAt && trouble && libraryRows.length >= (data?.length ?? 0))
    data = libraryRows;
  // Only one page, so that the list does not shrink under the reader when the server's arrives.
  else if (libraryRows?.length) data ??= libraryRows.slice(0, PAGE_SIZE);

  return {
    ...status,
    data,
    loadingMore: query.isFetchingNextPage,
    loadMore() {
      if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
    },
  };
}
