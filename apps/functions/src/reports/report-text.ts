import { CveId, Day, DocumentId } from "@dawnwatch/shared/models/common";
import { FRAMEWORKS } from "@dawnwatch/shared/vocabulary";
import { isEqual, uniqWith } from "es-toolkit";
import { z } from "zod";
import { clauseName, findClause } from "./clauses";

/** Of highlights, key events, flaws and recommendations: a committee takes in no more. */
export const MOST_ITEMS = 5;
export const MOST_HEADLINES = 3;
export const MOST_RELATED = 2;
export const LONGEST = { title: 300, productName: 120 };

const line = (longest: number): z.ZodString =>
  z
    .string()
    .overwrite((text) => text.replace(/\s+/g, " ").trim())
    .min(1)
    .max(longest);

const Clause = z
  .object({
    // Also as people write them: "ISO 27001:2022", "nis 2".
    framework: z
      .string()
      .overwrite((name) => name.toUpperCase().replace(/[\s-]|\/IEC|:2022/g, ""))
      .pipe(z.enum(FRAMEWORKS)),
    clause: line(40),
  })
  .overwrite((ref) => ({ ...ref, clause: findClause(ref) ?? ref.clause }))
  .superRefine((ref, check) => {
    if (findClause(ref)) return;
    const message = `${clauseName(ref)} is not on the clause list`;
    check.addIssue({ code: "custom", path: ["clause"], message });
  });

const Headline = z.object({
  title: line(LONGEST.title),
  articleId: DocumentId.nullable().default(null),
  sourceName: line(100),
  sourceUrl: z.url({ protocol: /^https?$/, error: "Give an http or https address" }).max(2048),
  publishedAt: z
    .union([z.iso.datetime({ offset: true }), Day])
    .overwrite((moment) => new Date(moment).toISOString()),
});
export type Headline = z.infer<typeof Headline>;

/** `text` says what happened, in the source's own sentences. */
const Brief = Headline.extend({ text: line(900) });
export type Brief = z.infer<typeof Brief>;

const KeyEvent = Brief.extend({
  related: z.array(Headline).max(MOST_RELATED).default([]),
  /** What events of this kind do to a business. */
  effect: line(300),
  question: line(200),
  facts: z
    .array(z.object({ label: line(30), value: line(80) }))
    .max(4)
    .default([]),
});
export type KeyEvent = z.infer<typeof KeyEvent>;

const Flaw = z.object({
  cveId: CveId,
  /** The product's. */
  name: line(LONGEST.productName),
  cvssScore: z.number().min(0).max(10).nullable().default(null),
  /** That it is being exploited. */
  evidence: line(300),
});
export type Flaw = z.infer<typeof Flaw>;

const Advice = z.object({
  text: line(200),
  rationale: line(300),
  owner: line(60),
  timeFrame: line(60),
  /** For the board to put to management. */
  question: line(200).nullable().default(null),
  events: z
    .array(
      Headline.pick({ title: true, articleId: true }).extend({
        cveId: CveId.nullable().default(null),
      }),
    )
    .max(MOST_HEADLINES)
    .default([]),
  clauses: z
    .array(Clause)
    .min(1)
    .max(12)
    .overwrite((refs) => uniqWith(refs, isEqual)),
});
export type Advice = z.infer<typeof Advice>;

const Briefs = z.array(Brief).max(MOST_HEADLINES);

/** The parts of a report that the operator may rewrite. */
export const ReportText = z.object({
  title: line(120),
  highlights: z.array(line(400)).min(1).max(MOST_ITEMS),
  keyEvents: z.array(KeyEvent).max(MOST_ITEMS),
  notableRansomware: Briefs,
  notableBreaches: Briefs,
  flawsToFix: z.array(Flaw).max(MOST_ITEMS),
  policy: Briefs,
  lawEnforcement: Briefs,
  recommendations: z.array(Advice).max(MOST_ITEMS),
});
export type ReportText = z.infer<typeof ReportText>;
