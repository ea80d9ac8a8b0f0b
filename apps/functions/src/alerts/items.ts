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

/** An article or a CVE, as alerts and pushes see both. */
export type Item = ItemRef & {
  passages: Passage[];
  severity: Severity | null;
  exploited: boolean;
  /** When it was last news: its publication, or its entry into an exploitation catalog. */
  newsAt: string;
} & ({ article: ArticleRow; cve: null } | { article: null; cve: CveRow });

export function articleItem(article: StoredArticle): Item {
  return {
    itemType: "article",
    itemId: article.id,
    passages: articlePassages(article),
    severity: article.severity,
    exploited: article.exploitation,
    newsAt: article.publishedAt,
    article: toArticleRow(article),
    cve: null,
  };
}

export function cveItem(cve: StoredCve): Item {
  const exploitedAt = cve.exploitedSince ? new Date(cve.exploitedSince).toISOString() : "";
  return {
    itemType: "cve",
    itemId: cve.id,
    passages: cvePassages(cve),
    severity: cve.severity,
    exploited: cve.kev || cve.enisaExploited,
    newsAt: exploitedAt > cve.publishedAt ? exploitedAt : cve.publishedAt,
    article: null,
    cve: toCveRow(cve),
  };
}

/** By item id. Withdrawn articles and rejected CVEs are left out. */
export async function readItems(ctx: Context, refs: ItemRef[]): Promise<Map<string, Item>> {
  const idsOf = (type: ItemType): string[] =>
    refs.filter((ref) => ref.itemType === type).map((ref) => ref.itemId);
  const [storedArticles, storedCves] = await Promise.all([
    readByIds(articles(ctx), idsOf("article")),
    readByIds(cves(ctx), idsOf("cve")),
  ]);
  const items = [
    ...[...storedArticles.values()].filter((article) => article.visible).map(articleItem),
    ...[...storedCves.values()].filter((cve) => !cve.rejected).map(cveItem),
  ];
  return new Map(items.map((item) => [item.itemId, item]));
}

/** Sorts the exploited first, then the most severe, then the newest. */
export function byUrgency(a: Item, b: Item): number {
  return (
    Number(b.exploited) - Number(a.exploited) ||
    severityRank(b.severity) - severityRank(a.severity) ||
    (b.cve?.cvssScore ?? 0) - (a.cve?.cvssScore ?? 0) ||
    b.newsAt.localeCompare(a.newsAt)
  );
}
