import { appPaths } from "@dawnwatch/shared/app-paths";
import type { ArticleLink } from "@dawnwatch/shared/models/article";
import type { ReactNode } from "react";
import { ListRow } from "@/components/ui/list-row";
import { Group } from "@/components/ui/section";
import { useContentNow } from "@/contexts/clock";
import { joinMetadata, formatAge } from "@/lib/format";

export function ArticleLinks({
  title,
  articles,
}: {
  title: string;
  articles: ArticleLink[];
}): ReactNode {
  const now = useContentNow();
  return (
    <Group title={title}>
      {articles.map((article) => (
        <ListRow
          key={article.id}
          title={article.title}
          detail={joinMetadata(article.sourceName, formatAge(article.publishedAt, now))}
          href={appPaths.article(article.id)}
        />
      ))}
    </Group>
  );
}
