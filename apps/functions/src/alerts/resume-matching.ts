import { addMs, MINUTE_MS } from "@dawnwatch/shared/time";
import { matchMarks, matchQueue } from "../content/match-marks";
import type { Context } from "../platform/context";
import { firstOfEach } from "../platform/first-of-each";
import type { Counts } from "../platform/jobs";
import { fanOuts } from "./fan-outs";
import { fanOutQueue } from "./queues";

/** Work this old has lost its task. Younger marks may be of a batch that is still being stored. */
const ABANDONED_MS = MINUTE_MS;
const FAN_OUTS_PER_RUN = 200;

/** Queues again what a crash or a lost task left. Work that is done twice changes nothing. */
export async function resumeMatching(ctx: Context): Promise<Counts> {
  const cutoff = addMs(ctx.realNow(), -ABANDONED_MS).toISOString();
  let batches = 0;
  for await (const { batchId, markedAt } of firstOfEach(matchMarks(ctx), "batchId")) {
    if (markedAt > cutoff) continue;
    await ctx.tasks.enqueue(matchQueue, { batchId });
    batches++;
  }
  const abandoned = fanOuts(ctx).where("queuedAt", "<=", cutoff).limit(FAN_OUTS_PER_RUN);
  const { docs } = await abandoned.select().get();
  await Promise.all(docs.map(({ id }) => ctx.tasks.enqueue(fanOutQueue, { id })));
  return { batches, fanOuts: docs.length };
}
