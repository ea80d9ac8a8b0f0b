import { isEqual } from "es-toolkit";
import type { Context } from "../platform/context";
import { guardedWrite } from "../platform/guarded-write";
import { refusal } from "../platform/refusals";
import { composeReport } from "./compose/compose-report";
import { readMonth } from "./read-month";
import { storedReports, type StoredReport } from "./stored-report";

const FIXED = ["month", "figures", "status"] as const;

function existing(report: StoredReport | undefined, month: string): StoredReport {
  if (!report) throw refusal("not-found", `There is no report for ${month}. Draft it first.`);
  return report;
}

export async function readReport(ctx: Context, month: string): Promise<StoredReport> {
  return existing((await storedReports(ctx).doc(month).get()).data(), month);
}

/** Drafts a month anew, for the operator to read before publishing it. */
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
    return { ...composeReport(await readMonth(ctx, month)), status: "draft", rewritten: false };
  });
}

/** Replaces the parts given. What is not text may be sent back as it was read, but not changed. */
export function rewriteReport(
  ctx: Context,
  month: string,
  given: Partial<StoredReport>,
): Promise<StoredReport> {
  return guardedWrite(storedReports(ctx).doc(month), (current) => {
    const report = existing(current, month);
    const field = FIXED.find((name) => name in given && !isEqual(given[name], report[name]));
    if (field)
      throw refusal("invalid-argument", `${field}: A rewrite cannot change this`, { field });
    return { ...report, ...given, rewritten: true };
  });
}

export function setReportStatus(
  ctx: Context,
  month: string,
  status: StoredReport["status"],
): Promise<StoredReport> {
  return guardedWrite(storedReports(ctx).doc(month), (current) => ({
    ...existing(current, month),
    status,
  }));
}
