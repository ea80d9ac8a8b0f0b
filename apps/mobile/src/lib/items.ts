import { appPaths } from "@dawnwatch/shared/app-paths";
import { truncateArticleRow, truncateCveRow } from "@dawnwatch/shared/list-rows";
import type { Article } from "@dawnwatch/shared/models/article";
import type { ArticleRow } from "@dawnwatch/shared/models/article-row";
import type { Cve } from "@dawnwatch/shared/models/cve";
import type { CveRow } from "@dawnwatch/shared/models/cve-row";
import type { ItemType } from "@dawnwatch/shared/vocabulary";
import type { Href } from "expo-router";

export type ItemRow = ArticleRow | CveRow;

export interface DetailByType {
  article: Article;
  cve: Cve;
}
export type ItemDetail = DetailByType[ItemType];

/** The callable that returns the detail of each item type. */
export const DETAIL_CALLS = { article: "getArticle", cve: "getCve" } as const;

export function isArticle<Item extends ItemRow>(item: Item): item is Extract<Item, ArticleRow> {
  return "title" in item;
}

export function getItemType(item: ItemRow): ItemType {
  return isArticle(item) ? "article" : "cve";
}

export function getItemPath(item: ItemRow): Href {
  return appPaths[getItemType(item)](item.id);
}

export function toArticleRow({ bodyHtml, coverage, cves, ...row }: Article): ArticleRow {
  return truncateArticleRow(row);
}

export function toCveRow({
  affected,
  references,
  relatedArticles,
  kevRequiredAction,
  ...row
}: Cve): CveRow {
  return truncateCveRow(row);
}

export function toItemRow(detail: ItemDetail): ItemRow {
  return isArticle(detail) ? toArticleRow(detail) : toCveRow(detail);
}
