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
/** A change may show in the API later than the moment that it is stamped with. */
const OVERLAP_MS = 30 * MINUTE_MS;
/** Leaves the slowest page time to finish before the job's timeout. Tasks do the rest. */
const LAST_REQUEST_AFTER_MS = 4 * MINUTE_MS;
const MAX_UNREADABLE_IDS = 5000;

interface NvdCursor {
  /** Records published before this are the backfill's. */
  firstLoadFrom: string;
  /** Every change up to this is stored, once `window` is finished. */
  polledUntil: string;
  window: Window | null;
  /** Asked for again by later runs, until NVD or our reader is mended. */
  unreadableIds: string[];
}

export const pollNvd: JobWork<NvdCursor> = async (ctx, run) => {
  const now = ctx.contentNow().toISOString();
  const deadline = addMs(ctx.realNow(), LAST_REQUEST_AFTER_MS);
  const totals = { added: 0, updated: 0, unchanged: 0, skipped: 0 };
  const count = (counts: Counts): Counts =>
    mergeWith(totals, counts, (sum: number, more: number) => sum + more);

  let cursor = run.cursor ?? firstCursor(now);
  do {
    const window = cursor.window ?? windowAfter(cursor.polledUntil, now);
    const page = await ingestPage(ctx, window);
    const unreadableIds = union(cursor.unreadableIds, page.unreadableIds).slice(
      -MAX_UNREADABLE_IDS,
    );
    cursor = { ...cursor, polledUntil: window.end, window: page.rest, unreadableIds };
    await run.saveCursor(cursor);
    count(page.counts);
    if (ctx.realNow() > deadline) {
      await ctx.tasks.enqueue(nvdCatchUpQueue, {});
      return totals;
    }
  } while (cursor.window || cursor.polledUntil < now);

  await queueBackfill(ctx, { before: cursor.firstLoadFrom });

  if (run.cursor?.unreadableIds.length) {
    const retried = await retryUnreadable(ctx, cursor.unreadableIds);
    await run.saveCursor({ ...cursor, unreadableIds: retried.unreadableIds });
    count(retried.counts);
  }

  let lookUpCursor: string | null = null;
  do {
    if (ctx.realNow() > deadline) {
      await ctx.tasks.enqueue(nvdLookUpQueue, { cursor: lookUpCursor });
      break;
    }
    const page = await lookUpPage(ctx, lookUpCursor);
    count(page.counts);
    lookUpCursor = page.nextCursor;
  } while (lookUpCursor);
  return totals;
};

function firstCursor(now: string): NvdCursor {
  const start = addMs(now, -FIRST_LOAD_MS).toISOString();
  const window: Window = { by: "pub", start, end: now, index: 0 };
  return { firstLoadFrom: start, polledUntil: now, window, unreadableIds: [] };
}

function windowAfter(polledUntil: string, now: string): Window {
  const start = Math.min(Date.parse(polledUntil), Date.parse(now)) - OVERLAP_MS;
  const end = Math.min(start + MAX_WINDOW_DAYS * DAY_MS, Date.parse(now));
  return {
    by: "lastMod",
    start: new Date(start).toISOString(),
    end: new Date(end).toISOString(),
    index: 0,
  };
}

/** Asks for the first of `ids`. Those still unreadable go to the back of the line. */
async function retryUnreadable(
  ctx: Context,
  ids: string[],
): Promise<{ counts: Counts; unreadableIds: string[] }> {
  const asked = ids.slice(0, MAX_IDS_PER_REQUEST);
  const { changes, unreadable } = await requestByIds(ctx, asked);
  const stillUnreadable = asked.filter((id) => unreadable.some((row) => row.id === id));
  return {
    counts: await updateCves(ctx, changes, { backlog: false }),
    unreadableIds: [...difference(ids, asked), ...stillUnreadable],
  };
}
