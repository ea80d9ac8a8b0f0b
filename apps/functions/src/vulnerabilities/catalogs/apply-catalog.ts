import { isEqual, keyBy } from "es-toolkit";
import type { Context } from "../../platform/context";
import type { Counts } from "../../platform/jobs";
import { createFormatError, logInvalidRows } from "../provider-rows";
import { nvdLookUpQueue } from "../queues";
import { cves } from "../stored-cve";
import { updateCves } from "../update-cves";
import type { Catalog, CatalogFile } from "./catalog";

/** More additions than this are the remainder of an incomplete first load, and push nothing. */
const MAX_NOTIFIED_ADDITIONS = 200;
/** More removals than this indicate a truncated file: CISA withdraws about two entries a year. */
const MAX_REMOVALS = 20;

/** Updates the stored flags from the file. A truncated file adds entries, but clears no flag. */
export async function applyCatalog(
  ctx: Context,
  { name, flag }: Catalog,
  { changes, invalidRows, statedCount = 0 }: CatalogFile,
  { firstLoad }: { firstLoad: boolean },
): Promise<Counts> {
  if (changes.length === 0 || invalidRows.length > changes.length)
    throw createFormatError(invalidRows[0]?.cause ?? "no entries");
  logInvalidRows(name, invalidRows);
  const field = `facts.${name}`;
  const { docs } = await cves(ctx).where(flag, "==", true).select(field).get();
  const stored = new Map<string, unknown>(docs.map((doc) => [doc.id, doc.get(field)]));

  const entries = Object.values(keyBy(changes, ({ id }) => id));
  const changed = entries.filter(({ id, facts }) => !isEqual(facts[name], stored.get(id)));
  const listedIds = new Set([...changes, ...invalidRows].map(({ id }) => id));
  const missingIds = [...stored.keys()].filter((id) => !listedIds.has(id));
  const rowCount = changes.length + invalidRows.length;
  const isTruncated =
    rowCount < statedCount || missingIds.length > Math.min(MAX_REMOVALS, rowCount);
  const removals = isTruncated ? [] : missingIds.map((id) => ({ id, facts: { [name]: null } }));

  const additionCount = changed.filter(({ id }) => !stored.has(id)).length;
  const backlog = firstLoad || additionCount > MAX_NOTIFIED_ADDITIONS;
  const { added, updated } = await updateCves(ctx, [...changed, ...removals], { backlog });
  if (added > 0) await ctx.tasks.enqueue(nvdLookUpQueue, { cursor: null });
  if (isTruncated) {
    const expectedCount = Math.max(statedCount, rowCount + missingIds.length);
    throw new Error(
      `The catalog has only ${rowCount} of ${expectedCount} entries, so no flag was cleared`,
    );
  }
  return { added, updated, skipped: invalidRows.length };
}
