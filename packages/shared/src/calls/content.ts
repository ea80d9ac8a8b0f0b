import { z } from "zod";
import { SEARCH_LENGTH } from "../limits";
import { Article } from "../models/article";
import { ArticleFilters, ArticleRow } from "../models/article-row";
import { Briefing, BriefingRow } from "../models/briefing";
import { Cursor, CveId, Day, DocumentId, ItemRef, Moment, Month, pageOf } from "../models/common";
import { Cve } from "../models/cve";
import { CveFilters, CveRow } from "../models/cve-row";
import { Indicator } from "../models/indicator";
import { Report } from "../models/report";
import { PLANS } from "../plans";
import { CVE_SORTS } from "../vocabulary";
import { forAnyone, forPlansWith, Nothing } from "./access";

export const contentCalls = {
  getBriefing: { ...forAnyone, input: z.object({ date: Day.nullish() }), output: Briefing },
  listBriefings: { ...forAnyone, input: z.object({ cursor: Cursor }), output: pageOf(BriefingRow) },
  listArticles: {
    ...forAnyone,
    input: z.object({ filters: ArticleFilters.nullish(), cursor: Cursor }),
    output: pageOf(ArticleRow),
  },
  getArticle: { ...forAnyone, input: z.object({ id: DocumentId }), output: Article },
  listCves: {
    ...forPlansWith("vulnerabilities"),
    input: z.object({
      filters: CveFilters.nullish(),
      sort: z.enum(CVE_SORTS).nullish(),
      cursor: Cursor,
    }),
    output: pageOf(CveRow),
  },
  listNewlyExploited: {
    ...forPlansWith("vulnerabilities"),
    input: Nothing,
    output: z.object({ items: z.array(CveRow) }),
  },
  getCve: { ...forPlansWith("vulnerabilities"), input: z.object({ id: CveId }), output: Cve },
  getIndicators: { ...forPlansWith("indicators"), input: Nothing, output: Indicator },
  search: {
    ...forAnyone,
    input: z.object({
      query: z.string().max(SEARCH_LENGTH.max),
      scope: z.enum(["articles", "cves"]),
      cursor: Cursor,
    }),
    output: pageOf(z.union([ArticleRow, CveRow])).extend({ windowDays: z.int() }),
  },
  listReports: {
    ...forPlansWith("reports"),
    input: z.object({ cursor: Cursor }),
    output: pageOf(Report),
  },
  getReport: { ...forPlansWith("reports"), input: z.object({ month: Month }), output: Report },
  syncContent: {
    ...forAnyone,
    input: z.object({ since: Moment.nullish(), cursor: Cursor }),
    output: z.object({
      articles: z.array(Article),
      cves: z.array(Cve),
      removals: z.array(ItemRef),
      nextCursor: z.string().nullable(),
      /** The next sync's `since`, once the last page is in. */
      syncedAt: Moment,
      /** These pages are the whole offline set, not changes: drop whatever they leave out. */
      complete: z.boolean(),
      /** The plan that the reply was cut to. */
      plan: z.enum(PLANS),
    }),
  },
};
