import type { Context } from "../platform/context";
import { guardedWrite } from "../platform/guarded-write";
import { readSettings } from "../platform/settings";
import { composeReport } from "./compose/compose-report";
import { readReportInput } from "./report-input";
import { storedReports, type StoredReport } from "./stored-report";

/**
 * Drafts a month's report (YYYY-MM), and publishes it unless the operator does that by hand.
 * A month that has one keeps it, whatever its state; the result is then undefined.
 */
export async function draftReport(ctx: Context, month: string): Promise<StoredReport | undefined> {
  const { autoPublishReports } = await readSettings(ctx);
  return guardedWrite(
    storedReports(ctx).doc(month),
    async (current): Promise<StoredReport | undefined> => {
      if (current) return undefined;
      const content = composeReport(await readReportInput(ctx, month));
      return { ...content, status: autoPublishReports ? "published" : "draft", rewritten: false };
    },
  );
}
