import { formatCount } from "@dawnwatch/shared/format";
import { FRAMEWORK_LABELS, FRAMEWORKS } from "@dawnwatch/shared/vocabulary";
import { compact } from "es-toolkit";
import { formatClause, getClauseSubject, type ClauseRef } from "../clauses";
import type { StoredRecommendation } from "../report-text";
import type { ReportContent } from "../stored-report";
import type { Paragraph, Slide } from "./elements";
import { createCard, createParagraph, createSlide, createTable } from "./create-elements";
import { estimateHeight } from "./fit-text";
import { splitAtHeight, splitAtWidth } from "./frames";
import { paginate } from "./paginate";
import { BODY, COLORS } from "./theme";

const ACTION_COLUMN_WIDTH = 490;

const BOARD_DUTIES: ClauseRef[] = [
  { framework: "NIS2", clause: "Art. 20(1)" },
  { framework: "DORA", clause: "Art. 5(2)" },
];

const DEFAULT_QUESTIONS = [
  "Which of the security actions that we agreed earlier are still open?",
  "When did we last rehearse a serious cyber incident, and what did we change afterwards?",
];

function createClauseTags(refs: ClauseRef[]): Paragraph[] {
  return FRAMEWORKS.flatMap((name) => {
    const clauses = refs.filter(({ framework }) => framework === name).map(({ clause }) => clause);
    if (clauses.length === 0) return [];
    return [
      { ...createParagraph("label", FRAMEWORK_LABELS[name]), color: COLORS.accent, gap: 4 },
      { ...createParagraph("note", clauses.join(", ")), color: COLORS.text, gap: 0 },
    ];
  });
}

function createActionCell({ text, rationale, events }: StoredRecommendation): Paragraph[] {
  return [
    createParagraph("strong", text),
    createParagraph("small", rationale),
    ...events.map(({ title }) => createParagraph("note", `– ${title}`)),
  ];
}

function createActionRow(recommendation: StoredRecommendation, index: number): Paragraph[][] {
  return [
    [createParagraph("numeral", `${index + 1}`)],
    createActionCell(recommendation),
    [
      createParagraph("strong", recommendation.timeFrame),
      createParagraph("small", recommendation.owner),
    ],
    createClauseTags(recommendation.clauses),
  ];
}

export function buildRecommendationSlides({ recommendations }: ReportContent): Slide[] {
  const pages = paginate(
    recommendations,
    (recommendation) => estimateHeight(createActionCell(recommendation), ACTION_COLUMN_WIDTH),
    BODY.h,
  );
  return pages.map((page, pageIndex) =>
    createSlide(
      pages.length > 1
        ? `Recommendations, part ${pageIndex + 1} of ${pages.length}`
        : "Recommendations",
      `This month’s events call for ${formatCount(recommendations.length, "action")}`,
      [
        createTable(
          BODY,
          [
            ["No.", 36],
            ["Action, and the events behind it", ACTION_COLUMN_WIDTH],
            ["When, and who", 136],
            ["Relates to", 202],
          ],
          page.map((item) => createActionRow(item, recommendations.indexOf(item))),
        ),
      ],
    ),
  );
}

/** A template: the product has no data on the reader's organisation. */
export function buildExposureSlide({ flawsToFix }: ReportContent): Slide {
  const subjects = [
    ...flawsToFix.map(({ name }) => name),
    "Suppliers named in this report",
    "Our own incidents this month",
  ];
  const choiceCell = [{ ...createParagraph("body", "Yes / No / Unknown"), color: COLORS.muted }];
  const emptyCell = [createParagraph("body", "")];
  return createSlide("To be completed by the security team", "Our exposure", [
    createTable(
      BODY,
      [
        ["Subject", 7],
        ["Are we affected?", 4],
        ["What has been done", 5],
        ["Owner", 2.5],
        ["Due", 1.5],
      ],
      subjects.map((subject) => [
        [createParagraph("strong", subject)],
        choiceCell,
        emptyCell,
        emptyCell,
        emptyCell,
      ]),
    ),
  ]);
}

export function buildBoardSlide({ recommendations }: ReportContent): Slide {
  const questions = compact(recommendations.map(({ question }) => question));
  const decisions =
    recommendations.length > 0
      ? [
          `Approve the ${formatCount(recommendations.length, "recommended action")}, with owners and time frames.`,
          "Ask for a report on progress at the next meeting.",
          "Record any risk that is accepted instead.",
        ]
      : ["Take note of this report. It asks for no new decision."];
  const [left, right] = splitAtWidth(BODY, 520);
  const [upper, lower] = splitAtHeight(right, 174);
  return createSlide("For the board", "Questions to ask and decisions to take", [
    createTable(
      left,
      [
        ["No.", 1],
        ["Question for management", 12],
      ],
      (questions.length > 0 ? questions : DEFAULT_QUESTIONS).map((question, index) => [
        [createParagraph("numeral", `${index + 1}`)],
        [createParagraph("lead", question)],
      ]),
    ),
    ...createCard(
      upper,
      [
        createParagraph("heading", "Decisions"),
        ...decisions.map((text) => createParagraph("body", text)),
      ],
      COLORS.tint,
    ),
    ...createCard(lower, [
      createParagraph("heading", "The board’s duty, where these laws apply"),
      ...BOARD_DUTIES.flatMap((ref) => [
        { ...createParagraph("strong", formatClause(ref)), gap: 10 },
        createParagraph("small", `${getClauseSubject(ref)}.`),
      ]),
    ]),
  ]);
}
