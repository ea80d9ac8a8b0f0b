import { isArticle, type ItemRow } from "@/lib/items";
import { api } from "@/store/api";
import { useAppDispatch } from "@/store/hooks";
import { searchMade } from "@/store/slices/device";

export interface ItemLinkProps {
  item: ItemRow;
  /** The search that found it. */
  query?: string;
}

/** Fetches the item as the finger lands, and remembers a search that led somewhere. */
export function useOpenItem({ item, query }: ItemLinkProps): {
  onPressIn(): void;
  onPress(): void;
} {
  const dispatch = useAppDispatch();
  const prefetch = api.usePrefetch("reply");
  return {
    onPressIn: () =>
      prefetch({ name: isArticle(item) ? "getArticle" : "getCve", input: { id: item.id } }),
    onPress() {
      if (query) dispatch(searchMade(query));
    },
  };
}
