import { formatCount, formatMonth, formatNumber } from "@dawnwatch/shared/format";
import { upperFirst } from "es-toolkit";
import { findCompleteSentences } from "../../news/sentences";
import { getPreviousMonth } from "../months";
import { getCoverageCaveat, getHeadlineNumbers } from "../report-figures";
import type { ReportContent } from "../stored-report";
import { formatChange, formatDay, formatPeriod } from "../format";
import { createBarChart } from "./bar-chart";
import type { Paragraph, Slide } from "./elements";
import { MASTERS } from "./masters";
import {
  createCard,
  createParagraph,
  createSlide,
  createTable,
  createTextBox,
} from "./create-elements";
import { getColumn, splitAtHeight, splitAtWidth } from "./frames";
import { BODY, COLORS } from "./theme";

export const SHARING_LABEL = "Internal use only";

export function buildCoverSlide({ title, figures }: ReportContent): Slide {
  const details = Object.entries({
    "Prepared for": "Executive committee",
    Period: formatPeriod(figures.period),
    "Data cut-off": formatDay(figures.period.to),
    Sharing: SHARING_LABEL,
  });
  return {
    master: "cover",
    title: createTextBox(MASTERS.cover.title.frame, [createParagraph("coverTitle", title)]),
    elements: [
      createTextBox({ ...BODY, y: 44, h: 30 }, [
        { ...createParagraph("coverLead", "Dawnwatch"), color: COLORS.white },
      ]),
      createTextBox({ ...BODY, y: 164, h: 30 }, [
        createParagraph("coverLead", "Monthly cyber threat report"),
      ]),
      ...details.map(([label, value], index) =>
        createTextBox(getColumn({ ...BODY, y: 452, h: 60 }, index, details.length), [
          createParagraph("coverLabel", label),
          createParagraph("coverText", value),
        ]),
      ),
    ],
  };
}

export function buildSummarySlide(report: ReportContent): Slide {
  const { articleCount, sourceNames, stories } = report.figures;
  const [first] = report.recommendations;
  const [left, right] = splitAtWidth(BODY, 620);
  const [upper, lower] = splitAtHeight(right, 200);
  return createSlide("Summary", `${formatMonth(report.month)} in brief`, [
    createTable(
      left,
      [
        ["No.", 1],
        ["Takeaway", 14],
      ],
      report.highlights.map((text, index) => [
        [createParagraph("numeral", `${index + 1}`)],
        createHighlightCell(text),
      ]),
    ),
    ...createCard(
      upper,
      [
        createParagraph("heading", "First action"),
        ...(first
          ? [
              createParagraph("strongLead", first.text),
              createParagraph("body", first.owner),
              { ...createParagraph("body", first.timeFrame), gap: 0 },
            ]
          : [createParagraph("body", "No new action is recommended this month.")]),
      ],
      COLORS.tint,
    ),
    ...createCard(lower, [
      createParagraph("heading", "Basis"),
      createParagraph(
        "body",
        articleCount === 0
          ? "The US and EU lists of exploited flaws. No articles were collected."
          : `${formatCount(articleCount, "public article")} from ${formatCount(sourceNames.length, "source")}, grouped into ${formatCount(stories.count, "story", "stories")}, and the US and EU lists of exploited flaws.`,
      ),
    ]),
  ]);
}

/** Sets the first sentence in bold. */
function createHighlightCell(text: string): Paragraph[] {
  const [firstSentence = text] = findCompleteSentences(text);
  const boldLength = text.indexOf(firstSentence) + firstSentence.length;
  const rest = text.slice(boldLength).trim();
  return [
    { ...createParagraph("strong", text.slice(0, boldLength)), size: 15 },
    ...(rest ? [{ ...createParagraph("body", rest), gap: 2 }] : []),
  ];
}

export function buildNumbersSlide({ month, figures }: ReportContent): Slide {
  const before = formatMonth(getPreviousMonth(month));
  const { count, previous } = figures.stories;
  const [top, rest] = splitAtHeight(BODY, 124);
  const [left, right] = splitAtWidth(rest, getColumn(rest, 0, 2).w);
  const numbers = getHeadlineNumbers(figures);
  const title = `${formatMonth(month)}${previous === null ? " in numbers" : ` against ${before}`}`;
  return createSlide("The month in numbers", title, [
    ...numbers.flatMap((number, index) =>
      createCard(getColumn(top, index, numbers.length), [
        createParagraph("strong", number.label),
        createParagraph("figure", formatNumber(number.count)),
        createParagraph(
          "note",
          number.previous === null
            ? "No full month to compare"
            : `${upperFirst(formatChange(number.count, number.previous))} in ${before}`,
        ),
      ]),
    ),
    ...createBarChart(left, "What the news covered most, in stories", figures.topics),
    ...createCard(right, [
      createParagraph("heading", "How to read these numbers"),
      createParagraph(
        "body",
        "Incidents are those in the news that we follow, each victim once; many more go unreported. The chart also counts warnings and research.",
      ),
      createParagraph(
        "body",
        previous === null
          ? (getCoverageCaveat(figures) ??
              "Incidents are compared only when the news of both months was collected in full.")
          : `The counts move with press coverage: we analysed ${formatCount(count, "story", "stories")}, ${formatChange(count, previous)} the month before.`,
      ),
      createParagraph(
        "body",
        "A newly exploited flaw is a software weakness that US or EU authorities confirmed attackers are using. A zero-day was in use by the day it was disclosed.",
      ),
    ]),
  ]);
}
