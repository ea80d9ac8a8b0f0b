import { setTimeout as sleep } from "node:timers/promises";
import { Moment } from "@dawnwatch/shared/models/common";
import { z } from "zod";
import { readByIds } from "../platform/collections";
import type { Context } from "../platform/context";
import { jobRecords, type Counts, type JobRecord } from "../platform/jobs";
import { refusal } from "../platform/refusals";
import type { Job } from "../platform/subject";
import { route, type AdminRoute } from "./route";

const MISSED_RUNS_TO_STALE = 3;
const BUSY_WAIT = { tries: 120, pauseMs: 500 };

const JobHealth = z.object({
  name: z.string(),
  everyMinutes: z.int(),
  running: z.boolean(),
  stale: z.boolean().describe(`No success in the time of ${MISSED_RUNS_TO_STALE} runs`),
  lastSuccessAt: Moment.nullable(),
  lastErrorAt: Moment.nullable(),
  lastError: z.string().nullable(),
  errorCount: z.int().describe("Failures since the last success"),
});

export function jobRoutes(jobs: Job[]): AdminRoute[] {
  const names = jobs.map((job) => job.name);
  return [
    route({
      method: "get",
      path: "/jobs",
      summary: "List the scheduled jobs and their health",
      reply: z.object({ items: z.array(JobHealth) }),
      async handle(ctx) {
        const records = await readByIds(jobRecords(ctx), names);
        return { items: jobs.map((job) => healthOf(ctx, job, records.get(job.name))) };
      },
    }),
    route({
      method: "post",
      path: "/jobs/{name}",
      summary: "Run a job now, without waiting for the tasks that it queues",
      params: z.object({ name: z.string().max(60).describe(names.join(", ")) }),
      reply: z.object({ status: z.literal("done"), counts: z.record(z.string(), z.number()) }),
      async handle(ctx, { params }) {
        const job = jobs.find(({ name }) => name === params.name);
        if (!job)
          throw refusal("not-found", `name: The jobs are ${names.join(", ")}`, { field: "name" });
        return { status: "done" as const, counts: await runNow(ctx, job) };
      },
    }),
  ];
}

/** A scheduled run in progress began too early to count as "now", so this one goes after it. */
export async function runNow(ctx: Context, job: Pick<Job, "name" | "run">): Promise<Counts> {
  for (let tried = 0; tried < BUSY_WAIT.tries; tried++) {
    const outcome = await job.run(ctx);
    if (outcome.status === "done") return outcome.counts;
    if (outcome.status === "failed")
      throw refusal("unavailable", `The ${job.name} job failed: ${outcome.error}`);
    await sleep(BUSY_WAIT.pauseMs);
  }
  throw refusal("aborted", `The ${job.name} job is still running. Try again later.`);
}

function healthOf(ctx: Context, job: Job, record?: JobRecord): z.infer<typeof JobHealth> {
  const { lease, lastSuccessAt = null, lastErrorAt = null, lastError = null } = record ?? {};
  const patienceMs = (MISSED_RUNS_TO_STALE * job.everyMinutes * 60 + job.timeoutSeconds) * 1000;
  return {
    name: job.name,
    everyMinutes: job.everyMinutes,
    running: lease ? new Date(lease.until) > ctx.realNow() : false,
    stale: !lastSuccessAt || ctx.contentNow().getTime() - Date.parse(lastSuccessAt) > patienceMs,
    lastSuccessAt,
    lastErrorAt,
    lastError,
    errorCount: record?.errorCount ?? 0,
  };
}
