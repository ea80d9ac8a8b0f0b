import { z } from "zod";
import { FRAMEWORKS } from "../vocabulary";
import { Moment, Month } from "./common";

export const Recommendation = z.object({
  /** The action. */
  text: z.string(),
  /** Such as "Prompted by 9 events this month." */
  rationale: z.string(),
  /** A role. */
  owner: z.string(),
  timeFrame: z.string(),
  /** The chief events behind it. */
  events: z.array(
    z.object({ title: z.string(), articleId: z.string().nullable(), cveId: z.string().nullable() }),
  ),
  /** `subject` explains the clause in plain words. */
  clauses: z.array(
    z.object({ framework: z.enum(FRAMEWORKS), clause: z.string(), subject: z.string() }),
  ),
  frameworks: z.array(z.enum(FRAMEWORKS)),
  clause: z.string(),
});
export type Recommendation = z.infer<typeof Recommendation>;

export const Report = z.object({
  id: z.string(),
  month: Month,
  title: z.string(),
  highlights: z.array(z.string()),
  /** `previous` is null when the month before was not fully collected. */
  numbers: z.array(z.object({ label: z.string(), count: z.int(), previous: z.int().nullable() })),
  keyEvents: z.array(
    z.object({
      title: z.string(),
      text: z.string(),
      articleId: z.string().nullable(),
      sourceName: z.string(),
      sourceUrl: z.string(),
      publishedAt: Moment,
    }),
  ),
  flawsToFix: z.array(z.object({ cveId: z.string(), name: z.string(), evidence: z.string() })),
  recommendations: z.array(Recommendation),
  /** Both need the reader's ID token as a Bearer header. */
  pdfUrl: z.string(),
  pptxUrl: z.string(),
});
export type Report = z.infer<typeof Report>;
