import type { ArticleFilters } from "./models/article-row";
import type { SectorOrUnknown } from "./vocabulary";

/** The Feed query that a sector's bar counts, and opens when tapped. */
export function ransomwareBarFilters(
  window: { windowStart: string; windowEnd: string },
  sector?: SectorOrUnknown,
): ArticleFilters {
  return {
    categories: ["ransomware"],
    incident: true,
    sector,
    from: window.windowStart,
    to: window.windowEnd,
  };
}
