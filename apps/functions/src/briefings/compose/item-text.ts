import type { BriefingItem } from "@dawnwatch/shared/models/briefing";
import { splitWords } from "@dawnwatch/shared/words";
import { pick } from "es-toolkit";
import type { StoredCve } from "../../vulnerabilities/stored-cve";
import { excerptOf } from "../stories/excerpt";
import type { NewsItem, Story } from "../stories/story";
import { selectBestExcerpt } from "../stories/best-excerpt";

type Credit = Pick<BriefingItem, "articleId" | "isBlog" | "sourceName" | "sourceUrl">;
export type Wording = Credit & Pick<BriefingItem, "headline" | "text">;
type Badges = Omit<BriefingItem, keyof Wording | "order" | "takeaway">;

/** Null if no source has whole sentences on the story. */
export function composeItemText(story: Story): Wording | null {
  const [cve] = story.cves;
  if (story.articles.length === 0 && cve) {
    return {
      ...creditOfRecord(cve),
      headline: `Attackers exploit ${cve.zeroDay ? "a zero-day" : "a flaw"} in ${formatProductName(cve) ?? cve.id}`,
      text: excerptOf(cve.description) || `${cve.kevName ?? cve.id} is listed as exploited.`,
    };
  }
  const telling = selectBestExcerpt(story);
  return (
    telling && {
      ...creditOfArticle(telling.article),
      headline: telling.article.title,
      text: telling.text,
    }
  );
}

export function creditOfArticle(article: NewsItem): Credit {
  return { articleId: article.id, ...pick(article, ["isBlog", "sourceName", "sourceUrl"]) };
}

export function creditOfRecord({ id, record, kev, enisaId }: StoredCve): Credit {
  const [sourceName, sourceUrl] =
    record === "published"
      ? ["NVD", `https://nvd.nist.gov/vuln/detail/${id}`]
      : kev
        ? ["CISA", `https://www.cisa.gov/known-exploited-vulnerabilities-catalog?field_cve=${id}`]
        : ["ENISA", `https://euvd.enisa.europa.eu/vulnerability/${enisaId ?? id}`];
  return { articleId: null, isBlog: false, sourceName, sourceUrl };
}

export function badgesOf(story: Story): Badges {
  return {
    ...pick(story, ["category", "severity", "sector", "zeroDay", "sourceCount"]),
    cveId: story.cves[0]?.id ?? story.cveIds[0] ?? null,
    kev: story.cves[0]?.kev ?? false,
  };
}

/** "Acme Gateway", without saying the vendor twice. */
export function formatProductName({ vendor, product }: StoredCve): string | null {
  const short = product?.replace(/ \([^)]*\)/g, "").trim();
  if (!vendor || !short) return short ?? vendor;
  return splitWords(short)[0] === splitWords(vendor)[0] ? short : `${vendor} ${short}`;
}
