import { setTimeout as sleep } from "node:timers/promises";
import { draftEdition } from "@dawnwatch/functions/briefings/draft-edition";
import type { Context } from "@dawnwatch/functions/platform/context";
import { readSettings } from "@dawnwatch/functions/platform/settings";
import type { Job } from "@dawnwatch/functions/platform/subject";
import { draftReport } from "@dawnwatch/functions/reports/draft-report";
import { jobs, workers } from "@dawnwatch/functions/subjects";
import { MINUTE_MS } from "@dawnwatch/shared/time";
import { partition } from "es-toolkit";
import type { DevSettings } from "../server/services";
import { createTaskRunner, type TaskRunner } from "../server/task-runner";
import type { LocalContent } from "./content";
import { planVisits, reportMonths } from "./history";

// `jobs` lists vulnerabilities before news, whose severity draws on them.
const [sourceJobs, laterJobs] = partition(jobs, ({ name }) =>
  ["nvd", "kev", "euvd", "epss", "feeds"].includes(name),
);

/** Walks the content clock through the past and up to the present, running the real jobs. */
export async function ingestLocal(
  server: Context,
  clock: Pick<DevSettings, "clockOffsetMs">,
  content: LocalContent,
  onEdition: (date: string) => void,
): Promise<void> {
  // One feed at a time, so that the same article leads each story on every start.
  const tasks = createTaskRunner(workers.map((worker) => ({ ...worker, concurrency: 1 })));
  const ctx: Context = {
    ...server,
    tasks: { enqueue: async (queue, payload) => tasks.enqueue(ctx, queue, payload) },
  };
  const runInTurn = async (list: Job[]): Promise<void> => {
    for (const job of list) {
      await job.run(ctx);
      await tasks.idle();
    }
  };
  const pollSources = (): Promise<void> => {
    const hasEpss = content.data.epss.some((file) => new Date(file.scoredAt) <= ctx.contentNow());
    return runInTurn(sourceJobs.filter((job) => hasEpss || job.name !== "epss"));
  };

  const present = clock.clockOffsetMs;
  const visits = planVisits(content, (await readSettings(ctx)).publishHourUtc, ctx.contentNow());
  for (const { time, edition } of visits) {
    clock.clockOffsetMs = time - Date.now();
    await pollSources();
    if (edition && (await draftEdition(ctx, edition))) onEdition(edition);
  }
  clock.clockOffsetMs = present;
  await pollSources();
  for (const month of reportMonths(visits[0]?.time ?? Infinity, ctx.contentNow()))
    await draftReport(ctx, month);
  await runInTurn(laterJobs);
}

/** NVD's backfill takes hours, so it goes on behind once the feeds have had their time. */
export async function ingestLive(ctx: Context, tasks: TaskRunner): Promise<void> {
  for (const job of sourceJobs) await job.run(ctx);
  await Promise.race([tasks.idle(), sleep(MINUTE_MS / 2)]);
  for (const job of laterJobs) await job.run(ctx);
}
