import type { Queue } from "../platform/services";

/** Stores one batch's matches for one page of users. `id` names a document in `fanOuts`. */
export const fanOutQueue: Queue<{ id: string }> = "fanOutMatches";

/** Sends the pending notices of `userIds`. */
export const pushQueue: Queue<{ userIds: string[] }> = "sendPushes";

export const USERS_PER_TASK = 100;

/** Bounds a task's memory when each user has hundreds of matches, as on Patch Tuesday. */
export const USER_CONCURRENCY = 30;
