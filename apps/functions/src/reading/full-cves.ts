import type { Cve } from "@dawnwatch/shared/models/cve";
import { toArticleLink } from "../news/stored-article";
import type { Context } from "../platform/context";
import { toCveDetails } from "../vulnerabilities/cve-details";
import type { StoredCve } from "../vulnerabilities/stored-cve";
import { readArticleLinks } from "./article-links";

export const MAX_RELATED_ARTICLES = 10;

/** Adds the newest articles that cite each CVE. */
export async function toFullCves(ctx: Context, stored: StoredCve[]): Promise<Cve[]> {
  if (stored.length === 0) return [];
  const ids = stored.map((cve) => cve.id);
  const [details, links] = await Promise.all([
    toCveDetails(ctx, stored),
    readArticleLinks(ctx, "cveIds", ids, MAX_RELATED_ARTICLES),
  ]);
  return details.map((cve) => ({
    ...cve,
    relatedArticles: links
      .filter((link) => link.cveIds.includes(cve.id))
      .slice(0, MAX_RELATED_ARTICLES)
      .map(toArticleLink),
  }));
}
