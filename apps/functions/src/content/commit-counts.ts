import { randomInt } from "node:crypto";
import type { ItemType } from "@dawnwatch/shared/vocabulary";
import { AggregateField, FieldValue, type WriteBatch } from "firebase-admin/firestore";
import { collection } from "../platform/collections";
import type { Context } from "../platform/context";

/** So that writers at work together seldom wait for the same document. */
const SHARDS = 16;

const commitCounts = collection<Partial<Record<ItemType, number>>>("commitCounts");
const counted: Record<ItemType, WeakSet<WriteBatch>> = {
  article: new WeakSet(),
  cve: new WeakSet(),
};

/** Costs one write a batch, however many of its items call this. */
export function countCommit(ctx: Context, batch: WriteBatch, itemType: ItemType): void {
  if (counted[itemType].has(batch)) return;
  counted[itemType].add(batch);
  const shard = commitCounts(ctx).doc(String(randomInt(SHARDS)));
  batch.set(shard, { [itemType]: FieldValue.increment(1) }, { merge: true });
}

/** Rises at the moment a change to a listed item lands, which `updatedAt` only precedes. */
export async function readCommitCount(ctx: Context, itemType: ItemType): Promise<number> {
  const sum = commitCounts(ctx).aggregate({ commits: AggregateField.sum(itemType) });
  return (await sum.get()).data().commits;
}
