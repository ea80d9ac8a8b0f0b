import { isEqual } from "es-toolkit";
import type { Context } from "../platform/context";
import { guardedWrite } from "../platform/guarded-write";
import { refusal } from "../platform/refusals";
import { composeReport } from "./compose/compose-report";
import { readReportInput } from "./report-input";
import { storedReports, type StoredReport } from "./stored-report";

const READ_ONLY_FIELDS = ["month", "figures", "status"] as const;

function requireReport(report: StoredReport | undefined, month: string): StoredReport {
  if (!report) throw refusal("not-found", `There is no report for ${month}. Draft it first.`);
  return report;
}

export async function readReport(ctx: Context, month: string): Promise<StoredReport> {
  return requireReport((await storedReports(ctx).doc(month).get()).data(), month);
}

/** Creates or replaces the draft for `month`. Never publishes. */
export function redraftReport(
  ctx: Context,
  month: string,
  { discardRewrite }: { discardRewrite?: boolean },
): Promise<StoredReport> {
  return guardedWrite(storedReports(ctx).doc(month), async (current): Promise<StoredReport> => {
    if (current?.status === "published")
      throw refusal("already-exists", `The report for ${month} is published. Withdraw it first.`);
    if (current?.rewritten && !discardRewrite) {
      const message = `The report for ${month} was rewritten. Set discardRewrite to lose that text.`;
      throw refusal("already-exists", message);
    }
    return {
      ...composeReport(await readReportInput(ctx, month)),
      status: "draft",
      rewritten: false,
    };
  });
}

/** `changes` may repeat READ_ONLY_FIELDS with their stored values, so a GET reply can be sent back. */
export function rewriteReport(
  ctx: Context,
  month: string,
  changes: Partial<StoredReport>,
): Promise<StoredReport> {
  return guardedWrite(storedReports(ctx).doc(month), (current) => {
    const report = requireReport(current, month);
    const field = READ_ONLY_FIELDS.find(
      (name) => name in changes && !isEqual(changes[name], report[name]),
    );
    if (field) throw refusal("invalid-argument", `${field}: This field is read-only`, { field });
    return { ...report, ...changes, rewritten: true };
  });
}

export function setReportStatus(
  ctx: Context,
  month: string,
  status: StoredReport["status"],
): Promise<StoredReport> {
  return guardedWrite(storedReports(ctx).doc(month), (current) => ({
    ...requireReport(current, month),
    status,
  }));
}
