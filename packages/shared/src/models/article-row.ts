import { z } from "zod";
import { SEVERITIES } from "../severity";
import { CATEGORIES, SECTORS, UNKNOWN_SECTOR } from "../vocabulary";
import { Day, Moment } from "./common";

/** An article as lists carry it: no body, and only the start of its summary. */
export const ArticleRow = z.object({
  id: z.string(),
  title: z.string(),
  summary: z.string(),
  sourceName: z.string(),
  sourceUrl: z.string(),
  publishedAt: Moment,
  category: z.enum(CATEGORIES),
  severity: z.enum(SEVERITIES),
  tags: z.array(z.string()),
  companies: z.array(z.string()),
  sectors: z.array(z.enum(SECTORS)),
  cveIds: z.array(z.string()),
  isBlog: z.boolean(),
  /** It reports a specific organisation being hit. */
  incident: z.boolean(),
  storyId: z.string(),
  /** It stands for its story in the paid Feed. */
  lead: z.boolean(),
  /** The "+4 sources" of a Feed row. It is 0 unless `lead` is true. */
  otherSourceCount: z.int(),
  updatedAt: Moment,
});
export type ArticleRow = z.infer<typeof ArticleRow>;

const DayOrMoment = z.union([Day, z.iso.datetime({ offset: true })]);

export const ArticleFilters = z.object({
  categories: z.array(z.enum(CATEGORIES)).max(20).nullish(),
  severities: z.array(z.enum(SEVERITIES)).max(20).nullish(),
  sector: z.enum([...SECTORS, UNKNOWN_SECTOR]).nullish(),
  incident: z.boolean().nullish(),
  /** Both ends are included; a day is a whole UTC day. */
  from: DayOrMoment.nullish(),
  to: DayOrMoment.nullish(),
});
export type ArticleFilters = z.infer<typeof ArticleFilters>;
