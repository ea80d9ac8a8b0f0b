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
import { readExploitedBetween } from "../vulnerabilities/exploited-between";
import { cves, type StoredCve } from "../vulnerabilities/stored-cve";
import { INCIDENT_FIELDS, type Incident } from "./compose/incidents";
import { getMonthPeriod, getPreviousMonth, type Period } from "./months";

const FIELDS = [...STORY_FIELDS, "lead", "feedSectors"] as const;
type MonthArticle = Pick<StoredArticle, (typeof FIELDS)[number]>;

interface EarlierNews {
  storyCount: number;
  incidents: Incident[];
}

/** All that a report is made from. */
export interface ReportInput {
  month: string;
  period: Period;
  collectedSince: string | null;
  articles: MonthArticle[];
  exploited: StoredCve[];
  /** The records that articles are about, as they stood when the period ended. */
  cited: Map<string, StoredCve>;
  /** The month before; each part only where two whole months can be compared. */
  before: { news: EarlierNews | null; exploited: StoredCve[] | null };
}

export async function readReportInput(ctx: Context, month: string): Promise<ReportInput> {
  const today = utcDay(ctx.contentNow());
  const { from, to } = getMonthPeriod(month);
  if (from > today)
    throw refusal("invalid-argument", `month: ${month} has not begun`, { field: "month" });
  const isOver = to < today;
  const end = new Date(addDays(to, 1)).toISOString();
  const earlier = getMonthPeriod(getPreviousMonth(month));
  const collectedSince = await newsCollectedSince(ctx);
  const newsCompares = isOver && collectedSince !== null && collectedSince <= earlier.from;

  const ofMonth = articles(ctx)
    .where("visible", "==", true)
    .where("publishedAt", ">=", from)
    .where("publishedAt", "<", end)
    .orderBy("publishedAt", "desc");
  const [news, exploited, newsBefore, exploitedBefore] = await Promise.all([
    readAll(ofMonth.select(...FIELDS) as Query<MonthArticle>),
    readExploitedBetween(ctx, from, to),
    newsCompares ? readEarlierNews(ctx, earlier) : null,
    isOver ? readExploitedBetween(ctx, earlier.from, earlier.to) : null,
  ]);
  const records = await readByIds(cves(ctx), news.flatMap(getPrimaryCveIds));
  const standing = [...records.values()].filter((cve) => !cve.rejected);
  return {
    month,
    period: { from, to: isOver ? to : today },
    collectedSince,
    articles: news,
    exploited,
    cited: new Map(standing.map((cve) => [cve.id, getCveAsOf(cve, end)])),
    before: { news: newsBefore, exploited: exploitedBefore },
  };
}

async function readEarlierNews(ctx: Context, period: Period): Promise<EarlierNews> {
  // In the Feed's order, so that the Feed's indexes serve.
  const rows = (filters: ArticleFilters): Query<StoredArticle> =>
    feedQuery(ctx, filters, leastPlanWith("reports")).orderBy("publishedAt", "desc");
  const [stories, incidents] = await Promise.all([
    rows(period).count().get(),
    readAll(rows({ ...period, incident: true }).select(...INCIDENT_FIELDS) as Query<Incident>),
  ]);
  return { storyCount: stories.data().count, incidents };
}
