/** The server's filters and sorts, applied to the rows that the phone holds. */
import type { ArticleFilters, ArticleRow } from "@dawnwatch/shared/models/article-row";
import type { CveFilters, CveRow } from "@dawnwatch/shared/models/cve-row";
import { UNKNOWN_SECTOR, type CveSort } from "@dawnwatch/shared/vocabulary";

/** Missing values come last, and the id breaks ties, as on the server. */
export function highestFirst<Row extends { id: string }>(
  valueOf: (row: Row) => string | number | null,
): (a: Row, b: Row) => number {
  return (a, b) => {
    const [first, second] = [valueOf(a), valueOf(b)];
    if (first === second) return a.id < b.id ? 1 : -1;
    return first === null || (second !== null && first < second) ? 1 : -1;
  };
}

function allows<Value>(chosen: Value[] | null | undefined, value: Value | null): boolean {
  return !chosen?.length || (value !== null && chosen.includes(value));
}

export function filterArticles(
  newestFirst: ArticleRow[],
  { categories, severities, sector, incident, from, to }: ArticleFilters,
): ArticleRow[] {
  return newestFirst.filter(
    (article) =>
      allows(categories, article.category) &&
      allows(severities, article.severity) &&
      (!sector ||
        (sector === UNKNOWN_SECTOR
          ? article.sectors.length === 0
          : article.sectors.includes(sector))) &&
      (incident ?? article.incident) === article.incident &&
      (!from || article.publishedAt >= from) &&
      (!to || article.publishedAt.slice(0, to.length) <= to),
  );
}

const SORT_FIELDS = { newest: "publishedAt", cvss: "cvssScore", epss: "epss" } as const;

export function filterCves(
  cves: CveRow[],
  { severities, kev, enisa, likelyExploited }: CveFilters,
  sort: CveSort,
): CveRow[] {
  return cves
    .filter(
      (cve) =>
        allows(severities, cve.severity) &&
        (!kev || cve.kev) &&
        (!enisa || cve.enisaExploited) &&
        (!likelyExploited || cve.likelyExploited),
    )
    .sort(highestFirst((cve) => cve[SORT_FIELDS[sort]]));
}

export function isFiltered(filters: ArticleFilters | CveFilters): boolean {
  return Object.values(filters).flat().some(Boolean);
}
