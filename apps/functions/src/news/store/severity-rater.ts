import type { Severity } from "@dawnwatch/shared/severity";
import type { Context } from "../../platform/context";
import { readFieldsByIds } from "../../platform/select-fields";
import { CVE_ROW_FIELDS, cves } from "../../vulnerabilities/stored-cve";
import { rateArticleSeverity } from "../classify/article-severity";
import type { StoredArticle } from "../stored-article";

export const RATED_FIELDS = [
  "category",
  "incident",
  "exploitation",
  "scale",
  "cveIds",
  "corrections",
] as const;
type Rated = Pick<StoredArticle, (typeof RATED_FIELDS)[number]>;

/** Reads the CVEs that `articles` cite in one round trip, and returns a function that rates each. */
export async function createSeverityRater(
  ctx: Context,
  articles: Rated[],
): Promise<(article: Rated) => Severity> {
  const ids = articles.flatMap((article) => article.cveIds);
  const records = await readFieldsByIds(cves(ctx), ids, [...CVE_ROW_FIELDS, "rejected"]);
  return (article) => {
    const cited = article.cveIds.flatMap((id) => records.get(id) ?? []);
    const validCves = cited.filter((cve) => !cve.rejected);
    return article.corrections.severity ?? rateArticleSeverity(article, validCves);
  };
}
