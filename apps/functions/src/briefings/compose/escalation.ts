import { hasExploitationHeadline, VULNERABILITY_TERM } from "../stories/exploitation";
import type { NewsItem, Story } from "../stories/story";
import type { Coverage } from "./previous-coverage";

export type EscalationKind = "exploitation" | "ransomware" | "scale";

interface Escalation {
  kind: EscalationKind;
  /** The new articles that report it. Empty for a catalog entry. */
  articles: NewsItem[];
}

const LARGE_SCALE = 2;
const RANSOMWARE = /\bransomware\b/i;
const QUANTITY = /\d,\d{3}|\d[km]\b|\b[mb]illions?\b/i;

/**
 * How `story` has become worse since all of its `previous` coverage, or null. The change must be in
 * a headline or a catalog, because labels also vary between articles that report the same facts.
 */
export function detectEscalation(story: Story, previous: Coverage[]): Escalation | null {
  if (story.articles.length === 0)
    return wasExploited(previous) ? null : { kind: "exploitation", articles: [] };

  const newArticles = story.articles.filter((article) =>
    previous.every(({ cutoff }) => article.publishedAt > cutoff),
  );
  const escalations: Escalation[] = [
    { kind: "exploitation", articles: findExploitationReports(newArticles, previous) },
    { kind: "ransomware", articles: findRansomwareReports(newArticles, previous) },
    { kind: "scale", articles: findLargerScaleReports(newArticles, previous) },
  ];
  return escalations.find(({ articles }) => articles.length > 0) ?? null;
}

function wasExploited(previous: Coverage[]): boolean {
  return previous.some(
    ({ item, storyAtCutoff: { exploited, articles } }) =>
      item.kev ||
      exploited ||
      articles.some(({ id, exploitation }) => id === item.articleId && exploitation),
  );
}

function findExploitationReports(articles: NewsItem[], previous: Coverage[]): NewsItem[] {
  if (wasExploited(previous)) return [];
  // Malware that was already reported has not escalated when an article adds how it spreads.
  const wasVulnerability = previous.some(({ item }) => item.category === "vulnerability");
  return articles
    .filter(hasExploitationHeadline)
    .filter(({ category }) => wasVulnerability || category === "vulnerability");
}

function findRansomwareReports(articles: NewsItem[], previous: Coverage[]): NewsItem[] {
  const wasReported = previous.some(({ item }) =>
    RANSOMWARE.test(`${item.category} ${item.headline} ${item.text} ${item.takeaway}`),
  );
  if (wasReported || previous.some(({ storyAtCutoff }) => storyAtCutoff.incident)) return [];
  return articles.filter(({ title }) => RANSOMWARE.test(title) && VULNERABILITY_TERM.test(title));
}

function findLargerScaleReports(articles: NewsItem[], previous: Coverage[]): NewsItem[] {
  const previousScale = Math.max(...previous.map(({ storyAtCutoff }) => storyAtCutoff.scale));
  const hadQuantity = previous.some(({ item }) => QUANTITY.test(`${item.headline} ${item.text}`));
  // Scale 0 beside a quantity means that the classifier could not parse it, so nothing compares.
  if (previousScale === 0 && hadQuantity) return [];
  return articles.filter(
    ({ incident, scale, title }) =>
      incident && scale >= LARGE_SCALE && scale > previousScale && QUANTITY.test(title),
  );
}
