import { addMs, DAY_MS } from "@dawnwatch/shared/time";
import type { WriteBatch } from "firebase-admin/firestore";
import { collection } from "../platform/collections";
import type { Context } from "../platform/context";
import { guardedWrite } from "../platform/guarded-write";

/** A push that has claimed its notices and a slot under the cap. */
export interface OutboxEntry {
  /** Every try sends this id, by which the receiver drops repeats. */
  id: string;
  noticeIds: string[];
  tries: number;
  /** The devices that have it already. */
  reachedTokens: string[];
  /** Until then it belongs to the run that is sending it. */
  retryAt: string;
}

interface Outbox {
  /** One at a time, so that retries cannot bunch up and pass the cap. */
  entry: OutboxEntry | null;
  /** When the latest pushes went out, oldest first, on the real clock. */
  sentAt: string[];
  /** The last edition that was announced. */
  briefingDate?: string;
  /** Where the last summary of critical CVEs ended, on the content clock. */
  summarisedUntil?: string;
}

/** By user id. */
export const outboxes = collection<Outbox & { purgeAt: Date }>("outboxes");

const IDLE_LIFE_MS = 7 * DAY_MS;

/** Stores what `change` makes of a reader's outbox, with its other writes, one writer at a time. */
export async function changeOutbox(
  ctx: Context,
  userId: string,
  change: (outbox: Outbox, batch: WriteBatch) => Outbox | undefined | Promise<Outbox | undefined>,
): Promise<Outbox | undefined> {
  return guardedWrite(outboxes(ctx).doc(userId), async (current, batch) => {
    const next = await change(current ?? { entry: null, sentAt: [] }, batch);
    return next && { ...next, purgeAt: addMs(ctx.realNow(), IDLE_LIFE_MS) };
  });
}
