import { FRAMEWORK_LABELS, FRAMEWORKS } from "@dawnwatch/shared/vocabulary";
import { chunk, compact } from "es-toolkit";
import { clauseName, clauseSubject, type ClauseRef } from "../clauses";
import type { Advice } from "../report-text";
import type { ReportContent } from "../stored-report";
import { counted } from "../wording";
import type { Paragraph, Slide } from "./elements";
import { card, paragraph, slide, splitAcross, splitDown, table } from "./parts";
import { BODY, COLORS } from "./theme";

const ACTIONS_PER_SLIDE = 3;

const BOARD_DUTIES: ClauseRef[] = [
  { framework: "NIS2", clause: "Art. 20(1)" },
  { framework: "DORA", clause: "Art. 5(2)" },
];

const STANDING_QUESTIONS = [
  "Which of the security actions that we agreed earlier are still open?",
  "When did we last rehearse a serious cyber incident, and what did we change afterwards?",
];

function clauseTags(refs: ClauseRef[]): Paragraph[] {
  return FRAMEWORKS.flatMap((name) => {
    const clauses = refs.filter(({ framework }) => framework === name).map(({ clause }) => clause);
    if (clauses.length === 0) return [];
    return [
      { ...paragraph("label", FRAMEWORK_LABELS[name]), color: COLORS.accent, gap: 4 },
      { ...paragraph("note", clauses.join(", ")), color: COLORS.text, gap: 0 },
    ];
  });
}

function actionRow(advice: Advice, index: number): Paragraph[][] {
  return [
    [paragraph("numeral", `${index + 1}`)],
    [
      paragraph("strong", advice.text),
      paragraph("small", advice.rationale),
      ...advice.events.map(({ title }) => paragraph("note", `– ${title}`)),
    ],
    [paragraph("strong", advice.timeFrame), paragraph("small", advice.owner)],
    clauseTags(advice.clauses),
  ];
}

export function recommendationSlides({ recommendations }: ReportContent): Slide[] {
  return chunk(recommendations.map(actionRow), ACTIONS_PER_SLIDE).map((rows, index, all) =>
    slide(
      `Recommendations${all.length > 1 ? `, part ${index + 1} of ${all.length}` : ""}`,
      `This month’s events call for ${counted(recommendations.length, "action")}`,
      [
        table(
          BODY,
          [
            ["No.", 1.1],
            ["Action, and the events behind it", 13],
            ["When, and who", 3.7],
            ["Relates to", 5.7],
          ],
          rows,
        ),
      ],
    ),
  );
}

/** We see public events only, so how they bear on the reader's organisation is left blank. */
export function exposureSlide({ flawsToFix }: ReportContent): Slide {
  const subjects = [
    ...flawsToFix.map(({ name }) => name),
    "Suppliers named in this report",
    "Our own incidents this month",
  ];
  const blank = [paragraph("body", "")];
  return slide("To be completed by the security team", "Our exposure", [
    table(
      BODY,
      [
        ["Subject", 8],
        ["Are we affected?", 3],
        ["What has been done", 5],
        ["Owner", 2.5],
        ["Due", 1.5],
      ],
      subjects.map((subject) => [[paragraph("strong", subject)], blank, blank, blank, blank]),
    ),
  ]);
}

export function boardSlide({ recommendations }: ReportContent): Slide {
  const asked = compact(recommendations.map(({ question }) => question));
  const decisions =
    recommendations.length > 0
      ? [
          `Approve the ${counted(recommendations.length, "recommended action")}, with owners and time frames.`,
          "Ask for a report on progress at the next meeting.",
          "Record any risk that is accepted instead.",
        ]
      : ["Take note of this report. It asks for no new decision."];
  const [left, right] = splitAcross(BODY, 520);
  const [upper, lower] = splitDown(right, 174);
  return slide("For the board", "Questions to ask and decisions to take", [
    table(
      left,
      [
        ["No.", 1],
        ["Question for management", 12],
      ],
      (asked.length > 0 ? asked : STANDING_QUESTIONS).map((question, index) => [
        [paragraph("numeral", `${index + 1}`)],
        [paragraph("lead", question)],
      ]),
    ),
    ...card(
      upper,
      [paragraph("heading", "Decisions"), ...decisions.map((text) => paragraph("body", text))],
      COLORS.tint,
    ),
    ...card(lower, [
      paragraph("heading", "The board’s duty, where these laws apply"),
      ...BOARD_DUTIES.flatMap((ref) => [
        { ...paragraph("strong", clauseName(ref)), gap: 10 },
        paragraph("small", `${clauseSubject(ref)}.`),
      ]),
    ]),
  ]);
}
