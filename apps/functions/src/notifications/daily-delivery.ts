import type { Preferences } from "@dawnwatch/shared/models/account";
import { FieldPath, type Query } from "firebase-admin/firestore";
import { error as logError } from "firebase-functions/logger";
import { USERS_PER_TASK } from "../alerts/queues";
import { getEditionDate } from "../briefings/edition-day";
import type { Context } from "../platform/context";
import { firstOfEach } from "../platform/first-of-each";
import type { Queue } from "../platform/services";
import { readSettings } from "../platform/settings";
import { getDueHours } from "./due-hours";

type LocalSchedule = Pick<Preferences, "timezone" | "briefingHour">;

/** One page of the recipients of one list and time zone whose `briefingHour` is due. */
export interface DailyTask<List extends string> {
  list: List;
  timezone: string;
  hours: number[];
  /** The edition that was current when the hour began. In a half-hour zone it can change mid-hour. */
  editionDate: string;
  /** The last document id of the previous page. */
  after?: string;
}

/** Lists of recipients who are sent something daily at their local hour, and their task queue. */
export interface DailyDelivery<List extends string, Recipient extends LocalSchedule> {
  queue: Queue<DailyTask<List>>;
  lists: Record<List, (ctx: Context) => Query<Recipient>>;
}

/** Queues a task for each list and zone with a due recipient. Costs two reads per zone in use. */
export async function enqueueDailyTasks<List extends string, Recipient extends LocalSchedule>(
  ctx: Context,
  { queue, lists }: DailyDelivery<List, Recipient>,
): Promise<number> {
  const now = ctx.contentNow();
  const settings = await readSettings(ctx);
  let taskCount = 0;
  for (const list in lists) {
    const recipients = lists[list](ctx);
    for await (const { timezone } of firstOfEach(recipients, "timezone")) {
      const { hours, startedAt } = getDueHours(timezone, now);
      if (hours.length === 0) continue;
      const task = { list, timezone, hours, editionDate: getEditionDate(startedAt, settings) };
      if ((await queryDueRecipients(recipients, task).limit(1).get()).empty) continue;
      await ctx.tasks.enqueue(queue, task);
      taskCount++;
    }
  }
  return taskCount;
}

/**
 * Queues the page after `task`, so that pages overlap, then runs `deliver` on this page. A delivery
 * error is logged and not rethrown: a retry of the task would queue every later page again, and the
 * job's next run within the hour retries the failed recipients.
 */
export async function processRecipientPage<List extends string, Recipient extends LocalSchedule>(
  ctx: Context,
  { queue, lists }: DailyDelivery<List, Recipient>,
  task: DailyTask<List>,
  deliver: (recipients: Recipient[]) => Promise<unknown>,
): Promise<void> {
  const { docs } = await queryDueRecipients(lists[task.list](ctx), task)
    .limit(USERS_PER_TASK)
    .get();
  const last = docs[USERS_PER_TASK - 1];
  if (last) await ctx.tasks.enqueue(queue, { ...task, after: last.id });
  try {
    await deliver(docs.map((doc) => doc.data()));
  } catch (error) {
    const errors: unknown[] = error instanceof AggregateError ? error.errors : [error];
    logError(`${queue} failed for ${errors.length} of ${docs.length} recipients`, errors[0]);
  }
}

function queryDueRecipients<Recipient>(
  recipients: Query<Recipient>,
  { timezone, hours, after }: DailyTask<string>,
): Query<Recipient> {
  const due = recipients
    .where("timezone", "==", timezone)
    .where("briefingHour", "in", hours)
    .orderBy(FieldPath.documentId());
  return after ? due.startAfter(after) : due;
}
