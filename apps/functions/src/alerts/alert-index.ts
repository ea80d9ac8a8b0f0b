import { chunk, difference, noop } from "es-toolkit";
import { FieldPath, FieldValue, type WriteBatch } from "firebase-admin/firestore";
import pMap from "p-map";
import { collection } from "../platform/collections";
import type { Context } from "../platform/context";
import { stableId } from "../platform/hashes";

/** One document for each key that somebody follows, named by the key's hash. */
const followedKeys = collection<{ followerCount: number }>("followedKeys");

/** Firestore's limit for `in` and `array-contains-any`. */
export const VALUES_PER_QUERY = 30;
export const PARALLEL_REQUESTS = 16;

export async function hasAnyFollower(ctx: Context): Promise<boolean> {
  return !(await followedKeys(ctx).limit(1).get()).empty;
}

/** Those of `keys` that somebody follows. The others cost one read in thirty. */
export async function findFollowedKeys(ctx: Context, keys: string[]): Promise<Set<string>> {
  const keysById = new Map([...new Set(keys)].map((key) => [stableId(key), key]));
  const found = await pMap(
    chunk([...keysById.keys()], VALUES_PER_QUERY),
    (ids) => followedKeys(ctx).where(FieldPath.documentId(), "in", ids).get(),
    { concurrency: PARALLEL_REQUESTS },
  );
  return new Set(found.flatMap(({ docs }) => docs.flatMap(({ id }) => keysById.get(id) ?? [])));
}

/** Records that one reader's keys have changed. */
export function recountKeys(
  ctx: Context,
  batch: WriteBatch,
  before: string[],
  after: string[],
): void {
  const count = (key: string, change: number): unknown =>
    batch.set(
      followedKeys(ctx).doc(stableId(key)),
      { followerCount: FieldValue.increment(change) },
      { merge: true },
    );
  for (const key of difference(after, before)) count(key, 1);
  for (const key of difference(before, after)) count(key, -1);
}

export async function dropUnfollowedKeys(ctx: Context): Promise<void> {
  const { docs } = await followedKeys(ctx).where("followerCount", "==", 0).get();
  // A refused delete means that somebody has just followed the key again.
  await Promise.all(
    docs.map(({ ref, updateTime }) => ref.delete({ lastUpdateTime: updateTime }).catch(noop)),
  );
}
