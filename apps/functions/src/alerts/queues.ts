import type { Queue } from "../platform/services";

/** One page of a batch's readers is to be given its matches. */
export const fanOutQueue: Queue<{ id: string }> = "fanOutMatches";

/** These readers have notices waiting. */
export const pushQueue: Queue<{ userIds: string[] }> = "sendPushes";

export const READERS_PER_TASK = 100;
