import { FRAMEWORK_LABELS, FRAMEWORKS, type Framework } from "@dawnwatch/shared/vocabulary";
import { chunk, groupBy } from "es-toolkit";
import { getClauseSubject } from "../clauses";
import type { ReportContent } from "../stored-report";
import { formatList } from "../format";
import type { Paragraph, Slide } from "./elements";
import {
  createCard,
  createParagraph,
  createSlide,
  createTable,
  createTextBox,
} from "./create-elements";
import { getColumn, splitAtHeight } from "./frames";
import { BODY } from "./theme";

const MAX_CLAUSES_PER_SLIDE = 17;

const FRAMEWORK_TITLES = { ...FRAMEWORK_LABELS, ISO27001: "ISO 27001:2022" };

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
  "The first reports are due without delay; these are the latest moments allowed. They concern an organisation’s own incidents, not the events in this report.",
  "NIS 2 takes effect through national laws, which can be stricter. Financial entities follow DORA instead, whose time limits and their exceptions are set by Delegated Regulation 2025/301, Art. 5.",
  "Where personal data is involved, GDPR Art. 33 adds a notification within 72 hours of becoming aware where feasible, unless a risk to people is unlikely.",
];

const METHOD = [
  "Articles on the same event are grouped into one story and counted once. Fixed rules, which can err, label the stories and rank them by coverage, exploitation, severity and scale.",
  "Headlines and accounts come from the linked sources. Business effects, likelihoods, questions and actions are general guidance for that kind of event.",
  "Dawnwatch sees public events only. It knows nothing of your systems and does not rate your risk.",
];

const DISCLAIMER =
  "This report is not legal advice. A clause is cited because an action relates to it; taking the action does not establish compliance. Clause summaries are our own wording, and ISO 27001 references are to Annex A of the 2022 edition.";

function createClauseRows(
  { recommendations }: ReportContent,
  framework: Framework,
): Paragraph[][][] {
  const citations = recommendations.flatMap(({ clauses }, index) =>
    clauses
      .filter((ref) => ref.framework === framework)
      .map(({ clause }) => ({ clause, action: index + 1 })),
  );
  return Object.entries(groupBy(citations, ({ clause }) => clause))
    .sort(([a], [b]) => a.localeCompare(b, "en", { numeric: true }))
    .map(([clause, citing]) => [
      [{ ...createParagraph("small", clause), bold: true }],
      [createParagraph("small", getClauseSubject({ framework, clause }))],
      [createParagraph("small", citing.map(({ action }) => action).join(", "))],
    ]);
}

export function buildClauseSlides(report: ReportContent): Slide[] {
  return FRAMEWORKS.flatMap((framework) =>
    chunk(createClauseRows(report, framework), MAX_CLAUSES_PER_SLIDE).map((rows) =>
      createSlide("Annex", `The ${FRAMEWORK_TITLES[framework]} clauses cited, in plain words`, [
        createTable(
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

export function buildDeadlineSlide(): Slide {
  const [upper, lower] = splitAtHeight(BODY, 210);
  return createSlide("Annex", "If it happens to us: the deadlines for reporting", [
    createTable(
      upper,
      [
        ["Report", 1],
        ["NIS 2 Art. 23(4): a significant incident", 4],
        ["DORA Art. 19(4): a major incident", 4],
      ],
      DEADLINES.map((row) =>
        row.map((text, index) => [createParagraph(index ? "body" : "strong", text)]),
      ),
    ),
    ...createCard(
      lower,
      DEADLINE_NOTES.map((text) => createParagraph("body", text)),
    ),
  ]);
}

export function buildMethodSlide({ figures: { sourceNames } }: ReportContent): Slide {
  return createSlide("Annex", "Method, sources and limits", [
    createTextBox(getColumn(BODY, 0, 2), [
      createParagraph("heading", "Method"),
      ...METHOD.map((text) => createParagraph("body", text)),
      createParagraph("heading", "Not legal advice"),
      createParagraph("body", DISCLAIMER),
    ]),
    ...createCard(getColumn(BODY, 1, 2), [
      createParagraph("heading", "News sources"),
      createParagraph("body", `${formatList(sourceNames) || "None in this period"}.`),
      createParagraph("heading", "Vulnerability data"),
      createParagraph(
        "body",
        "The Known Exploited Vulnerabilities catalog of CISA, the US cyber agency; the EU Vulnerability Database of ENISA, the EU cyber agency; NIST’s National Vulnerability Database (NVD); and FIRST’s EPSS scores.",
      ),
      createParagraph(
        "note",
        "This product uses data from the NVD API but is not endorsed or certified by the NVD.",
      ),
    ]),
  ]);
}
