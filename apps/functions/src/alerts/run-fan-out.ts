import type { User } from "@dawnwatch/shared/models/account";
import { ENTITLEMENTS, PLANS } from "@dawnwatch/shared/plans";
import { chunk } from "es-toolkit";
import { FieldPath, type Query } from "firebase-admin/firestore";
import pMap from "p-map";
import { users } from "../platform/callers";
import { readByIds } from "../platform/collections";
import type { Context } from "../platform/context";
import { stableId } from "../platform/hashes";
import { PARALLEL_REQUESTS, VALUES_PER_QUERY } from "./alert-index";
import { collectMatches } from "./collect-matches";
import { fanOuts, putFanOut, type FanOut } from "./fan-outs";
import { followers } from "./followers";
import { readItems } from "./items";
import { fanOutQueue, pushQueue, READERS_PER_TASK } from "./queues";
import { isBreaking } from "./weigh-match";

/** Gives one page of readers their matches. It starts the next page first, so pages overlap. */
export async function runFanOut(ctx: Context, { id }: { id: string }): Promise<void> {
  const ref = fanOuts(ctx).doc(id);
  const fanOut = (await ref.get()).data();
  if (!fanOut) return;

  const [{ readers, cutAt }, items] = await Promise.all([
    readAudience(ctx, fanOut),
    readItems(ctx, fanOut.marks),
  ]);
  if (cutAt) {
    const nextId = stableId(id, cutAt);
    const batch = ctx.db.batch().set(ref, { ...fanOut, until: cutAt });
    putFanOut(ctx, batch, nextId, fanOut, cutAt);
    await batch.commit();
    await ctx.tasks.enqueue(fanOutQueue, { id: nextId });
  }

  const sightings = fanOut.marks.flatMap((mark) => {
    const item = items.get(mark.itemId);
    return item ? { item, mark } : [];
  });
  const toPush = await pMap(
    readers,
    async (reader) => ((await collectMatches(ctx, reader, sightings)) ? [reader.id] : []),
    { concurrency: PARALLEL_REQUESTS, stopOnError: false },
  );
  const userIds = toPush.flat();
  if (userIds.length > 0) await ctx.tasks.enqueue(pushQueue, { userIds });
  await ref.delete();
}

const PLANS_WITH_PUSH = PLANS.filter((plan) => ENTITLEMENTS[plan].realtimePush);

/** The fan-out's readers. If more lie beyond a page, `cutAt` is the last id that it covers. */
async function readAudience(
  ctx: Context,
  { marks, keys, after, until }: FanOut,
): Promise<{ readers: User[]; cutAt: string | undefined }> {
  const audiences: Query<unknown>[] = chunk(keys, VALUES_PER_QUERY).map((some) =>
    followers(ctx).where("keys", "array-contains-any", some),
  );
  if (ctx.pushSender && marks.some(isBreaking))
    audiences.push(
      users(ctx).where("criticalCvePush", "==", true).where("plan", "in", PLANS_WITH_PUSH),
    );

  const readIds = async (audience: Query<unknown>): Promise<string[]> => {
    const sorted = audience.select().orderBy(FieldPath.documentId());
    const rest = after ? sorted.startAfter(after) : sorted;
    const { docs } = await (until ? rest.endAt(until) : rest.limit(READERS_PER_TASK)).get();
    return docs.map((doc) => doc.id);
  };
  const pages = await pMap(audiences, readIds, { concurrency: PARALLEL_REQUESTS });
  // Every query has been read in full only as far as the first of them that filled its page.
  const [cutAt] = until ? [] : pages.flatMap((ids) => ids[READERS_PER_TASK - 1] ?? []).sort();
  const ids = pages.flat().filter((id) => !cutAt || id <= cutAt);
  return { readers: [...(await readByIds(users(ctx), ids)).values()], cutAt };
}
