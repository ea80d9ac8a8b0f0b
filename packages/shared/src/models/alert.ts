import { z } from "zod";
import { ALERT_VALUE_LENGTH } from "../limits";
import { SEVERITIES } from "../severity";
import { ALERT_TYPES } from "../vocabulary";
import { splitWords } from "../words";
import { ArticleRow } from "./article-row";
import { ItemRef, Moment } from "./common";
import { CveRow } from "./cve-row";

const { min, max } = ALERT_VALUE_LENGTH;

export const AlertValue = z
  .string()
  .overwrite((value) => value.normalize().replace(/\s+/g, " ").trim())
  .min(min, { error: `Use at least ${min} characters`, abort: true })
  .max(max, { error: `Use at most ${max} characters`, abort: true })
  .refine((value) => splitWords(value).length > 0, "Include a letter or a digit");

/** What the Alert Editor sends. */
export const AlertDraft = z.object({
  type: z.enum(ALERT_TYPES),
  value: AlertValue,
  push: z.boolean(),
  /** Pushes only from this severity up; known exploitation always passes. */
  minSeverity: z.enum(SEVERITIES).nullish(),
});
export type AlertDraft = z.infer<typeof AlertDraft>;

export const Alert = z.object({
  id: z.string(),
  userId: z.string(),
  type: z.enum(ALERT_TYPES),
  /** For a sector, one of SECTORS. */
  value: z.string(),
  push: z.boolean(),
  minSeverity: z.enum(SEVERITIES).nullable(),
  /** Past the plan's limit: kept, but collecting nothing. */
  paused: z.boolean(),
  /** Matches in the last 7 days. */
  recentMatchCount: z.int(),
  createdAt: Moment,
  lastMatchAt: Moment.nullable(),
});
export type Alert = z.infer<typeof Alert>;

export const AlertMatch = ItemRef.extend({
  alertId: z.string(),
  matchedAt: Moment,
  notified: z.boolean(),
  /** Why it matched, such as "“Acme” is in the title". */
  reason: z.string(),
  article: ArticleRow.nullable(),
  cve: CveRow.nullable(),
});
export type AlertMatch = z.infer<typeof AlertMatch>;
