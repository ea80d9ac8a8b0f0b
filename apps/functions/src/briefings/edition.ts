import type { BriefingItem, BriefingRow } from "@dawnwatch/shared/models/briefing";
import { collection } from "../platform/collections";

/** One day's briefing, whole. Its id is its date. */
export interface Edition extends BriefingRow {
  items: BriefingItem[];
  /** Readers see a published edition from the start of its day. */
  status: "draft" | "published" | "withdrawn";
}

export const editions = collection<Edition>("briefings");
