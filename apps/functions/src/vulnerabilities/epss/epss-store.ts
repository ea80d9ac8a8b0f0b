import { chunk } from "es-toolkit";
import { collection, readByIds } from "../../platform/collections";
import type { Context } from "../../platform/context";
import { shardKey, type EpssShard, type EpssTable } from "./epss-table";

/** Tells one daily file from another. */
export interface EpssEdition {
  date: string;
  digest: string;
}

/** Nearly every percentile moves daily. Kept in shards, a file costs some 500 writes, not 360,000. */
const shards = collection<EpssShard>("epssShards");
const editions = collection<EpssEdition>("epssEditions");

const SHARDS_PER_COMMIT = 100;

/** The part of the newest file that covers `ids`: one round trip, and at most a read for each. */
export function readEpssTable(ctx: Context, ids: string[]): Promise<EpssTable> {
  return readByIds(shards(ctx), ids.map(shardKey));
}

/** The newest file that is stored in full. */
export async function readEpssEdition(ctx: Context): Promise<EpssEdition | undefined> {
  return (await editions(ctx).doc("newest").get()).data();
}

export async function storeEpssTable(
  ctx: Context,
  table: EpssTable,
  edition: EpssEdition,
): Promise<void> {
  for (const some of chunk([...table], SHARDS_PER_COMMIT)) {
    const batch = ctx.db.batch();
    for (const [key, shard] of some) batch.set(shards(ctx).doc(key), shard);
    await batch.commit();
  }
  await editions(ctx).doc("newest").set(edition);
}
