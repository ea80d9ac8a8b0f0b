import { FRAMEWORK_LABELS, FRAMEWORKS, type Framework } from "@dawnwatch/shared/vocabulary";
import { chunk, groupBy } from "es-toolkit";
import { clauseSubject } from "../clauses";
import type { ReportContent } from "../stored-report";
import { listInWords } from "../wording";
import type { Paragraph, Slide } from "./elements";
import { card, column, paragraph, slide, splitDown, table, textBox } from "./parts";
import { BODY } from "./theme";

const MOST_CLAUSES_PER_SLIDE = 17;

const DEADLINES = [
  [
    "First",
    "Early warning: within 24 hours of becoming aware",
    "Initial notification: within 4 hours of classing it as major, and at most 24 hours after becoming aware",
  ],
  [
    "Second",
    "Incident notification: within 72 hours of becoming aware (24 hours for trust services)",
    "Intermediate report: within 72 hours of the initial notification",
  ],
  [
    "Final",
    "Within one month of the incident notification",
    "Within one month of the latest intermediate report",
  ],
];

const DEADLINE_NOTES = [
  "These are the latest moments allowed, and they concern an organisation’s own incidents, not the events in this report.",
  "NIS 2 takes effect through national laws, which can be stricter. Financial entities follow DORA instead, whose time limits and their exceptions are set by Delegated Regulation 2025/301, Art. 5.",
  "Where personal data is involved, GDPR Art. 33 adds a notification within 72 hours of becoming aware, unless a risk to people is unlikely.",
];

const METHOD = [
  "Articles on the same event are grouped into one story and counted once. Fixed rules, which can err, label the stories and rank them by coverage, exploitation, severity and scale.",
  "Headlines and accounts come from the linked sources. Business effects, questions and actions are general guidance for that kind of event.",
  "Dawnwatch sees public events only. It knows nothing of your systems and does not rate your risk.",
];

const DISCLAIMER =
  "This report is not legal advice. A clause is cited because an action relates to it; taking the action does not establish compliance. Clause summaries are our own wording, and ISO 27001 references are to Annex A of the 2022 edition.";

function clauseRows({ recommendations }: ReportContent, framework: Framework): Paragraph[][][] {
  const citations = recommendations.flatMap(({ clauses }, index) =>
    clauses
      .filter((ref) => ref.framework === framework)
      .map(({ clause }) => ({ clause, action: index + 1 })),
  );
  return Object.entries(groupBy(citations, ({ clause }) => clause))
    .sort(([a], [b]) => a.localeCompare(b, "en", { numeric: true }))
    .map(([clause, citing]) => [
      [{ ...paragraph("small", clause), bold: true }],
      [paragraph("small", clauseSubject({ framework, clause }))],
      [paragraph("small", citing.map(({ action }) => action).join(", "))],
    ]);
}

export function clauseSlides(report: ReportContent): Slide[] {
  return FRAMEWORKS.flatMap((framework) =>
    chunk(clauseRows(report, framework), MOST_CLAUSES_PER_SLIDE).map((rows) =>
      slide("Annex", `${FRAMEWORK_LABELS[framework]}: the clauses cited, in plain words`, [
        table(
          BODY,
          [
            ["Clause", 1.5],
            ["What it is about", 8],
            ["Actions", 1.2],
          ],
          rows,
        ),
      ]),
    ),
  );
}

export function deadlineSlide(): Slide {
  const [upper, lower] = splitDown(BODY, 210);
  return slide("Annex", "If it happens to us: the deadlines for reporting", [
    table(
      upper,
      [
        ["Report", 1],
        ["NIS 2 Art. 23(4): a significant incident", 4],
        ["DORA Art. 19(4): a major incident", 4],
      ],
      DEADLINES.map((row) =>
        row.map((text, index) => [paragraph(index ? "body" : "strong", text)]),
      ),
    ),
    ...card(
      lower,
      DEADLINE_NOTES.map((text) => paragraph("body", text)),
    ),
  ]);
}

export function methodSlide({ figures: { sourceNames } }: ReportContent): Slide {
  return slide("Annex", "Method, sources and limits", [
    textBox(column(BODY, 0, 2), [
      paragraph("heading", "Method"),
      ...METHOD.map((text) => paragraph("body", text)),
      paragraph("heading", "Not legal advice"),
      paragraph("body", DISCLAIMER),
    ]),
    ...card(column(BODY, 1, 2), [
      paragraph("heading", "News sources"),
      paragraph("body", `${listInWords(sourceNames) || "None in this period"}.`),
      paragraph("heading", "Vulnerability data"),
      paragraph(
        "body",
        "The Known Exploited Vulnerabilities catalog of CISA, the US cyber agency; the EU Vulnerability Database of ENISA, the EU cyber agency; NIST’s National Vulnerability Database (NVD); and FIRST’s EPSS scores.",
      ),
      paragraph(
        "note",
        "This product uses data from the NVD API but is not endorsed or certified by the NVD.",
      ),
    ]),
  ]);
}
