import { chunk, uniq } from "es-toolkit";
import { dropUnfollowedKeys } from "../alerts/alert-index";
import { notices } from "../alerts/notices";
import { pushQueue, USERS_PER_TASK } from "../alerts/queues";
import { resumeMatching } from "../alerts/resume-matching";
import type { Context } from "../platform/context";
import type { JobWork } from "../platform/jobs";

const NOTICES_PER_RUN = 20_000;

/** Finishes what a crash left, and sends the digests and retries whose time has come. */
export const sweep: JobWork = async (ctx) => {
  const [resumed, readers] = await Promise.all([
    resumeMatching(ctx),
    queueDuePushes(ctx),
    dropUnfollowedKeys(ctx),
  ]);
  return { ...resumed, readers };
};

async function queueDuePushes(ctx: Context): Promise<number> {
  const due = notices(ctx).where("dueAt", "<=", ctx.realNow().toISOString());
  const { docs } = await due.select("userId").limit(NOTICES_PER_RUN).get();
  const readers = uniq(docs.map((doc): string => doc.get("userId")));
  await Promise.all(
    chunk(readers, USERS_PER_TASK).map((userIds) => ctx.tasks.enqueue(pushQueue, { userIds })),
  );
  return readers.length;
}
