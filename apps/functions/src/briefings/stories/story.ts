import { findCveIds } from "@dawnwatch/shared/cve-ids";
import { severityRank, type Severity } from "@dawnwatch/shared/severity";
import { addDays } from "@dawnwatch/shared/time";
import type { Category, Sector } from "@dawnwatch/shared/vocabulary";
import { countBy, dropWhile, groupBy, maxBy, orderBy, sortBy, uniq } from "es-toolkit";
import type { StoredArticle } from "../../news/stored-article";
import type { StoredCve } from "../../vulnerabilities/stored-cve";
import { hasExploitationHeadline, reportsExploitation } from "./exploitation";

/** The article fields that `gatherStories` needs. */
export const STORY_FIELDS = [
  "id",
  "storyId",
  "title",
  "summary",
  "sourceName",
  "sourceUrl",
  "publishedAt",
  "isBlog",
  "category",
  "severity",
  "roundUp",
  "incident",
  "exploitation",
  "scale",
  "companies",
  "sectors",
  "actors",
  "tags",
  "cveIds",
  "signature",
] as const;
export type NewsItem = Pick<StoredArticle, (typeof STORY_FIELDS)[number]>;

/** One event, aggregated from its articles and CVE records. */
export interface Story {
  /** Oldest first. Empty for a story that consists of CVE records only. */
  articles: NewsItem[];
  cveIds: string[];
  /** Most urgent first. */
  cves: StoredCve[];
  sourceCount: number;
  category: Category;
  severity: Severity | null;
  sector: Sector | null;
  /** Most frequent first. */
  companies: string[];
  incident: boolean;
  scale: number;
  exploited: boolean;
  zeroDay: boolean;
}

/** A label applies to a story if this share of its articles has it, so one mislabel is ignored. */
const MIN_LABEL_SHARE = 1 / 3;
const PRECEDENT_DAYS = 30;
/** Such as "Acme, Norvane, Ostra" or "Acme, Norvane and Ostra". */
const NAME_LIST = /\p{Lu}\S*, (?:\S+ )?\S*\p{Lu}\S*(?:, | and )\S*\p{Lu}/u;

/** An id that occurs only in the body is usually background, unless it is an advisory's only id. */
export function getPrimaryCveIds({ title, summary, category, cveIds }: NewsItem): string[] {
  const leadIds = findCveIds(`${title} ${summary}`).filter((id) => cveIds.includes(id));
  const isSingleAdvisory = category === "vulnerability" && cveIds.length === 1;
  return isSingleAdvisory ? cveIds : leadIds;
}

/** The distinct values, most frequent first. */
export function sortByFrequency<Value extends string>(values: Value[]): Value[] {
  const counts = countBy(values, (value) => value);
  return uniq(values).sort((a, b) => counts[b] - counts[a]);
}

/** Groups `articles` by `storyId`, without the articles that cover several events. */
export function gatherStories(articles: NewsItem[], cvesById: Map<string, StoredCve>): Story[] {
  const singleEventArticles = articles.filter(
    (article) => !article.roundUp && !isCatalogBulletin(article),
  );
  const groups = Object.values(groupBy(singleEventArticles, (article) => article.storyId));
  return groups.map((group) => createStory(group, cvesById));
}

/** A list of one day's unrelated catalog additions. Each addition has its own CVE record. */
function isCatalogBulletin(article: NewsItem): boolean {
  if (article.category !== "vulnerability" || !article.exploitation) return false;
  const citesCatalog = /\b(?:CISA|KEV)\b/.test(`${article.title} ${article.summary}`);
  return citesCatalog && (article.signature.formulaic || NAME_LIST.test(article.title));
}

export function createStory(group: NewsItem[], cvesById: Map<string, StoredCve>): Story {
  const articles = sortBy(group, ["publishedAt", "id"]);
  const cveIds = listSubjectCveIds(articles, cvesById);
  const cves = sortByUrgency(cveIds.flatMap((id) => cvesById.get(id) ?? []));
  const hasLabel = (predicate: (article: NewsItem) => boolean): boolean =>
    articles.filter(predicate).length >= articles.length * MIN_LABEL_SHARE;
  const category = sortByFrequency(articles.map((article) => article.category))[0] ?? "publication";
  const exploited =
    Boolean(cves[0]?.exploitedSince) ||
    hasLabel(reportsExploitation) ||
    (category === "vulnerability" && hasRecentAttackReports(articles));
  const isReportedZeroDay = exploited && hasLabel((article) => article.tags.includes("Zero-day"));
  const severities = articles
    .filter((article) => category !== "publication" || article.category === category)
    .map((article) => article.severity);
  return {
    articles,
    cveIds,
    cves,
    sourceCount: uniq(articles.map((article) => article.sourceName)).length,
    category,
    severity: maxBy(severities, severityRank) ?? null,
    sector: sortByFrequency(articles.flatMap((article) => article.sectors))[0] ?? null,
    companies: sortByFrequency(articles.flatMap((article) => article.companies)),
    incident:
      ["breach", "ransomware"].includes(category) && hasLabel((article) => article.incident),
    scale: Math.max(...articles.map((article) => article.scale)),
    exploited,
    zeroDay: Boolean(cves[0]?.zeroDay) || isReportedZeroDay,
  };
}

/** Attacks often start after most outlets have covered the patch, so earlier articles do not count. */
function hasRecentAttackReports(articles: NewsItem[]): boolean {
  const recentArticles = dropWhile(articles, (article) => !hasExploitationHeadline(article));
  const reportCount = recentArticles.filter(reportsExploitation).length;
  return reportCount > 0 && reportCount >= recentArticles.length / 2;
}

/** The cited ids, without long-exploited CVEs that the articles mention only as a precedent. */
function listSubjectCveIds(articles: NewsItem[], cvesById: Map<string, StoredCve>): string[] {
  const citedIds = sortByFrequency([
    ...articles.flatMap((article) => findCveIds(article.title)),
    ...articles.flatMap(getPrimaryCveIds),
  ]);
  const isPrecedent = (id: string): boolean => {
    const exploitedSince = cvesById.get(id)?.exploitedSince;
    if (!exploitedSince) return false;
    return articles.every(
      ({ publishedAt }) => publishedAt > addDays(exploitedSince, PRECEDENT_DAYS),
    );
  };
  return citedIds.filter((id, index) => index === 0 || !isPrecedent(id));
}

export function createCveStory(cve: StoredCve): Story {
  return {
    articles: [],
    cveIds: [cve.id],
    cves: [cve],
    sourceCount: 1,
    category: "vulnerability",
    severity: cve.severity,
    sector: null,
    companies: cve.vendor ? [cve.vendor] : [],
    incident: false,
    scale: 0,
    exploited: cve.exploitedSince !== null,
    zeroDay: cve.zeroDay,
  };
}

export function sortByUrgency(cves: StoredCve[]): StoredCve[] {
  return orderBy(
    cves,
    [(cve) => cve.exploitedSince ?? "", (cve) => cve.likelyExploited, (cve) => cve.cvssScore ?? 0],
    ["desc"],
  );
}

/** Catalogs record only the day of an addition, and are updated in US working hours. */
export function getListingTime({ exploitedSince, publishedAt }: StoredCve): string {
  return exploitedSince ? `${exploitedSince}T18:00:00.000Z` : publishedAt;
}

/** The times of the story's articles or, if it has none, of its catalog entries. */
export function getReportTimes({ articles, cves }: Story): string[] {
  return articles.length > 0
    ? articles.map((article) => article.publishedAt)
    : cves.map(getListingTime);
}
