import { isEqual, keyBy } from "es-toolkit";
import type { Context } from "../../platform/context";
import type { Counts } from "../../platform/jobs";
import { formatError } from "../provider-rows";
import { nvdLookUpQueue } from "../queues";
import { cves } from "../stored-cve";
import { updateCves } from "../update-cves";
import type { Catalog, CatalogFile } from "./catalog";

/** More at once is no day's news, but the rest of a list that first came incomplete. */
const MOST_ADDITIONS = 200;
/** CISA withdraws about two entries a year. */
const MOST_REMOVALS = 20;

/** Brings the stored flags in line with the file. One that looks cut short adds, but clears nothing. */
export async function applyCatalog(
  ctx: Context,
  { name, flag }: Catalog,
  { changes, unreadable, statedCount }: CatalogFile,
  { firstLoad }: { firstLoad: boolean },
): Promise<Counts> {
  if (changes.length === 0 || unreadable.length > changes.length)
    throw formatError(unreadable[0]?.cause ?? "no entries");
  const field = `facts.${name}`;
  const { docs } = await cves(ctx).where(flag, "==", true).select(field).get();
  const stored = new Map<string, unknown>(docs.map((doc) => [doc.id, doc.get(field)]));

  const entries = Object.values(keyBy(changes, ({ id }) => id));
  const differing = entries.filter(({ id, facts }) => !isEqual(facts[name], stored.get(id)));
  const listed = new Set([...changes, ...unreadable].map(({ id }) => id));
  const missing = [...stored.keys()].filter((id) => !listed.has(id));
  const rows = changes.length + unreadable.length;
  const isCutShort = rows < (statedCount ?? 0) || missing.length > Math.min(MOST_REMOVALS, rows);
  const removals = isCutShort ? [] : missing.map((id) => ({ id, facts: { [name]: null } }));

  const backlog =
    firstLoad || differing.filter(({ id }) => !stored.has(id)).length > MOST_ADDITIONS;
  const { added, updated } = await updateCves(ctx, [...differing, ...removals], { backlog });
  if (added > 0) await ctx.tasks.enqueue(nvdLookUpQueue, { cursor: null });
  if (isCutShort) {
    const expected = Math.max(statedCount ?? 0, rows + missing.length);
    throw new Error(`The catalog has only ${rows} of ${expected} entries, so no flag was cleared`);
  }
  return { added, updated, skipped: unreadable.length };
}
