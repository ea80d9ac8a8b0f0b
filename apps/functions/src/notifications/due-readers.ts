import type { Preferences } from "@dawnwatch/shared/models/account";
import { FieldPath, type Query } from "firebase-admin/firestore";
import { READERS_PER_TASK } from "../alerts/queues";
import type { Context } from "../platform/context";
import { firstOfEach } from "../platform/first-of-each";
import type { Queue } from "../platform/services";
import { dueHours } from "./due-hours";

type Scheduled = Pick<Preferences, "timezone" | "briefingHour">;

/** The readers of one list and time zone whose hour has come, from some id on. */
export interface Round<List extends string> {
  list: List;
  timezone: string;
  hours: number[];
  after?: string;
}

/** Lists of readers who get something daily at their own hour, and the queue that serves them. */
export interface Rounds<List extends string, Reader extends Scheduled> {
  queue: Queue<Round<List>>;
  lists: Record<List, (ctx: Context) => Query<Reader>>;
}

/** Queues a task for each list and zone in which somebody is due, at two reads a zone in use. */
export async function queueRounds<List extends string, Reader extends Scheduled>(
  ctx: Context,
  { queue, lists }: Rounds<List, Reader>,
): Promise<number> {
  const now = ctx.contentNow();
  let queued = 0;
  for (const list in lists) {
    for await (const { timezone } of firstOfEach(lists[list](ctx), "timezone")) {
      const round: Round<List> = { list, timezone, hours: dueHours(timezone, now) };
      if (round.hours.length === 0) continue;
      if ((await dueIn(lists[list](ctx), round).limit(1).get()).empty) continue;
      await ctx.tasks.enqueue(queue, round);
      queued++;
    }
  }
  return queued;
}

/** One task's share of a round. The rest is queued as a task of its own. */
export async function takeReaders<List extends string, Reader extends Scheduled>(
  ctx: Context,
  { queue, lists }: Rounds<List, Reader>,
  round: Round<List>,
): Promise<Reader[]> {
  const { docs } = await dueIn(lists[round.list](ctx), round).limit(READERS_PER_TASK).get();
  const last = docs[READERS_PER_TASK - 1];
  if (last) await ctx.tasks.enqueue(queue, { ...round, after: last.id });
  return docs.map((doc) => doc.data());
}

function dueIn<Reader>(
  list: Query<Reader>,
  { timezone, hours, after }: Round<string>,
): Query<Reader> {
  const due = list
    .where("timezone", "==", timezone)
    .where("briefingHour", "in", hours)
    .orderBy(FieldPath.documentId());
  return after ? due.startAfter(after) : due;
}
