import { addMs, DAY_MS, MINUTE_MS } from "@dawnwatch/shared/time";
import { difference, mergeWith, union } from "es-toolkit";
import type { Context } from "../../platform/context";
import type { Counts, JobWork } from "../../platform/jobs";
import { nvdCatchUpQueue, nvdLookUpQueue } from "../queues";
import { updateCves } from "../update-cves";
import { queueBackfill } from "./backfill";
import { lookUpPage } from "./look-up-exploited";
import { MAX_IDS_PER_REQUEST, requestByIds } from "./request-page";
import { ingestPage, MAX_WINDOW_DAYS, type Window } from "./windows";

const FIRST_LOAD_MS = 4 * DAY_MS;
/** A change can appear in the API later than its `lastModified` time. */
const OVERLAP_MS = 30 * MINUTE_MS;
/** Leaves the slowest page time to finish before the job's timeout. Tasks do the rest. */
const REQUEST_DEADLINE_MS = 4 * MINUTE_MS;
const MAX_INVALID_IDS = 5000;

interface NvdCursor {
  /** Records published before this are the backfill's. */
  firstLoadFrom: string;
  /** Every change up to this is stored, once `window` is finished. */
  polledUntil: string;
  window: Window | null;
  /** Records that failed validation. Later runs request them again by id. */
  invalidIds: string[];
}

export const pollNvd: JobWork<NvdCursor> = async (ctx, run) => {
  const now = ctx.contentNow().toISOString();
  const deadline = addMs(ctx.realNow(), REQUEST_DEADLINE_MS);
  const totals = { added: 0, updated: 0, unchanged: 0, skipped: 0 };
  const addCounts = (counts: Counts): Counts =>
    mergeWith(totals, counts, (total: number, count: number) => total + count);

  let cursor = run.cursor ?? createInitialCursor(now);
  do {
    const window = cursor.window ?? createNextWindow(cursor.polledUntil, now);
    const page = await ingestPage(ctx, window);
    const invalidIds = union(cursor.invalidIds, page.invalidIds).slice(-MAX_INVALID_IDS);
    cursor = { ...cursor, polledUntil: window.end, window: page.remainder, invalidIds };
    await run.saveCursor(cursor);
    addCounts(page.counts);
    if (ctx.realNow() > deadline) {
      await ctx.tasks.enqueue(nvdCatchUpQueue, {});
      return totals;
    }
  } while (cursor.window || cursor.polledUntil < now);

  await queueBackfill(ctx, { before: cursor.firstLoadFrom });

  if (run.cursor?.invalidIds.length) {
    const retried = await retryInvalidRecords(ctx, cursor.invalidIds);
    await run.saveCursor({ ...cursor, invalidIds: retried.invalidIds });
    addCounts(retried.counts);
  }

  let lookUpCursor: string | null = null;
  do {
    if (ctx.realNow() > deadline) {
      await ctx.tasks.enqueue(nvdLookUpQueue, { cursor: lookUpCursor });
      break;
    }
    const page = await lookUpPage(ctx, lookUpCursor);
    addCounts(page.counts);
    lookUpCursor = page.nextCursor;
  } while (lookUpCursor);
  return totals;
};

function createInitialCursor(now: string): NvdCursor {
  const start = addMs(now, -FIRST_LOAD_MS).toISOString();
  const window: Window = { by: "pub", start, end: now, index: 0 };
  return { firstLoadFrom: start, polledUntil: now, window, invalidIds: [] };
}

function createNextWindow(polledUntil: string, now: string): Window {
  const start = Math.min(Date.parse(polledUntil), Date.parse(now)) - OVERLAP_MS;
  const end = Math.min(start + MAX_WINDOW_DAYS * DAY_MS, Date.parse(now));
  return {
    by: "lastMod",
    start: new Date(start).toISOString(),
    end: new Date(end).toISOString(),
    index: 0,
  };
}

/** Requests the first page of `ids`, and moves those that are still invalid to the end. */
async function retryInvalidRecords(
  ctx: Context,
  ids: string[],
): Promise<{ counts: Counts; invalidIds: string[] }> {
  const requestedIds = ids.slice(0, MAX_IDS_PER_REQUEST);
  const { changes, invalidRows } = await requestByIds(ctx, requestedIds);
  const stillInvalidIds = requestedIds.filter((id) => invalidRows.some((row) => row.id === id));
  return {
    counts: await updateCves(ctx, changes, { backlog: false }),
    invalidIds: [...difference(ids, requestedIds), ...stillInvalidIds],
  };
}
