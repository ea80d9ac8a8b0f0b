import type { Context } from "@dawnwatch/functions/platform/context";
import type { Job } from "@dawnwatch/functions/platform/subject";
import { MINUTE_MS } from "@dawnwatch/shared/time";

/** Stands in for Cloud Scheduler, on the content clock. Returns what stops it. */
export function startSchedules(ctx: Context, jobs: Job[]): () => void {
  const period = (job: Job, moment: Date): number =>
    Math.floor(moment.getTime() / (job.everyMinutes * MINUTE_MS));
  let before = ctx.contentNow();
  const timer = setInterval(() => {
    const now = ctx.contentNow();
    for (const job of jobs) {
      if (period(job, now) > period(job, before))
        job.run(ctx).catch((error: unknown) => console.error(`Job ${job.name} crashed:`, error));
    }
    before = now;
  }, 1000);
  return () => clearInterval(timer);
}
