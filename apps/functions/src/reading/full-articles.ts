import type { Article } from "@dawnwatch/shared/models/article";
import { ENTITLEMENTS, type Plan } from "@dawnwatch/shared/plans";
import { pick } from "es-toolkit";
import { ARTICLE_ROW_FIELDS, toArticleLink, type StoredArticle } from "../news/stored-article";
import { readByIds } from "../platform/collections";
import type { Context } from "../platform/context";
import { cves, toCveRow } from "../vulnerabilities/stored-cve";
import { readArticleLinks } from "./article-links";

const MAX_COVERAGE = 20;
/** A Patch Tuesday article cites hundreds. */
const MAX_EMBEDDED_CVES = 10;

export function mayRead(article: Pick<StoredArticle, "isBlog">, plan: Plan): boolean {
  return article.isBlog || ENTITLEMENTS[plan].fullFeed;
}

/** Adds each article's other outlets and CVEs, as far as `plan` allows. */
export async function toFullArticles(
  ctx: Context,
  stored: StoredArticle[],
  plan: Plan,
): Promise<Article[]> {
  const embeddedIds = ({ cveIds }: StoredArticle): string[] =>
    ENTITLEMENTS[plan].vulnerabilities ? cveIds.slice(0, MAX_EMBEDDED_CVES) : [];
  const storyIds = stored
    .filter((article) => !article.lead || article.otherSourceCount > 0)
    .map((article) => article.storyId);
  const [links, records] = await Promise.all([
    readArticleLinks(ctx, "storyId", storyIds, MAX_COVERAGE + 1),
    readByIds(cves(ctx), stored.flatMap(embeddedIds)),
  ]);
  return stored.map((article) => ({
    ...pick(article, ARTICLE_ROW_FIELDS),
    bodyHtml: article.bodyHtml,
    coverage: links
      .filter((link) => link.storyId === article.storyId && link.id !== article.id)
      .filter((link) => mayRead(link, plan))
      .slice(0, MAX_COVERAGE)
      .map(toArticleLink),
    cves: embeddedIds(article)
      .flatMap((id) => records.get(id) ?? [])
      .filter((cve) => !cve.rejected)
      .map(toCveRow),
  }));
}
