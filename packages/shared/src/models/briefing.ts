import { z } from "zod";
import { SEVERITIES } from "../severity";
import { CATEGORIES, SECTORS } from "../vocabulary";
import { Day, Moment } from "./common";

export const BriefingItem = z.object({
  order: z.int(),
  headline: z.string(),
  /** What happened, in the credited source's own sentences. */
  text: z.string(),
  /** Why it matters or what to do, where our data knows. */
  takeaway: z.string().nullable(),
  articleId: z.string().nullable(),
  cveId: z.string().nullable(),
  /** The article is free to all. */
  isBlog: z.boolean(),
  category: z.enum(CATEGORIES),
  severity: z.enum(SEVERITIES).nullable(),
  sector: z.enum(SECTORS).nullable(),
  kev: z.boolean(),
  zeroDay: z.boolean(),
  sourceName: z.string(),
  sourceUrl: z.string(),
  /** When the credited article or catalog entry was published. */
  publishedAt: Moment,
  sourceCount: z.int(),
});
export type BriefingItem = z.infer<typeof BriefingItem>;

export const BriefingRow = z.object({
  id: z.string(),
  date: Day,
  title: z.string(),
  readMinutes: z.int(),
});
export type BriefingRow = z.infer<typeof BriefingRow>;

/** Tells a dead source from a quiet day. */
export const Freshness = z.object({
  newsCheckedAt: Moment.nullable(),
  sourceCount: z.int(),
  staleSourceCount: z.int(),
  /** Such as "CISA KEV". */
  staleProviders: z.array(z.string()),
});
export type Freshness = z.infer<typeof Freshness>;

export const Briefing = BriefingRow.extend({
  items: z.array(BriefingItem),
  /** Items that the caller's plan leaves out. */
  lockedCount: z.int(),
  /** Today's edition is not out: this is the latest earlier one, or has no items if there is none. */
  preparing: z.boolean(),
  freshness: Freshness,
});
export type Briefing = z.infer<typeof Briefing>;
