import { ENTITLEMENTS } from "@dawnwatch/shared/plans";
import { addMs, DAY_MS } from "@dawnwatch/shared/time";
import { clamp, sum } from "es-toolkit";
import type { Context } from "../../platform/context";
import { jobRecords, runLeased, type Counts } from "../../platform/jobs";
import { NVD_RESOURCES, nvdBackfillQueue, type BackfillTask } from "../queues";
import { ingestPage, MAX_WINDOW_DAYS, type Window } from "./windows";

const JOB = { id: "nvdBackfill", timeoutSeconds: NVD_RESOURCES.timeoutSeconds };
const HISTORY_MS = ENTITLEMENTS.professional.searchWindowDays * DAY_MS;

type BackfillCursor = Window | "complete";

/** Starts the backfill, or resumes one whose task was lost. */
export async function queueBackfill(ctx: Context, task: BackfillTask): Promise<void> {
  const record = (await jobRecords(ctx).doc(JOB.id).get()).data();
  if (record?.cursor !== "complete") await ctx.tasks.enqueue(nvdBackfillQueue, task);
}

/** Ingests one page, skipping empty windows, and queues the next. */
export async function runBackfill(ctx: Context, task: BackfillTask): Promise<void> {
  const outcome = await runLeased<BackfillCursor>(ctx, JOB, async (_, run) => {
    let cursor = run.cursor ?? createPreviousWindow(ctx, task.before);
    let counts: Counts = {};
    while (cursor !== "complete") {
      const page = await ingestPage(ctx, cursor);
      counts = page.counts;
      cursor = page.remainder ?? createPreviousWindow(ctx, cursor.start);
      const isEmptyWindow = !page.remainder && sum(Object.values(counts)) === 0;
      if (!isEmptyWindow) break;
    }
    await run.saveCursor(cursor);
    return counts;
  });
  if (outcome.status === "failed") throw new Error(outcome.error);
  if (outcome.status === "done") await queueBackfill(ctx, task);
}

/** NVD serves a window oldest first, so windows start short and double: recent weeks come first. */
function createPreviousWindow(ctx: Context, end: string): BackfillCursor {
  const ageMs = ctx.contentNow().getTime() - Date.parse(end);
  if (ageMs >= HISTORY_MS) return "complete";
  const start = addMs(end, -clamp(ageMs, DAY_MS, MAX_WINDOW_DAYS * DAY_MS));
  return { by: "pub", start: start.toISOString(), end, index: 0 };
}
