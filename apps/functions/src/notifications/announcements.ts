import { addMs, DAY_MS } from "@dawnwatch/shared/time";
import type { WriteBatch } from "firebase-admin/firestore";
import { collection } from "../platform/collections";
import type { Context } from "../platform/context";

/** What a reader has been told once and is not told again: an alert's story, or an exploitation. */
export const announcements = collection<{ userId: string; purgeAt: Date }>("announcements");

const ANNOUNCEMENT_LIFE_MS = 30 * DAY_MS;

export function putAnnouncement(ctx: Context, batch: WriteBatch, userId: string, id: string): void {
  const purgeAt = addMs(ctx.realNow(), ANNOUNCEMENT_LIFE_MS);
  batch.set(announcements(ctx).doc(id), { userId, purgeAt });
}
