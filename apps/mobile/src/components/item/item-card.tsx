import type { ReactNode } from "react";
import { ArticleSummary } from "@/components/article/article-summary";
import { CveSummary } from "@/components/cve/cve-summary";
import { Card } from "@/components/ui/card";
import { Highlighted } from "@/components/ui/highlighted";
import { Icon } from "@/components/ui/icon/icon";
import { Column, Row } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { isArticle } from "@/lib/items";
import { ItemLink } from "./item-link";
import type { ItemLinkProps } from "./use-open-item";

/** Renders an article or CVE row. `reason` is the alert match explanation. */
export function ItemCard({ item, query, reason }: ItemLinkProps & { reason?: string }): ReactNode {
  const excerpt = isArticle(item) ? query && item.summary : item.description;
  return (
    <ItemLink item={item} query={query}>
      <Card>
        {isArticle(item) ? (
          <ArticleSummary article={item} query={query} />
        ) : (
          <CveSummary cve={item} query={query} />
        )}
        {!!excerpt && (
          <Text variant="caption" color="muted" numberOfLines={query ? 3 : 2}>
            <Highlighted text={excerpt} query={query} />
          </Text>
        )}
        {!!reason && (
          <Row>
            <Icon name="bell" size={14} color="accent" />
            <Column fill>
              <Text variant="caption" color="accent">
                {reason}
              </Text>
            </Column>
          </Row>
        )}
      </Card>
    </ItemLink>
  );
}
