import { randomUUID } from "node:crypto";
import { addMs } from "@dawnwatch/shared/time";
import { warn } from "firebase-functions/logger";
import { collection } from "./collections";
import type { Context } from "./context";
import { guardedWrite } from "./guarded-write";

export type Counts = Record<string, number>;

/** A job's cursor, lease and health. Health is on the content clock, the lease on the real one. */
export interface JobRecord {
  cursor?: unknown;
  lease: { holder: string; until: string } | null;
  lastSuccessAt: string | null;
  lastErrorAt: string | null;
  lastError: string | null;
  /** Failures since the last success. */
  errorCount: number;
}

export const jobRecords = collection<JobRecord>("jobs");

export interface JobRun<Cursor> {
  /** What an earlier run saved. */
  cursor: Cursor | undefined;
  /** Stores progress at once, so that a killed run resumes from it. Throws if the lease was lost. */
  saveCursor(cursor: Cursor): Promise<void>;
}

export type JobWork<Cursor = never> = (ctx: Context, run: JobRun<Cursor>) => Promise<Counts>;

export type JobOutcome =
  { status: "done"; counts: Counts } | { status: "busy" } | { status: "failed"; error: string };

const NEVER_RUN: JobRecord = {
  lease: null,
  lastSuccessAt: null,
  lastErrorAt: null,
  lastError: null,
  errorCount: 0,
};

/** Runs `work` unless another run holds the job, and records how it went. */
export async function runLeased<Cursor>(
  ctx: Context,
  job: { id: string; timeoutSeconds: number },
  work: JobWork<Cursor>,
): Promise<JobOutcome> {
  const ref = jobRecords(ctx).doc(job.id);
  const lease = {
    holder: randomUUID(),
    until: addMs(ctx.realNow(), job.timeoutSeconds * 1000).toISOString(),
  };
  const claimed = await guardedWrite(ref, (record = NEVER_RUN) =>
    record.lease && new Date(record.lease.until) > ctx.realNow() ? undefined : { ...record, lease },
  );
  if (!claimed) return { status: "busy" };

  const updateWhileHeld = (change: Partial<JobRecord>): Promise<JobRecord | undefined> =>
    guardedWrite(ref, (record) =>
      record?.lease?.holder === lease.holder ? { ...record, ...change } : undefined,
    );

  try {
    const counts = await work(ctx, {
      cursor: claimed.cursor as Cursor | undefined,
      async saveCursor(cursor) {
        if (!(await updateWhileHeld({ cursor }))) throw new Error("Another run took over the job");
      },
    });
    await updateWhileHeld({
      lease: null,
      lastSuccessAt: ctx.contentNow().toISOString(),
      errorCount: 0,
    });
    return { status: "done", counts };
  } catch (cause) {
    const error = (cause instanceof Error ? cause.message : String(cause)).slice(0, 500);
    warn(`Job ${job.id} failed: ${error}`);
    await updateWhileHeld({
      lease: null,
      lastError: error,
      lastErrorAt: ctx.contentNow().toISOString(),
      errorCount: claimed.errorCount + 1,
    });
    return { status: "failed", error };
  }
}
