import { addMs, DAY_MS } from "@dawnwatch/shared/time";
import type { WriteBatch } from "firebase-admin/firestore";
import { loadDocument } from "../alerts/batched-reads";
import { collection } from "../platform/collections";
import type { Context } from "../platform/context";
import { guardedWrite } from "../platform/guarded-write";

/** A push that has claimed its notices and a slot under the hourly cap. */
export interface OutboxEntry {
  /** Sent with every attempt, so that the receiver can discard duplicates. */
  id: string;
  noticeIds: string[];
  attemptCount: number;
  /** Device tokens that later attempts skip. */
  deliveredTokens: string[];
  /** The end of the current attempt's lease, on the real clock. */
  retryAt: string;
}

interface Outbox {
  /** At most one, so that simultaneous retries cannot exceed the cap. */
  entry: OutboxEntry | null;
  /** The send times of the latest pushes, oldest first, on the real clock. */
  sentAt: string[];
  /** The date of the last edition for which a notice was written. */
  briefingDate?: string;
  /** The end of the last critical CVE summary's window, on the content clock. */
  summarisedUntil?: string;
}

/** By user id. */
export const outboxes = collection<Outbox & { purgeAt: Date }>("outboxes");

const OUTBOX_TTL_MS = 7 * DAY_MS;

/** Replaces the user's outbox with the result of `change`. A result of undefined writes nothing. */
export async function changeOutbox(
  ctx: Context,
  userId: string,
  change: (outbox: Outbox, batch: WriteBatch) => Outbox | undefined | Promise<Outbox | undefined>,
): Promise<Outbox | undefined> {
  const ref = outboxes(ctx).doc(userId);
  return guardedWrite(
    ref,
    async (current, batch) => {
      const next = await change(current ?? { entry: null, sentAt: [] }, batch);
      return next && { ...next, purgeAt: addMs(ctx.realNow(), OUTBOX_TTL_MS) };
    },
    () => loadDocument(ref),
  );
}
