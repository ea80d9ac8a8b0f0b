import { randomUUID } from "node:crypto";
import { chunk, countBy, groupBy, isEqual } from "es-toolkit";
import type { DocumentSnapshot, WriteBatch } from "firebase-admin/firestore";
import pMap from "p-map";
import { markForMatching, matchQueue } from "../content/match-marks";
import type { Context } from "../platform/context";
import { retryLostRaces } from "../platform/lost-races";
import { readSettings } from "../platform/settings";
import { deriveCve } from "./derive-cve";
import { readEpssEdition, readEpssTable } from "./epss/epss-store";
import { newestScore, type EpssTable } from "./epss/epss-table";
import { applyChange, NO_FACTS, type CveChange } from "./facts";
import { reviseCve } from "./revise-cve";
import { cves, type StoredCve } from "./stored-cve";
import { writeCve } from "./write-cve";

/** A commit may hold 10 MiB, and a search entry's hundreds of index entries count towards that. */
const CVES_PER_COMMIT = 40;
const COMMITS_AT_ONCE = 4;

type Outcome = "added" | "updated" | "unchanged";
type UpdateCounts = Record<Outcome, number>;

interface Update {
  changesById: Record<string, CveChange[]>;
  backlog: boolean;
  batchId: string;
  epssTable: EpssTable;
  epssThreshold: number;
}

/** The one way that CVEs are written. Any number of these may run at once, on the same CVEs. */
export async function updateCves(
  ctx: Context,
  changes: CveChange[],
  { backlog }: { backlog: boolean },
): Promise<UpdateCounts> {
  const none = { added: 0, updated: 0, unchanged: 0 };
  if (changes.length === 0) return none;
  const changesById = groupBy(changes, ({ id }) => id);
  const ids = Object.keys(changesById);
  const scoring = await readScoring(ctx);
  const epssTable = await readEpssTable(ctx, ids);
  const update = { ...scoring, changesById, backlog, epssTable, batchId: randomUUID() };

  const commits = await pMap(chunk(ids, CVES_PER_COMMIT), (some) => commit(ctx, some, update), {
    concurrency: COMMITS_AT_ONCE,
  });
  const results = commits.flat();
  // A new EPSS file or threshold may have gone over the store just before these commits landed.
  if (!isEqual(scoring, await readScoring(ctx))) await rescoreCves(ctx, ids);
  if (results.some(({ marked }) => marked))
    await ctx.tasks.enqueue(matchQueue, { batchId: update.batchId });
  return { ...none, ...countBy(results, ({ outcome }) => outcome) };
}

/** Brings stored CVEs in line with the newest EPSS file and threshold. */
export function rescoreCves(ctx: Context, ids: string[]): Promise<UpdateCounts> {
  const changes = ids.map((id) => ({ id, facts: {} }));
  return updateCves(ctx, changes, { backlog: true });
}

async function readScoring(ctx: Context): Promise<{ epssThreshold: number; epssDigest?: string }> {
  const [{ epssThreshold }, edition] = await Promise.all([readSettings(ctx), readEpssEdition(ctx)]);
  return { epssThreshold, epssDigest: edition?.digest };
}

interface Result {
  outcome: Outcome;
  marked?: boolean;
}

function commit(ctx: Context, ids: string[], update: Update): Promise<Result[]> {
  return retryLostRaces(async () => {
    const reads = await ctx.db.getAll(...ids.map((id) => cves(ctx).doc(id)));
    const batch = ctx.db.batch();
    const results = reads.map((read) =>
      stage(ctx, batch, read as DocumentSnapshot<StoredCve>, update),
    );
    if (results.some(({ outcome }) => outcome !== "unchanged")) await batch.commit();
    return results;
  });
}

function stage(
  ctx: Context,
  batch: WriteBatch,
  read: DocumentSnapshot<StoredCve>,
  { changesById, backlog, batchId, epssTable, epssThreshold }: Update,
): Result {
  const { id } = read;
  const before = read.data();
  const facts = (changesById[id] ?? []).reduce(applyChange, before?.facts ?? NO_FACTS);
  const derived = deriveCve(id, facts, newestScore(epssTable, id, before), epssThreshold);
  const revision = reviseCve(before, derived, { now: ctx.contentNow(), backlog });
  if (!revision) return { outcome: "unchanged" };

  writeCve(ctx, batch, read, revision.cve);
  if (revision.mark)
    markForMatching(ctx, batch, { itemType: "cve", itemId: id, batchId, ...revision.mark });
  return { outcome: before ? "updated" : "added", marked: !!revision.mark };
}
