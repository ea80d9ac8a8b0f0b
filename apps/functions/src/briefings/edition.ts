import { BriefingItem, BriefingRow } from "@dawnwatch/shared/models/briefing";
import { Moment } from "@dawnwatch/shared/models/common";
import type { Query } from "firebase-admin/firestore";
import { z } from "zod";
import { collection } from "../platform/collections";
import type { Context } from "../platform/context";
import { refusal } from "../platform/refusals";
import type { Settings } from "../platform/settings";

export const EDITION_ITEMS = { min: 5, max: 8 } as const;

/** One day's briefing with all of its items. The document id is the date. */
export const Edition = BriefingRow.extend({
  items: z.array(BriefingItem),
  /** Readers see a published edition from the start of its day. */
  status: z.enum(["draft", "published", "withdrawn"]),
  /** An operator wrote the text, so no job overwrites it. */
  rewritten: z.boolean(),
  /** When it was first drafted. */
  draftedAt: Moment,
  /** Content published later was not considered. */
  cutoff: Moment,
  /** How many articles it was chosen from. */
  articleCount: z.int(),
});
export type Edition = z.infer<typeof Edition>;

export const editions = collection<Edition>("briefings");

export function queryPublishedEditions(ctx: Context, today: string): Query<Edition> {
  return editions(ctx).where("status", "==", "published").where("date", "<=", today);
}

export function getInitialStatus(settings: Settings): Edition["status"] {
  return settings.autoPublishBriefings ? "published" : "draft";
}

export function createNotFoundError(date: string): Error {
  return refusal("not-found", `There is no briefing for ${date}`);
}
