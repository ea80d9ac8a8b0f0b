import { FieldPath } from "firebase-admin/firestore";
import { readAll } from "../../platform/collections";
import type { Context } from "../../platform/context";
import { readSettings } from "../../platform/settings";
import { selectFields } from "../../platform/select-fields";
import { cves } from "../stored-cve";
import { rescoreCves } from "../update-cves";
import type { EpssFile } from "./epss-file";
import { isLikelyExploited, readAlike } from "./epss-rules";
import { storeEpssTable } from "./epss-store";
import { newestScore } from "./epss-table";

const CVES_PER_READ = 5000;

/**
 * Stores the file and rewrites the CVEs whose displayed score or tag it changes; gives their number.
 * It compares with the CVEs themselves, so a run after a killed one has only the rest to write.
 */
export async function applyEpssFile(ctx: Context, { table, edition }: EpssFile): Promise<number> {
  await storeEpssTable(ctx, table, edition);
  const { epssThreshold } = await readSettings(ctx);
  let query = selectFields(cves(ctx), [
    "id",
    "epss",
    "likelyExploited",
    "exploitedSince",
    "rejected",
  ])
    .orderBy(FieldPath.documentId())
    .limit(CVES_PER_READ);
  for (let updated = 0; ;) {
    const stored = await readAll(query);
    const outdated = stored.filter((cve) => {
      const { epss } = newestScore(table, cve.id, cve);
      const tagged = isLikelyExploited({ ...cve, epss }, epssThreshold);
      return !readAlike(cve.epss, epss) || tagged !== cve.likelyExploited;
    });
    const ids = outdated.map(({ id }) => id);
    updated += (await rescoreCves(ctx, ids)).updated;
    const last = stored[CVES_PER_READ - 1];
    if (!last) return updated;
    query = query.startAfter(last.id);
  }
}
