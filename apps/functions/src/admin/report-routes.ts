import { Month } from "@dawnwatch/shared/models/common";
import { z } from "zod";
import { readReport, redraftReport, rewriteReport, setReportStatus } from "../reports/edit-report";
import { StoredReport } from "../reports/stored-report";
import { route, type AdminRoute } from "./route";

const ofReport = { params: z.object({ month: Month }), reply: StoredReport };

export const reportRoutes: AdminRoute[] = [
  route({
    ...ofReport,
    method: "get",
    path: "/reports/{month}",
    summary: "Read a report, published or not",
    handle: (ctx, { params }) => readReport(ctx, params.month),
  }),
  route({
    ...ofReport,
    method: "put",
    path: "/reports/{month}",
    summary: "Rewrite the parts of a report that are given; no job overwrites it",
    body: StoredReport.partial().strict(),
    handle: (ctx, { params, body }) => rewriteReport(ctx, params.month, body),
  }),
  route({
    ...ofReport,
    method: "post",
    path: "/reports/{month}/draft",
    summary: "Draft an unpublished report by rule; a rewritten one needs discardRewrite",
    body: z.strictObject({ discardRewrite: z.boolean().optional() }),
    handle: (ctx, { params, body }) => redraftReport(ctx, params.month, body),
  }),
  route({
    ...ofReport,
    method: "post",
    path: "/reports/{month}/publish",
    summary: "Publish a report",
    handle: (ctx, { params }) => setReportStatus(ctx, params.month, "published"),
  }),
  route({
    ...ofReport,
    method: "post",
    path: "/reports/{month}/withdraw",
    summary: "Withdraw a report and its files until it is published again",
    handle: (ctx, { params }) => setReportStatus(ctx, params.month, "withdrawn"),
  }),
];
