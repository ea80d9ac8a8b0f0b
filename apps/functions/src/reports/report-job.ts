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
  if (!(await isCollectedUpTo(ctx, getMonthPeriod(thisMonth).from)))
    return { drafted: 0, waiting: 1 };
  return { drafted: (await draftReport(ctx, month)) ? 1 : 0, waiting: 0 };
};

/**
 * A report is final, so it must not rest on a first start or an outage: the news must reach back
 * before `day`, and the feeds and the main exploitation catalog must have been read since it began.
 */
async function isCollectedUpTo(ctx: Context, day: string): Promise<boolean> {
  const [since, { newsCheckedAt, sourceCount }, kev] = await Promise.all([
    newsCollectedSince(ctx),
    newsFreshness(ctx),
    jobRecords(ctx).doc("kev").get(),
  ]);
  const readings = [kev.data()?.lastSuccessAt, ...(sourceCount > 0 ? [newsCheckedAt] : [])];
  return since !== null && since < day && readings.every((moment) => moment && moment >= day);
}
