import { randomUUID } from "node:crypto";
import { addMs } from "@dawnwatch/shared/time";
import { minBy } from "es-toolkit";
import { matches } from "../alerts/matches";
import { notices, type Notice } from "../alerts/notices";
import { readAll, readByIds } from "../platform/collections";
import type { Context } from "../platform/context";
import { putAnnouncement } from "./announcements";
import { changeOutbox, type OutboxEntry } from "./outboxes";
import { cappedUntil, withPushSent } from "./push-cap";
import type { Told } from "./untold-news";

export interface Claim {
  userId: string;
  entry: OutboxEntry;
  notices: Notice[];
}

/** Under a minute, so that the next sweep tries again. */
const RETRY_AFTER_MS = 45_000;

const nextTry = (ctx: Context): string => addMs(ctx.realNow(), RETRY_AFTER_MS).toISOString();

/** In one write, takes the reader's notices and a slot under the cap, or an entry due a retry. */
export async function claimEntry(ctx: Context, userId: string): Promise<Claim | null> {
  let waiting: Notice[] = [];
  const stored = await changeOutbox(ctx, userId, async (outbox, batch) => {
    const { entry, sentAt } = outbox;
    if (entry && new Date(entry.retryAt) > ctx.realNow()) return undefined;
    waiting = await readAll(notices(ctx).where("userId", "==", userId));
    const retryAt = nextTry(ctx);
    if (entry) return { ...outbox, entry: { ...entry, tries: entry.tries + 1, retryAt } };

    const noticeIds = nextPush(waiting).map((notice) => notice.id);
    if (noticeIds.length === 0) return undefined;
    const dueAt = cappedUntil(sentAt, ctx.realNow())?.toISOString();
    if (!dueAt)
      return {
        ...outbox,
        entry: { id: randomUUID(), noticeIds, tries: 1, reachedTokens: [], retryAt },
      };
    for (const notice of waiting) {
      if (notice.dueAt !== dueAt) batch.update(notices(ctx).doc(notice.id), { dueAt });
    }
    return outbox;
  });
  const entry = stored?.entry;
  if (!entry) return null;
  return { userId, entry, notices: waiting.filter(({ id }) => entry.noticeIds.includes(id)) };
}

function nextPush(waiting: Notice[]): Notice[] {
  const oldest = minBy(waiting, (notice) => Date.parse(notice.createdAt));
  return oldest && oldest.kind !== "news"
    ? [oldest]
    : waiting.filter(({ kind }) => kind === "news");
}

/** Leaves the entry and its notices for the sweep to find. */
export async function postponeEntry(
  ctx: Context,
  { userId, entry }: Claim,
  reachedTokens: string[],
): Promise<void> {
  await changeOutbox(ctx, userId, (outbox) =>
    outbox.entry?.id === entry.id
      ? { ...outbox, entry: { ...entry, reachedTokens, retryAt: nextTry(ctx) } }
      : undefined,
  );
}

/** Frees the outbox. `told` is null if nothing was left to say, or no device to say it to. */
export async function closeEntry(
  ctx: Context,
  { userId, entry }: Claim,
  told: Told | null,
): Promise<void> {
  await changeOutbox(ctx, userId, async (outbox, batch) => {
    if (outbox.entry?.id !== entry.id) return undefined;
    for (const id of entry.noticeIds) batch.delete(notices(ctx).doc(id));
    for (const id of told?.announcementIds ?? []) putAnnouncement(ctx, batch, userId, id);
    const stillStored = await readByIds(matches(ctx), told?.matchIds ?? []);
    for (const id of stillStored.keys()) batch.update(matches(ctx).doc(id), { notified: true });
    // An earlier try may have arrived without our knowing, so it takes its slot too.
    const takesSlot = told !== null || outbox.entry.tries > 1;
    const sentAt = takesSlot ? withPushSent(outbox.sentAt, ctx.realNow()) : outbox.sentAt;
    return { ...outbox, entry: null, sentAt };
  });
}
