import { appPaths } from "@dawnwatch/shared/app-paths";
import type { Article } from "@dawnwatch/shared/models/article";
import { SECTOR_LABELS } from "@dawnwatch/shared/vocabulary";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { ItemCard } from "@/components/item/item-card";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { Chip, ChipRow } from "@/components/ui/chip";
import { Column, Row } from "@/components/ui/layout";
import { Section } from "@/components/ui/section";
import { Heading, Text } from "@/components/ui/text";
import { useContentNow } from "@/contexts/clock";
import { joinMetadata, formatAge } from "@/lib/format";
import { openWebPage } from "@/lib/links";
import { ArticleBody } from "./article-body";
import { ArticleLinks } from "./article-links";
import { TopicBadges } from "./topic-badges";

export function ArticleView({ article }: { article: Article }): ReactNode {
  const now = useContentNow();
  const tags = [
    ...new Set([
      ...article.companies,
      ...article.sectors.map((sector) => SECTOR_LABELS[sector]),
      ...article.tags,
    ]),
  ];
  const idsWithoutCard = article.cveIds.filter((id) => !article.cves.some((cve) => cve.id === id));
  return (
    <>
      <Column gap="sm">
        <Row wrap gap="xs">
          <TopicBadges of={article} />
        </Row>
        <Heading level={1} variant="title" selectable>
          {article.title}
        </Heading>
        <Text color="muted">
          {joinMetadata(article.sourceName, formatAge(article.publishedAt, now))}
        </Text>
      </Column>
      {article.bodyHtml ? (
        <ArticleBody html={article.bodyHtml} />
      ) : (
        <Text color="muted">
          {article.sourceName} shares only the headline. Read the rest at the source.
        </Text>
      )}
      {tags.length > 0 && (
        <Row wrap gap="xs">
          {tags.map((tag) => (
            <Badge key={tag} label={tag} />
          ))}
        </Row>
      )}
      <Button
        label="Open original source"
        icon="external"
        onPress={() => openWebPage(article.sourceUrl)}
      />
      {article.cveIds.length > 0 && (
        <Section title="Vulnerabilities in this story">
          {article.cves.map((cve) => (
            <ItemCard key={cve.id} item={cve} />
          ))}
          <ChipRow>
            {idsWithoutCard.map((id) => (
              <Chip key={id} label={id} onPress={() => router.push(appPaths.cve(id))} />
            ))}
          </ChipRow>
        </Section>
      )}
      <ArticleLinks title="Also covered by" articles={article.coverage} />
    </>
  );
}
