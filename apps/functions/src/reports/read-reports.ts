import type { Recommendation, Report } from "@dawnwatch/shared/models/report";
import { pick, uniq } from "es-toolkit";
import type { CallHandler } from "../platform/calls";
import type { Context } from "../platform/context";
import { readPage } from "../platform/paging";
import { formatClause, getClauseSubject } from "./clauses";
import { getFileUrl } from "./file-urls";
import { getHeadlineNumbers } from "./report-figures";
import type { StoredRecommendation } from "./report-text";
import { readPublishedReport, storedReports, type StoredReport } from "./stored-report";

/** A year to a page, since each row is a whole report. */
const REPORTS_PER_PAGE = 12;

export const listReports: CallHandler<"listReports"> = async (ctx, { cursor }) => {
  const published = storedReports(ctx).where("status", "==", "published");
  const page = await readPage(published, "month", cursor, REPORTS_PER_PAGE);
  return { ...page, items: page.items.map((report) => toReport(ctx, report)) };
};

export const getReport: CallHandler<"getReport"> = async (ctx, { month }) =>
  toReport(ctx, await readPublishedReport(ctx, month));

function toReport(ctx: Context, report: StoredReport): Report {
  return {
    id: report.month,
    ...pick(report, ["month", "title", "highlights"]),
    numbers: getHeadlineNumbers(report.figures),
    keyEvents: report.keyEvents.map((event) =>
      pick(event, ["title", "text", "articleId", "sourceName", "sourceUrl", "publishedAt"]),
    ),
    flawsToFix: report.flawsToFix.map((flaw) => pick(flaw, ["cveId", "name", "evidence"])),
    recommendations: report.recommendations.map(toRecommendation),
    pdfUrl: getFileUrl(ctx, report.month, "pdf"),
    pptxUrl: getFileUrl(ctx, report.month, "pptx"),
  };
}

function toRecommendation({ clauses, ...advice }: StoredRecommendation): Recommendation {
  return {
    ...pick(advice, ["text", "rationale", "owner", "timeFrame", "events"]),
    clauses: clauses.map((ref) => ({ ...ref, subject: getClauseSubject(ref) })),
    frameworks: uniq(clauses.map(({ framework }) => framework)),
    clause: clauses.map(formatClause).join("; "),
  };
}
