import { truncateCveRow } from "@dawnwatch/shared/list-rows";
import type { Cve } from "@dawnwatch/shared/models/cve";
import { CveRow } from "@dawnwatch/shared/models/cve-row";
import { pick } from "es-toolkit";
import { collection } from "../platform/collections";
import type { CveFacts } from "./facts";

/** `description` is whole here; `toCveRow` cuts it for lists. */
export interface StoredCve extends Omit<Cve, "relatedArticles"> {
  /** Every distinct vendor and product name that the record or a catalog gives, for alerts. */
  names: string[];
  /** When it first had a score of 9.0 or more, if it was news then: not in a backfill, not old. */
  criticalSince: string | null;
  /** When it entered its first catalog, if that was news: not in the catalog's first load. */
  exploitedNewsAt: string | null;
  /** The day of its latest addition to a catalog; `exploitedSince` is that of the first. */
  lastCatalogDay: string | null;
  /** What the other fields derive from, but for the EPSS score. */
  facts: CveFacts;
}

export const cves = collection<StoredCve>("cves");

/** For `select` and field masks: all that `toCveRow` needs. */
export const CVE_ROW_FIELDS = CveRow.keyof().options;

export function toCveRow(cve: CveRow): CveRow {
  return truncateCveRow(pick(cve, CVE_ROW_FIELDS));
}
