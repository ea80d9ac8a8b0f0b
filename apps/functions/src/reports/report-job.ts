import { newsCollectedSince, newsFreshness } from "../news/source-health";
import type { Context } from "../platform/context";
import { jobRecords, type JobWork } from "../platform/jobs";
import { draftReport } from "./draft-report";
import { getMonthPeriod, getPreviousMonth, getMonth } from "./months";
import { storedReports } from "./stored-report";

export const draftLastMonth: JobWork = async (ctx) => {
  const thisMonth = getMonth(ctx.contentNow());
  const month = getPreviousMonth(thisMonth);
  if ((await storedReports(ctx).doc(month).get()).exists) return { drafted: 0, waiting: 0 };
  if (!(await hasDataUpTo(ctx, getMonthPeriod(thisMonth).from))) return { drafted: 0, waiting: 1 };
  return { drafted: (await draftReport(ctx, month)) ? 1 : 0, waiting: 0 };
};

/**
 * True if news collection began before `day`, and the feeds and KEV were polled on or after it. A
 * report is never redrafted automatically, so it must wait for the end of an outage.
 */
async function hasDataUpTo(ctx: Context, day: string): Promise<boolean> {
  const [collectedSince, { newsCheckedAt, sourceCount }, kev] = await Promise.all([
    newsCollectedSince(ctx),
    newsFreshness(ctx),
    jobRecords(ctx).doc("kev").get(),
  ]);
  const pollTimes = [kev.data()?.lastSuccessAt, ...(sourceCount > 0 ? [newsCheckedAt] : [])];
  return (
    collectedSince !== null &&
    collectedSince < day &&
    pollTimes.every((time) => time && time >= day)
  );
}
