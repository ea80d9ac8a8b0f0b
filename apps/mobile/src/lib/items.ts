import { appPaths } from "@dawnwatch/shared/app-paths";
import type { Article } from "@dawnwatch/shared/models/article";
import type { ArticleRow } from "@dawnwatch/shared/models/article-row";
import type { ItemRef } from "@dawnwatch/shared/models/common";
import type { Cve } from "@dawnwatch/shared/models/cve";
import type { CveRow } from "@dawnwatch/shared/models/cve-row";
import type { Href } from "expo-router";

export type ItemRow = ArticleRow | CveRow;

export interface Details {
  article: Article;
  cve: Cve;
}
export type ItemDetail = Details[keyof Details];

export function isArticle<Item extends ItemRow>(item: Item): item is Extract<Item, ArticleRow> {
  return "title" in item;
}

export function refOf(item: ItemRow): ItemRef {
  return { itemType: isArticle(item) ? "article" : "cve", itemId: item.id };
}

export function pathOf(item: ItemRow): Href {
  return isArticle(item) ? appPaths.article(item.id) : appPaths.cve(item.id);
}

/** Where a briefing item or a report's event leads. */
export function linkedPath({
  articleId,
  cveId,
}: {
  articleId: string | null;
  cveId?: string | null;
}): Href | undefined {
  if (articleId) return appPaths.article(articleId);
  return cveId ? appPaths.cve(cveId) : undefined;
}

/** Rows share one stored value, so each keeps only the start of its text. */
const ROW_TEXT_LENGTH = 200;

export function articleRowOf({ bodyHtml, coverage, cves, ...row }: Article): ArticleRow {
  return { ...row, summary: row.summary.slice(0, ROW_TEXT_LENGTH) };
}

export function cveRowOf({
  affected,
  references,
  relatedArticles,
  kevRequiredAction,
  ...row
}: Cve): CveRow {
  return { ...row, description: row.description.slice(0, ROW_TEXT_LENGTH) };
}
