import type { Cve } from "@dawnwatch/shared/models/cve";
import { toArticleLink } from "../news/stored-article";
import type { Context } from "../platform/context";
import { readArticleLinks } from "./article-links";
import { MAX_RELATED_ARTICLES } from "./full-cves";

/** A placeholder for an `id` with no record, with the newest articles that cite it. */
export async function readMissingCve(
  ctx: Context,
  id: string,
  articleLimit: number = MAX_RELATED_ARTICLES,
): Promise<Cve> {
  const links = await readArticleLinks(ctx, "cveIds", [id], articleLimit);
  const citedAt = links.at(-1)?.publishedAt ?? ctx.contentNow().toISOString();
  return {
    id,
    record: "missing",
    relatedArticles: links.map(toArticleLink),
    publishedAt: citedAt,
    updatedAt: citedAt,
    description: "",
    rejected: false,
    vendor: null,
    product: null,
    affected: [],
    affectedCount: 0,
    fixedVersions: [],
    references: [],
    severity: null,
    cvssScore: null,
    cvssVector: null,
    cvssVersion: null,
    scoredBy: null,
    kev: false,
    kevName: null,
    kevDateAdded: null,
    kevDueDate: null,
    kevRequiredAction: null,
    kevRansomware: false,
    enisaExploited: false,
    enisaId: null,
    euCatalog: false,
    exploitedSince: null,
    zeroDay: false,
    epss: null,
    epssPercentile: null,
    epssDate: null,
    likelyExploited: false,
  };
}
