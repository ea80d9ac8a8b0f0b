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
const LEASE_RETRY = { maxAttempts: 120, delayMs: 500 };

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
        return { items: jobs.map((job) => getJobHealth(ctx, job, records.get(job.name))) };
      },
    }),
    route({
      method: "post",
      path: "/jobs/{name}",
      summary: "Run a job now, without waiting for the tasks that it queues",
      params: z.object({ name: z.string().max(60).describe(names.join(", ")) }),
      reply: z.object({ status: z.literal("done"), counts: z.record(z.string(), z.number()) }),
      async handle(ctx, { params }) {
        const job = jobs.find(({ name }) => name.toLowerCase() === params.name.toLowerCase());
        if (!job)
          throw refusal("not-found", `name: The jobs are ${names.join(", ")}`, { field: "name" });
        return { status: "done" as const, counts: await runNow(ctx, job) };
      },
    }),
  ];
}

/** Runs `job`, first waiting for any run that holds its lease: that one may have read older data. */
export async function runNow(ctx: Context, job: Pick<Job, "name" | "run">): Promise<Counts> {
  for (let attempt = 1; attempt <= LEASE_RETRY.maxAttempts; attempt++) {
    const outcome = await job.run(ctx);
    if (outcome.status === "done") return outcome.counts;
    if (outcome.status === "failed")
      throw refusal("unavailable", `The ${job.name} job failed: ${outcome.error}`);
    await sleep(LEASE_RETRY.delayMs);
  }
  throw refusal("aborted", `The ${job.name} job is still running. Try again later.`);
}

function getJobHealth(ctx: Context, job: Job, record?: JobRecord): z.infer<typeof JobHealth> {
  const { lease, lastSuccessAt = null, lastErrorAt = null, lastError = null } = record ?? {};
  const staleAfterMs = (MISSED_RUNS_TO_STALE * job.everyMinutes * 60 + job.timeoutSeconds) * 1000;
  return {
    name: job.name,
    everyMinutes: job.everyMinutes,
    running: lease ? new Date(lease.until) > ctx.realNow() : false,
    stale: !lastSuccessAt || ctx.contentNow().getTime() - Date.parse(lastSuccessAt) > staleAfterMs,
    lastSuccessAt,
    lastErrorAt,
    lastError,
    errorCount: record?.errorCount ?? 0,
  };
}
