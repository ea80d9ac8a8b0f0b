import type { Cve } from "@dawnwatch/shared/models/cve";
import { collection } from "../platform/collections";

/** `description` is whole here; `toCveRow` cuts it for lists. */
export interface StoredCve extends Omit<Cve, "relatedArticles"> {
  /** Every distinct vendor and product name that the record or a catalog gives, for alerts. */
  names: string[];
  /** When it first had a score of 9.0 or more, if it was news then: not in a backfill, not old. */
  criticalSince: string | null;
}

export const cves = collection<StoredCve>("cves");
