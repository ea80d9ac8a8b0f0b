import type { ItemRef } from "@dawnwatch/shared/models/common";
import { addMs, DAY_MS } from "@dawnwatch/shared/time";
import type { WriteBatch } from "firebase-admin/firestore";
import { collection } from "../platform/collections";
import type { Context } from "../platform/context";

/** Tells phones that an item which they may hold was withdrawn or rejected. */
export const tombstones = collection<ItemRef & { updatedAt: string; purgeAt: Date }>("tombstones");

/** A phone that last synced longer ago than this starts afresh. */
export const TOMBSTONE_LIFE_MS = 30 * DAY_MS;

export function putTombstone(ctx: Context, batch: WriteBatch, { itemType, itemId }: ItemRef): void {
  batch.set(tombstones(ctx).doc(itemId), {
    itemType,
    itemId,
    updatedAt: ctx.contentNow().toISOString(),
    purgeAt: addMs(ctx.realNow(), TOMBSTONE_LIFE_MS),
  });
}

/** For an item that was restored. */
export function removeTombstone(ctx: Context, batch: WriteBatch, { itemId }: ItemRef): void {
  batch.delete(tombstones(ctx).doc(itemId));
}
