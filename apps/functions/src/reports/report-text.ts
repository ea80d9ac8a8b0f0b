import { CveId, Day, DocumentId } from "@dawnwatch/shared/models/common";
import { FRAMEWORKS } from "@dawnwatch/shared/vocabulary";
import { isEqual, uniqWith } from "es-toolkit";
import { z } from "zod";
import { formatClause, findClause } from "./clauses";

/** Applies to highlights, key events, flaws and recommendations. */
export const MAX_SECTION_ITEMS = 5;
export const MAX_HEADLINES = 3;
export const MAX_RELATED_ARTICLES = 2;
export const MAX_LENGTH = { title: 300, excerpt: 500, productName: 70 };

const createLineSchema = (maxLength: number): z.ZodString =>
  z
    .string()
    .overwrite((text) => text.replace(/\s+/g, " ").trim())
    .min(1)
    .max(maxLength);

const Clause = z
  .object({
    // Normalises spellings such as "ISO 27001:2022", "nis 2".
    framework: z
      .string()
      .overwrite((name) => name.toUpperCase().replace(/[\s-]|\/IEC|:2022/g, ""))
      .pipe(z.enum(FRAMEWORKS)),
    clause: createLineSchema(40),
  })
  .overwrite((ref) => ({ ...ref, clause: findClause(ref) ?? ref.clause }))
  .superRefine((ref, check) => {
    if (findClause(ref)) return;
    const message = `${formatClause(ref)} is not on the clause list`;
    check.addIssue({ code: "custom", path: ["clause"], message });
  });

const Headline = z.object({
  title: createLineSchema(MAX_LENGTH.title),
  articleId: DocumentId.nullable().default(null),
  sourceName: createLineSchema(100),
  sourceUrl: z.url({ protocol: /^https?$/, error: "Give an http or https address" }).max(2048),
  publishedAt: z
    .union([z.iso.datetime({ offset: true }), Day])
    .overwrite((timestamp) => new Date(timestamp).toISOString()),
});
export type Headline = z.infer<typeof Headline>;

/** `text` is an excerpt of the source article. */
const Brief = Headline.extend({ text: createLineSchema(MAX_LENGTH.excerpt) });
export type Brief = z.infer<typeof Brief>;

const KeyEvent = Brief.extend({
  related: z.array(Headline).max(MAX_RELATED_ARTICLES).default([]),
  /** The business impact of such events. */
  effect: createLineSchema(300),
  question: createLineSchema(200),
  facts: z
    .array(z.object({ label: createLineSchema(30), value: createLineSchema(50) }))
    .max(5)
    .default([]),
});
export type KeyEvent = z.infer<typeof KeyEvent>;

const Flaw = z.object({
  cveId: CveId,
  /** The product name. */
  name: createLineSchema(MAX_LENGTH.productName),
  cvssScore: z.number().min(0).max(10).nullable().default(null),
  /** What an attacker gains. */
  impact: createLineSchema(100).nullable().default(null),
  /** The evidence of exploitation. */
  evidence: createLineSchema(300),
});
export type Flaw = z.infer<typeof Flaw>;

const StoredRecommendation = z.object({
  text: createLineSchema(200),
  rationale: createLineSchema(300),
  owner: createLineSchema(60),
  timeFrame: createLineSchema(60),
  /** For the board to put to management. */
  question: createLineSchema(200).nullable().default(null),
  events: z
    .array(
      Headline.pick({ title: true, articleId: true }).extend({
        cveId: CveId.nullable().default(null),
      }),
    )
    .max(MAX_HEADLINES)
    .default([]),
  clauses: z
    .array(Clause)
    .min(1)
    .max(12)
    .overwrite((refs) => uniqWith(refs, isEqual)),
});
export type StoredRecommendation = z.infer<typeof StoredRecommendation>;

const Briefs = z.array(Brief).max(MAX_HEADLINES);

/** The parts of a report that the operator may rewrite. */
export const ReportText = z.object({
  title: createLineSchema(120),
  highlights: z.array(createLineSchema(400)).min(1).max(MAX_SECTION_ITEMS),
  keyEvents: z.array(KeyEvent).max(MAX_SECTION_ITEMS),
  notableRansomware: Briefs,
  notableBreaches: Briefs,
  flawsToFix: z.array(Flaw).max(MAX_SECTION_ITEMS),
  policy: Briefs,
  lawEnforcement: Briefs,
  recommendations: z.array(StoredRecommendation).max(MAX_SECTION_ITEMS),
});
export type ReportText = z.infer<typeof ReportText>;
