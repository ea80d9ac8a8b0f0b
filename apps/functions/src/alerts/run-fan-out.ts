import type { User } from "@dawnwatch/shared/models/account";
import { ENTITLEMENTS, PLANS } from "@dawnwatch/shared/plans";
import { chunk } from "es-toolkit";
import { FieldPath, type Query } from "firebase-admin/firestore";
import pMap from "p-map";
import { users } from "../platform/callers";
import { readByIds, VALUES_PER_QUERY } from "../platform/collections";
import type { Context } from "../platform/context";
import { stableId } from "../platform/hashes";
import { collectMatches, createBatchMatcher } from "./collect-matches";
import { fanOuts, putFanOut, type FanOut } from "./fan-outs";
import { followers } from "./followers";
import { readItems } from "./items";
import { notifyUsers } from "./notify-users";
import { fanOutQueue, USERS_PER_TASK } from "./queues";
import { PARALLEL_REQUESTS } from "./request-limits";
import { isBreaking } from "./weigh-match";

const PLANS_WITH_PUSH = PLANS.filter((plan) => ENTITLEMENTS[plan].realtimePush);

interface UserPage {
  users: User[];
  /** The last user id that this page covers, if another page must follow. */
  nextCursor: string | undefined;
}

/** Stores the matches of one page of users. It queues the next page first, so pages overlap. */
export async function runFanOut(ctx: Context, { id }: { id: string }): Promise<void> {
  const ref = fanOuts(ctx).doc(id);
  const fanOut = (await ref.get()).data();
  if (!fanOut) return;

  const [page, items] = await Promise.all([
    readUserPage(ctx, fanOut),
    readItems(ctx, fanOut.marks),
  ]);
  if (page.nextCursor) {
    const nextId = stableId(id, page.nextCursor);
    const batch = ctx.db.batch().set(ref, { ...fanOut, until: page.nextCursor });
    putFanOut(ctx, batch, nextId, fanOut, page.nextCursor);
    await batch.commit();
    await ctx.tasks.enqueue(fanOutQueue, { id: nextId });
  }

  const matcher = createBatchMatcher(fanOut.marks, items);
  await notifyUsers(ctx, page.users, (user) => collectMatches(ctx, user, matcher));
  await ref.delete();
}

async function readUserPage(
  ctx: Context,
  { marks, keys, after, until }: FanOut,
): Promise<UserPage> {
  const queries: Query<unknown>[] = chunk(keys, VALUES_PER_QUERY).map((keyChunk) =>
    followers(ctx).where("keys", "array-contains-any", keyChunk),
  );
  if (ctx.pushSender && marks.some(isBreaking))
    queries.push(
      users(ctx).where("criticalCvePush", "==", true).where("plan", "in", PLANS_WITH_PUSH),
    );

  const readIds = async (query: Query<unknown>): Promise<string[]> => {
    const sorted = query.select().orderBy(FieldPath.documentId());
    const remaining = after ? sorted.startAfter(after) : sorted;
    const { docs } = await (until ? remaining.endAt(until) : remaining.limit(USERS_PER_TASK)).get();
    return docs.map((doc) => doc.id);
  };
  const idLists = await pMap(queries, readIds, { concurrency: PARALLEL_REQUESTS });
  // The union is complete only up to the lowest id at which a query reached its limit.
  const [nextCursor] = until ? [] : idLists.flatMap((ids) => ids[USERS_PER_TASK - 1] ?? []).sort();
  const userIds = idLists.flat().filter((userId) => !nextCursor || userId <= nextCursor);
  return { users: [...(await readByIds(users(ctx), userIds)).values()], nextCursor };
}
