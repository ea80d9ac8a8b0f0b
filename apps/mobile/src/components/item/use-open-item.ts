import { DETAIL_CALLS, getItemType, type ItemRow } from "@/lib/items";
import { api } from "@/store/api";
import { useAppDispatch } from "@/store/hooks";
import { searchMade } from "@/store/slices/device";

export interface ItemLinkProps {
  item: ItemRow;
  /** The search query that returned `item`. */
  query?: string;
}

/** Prefetches the item's detail on press-in, and records `query` as a recent search on press. */
export function useOpenItem({ item, query }: ItemLinkProps): {
  onPressIn(): void;
  onPress(): void;
} {
  const dispatch = useAppDispatch();
  const prefetchCall = api.usePrefetch("call");
  return {
    onPressIn: () =>
      prefetchCall({ name: DETAIL_CALLS[getItemType(item)], input: { id: item.id } }),
    onPress() {
      if (query) dispatch(searchMade(query));
    },
  };
}
