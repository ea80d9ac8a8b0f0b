import type { User } from "@dawnwatch/shared/models/account";
import { BriefingRow } from "@dawnwatch/shared/models/briefing";
import { putNotice } from "../alerts/notices";
import { notifyUsers, type NoticeWriter } from "../alerts/notify-users";
import { readPublishedEdition } from "../briefings/current-edition";
import { users } from "../platform/callers";
import type { Context } from "../platform/context";
import type { JobWork } from "../platform/jobs";
import { createSummaryNoticeWriter } from "./critical-summary";
import {
  enqueueDailyTasks,
  processRecipientPage,
  type DailyDelivery,
  type DailyTask,
} from "./daily-delivery";
import { changeOutbox } from "./outboxes";
import { dailyPushQueue, type DailyPush } from "./queues";

const delivery: DailyDelivery<DailyPush, User> = {
  queue: dailyPushQueue,
  lists: {
    briefing: (ctx) => users(ctx).where("briefingPush", "==", true),
    criticalSummary: (ctx) => users(ctx).where("criticalCvePush", "==", true),
  },
};

export const queueDailyPushes: JobWork = async (ctx) => ({
  tasks: ctx.pushSender ? await enqueueDailyTasks(ctx, delivery) : 0,
});

export async function prepareDailyPushes(ctx: Context, task: DailyTask<DailyPush>): Promise<void> {
  const writeNotice =
    task.list === "briefing"
      ? await createBriefingNoticeWriter(ctx, task.editionDate)
      : await createSummaryNoticeWriter(ctx);
  if (!writeNotice) return;
  await processRecipientPage(ctx, delivery, task, (page) => notifyUsers(ctx, page, writeNotice));
}

/** Null if the edition of `date` is not published. */
async function createBriefingNoticeWriter(
  ctx: Context,
  date: string,
): Promise<NoticeWriter | null> {
  const published = await readPublishedEdition(ctx, date);
  if (!published) return null;
  const edition = BriefingRow.parse(published);
  return async (user) => {
    const stored = await changeOutbox(ctx, user.id, (outbox, batch) => {
      if (outbox.briefingDate && outbox.briefingDate >= date) return undefined;
      putNotice(ctx, batch, user.id, { kind: "briefing", edition });
      return { ...outbox, briefingDate: date };
    });
    return stored !== undefined;
  };
}
