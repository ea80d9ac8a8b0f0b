/** The server's filters and sort orders, applied to the offline rows. */
import type { ArticleFilters, ArticleRow } from "@dawnwatch/shared/models/article-row";
import type { CveFilters, CveRow } from "@dawnwatch/shared/models/cve-row";
import { UNKNOWN_SECTOR, type CveSort } from "@dawnwatch/shared/vocabulary";

const CVE_SORT_FIELDS = { newest: "publishedAt", cvss: "cvssScore", epss: "epss" } as const;

/** Returns a descending comparator. As on the server, nulls sort last and `id` breaks ties. */
export function compareDescending<Row extends { id: string }>(
  getValue: (row: Row) => string | number | null,
): (left: Row, right: Row) => number {
  return (left, right) => {
    const leftValue = getValue(left);
    const rightValue = getValue(right);
    if (leftValue === rightValue) return left.id < right.id ? 1 : -1;
    if (leftValue === null) return 1;
    if (rightValue === null) return -1;
    return leftValue < rightValue ? 1 : -1;
  };
}

/** An empty selection matches every value. */
function matchesSelection<Value>(
  selection: Value[] | null | undefined,
  value: Value | null,
): boolean {
  return !selection?.length || (value !== null && selection.includes(value));
}

function matchesSector(sector: ArticleFilters["sector"], { sectors }: ArticleRow): boolean {
  if (!sector) return true;
  return sector === UNKNOWN_SECTOR ? sectors.length === 0 : sectors.includes(sector);
}

export function filterArticles(
  articles: ArticleRow[],
  { categories, severities, sector, incident, from, to }: ArticleFilters,
): ArticleRow[] {
  return articles.filter(
    (article) =>
      matchesSelection(categories, article.category) &&
      matchesSelection(severities, article.severity) &&
      matchesSector(sector, article) &&
      (typeof incident !== "boolean" || article.incident === incident) &&
      (!from || article.publishedAt >= from) &&
      // `to` is inclusive and may be a bare date.
      (!to || article.publishedAt.slice(0, to.length) <= to),
  );
}

export function queryCves(
  cves: CveRow[],
  { severities, kev, enisa, likelyExploited }: CveFilters,
  sort: CveSort,
): CveRow[] {
  return cves
    .filter(
      (cve) =>
        matchesSelection(severities, cve.severity) &&
        (!kev || cve.kev) &&
        (!enisa || cve.enisaExploited) &&
        (!likelyExploited || cve.likelyExploited),
    )
    .sort(compareDescending((cve) => cve[CVE_SORT_FIELDS[sort]]));
}

export function hasActiveFilter(filters: ArticleFilters | CveFilters): boolean {
  return Object.values(filters).flat().some(Boolean);
}
