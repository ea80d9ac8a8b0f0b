import { setTimeout as sleep } from "node:timers/promises";
import { draftEdition } from "@dawnwatch/functions/briefings/draft-edition";
import type { Context } from "@dawnwatch/functions/platform/context";
import { readSettings } from "@dawnwatch/functions/platform/settings";
import type { Job } from "@dawnwatch/functions/platform/subject";
import { draftReport } from "@dawnwatch/functions/reports/draft-report";
import { jobs, workers } from "@dawnwatch/functions/subjects";
import { vulnerabilities } from "@dawnwatch/functions/vulnerabilities/subject";
import { difference } from "es-toolkit";
import { createTaskRunner, type TaskRunner } from "../server/task-runner";
import type { LocalContent } from "./content";
import { listReportMonths, planPastPolls } from "./poll-plan";

const LIVE_TASK_TIMEOUT_MS = 30_000;

const feedJobs = jobs.filter(({ name }) => name === "feeds");
// An article's severity depends on its CVEs, so those are polled first.
const pollJobs = [...vulnerabilities.jobs, ...feedJobs];
const downstreamJobs = difference(jobs, pollJobs);

/**
 * Runs the real jobs at past times and then at the present one. `serverContext.contentNow` must
 * read `clock.clockOffsetMs`, which this changes and restores.
 */
export async function ingestLocal(
  serverContext: Context,
  clock: { clockOffsetMs: number },
  content: LocalContent,
  onEditionDrafted: (date: string) => void,
): Promise<void> {
  // One feed at a time, so that the same article leads each story on every start.
  const tasks = createTaskRunner(workers.map((worker) => ({ ...worker, concurrency: 1 })));
  const ctx: Context = {
    ...serverContext,
    tasks: { enqueue: async (queue, payload) => tasks.enqueue(ctx, queue, payload) },
  };

  async function runJobs(selectedJobs: Job[]): Promise<void> {
    const hasEpssFile = content.data.epss.some(
      (file) => new Date(file.scoredAt) <= ctx.contentNow(),
    );
    for (const job of selectedJobs) {
      if (job.name === "epss" && !hasEpssFile) continue;
      await job.run(ctx);
      await tasks.idle();
    }
  }

  const presentOffsetMs = clock.clockOffsetMs;
  const { publishHourUtc } = await readSettings(ctx);
  const pastPolls = planPastPolls(content, publishHourUtc, ctx.contentNow());

  // Unlike a feed, these providers serve their whole history, so one poll loads it.
  clock.clockOffsetMs = content.editionsFrom.getTime() - Date.now();
  await runJobs(vulnerabilities.jobs);

  for (const { time, editionDate } of pastPolls) {
    clock.clockOffsetMs = time - Date.now();
    await runJobs(editionDate ? pollJobs : feedJobs);
    if (editionDate && (await draftEdition(ctx, editionDate))) onEditionDrafted(editionDate);
  }

  clock.clockOffsetMs = presentOffsetMs;
  await runJobs(pollJobs);
  for (const month of listReportMonths(pastPolls[0]?.time ?? Infinity, ctx.contentNow()))
    await draftReport(ctx, month);
  await runJobs(downstreamJobs);
}

/** Waits at most `LIVE_TASK_TIMEOUT_MS` for tasks, because the NVD backfill runs for hours. */
export async function ingestLive(ctx: Context, tasks: TaskRunner): Promise<void> {
  for (const job of pollJobs) await job.run(ctx);
  await Promise.race([tasks.idle(), sleep(LIVE_TASK_TIMEOUT_MS)]);
  for (const job of downstreamJobs) await job.run(ctx);
}
