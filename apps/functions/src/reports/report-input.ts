import type { ArticleFilters } from "@dawnwatch/shared/models/article-row";
import { leastPlanWith } from "@dawnwatch/shared/plans";
import { addDays, utcDay } from "@dawnwatch/shared/time";
import type { Query } from "firebase-admin/firestore";
import { getCveAsOf } from "../briefings/edition-input";
import { getPrimaryCveIds, STORY_FIELDS } from "../briefings/stories/story";
import { feedQuery } from "../news/feed-query";
import { newsCollectedSince } from "../news/source-health";
import { articles, type StoredArticle } from "../news/stored-article";
import { readAll, readByIds } from "../platform/collections";
import type { Context } from "../platform/context";
import { refusal } from "../platform/refusals";
import { selectFields } from "../platform/select-fields";
import { readExploitedBetween } from "../vulnerabilities/exploited-between";
import { cves, type StoredCve } from "../vulnerabilities/stored-cve";
import { INCIDENT_FIELDS, type Incident } from "./compose/incidents";
import { getMonthPeriod, getPreviousMonth, type Period } from "./months";

const ARTICLE_FIELDS = [...STORY_FIELDS, "lead", "feedSectors"] as const;

interface NewsTotals {
  storyCount: number;
  incidents: Incident[];
}

/** The input of `composeReport`. */
export interface ReportInput {
  month: string;
  period: Period;
  collectedSince: string | null;
  articles: Pick<StoredArticle, (typeof ARTICLE_FIELDS)[number]>[];
  /** The CVEs that entered their first exploitation catalog during `period`. */
  exploitedCves: StoredCve[];
  /** The CVEs that `articles` are about, as of the end of `period`. */
  citedCves: Map<string, StoredCve>;
  /** Null unless `month` has ended and the news of both months was collected in full. */
  previousNews: NewsTotals | null;
  /** Null unless `month` has ended. */
  previousExploitedCves: StoredCve[] | null;
}

export async function readReportInput(ctx: Context, month: string): Promise<ReportInput> {
  const today = utcDay(ctx.contentNow());
  const { from, to } = getMonthPeriod(month);
  if (from > today)
    throw refusal("invalid-argument", `month: ${month} is in the future`, { field: "month" });
  const hasEnded = to < today;
  const endTime = new Date(addDays(to, 1)).toISOString();
  const previousPeriod = getMonthPeriod(getPreviousMonth(month));
  const collectedSince = await newsCollectedSince(ctx);
  const isNewsComparable =
    hasEnded && collectedSince !== null && collectedSince <= previousPeriod.from;

  const monthQuery = articles(ctx)
    .where("visible", "==", true)
    .where("publishedAt", ">=", from)
    .where("publishedAt", "<", endTime)
    .orderBy("publishedAt", "desc");
  const [monthArticles, exploitedCves, previousNews, previousExploitedCves] = await Promise.all([
    readAll(selectFields(monthQuery, ARTICLE_FIELDS)),
    readExploitedBetween(ctx, from, to),
    isNewsComparable ? readNewsTotals(ctx, previousPeriod) : null,
    hasEnded ? readExploitedBetween(ctx, previousPeriod.from, previousPeriod.to) : null,
  ]);
  const citedCves = await readByIds(cves(ctx), monthArticles.flatMap(getPrimaryCveIds));
  const validCves = [...citedCves.values()].filter((cve) => !cve.rejected);
  return {
    month,
    period: { from, to: hasEnded ? to : today },
    collectedSince,
    articles: monthArticles,
    exploitedCves,
    citedCves: new Map(validCves.map((cve) => [cve.id, getCveAsOf(cve, endTime)])),
    previousNews,
    previousExploitedCves,
  };
}

async function readNewsTotals(ctx: Context, period: Period): Promise<NewsTotals> {
  // Sorted like the Feed, to reuse its indexes.
  const queryLeads = (filters: ArticleFilters): Query<StoredArticle> =>
    feedQuery(ctx, filters, leastPlanWith("reports")).orderBy("publishedAt", "desc");
  const [countSnapshot, incidents] = await Promise.all([
    queryLeads(period).count().get(),
    readAll(selectFields(queryLeads({ ...period, incident: true }), INCIDENT_FIELDS)),
  ]);
  return { storyCount: countSnapshot.data().count, incidents };
}
