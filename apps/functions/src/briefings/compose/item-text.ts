import type { BriefingItem } from "@dawnwatch/shared/models/briefing";
import { pick } from "es-toolkit";
import type { StoredCve } from "../../vulnerabilities/stored-cve";
import { formatProductName } from "../product-name";
import { selectBestExcerpt } from "../stories/best-excerpt";
import { extractExcerpt } from "../stories/excerpt";
import { getListingTime, type NewsItem, type Story } from "../stories/story";

type Credit = Pick<
  BriefingItem,
  "articleId" | "isBlog" | "sourceName" | "sourceUrl" | "publishedAt"
>;
export type ItemText = Credit & Pick<BriefingItem, "headline" | "text">;
type Badges = Omit<BriefingItem, keyof ItemText | "order" | "takeaway">;

/** Null if no source has complete sentences on the story. */
export function composeItemText(story: Story): ItemText | null {
  const [cve] = story.cves;
  if (story.articles.length === 0 && cve) return composeCveText(cve, story.cves.length);
  const excerpt = selectBestExcerpt(story);
  if (!excerpt) return null;
  const { article, text } = excerpt;
  return {
    ...getArticleCredit(article),
    headline: article.title.replace(/(?<=\p{Ll}{3})\.$/u, ""),
    text,
  };
}

function composeCveText(cve: StoredCve, cveCount: number): ItemText {
  const noun = cve.zeroDay ? "zero-day" : "flaw";
  const subject = cveCount > 1 ? "flaws" : `a ${noun}`;
  // CISA describes a vulnerability for defenders; NVD's text often starts with version ranges.
  const description = cve.kev ? cve.facts.kev?.description : cve.description;
  return {
    ...getCveCredit(cve),
    headline: `Attackers exploit ${subject} in ${formatProductName(findDescribedProduct(cve)) ?? cve.id}`,
    text: extractExcerpt(description ?? "") || `${cve.kevName ?? cve.id} is listed as exploited.`,
  };
}

/** CISA names the vulnerable product, but a record's first row may be a suite that bundles it. */
function findDescribedProduct(cve: StoredCve): Pick<StoredCve, "vendor" | "product"> {
  if (cve.kev) return cve;
  return cve.affected.find(({ product }) => product && cve.description.includes(product)) ?? cve;
}

export function getArticleCredit(article: NewsItem): Credit {
  const source = pick(article, ["isBlog", "sourceName", "sourceUrl", "publishedAt"]);
  return { ...source, articleId: article.id };
}

export function getCveCredit(cve: StoredCve): Credit {
  // The listing time is an estimate, and the entry was certainly out when it was last stored.
  const listingTime = getListingTime(cve);
  const publishedAt = listingTime < cve.updatedAt ? listingTime : cve.updatedAt;
  return { ...getCveSource(cve), articleId: null, isBlog: false, publishedAt };
}

function getCveSource(cve: StoredCve): Pick<Credit, "sourceName" | "sourceUrl"> {
  if (cve.kev) {
    const sourceUrl = `https://www.cisa.gov/known-exploited-vulnerabilities-catalog?field_cve=${cve.id}`;
    return { sourceName: "CISA", sourceUrl };
  }
  if (cve.record === "published")
    return { sourceName: "NVD", sourceUrl: `https://nvd.nist.gov/vuln/detail/${cve.id}` };
  const sourceUrl = `https://euvd.enisa.europa.eu/vulnerability/${cve.enisaId ?? cve.id}`;
  return { sourceName: "ENISA", sourceUrl };
}

export function getBadges(story: Story): Badges {
  return {
    ...pick(story, ["category", "severity", "sector", "zeroDay", "sourceCount"]),
    cveId: story.cves[0]?.id ?? story.cveIds[0] ?? null,
    kev: story.cves[0]?.kev ?? false,
  };
}
