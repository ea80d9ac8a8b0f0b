import type { JobWork } from "../../platform/jobs";
import { ensureSources } from "./manage-sources";
import { pollQueue } from "./poll-queue";

/** A task for each source, so that one that hangs or fails delays no other. */
export const queuePolls: JobWork = async (ctx) => {
  const enabled = (await ensureSources(ctx)).filter((source) => source.enabled);
  await Promise.all(enabled.map(({ id }) => ctx.tasks.enqueue(pollQueue, { sourceId: id })));
  return { queued: enabled.length };
};
