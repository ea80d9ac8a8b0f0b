import { chunk, difference, noop } from "es-toolkit";
import { FieldValue, type WriteBatch } from "firebase-admin/firestore";
import pMap from "p-map";
import { collection, readByIds } from "../platform/collections";
import type { Context } from "../platform/context";
import { stableId } from "../platform/hashes";
import { DOCUMENTS_PER_REQUEST, PARALLEL_REQUESTS } from "./request-limits";

/** One document for each key that a user follows, keyed by the key's hash. */
const followedKeys = collection<{ followerCount: number }>("followedKeys");

export async function hasAnyFollower(ctx: Context): Promise<boolean> {
  return !(await followedKeys(ctx).limit(1).get()).empty;
}

/** Those of `keys` that a user follows. Costs one lookup per distinct key, whatever the index size. */
export async function findFollowedKeys(ctx: Context, keys: string[]): Promise<Set<string>> {
  const findInChunk = async (keyChunk: string[]): Promise<string[]> => {
    const stored = await readByIds(
      followedKeys(ctx),
      keyChunk.map((key) => stableId(key)),
    );
    return keyChunk.filter((key) => stored.has(stableId(key)));
  };
  const keyChunks = chunk([...new Set(keys)], DOCUMENTS_PER_REQUEST);
  return new Set((await pMap(keyChunks, findInChunk, { concurrency: PARALLEL_REQUESTS })).flat());
}

/** Updates the follower counts for one user whose keys change from `before` to `after`. */
export function recountKeys(
  ctx: Context,
  batch: WriteBatch,
  before: string[],
  after: string[],
): void {
  const incrementCount = (key: string, delta: number): unknown =>
    batch.set(
      followedKeys(ctx).doc(stableId(key)),
      { followerCount: FieldValue.increment(delta) },
      { merge: true },
    );
  for (const key of difference(after, before)) incrementCount(key, 1);
  for (const key of difference(before, after)) incrementCount(key, -1);
}

export async function dropUnfollowedKeys(ctx: Context): Promise<void> {
  const { docs } = await followedKeys(ctx).where("followerCount", "==", 0).get();
  // A failed precondition means that a user has just followed the key again.
  await Promise.all(
    docs.map(({ ref, updateTime }) => ref.delete({ lastUpdateTime: updateTime }).catch(noop)),
  );
}
