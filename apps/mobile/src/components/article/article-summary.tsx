import { formatCount } from "@dawnwatch/shared/format";
import type { ArticleRow } from "@dawnwatch/shared/models/article-row";
import type { ReactNode } from "react";
import { SavedMark } from "@/components/item/saved-mark";
import { Highlighted } from "@/components/ui/highlighted";
import { Row } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { useContentNow } from "@/contexts/clock";
import { joinMetadata, formatAge } from "@/lib/format";
import { useAppSelector } from "@/store/hooks";
import { selectEntitlements } from "@/store/slices/session";
import { TopicBadges } from "./topic-badges";

export function ArticleSummary({
  article,
  query,
}: {
  article: ArticleRow;
  query?: string;
}): ReactNode {
  const now = useContentNow();
  const { fullFeed } = useAppSelector(selectEntitlements);
  const otherSources =
    fullFeed &&
    article.otherSourceCount > 0 &&
    `+${formatCount(article.otherSourceCount, "source")}`;
  return (
    <>
      <Row>
        <Row fill wrap gap="xs">
          <TopicBadges of={article} />
        </Row>
        <SavedMark id={article.id} />
      </Row>
      <Text variant="headline">
        <Highlighted text={article.title} query={query} />
      </Text>
      <Text variant="caption" color="muted">
        {joinMetadata(article.sourceName, formatAge(article.publishedAt, now), otherSources)}
      </Text>
    </>
  );
}
