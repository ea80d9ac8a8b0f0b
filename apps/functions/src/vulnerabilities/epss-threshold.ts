import type { Context } from "../platform/context";
import { readPage } from "../platform/paging";
import { readSettings } from "../platform/settings";
import { selectFields } from "../platform/select-fields";
import { retagQueue, type RetagTask } from "./queues";
import { cves } from "./stored-cve";
import { rescoreCves } from "./update-cves";

const CVES_PER_TASK = 500;
/** A stored score is rewritten only when it reads differently, so it can be this far from exact. */
const SCORE_SLACK = 0.01;

/** Moves the "Likely exploited" tag to a changed threshold. All past the first pages is queued. */
export async function applyEpssThreshold(ctx: Context): Promise<void> {
  await Promise.all([true, false].map((tagged) => retagCves(ctx, { tagged, cursor: null })));
}

export async function retagCves(ctx: Context, { tagged, cursor }: RetagTask): Promise<void> {
  const { epssThreshold } = await readSettings(ctx);
  const alike = cves(ctx).where("likelyExploited", "==", tagged);
  const doubtful = tagged
    ? alike.where("epss", "<", epssThreshold + SCORE_SLACK)
    : alike
        .where("kev", "==", false)
        .where("enisaExploited", "==", false)
        .where("epss", ">", epssThreshold - SCORE_SLACK);
  const page = await readPage(
    selectFields(doubtful, ["id", "epss"]),
    "epss",
    cursor,
    CVES_PER_TASK,
  );
  const ids = page.items.map(({ id }) => id);
  await rescoreCves(ctx, ids);
  if (page.nextCursor) await ctx.tasks.enqueue(retagQueue, { tagged, cursor: page.nextCursor });
}
