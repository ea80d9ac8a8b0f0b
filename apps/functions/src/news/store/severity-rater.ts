import type { Severity } from "@dawnwatch/shared/severity";
import { readByIds } from "../../platform/collections";
import type { Context } from "../../platform/context";
import { cves } from "../../vulnerabilities/stored-cve";
import { articleSeverity } from "../classify/article-severity";
import type { Labels } from "../classify/labels";
import type { StoredArticle } from "../stored-article";

type Rated = Labels & Pick<StoredArticle, "cveIds" | "corrections">;

/** Reads the CVEs of all these articles at once, and gives the function that rates each. */
export async function severityRater(
  ctx: Context,
  rated: Rated[],
): Promise<(article: Rated) => Severity> {
  const records = await readByIds(
    cves(ctx),
    rated.flatMap((article) => article.cveIds),
  );
  return (article) => {
    const cited = article.cveIds.flatMap((id) => records.get(id) ?? []);
    const standing = cited.filter((cve) => !cve.rejected);
    return article.corrections.severity ?? articleSeverity(article, standing);
  };
}
