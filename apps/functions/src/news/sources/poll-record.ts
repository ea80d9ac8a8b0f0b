import { addMs, MINUTE_MS } from "@dawnwatch/shared/time";
import type { Context } from "../../platform/context";
import type { Validators } from "../../platform/download";
import { jobRecords, type JobRecord } from "../../platform/jobs";
import { POLL_EVERY_MINUTES, pollJobId } from "./poll-queue";

/** Some feeds hold only five items, so a longer gap could lose articles. */
const LONGEST_GAP_MINUTES = 60;

export interface PollCursor {
  /** The last reply that was ingested to its end. */
  read?: {
    url: string;
    /** A hash of the source's settings, since a change to them must reach an unchanged feed. */
    settings: string;
    validators: Validators;
    /** These need no look-up when a server that ignores validators sends them again. */
    draftHashes: string[];
    newestItemAt: string | null;
    warnings: string[];
  };
  /** From Retry-After, on the real clock. */
  retryAt?: string;
}

type PollRecord = Partial<JobRecord> & { cursor?: PollCursor };

export async function readPollRecord(ctx: Context, sourceId: string): Promise<PollRecord> {
  return ((await jobRecords(ctx).doc(pollJobId(sourceId)).get()).data() ?? {}) as PollRecord;
}

export function askedToWaitUntil(ctx: Context, { cursor }: PollRecord): string | null {
  return cursor?.retryAt && new Date(cursor.retryAt) > ctx.realNow() ? cursor.retryAt : null;
}

/** The gap between polls doubles with each failure after the first. */
export function backingOffUntil(ctx: Context, record: PollRecord): string | null {
  if (!record.errorCount || !record.lastErrorAt) return null;
  const gap = Math.min(POLL_EVERY_MINUTES * 2 ** (record.errorCount - 1), LONGEST_GAP_MINUTES);
  // Ends between two scheduled polls, so that a few seconds' drift cannot decide which one runs.
  const until = addMs(record.lastErrorAt, (gap - POLL_EVERY_MINUTES / 2) * MINUTE_MS);
  return record.errorCount > 1 && until > ctx.contentNow() ? until.toISOString() : null;
}
