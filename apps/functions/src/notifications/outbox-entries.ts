import { randomUUID } from "node:crypto";
import { addMs } from "@dawnwatch/shared/time";
import { minBy, union } from "es-toolkit";
import { createUserDocumentsLoader, loadByIds } from "../alerts/batched-reads";
import { matches } from "../alerts/matches";
import { notices, type Notice } from "../alerts/notices";
import type { Context } from "../platform/context";
import { putAnnouncement } from "./announcements";
import { changeOutbox, type OutboxEntry } from "./outboxes";
import { cappedUntil, withPushSent } from "./push-cap";
import { getDeduplicationIds, type PushEvent } from "./push-events";

export interface Claim {
  userId: string;
  entry: OutboxEntry;
  notices: Notice[];
  /** The entry is closed after this attempt even if a device fails. */
  isLastAttempt: boolean;
}

/** Shorter than the sweep's interval of one minute. */
const RETRY_DELAY_MS = 45_000;
/** Applies once one device has the push. Until then, attempts continue until the notices expire. */
const MAX_ATTEMPTS = 3;

const loadNotices = createUserDocumentsLoader(notices);

/**
 * In one write, leases the user's open entry for a retry, or opens an entry for the next notices.
 * If the hourly cap is reached, it defers the notices instead and returns null.
 */
export async function claimEntry(ctx: Context, userId: string): Promise<Claim | null> {
  let pending: Notice[] = [];
  const stored = await changeOutbox(ctx, userId, async (outbox, batch) => {
    pending = await loadNotices(ctx, userId);
    if (outbox.entry) {
      const entry = renewEntry(ctx, outbox.entry, pending);
      return entry && { ...outbox, entry };
    }
    if (pending.length === 0) return undefined;
    const dueAt = cappedUntil(outbox.sentAt, ctx.realNow())?.toISOString();
    if (!dueAt) return { ...outbox, entry: createEntry(ctx, selectNextNotices(pending)) };
    for (const notice of pending) {
      if (notice.dueAt !== dueAt) batch.update(notices(ctx).doc(notice.id), { dueAt });
    }
    return outbox;
  });
  const entry = stored?.entry;
  if (!entry) return null;
  const hasNoAttemptsLeft = entry.deliveredTokens.length > 0 && entry.attemptCount >= MAX_ATTEMPTS;
  return {
    userId,
    entry,
    notices: pending.filter(({ id }) => entry.noticeIds.includes(id)),
    isLastAttempt: hasNoAttemptsLeft || isBlockingWorkingDevices(entry, pending),
  };
}

function createEntry(ctx: Context, claimed: Notice[]): OutboxEntry {
  return {
    id: randomUUID(),
    noticeIds: claimed.map(({ id }) => id),
    attemptCount: 1,
    deliveredTokens: [],
    retryAt: getRetryTime(ctx),
  };
}

/** Undefined while the entry's next attempt is not due. */
function renewEntry(ctx: Context, entry: OutboxEntry, pending: Notice[]): OutboxEntry | undefined {
  const isDue =
    new Date(entry.retryAt) <= ctx.realNow() || isBlockingWorkingDevices(entry, pending);
  if (!isDue) return undefined;
  return { ...entry, attemptCount: entry.attemptCount + 1, retryAt: getRetryTime(ctx) };
}

/** Whether a newer notice waits behind an entry that stays open only for a failing device. */
function isBlockingWorkingDevices(entry: OutboxEntry, pending: Notice[]): boolean {
  return (
    entry.deliveredTokens.length > 0 && pending.some(({ id }) => !entry.noticeIds.includes(id))
  );
}

function getRetryTime(ctx: Context): string {
  return addMs(ctx.realNow(), RETRY_DELAY_MS).toISOString();
}

/** The oldest notice, with all the others of kind "news" if that is its kind. */
function selectNextNotices(pending: Notice[]): Notice[] {
  const oldest = minBy(pending, (notice) => Date.parse(notice.createdAt));
  return oldest && oldest.kind !== "news"
    ? [oldest]
    : pending.filter(({ kind }) => kind === "news");
}

/** Keeps the entry and its notices for the sweep to retry. */
export async function postponeEntry(
  ctx: Context,
  claim: Claim,
  deliveredTokens: string[],
): Promise<void> {
  await changeOutbox(ctx, claim.userId, ({ entry, ...outbox }) => {
    if (entry?.id !== claim.entry.id) return undefined;
    const allTokens = union(entry.deliveredTokens, deliveredTokens);
    return {
      ...outbox,
      entry: { ...entry, deliveredTokens: allTokens, retryAt: getRetryTime(ctx) },
    };
  });
}

/** Deletes the entry and its notices. `deliveredEvents` is null if no device received a push. */
export async function closeEntry(
  ctx: Context,
  { userId, entry }: Claim,
  deliveredEvents: PushEvent[] | null,
): Promise<void> {
  const { matchIds, announcementIds } = getDeduplicationIds(deliveredEvents ?? []);
  await changeOutbox(ctx, userId, async (outbox, batch) => {
    if (outbox.entry?.id !== entry.id) return undefined;
    for (const id of entry.noticeIds) batch.delete(notices(ctx).doc(id));
    for (const id of announcementIds) putAnnouncement(ctx, batch, userId, id);
    const existingMatches = await loadByIds(matches(ctx), matchIds);
    for (const id of existingMatches.keys()) batch.update(matches(ctx).doc(id), { notified: true });
    // An earlier attempt may have been delivered before a crash, so it counts towards the cap.
    const countsTowardsCap = deliveredEvents !== null || outbox.entry.attemptCount > 1;
    const sentAt = countsTowardsCap ? withPushSent(outbox.sentAt, ctx.realNow()) : outbox.sentAt;
    return { ...outbox, entry: null, sentAt };
  });
}
