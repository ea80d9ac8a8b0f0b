import type { ArticleFilters } from "@dawnwatch/shared/models/article-row";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { ActiveFeedFilters, FeedFilterSheet } from "@/components/article/feed-filters";
import { ItemCard } from "@/components/item/item-card";
import { READING_ACTIONS } from "@/components/shell/header-actions";
import { Banner } from "@/components/ui/banner";
import { Notice } from "@/components/ui/notice";
import { ListScreen } from "@/components/ui/screen/list-screen";
import { useSheet } from "@/components/ui/sheet/sheet";
import { usePages } from "@/hooks/use-pages";
import { filterArticles, hasActiveFilter } from "@/lib/offline-queries";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectEntitlements } from "@/store/slices/session";
import { feedFiltered } from "@/store/slices/view";

export default function FeedRoute(): ReactNode {
  const dispatch = useAppDispatch();
  const { fullFeed } = useAppSelector(selectEntitlements);
  const filters = useAppSelector((state) => state.view.feedFilters);
  const offlineArticles = useAppSelector((state) => state.offline.articles);
  const pages = usePages(
    "listArticles",
    { filters },
    { offlineRows: filterArticles(offlineArticles, filters) },
  );
  const [filterSheet, showFilters] = useSheet();
  const setFilters = (next: ArticleFilters): void => void dispatch(feedFiltered(next));
  const isFiltered = hasActiveFilter(filters);

  return (
    <>
      <ListScreen
        // Remounting resets the scroll position when the filters change.
        key={JSON.stringify(filters)}
        kind="tab"
        title="Feed"
        actions={[...READING_ACTIONS, { icon: "filter", label: "Filters", onPress: showFilters }]}
        rows={pages}
        getKey={(article) => article.id}
        renderRow={(article) => <ItemCard item={article} />}
        empty={
          isFiltered ? (
            <Notice icon="filter" title="No article matches" text="Remove a filter to see more." />
          ) : (
            <Notice
              icon="feed"
              title="No articles yet"
              text="The first ones are on their way. Look again in a few minutes."
            />
          )
        }
      >
        {!fullFeed && (
          <Banner
            icon="lock"
            color="accent"
            text="The blog is free. Premium adds all the news."
            action={{ label: "See plans", onPress: () => router.push("/paywall") }}
          />
        )}
        {isFiltered && <ActiveFeedFilters filters={filters} onChange={setFilters} />}
      </ListScreen>
      <FeedFilterSheet {...filterSheet} filters={filters} onChange={setFilters} />
    </>
  );
}
