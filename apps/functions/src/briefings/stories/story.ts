import { findCveIds } from "@dawnwatch/shared/cve-ids";
import { severityRank, type Severity } from "@dawnwatch/shared/severity";
import type { Category, Sector } from "@dawnwatch/shared/vocabulary";
import { groupBy, maxBy, orderBy, sortBy, uniq } from "es-toolkit";
import type { StoredArticle } from "../../news/stored-article";
import type { StoredCve } from "../../vulnerabilities/stored-cve";

/** Select these to read articles for `gatherStories`. */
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

/** One event, as its articles and our records together describe it. */
export interface Story {
  /** Oldest first. None for a flaw that no outlet covered. */
  articles: NewsItem[];
  cveIds: string[];
  /** The most pressing first. */
  cves: StoredCve[];
  sourceCount: number;
  category: Category;
  severity: Severity | null;
  sector: Sector | null;
  /** The most often named first. */
  companies: string[];
  incident: boolean;
  scale: number;
  exploited: boolean;
  zeroDay: boolean;
}

/** An id that only the body gives is often background, unless it is a flaw report's only one. */
export function getPrimaryCveIds({ title, summary, category, cveIds }: NewsItem): string[] {
  const named = findCveIds(`${title} ${summary}`);
  return named.length === 0 && category === "vulnerability" && cveIds.length === 1 ? cveIds : named;
}

export function commonestFirst<Value extends string>(values: Value[]): Value[] {
  const count = (value: Value): number => values.filter((other) => other === value).length;
  return uniq(values).sort((a, b) => count(b) - count(a));
}

/** Round-ups are left out. */
export function gatherStories(articles: NewsItem[], records: Map<string, StoredCve>): Story[] {
  const single = articles.filter((article) => !article.roundUp);
  const groups = Object.values(groupBy(single, (article) => article.storyId));
  return groups.map((group) => storyOf(group, records));
}

export function storyOf(group: NewsItem[], records: Map<string, StoredCve>): Story {
  const articles = sortBy(group, ["publishedAt", "id"]);
  const cveIds = commonestFirst(articles.flatMap(getPrimaryCveIds));
  const cves = orderBy(
    cveIds.flatMap((id) => records.get(id) ?? []),
    [(cve) => cve.exploitedSince ?? "", (cve) => cve.likelyExploited, (cve) => cve.cvssScore ?? 0],
    ["desc"],
  );
  // One outlet's wording, or one wrong label, should not speak for a widely covered story.
  const isAgreed = (says: (article: NewsItem) => boolean): boolean =>
    articles.filter(says).length >= articles.length / 3;
  const exploited = isAgreed((one) => one.exploitation) || Boolean(cves[0]?.exploitedSince);
  return {
    articles,
    cveIds,
    cves,
    sourceCount: uniq(articles.map((one) => one.sourceName)).length,
    category: commonestFirst(articles.map((one) => one.category))[0] ?? "publication",
    severity:
      maxBy(
        articles.map((one) => one.severity),
        severityRank,
      ) ?? null,
    sector: commonestFirst(articles.flatMap((one) => one.sectors))[0] ?? null,
    companies: commonestFirst(articles.flatMap((one) => one.companies)),
    incident: isAgreed((one) => one.incident),
    scale: Math.max(...articles.map((one) => one.scale)),
    exploited,
    zeroDay: cves[0]?.zeroDay || (exploited && isAgreed((one) => one.tags.includes("Zero-day"))),
  };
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
