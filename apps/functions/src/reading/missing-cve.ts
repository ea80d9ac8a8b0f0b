import type { Cve } from "@dawnwatch/shared/models/cve";
import { toArticleLink } from "../news/stored-article";
import type { Context } from "../platform/context";
import { readArticleLinks } from "./article-links";
import { MAX_RELATED_ARTICLES } from "./full-cves";

/** All that can be said of an id that no provider has sent: which articles cite it. */
export async function readMissingCve(ctx: Context, id: string): Promise<Cve> {
  const links = await readArticleLinks(ctx, "cveIds", [id], MAX_RELATED_ARTICLES);
  const namedAt = links.at(-1)?.publishedAt ?? ctx.contentNow().toISOString();
  return {
    id,
    record: "missing",
    relatedArticles: links.map(toArticleLink),
    publishedAt: namedAt,
    updatedAt: namedAt,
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
