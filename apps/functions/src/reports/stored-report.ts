import { Month } from "@dawnwatch/shared/models/common";
import { z } from "zod";
import { collection } from "../platform/collections";
import type { Context } from "../platform/context";
import { refusal } from "../platform/refusals";
import { ReportFigures } from "./report-figures";
import { ReportText } from "./report-text";

/** Its id is its month. It holds copies, so later changes to articles and CVEs leave it as it is. */
export const StoredReport = ReportText.extend({
  month: Month,
  figures: ReportFigures,
  status: z.enum(["draft", "published", "withdrawn"]),
  /** It holds an operator's text. */
  rewritten: z.boolean(),
});
export type StoredReport = z.infer<typeof StoredReport>;

/** The one model behind the app's report, the PDF and the PPTX. */
export type ReportContent = Omit<StoredReport, "status" | "rewritten">;

export const storedReports = collection<StoredReport>("reports");

export async function readPublishedReport(ctx: Context, month: string): Promise<StoredReport> {
  const report = (await storedReports(ctx).doc(month).get()).data();
  if (report?.status !== "published") throw refusal("not-found", "This report is not available");
  return report;
}
