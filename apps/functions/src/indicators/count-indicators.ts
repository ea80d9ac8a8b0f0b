import { ransomwareBarFilters } from "@dawnwatch/shared/indicator-filters";
import type { ArticleFilters } from "@dawnwatch/shared/models/article-row";
import type { Indicator } from "@dawnwatch/shared/models/indicator";
import { leastPlanWith } from "@dawnwatch/shared/plans";
import { addDays, utcDay } from "@dawnwatch/shared/time";
import { SECTORS, UNKNOWN_SECTOR } from "@dawnwatch/shared/vocabulary";
import { countBy, orderBy, range, sumBy } from "es-toolkit";
import { feedQuery } from "../news/feed-query";
import type { StoredArticle } from "../news/stored-article";
import { readAll } from "../platform/collections";
import type { Context } from "../platform/context";
import { selectFields } from "../platform/select-fields";

const WINDOW_DAYS = 30;

type Story = Pick<StoredArticle, "feedSectors" | "publishedAt">;

/** Counts the rows of the paid Feed, so a story counts once however many outlets carry it. */
export async function countIndicators(
  ctx: Context,
  { windowEnd, collectedSince }: Pick<Indicator, "windowEnd" | "collectedSince">,
): Promise<Indicator> {
  const windowStart = addDays(windowEnd, 1 - WINDOW_DAYS);
  const earlierStart = addDays(windowStart, -WINDOW_DAYS);
  const [ransomware, breaches] = await Promise.all([
    readStories(ctx, ransomwareBarFilters({ windowStart, windowEnd })),
    readStories(ctx, { categories: ["breach"], incident: true, from: earlierStart, to: windowEnd }),
  ]);

  const breachesOn = countBy(breaches, (story) => utcDay(story.publishedAt));
  const breachDaily = range(WINDOW_DAYS)
    .map((offset) => addDays(windowStart, offset))
    .map((date) => ({ date, count: breachesOn[date] ?? 0 }));
  const recent = sumBy(breachDaily, (day) => day.count);
  const earlier = breaches.length - recent;
  const comparable = earlier > 0 && collectedSince !== null && collectedSince <= earlierStart;
  return {
    windowStart,
    windowEnd,
    collectedSince,
    ransomwareBySector: countBySector(ransomware),
    breachDaily,
    breachChangePct: comparable ? Math.round(((recent - earlier) / earlier) * 1000) / 10 : null,
  };
}

/** Largest first, and the unknown sector last. A story with two sectors counts in both. */
export function countBySector(
  stories: Pick<Story, "feedSectors">[],
): Indicator["ransomwareBySector"] {
  const bars = ([...SECTORS, UNKNOWN_SECTOR] as const).map((sector) => ({
    sector,
    count: stories.filter((story) => story.feedSectors.includes(sector)).length,
  }));
  return orderBy(
    bars.filter((bar) => bar.count > 0),
    [(bar) => (bar.sector === UNKNOWN_SECTOR ? 0 : bar.count)],
    ["desc"],
  );
}

function readStories(ctx: Context, filters: ArticleFilters): Promise<Story[]> {
  // In the Feed's order, so that the Feed's indexes serve.
  const rows = feedQuery(ctx, filters, leastPlanWith("indicators")).orderBy("publishedAt", "desc");
  return readAll(selectFields(rows, ["feedSectors", "publishedAt"]));
}
