import type { User } from "@dawnwatch/shared/models/account";
import pMap from "p-map";
import type { Context } from "../platform/context";
import { pushQueue, USER_CONCURRENCY } from "./queues";

/** Stores a notice for `user` if one is due, and returns whether it did. */
export type NoticeWriter = (user: User) => Promise<boolean>;

/**
 * Runs `writeNotice` for each user and queues one push task for those who got a notice. If some
 * users fail, it still queues the others, then throws so that the calling task is retried.
 */
export async function notifyUsers(
  ctx: Context,
  users: User[],
  writeNotice: NoticeWriter,
): Promise<void> {
  const userIds: string[] = [];
  const notifyUser = async (user: User): Promise<void> => {
    if (await writeNotice(user)) userIds.push(user.id);
  };
  try {
    await pMap(users, notifyUser, { concurrency: USER_CONCURRENCY, stopOnError: false });
  } finally {
    if (userIds.length > 0) await ctx.tasks.enqueue(pushQueue, { userIds });
  }
}
