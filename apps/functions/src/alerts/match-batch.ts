import { chunk, uniq } from "es-toolkit";
import pMap from "p-map";
import { matchMarks, matchQueue, type MatchMark } from "../content/match-marks";
import { VALUES_PER_QUERY } from "../platform/collections";
import type { Context } from "../platform/context";
import { stableId } from "../platform/hashes";
import { findFollowedKeys, hasAnyFollower } from "./alert-index";
import { putFanOut, type FanOutWork } from "./fan-outs";
import { readItems, type Item } from "./items";
import { matches } from "./matches";
import { findPassage } from "./passages";
import { keysAmong } from "./phrases";
import { fanOutQueue } from "./queues";
import { PARALLEL_REQUESTS } from "./request-limits";
import { isBreaking } from "./weigh-match";

/** NVD's largest page, so that a batch stays one push. */
const MARKS_PER_TASK = 2000;
const RECHECKS_PER_PAGE = 1000;

/** Turns a batch's marks into a fan-out to the readers that they concern, in one write. */
export async function matchBatch(ctx: Context, { batchId }: { batchId: string }): Promise<void> {
  const { docs } = await matchMarks(ctx)
    .where("batchId", "==", batchId)
    .limit(MARKS_PER_TASK)
    .get();
  if (docs.length === 0) return;
  const work = await findWork(
    ctx,
    docs.map((doc) => doc.data()),
  );

  const id = stableId(...docs.map((doc) => doc.id));
  const batch = ctx.db.batch();
  for (const { ref } of docs) batch.delete(ref);
  if (work.marks.length > 0) putFanOut(ctx, batch, id, work, null);
  await batch.commit();
  if (work.marks.length > 0) await ctx.tasks.enqueue(fanOutQueue, { id });
  if (docs.length === MARKS_PER_TASK) await ctx.tasks.enqueue(matchQueue, { batchId });
}

async function findWork(ctx: Context, marks: MatchMark[]): Promise<FanOutWork> {
  // A first start marks years of CVEs before there is anybody to match them for.
  if (!(await hasAnyFollower(ctx))) return { marks: marks.filter(isBreaking), keys: [] };

  const items = await readItems(ctx, marks);
  const keysOf = ({ itemId }: MatchMark): string[] =>
    items.get(itemId)?.passages.flatMap(({ words }) => keysAmong(words)) ?? [];
  const [followed] = await Promise.all([
    findFollowedKeys(ctx, marks.flatMap(keysOf)),
    pMap(
      chunk(uniq(marks.map((mark) => mark.itemId)), VALUES_PER_QUERY),
      (itemIds) => dropStaleMatches(ctx, itemIds, items),
      { concurrency: PARALLEL_REQUESTS },
    ),
  ]);
  return {
    marks: marks.filter(
      (mark) => isBreaking(mark) || keysOf(mark).some((key) => followed.has(key)),
    ),
    keys: [...followed],
  };
}

/** An item that was withdrawn, rejected or corrected loses the matches that no longer hold. */
async function dropStaleMatches(
  ctx: Context,
  itemIds: string[],
  items: Map<string, Item>,
): Promise<void> {
  const firstPage = matches(ctx).where("itemId", "in", itemIds).limit(RECHECKS_PER_PAGE);
  for (let page = firstPage; ;) {
    const { docs } = await page.get();
    const stale = docs.filter((doc) => {
      const { itemId, phrase } = doc.data();
      return !findPassage(items.get(itemId)?.passages ?? [], phrase);
    });
    const batch = ctx.db.batch();
    for (const { ref } of stale) batch.delete(ref);
    if (stale.length > 0) await batch.commit();
    if (docs.length < RECHECKS_PER_PAGE) return;
    page = firstPage.startAfter(docs.at(-1));
  }
}
