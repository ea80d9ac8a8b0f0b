import type { BriefingRow } from "@dawnwatch/shared/models/briefing";
import type { ItemRef } from "@dawnwatch/shared/models/common";
import { addMs, DAY_MS } from "@dawnwatch/shared/time";
import type { WriteBatch } from "firebase-admin/firestore";
import { collection } from "../platform/collections";
import type { Context } from "../platform/context";

/** One reason to push an item. */
export interface Cause extends ItemRef {
  /** Null for the critical CVEs toggle: the item has just become known to be exploited. */
  alertId: string | null;
}

/** All the news that waits becomes one push; a daily notice is a push of its own. */
type NoticeContent =
  | { kind: "news"; causes: Cause[] }
  | { kind: "briefing"; edition: BriefingRow }
  | { kind: "criticalSummary"; cveIds: string[] };

/** "To be pushed": written with its matches, and deleted once sent. Times are on the real clock. */
export type Notice = NoticeContent & {
  id: string;
  userId: string;
  createdAt: string;
  /** Later than `createdAt` once the hourly cap has held it back. */
  dueAt: string;
  purgeAt: Date;
};

export const notices = collection<Notice>("notices");

/** What could not be sent for this long is no longer worth a push. */
export const NOTICE_LIFE_MS = DAY_MS;

export function putNotice(
  ctx: Context,
  batch: WriteBatch,
  userId: string,
  content: NoticeContent,
): void {
  const ref = notices(ctx).doc();
  const now = ctx.realNow().toISOString();
  const purgeAt = addMs(now, NOTICE_LIFE_MS);
  batch.create(ref, { ...content, id: ref.id, userId, createdAt: now, dueAt: now, purgeAt });
}
