import type { ArticleRow } from "@dawnwatch/shared/models/article-row";
import type { ItemRef } from "@dawnwatch/shared/models/common";
import type { CveRow } from "@dawnwatch/shared/models/cve-row";
import { severityRank, type Severity } from "@dawnwatch/shared/severity";
import type { ItemType } from "@dawnwatch/shared/vocabulary";
import { articles, toArticleRow, type StoredArticle } from "../news/stored-article";
import { readByIds } from "../platform/collections";
import type { Context } from "../platform/context";
import { cves, toCveRow, type StoredCve } from "../vulnerabilities/stored-cve";
import { articlePassages, cvePassages, type Passage } from "./passages";

interface ItemBase extends ItemRef {
  passages: Passage[];
  severity: Severity | null;
  exploited: boolean;
  /** The later of its publication and its entry into an exploitation catalog. */
  lastEventAt: string;
}

interface ArticleItem extends ItemBase {
  article: ArticleRow;
  cve: null;
}

export interface CveItem extends ItemBase {
  article: null;
  cve: CveRow;
  productCount: number;
}

/** The view of an article or a CVE that matching and pushes use. */
export type Item = ArticleItem | CveItem;

function toArticleItem(article: StoredArticle): ArticleItem {
  return {
    itemType: "article",
    itemId: article.id,
    passages: articlePassages(article),
    severity: article.severity,
    exploited: article.exploitation,
    lastEventAt: article.publishedAt,
    article: toArticleRow(article),
    cve: null,
  };
}

export function toCveItem(cve: StoredCve): CveItem {
  const exploitedAt = cve.exploitedSince ? new Date(cve.exploitedSince).toISOString() : "";
  return {
    itemType: "cve",
    itemId: cve.id,
    passages: cvePassages(cve),
    severity: cve.severity,
    exploited: cve.kev || cve.enisaExploited,
    lastEventAt: exploitedAt > cve.publishedAt ? exploitedAt : cve.publishedAt,
    article: null,
    cve: toCveRow(cve),
    productCount: cve.affectedCount,
  };
}

/** By item id. Withdrawn articles and rejected CVEs are omitted. */
export async function readItems(
  ctx: Context,
  refs: readonly ItemRef[],
): Promise<Map<string, Item>> {
  const getIds = (itemType: ItemType): string[] =>
    refs.filter((ref) => ref.itemType === itemType).map((ref) => ref.itemId);
  const [storedArticles, storedCves] = await Promise.all([
    readByIds(articles(ctx), getIds("article")),
    readByIds(cves(ctx), getIds("cve")),
  ]);
  const items = [
    ...[...storedArticles.values()].filter((article) => article.visible).map(toArticleItem),
    ...[...storedCves.values()].filter((cve) => !cve.rejected).map(toCveItem),
  ];
  return new Map(items.map((item) => [item.itemId, item]));
}

/** Equal for the articles of one story. A CVE is a group of its own. */
export function getGroupId({ article, itemId }: Item): string {
  return article?.storyId ?? itemId;
}

/** Fixed-width digits that order items by exploitation, then severity, then CVSS score. */
export function getUrgencyKey({ exploited, severity, cve }: Item): string {
  const score = String(Math.round((cve?.cvssScore ?? 0) * 10)).padStart(3, "0");
  return `${Number(exploited)}${severityRank(severity)}${score}`;
}

/** Sorts the most urgent first, then the newest. */
export function compareUrgency(a: Item, b: Item): number {
  return (
    getUrgencyKey(b).localeCompare(getUrgencyKey(a)) || b.lastEventAt.localeCompare(a.lastEventAt)
  );
}
