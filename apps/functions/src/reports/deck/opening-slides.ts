import { upperFirst } from "es-toolkit";
import { monthBefore } from "../months";
import { coverageCaveat, headlineNumbers } from "../report-figures";
import type { ReportContent } from "../stored-report";
import { changeInWords, counted, dayInWords, monthInWords, periodInWords } from "../wording";
import { barChart } from "./bar-chart";
import type { Slide } from "./elements";
import { MASTERS } from "./masters";
import { card, column, paragraph, slide, splitAcross, splitDown, table, textBox } from "./parts";
import { BODY, COLORS } from "./theme";

export const SHARING_LABEL = "Internal use only";

export function coverSlide({ title, figures }: ReportContent): Slide {
  const details = Object.entries({
    "Prepared for": "Executive committee",
    Period: periodInWords(figures.period),
    "Data cut-off": dayInWords(figures.period.to),
    Sharing: SHARING_LABEL,
  });
  return {
    master: "cover",
    title: textBox(MASTERS.cover.title.frame, [paragraph("coverTitle", title)]),
    elements: [
      textBox({ ...BODY, y: 44, h: 30 }, [
        { ...paragraph("coverLead", "Dawnwatch"), color: COLORS.white },
      ]),
      textBox({ ...BODY, y: 164, h: 30 }, [paragraph("coverLead", "Monthly cyber threat report")]),
      ...details.map(([label, value], index) =>
        textBox(column({ ...BODY, y: 452, h: 60 }, index, details.length), [
          paragraph("coverLabel", label),
          paragraph("coverText", value),
        ]),
      ),
    ],
  };
}

export function summarySlide(report: ReportContent): Slide {
  const { articleCount, sourceNames, stories } = report.figures;
  const [first] = report.recommendations;
  const [left, right] = splitAcross(BODY, 600);
  const [upper, lower] = splitDown(right, 200);
  return slide("Summary", `${monthInWords(report.month)} in brief`, [
    table(
      left,
      [
        ["No.", 1],
        ["Takeaway", 14],
      ],
      report.highlights.map((text, index) => [
        [paragraph("numeral", `${index + 1}`)],
        [paragraph("lead", text)],
      ]),
    ),
    ...card(
      upper,
      [
        paragraph("heading", "First action"),
        ...(first
          ? [
              paragraph("strongLead", first.text),
              paragraph("body", first.owner),
              { ...paragraph("body", first.timeFrame), gap: 0 },
            ]
          : [paragraph("body", "No new action is recommended this month.")]),
      ],
      COLORS.tint,
    ),
    ...card(lower, [
      paragraph("heading", "Basis"),
      paragraph(
        "body",
        `${counted(articleCount, "public article")} from ${counted(sourceNames.length, "source")}, grouped into ${counted(stories.count, "story", "stories")}, and the US and EU lists of exploited flaws.`,
      ),
    ]),
  ]);
}

export function numbersSlide({ month, figures }: ReportContent): Slide {
  const before = monthInWords(monthBefore(month));
  const { count, previous } = figures.stories;
  const [top, rest] = splitDown(BODY, 124);
  const [left, right] = splitAcross(rest, column(rest, 0, 2).w);
  const numbers = headlineNumbers(figures);
  const title = `${monthInWords(month)}${previous === null ? " in numbers" : ` against ${before}`}`;
  return slide("The month in numbers", title, [
    ...numbers.flatMap((number, index) =>
      card(column(top, index, numbers.length), [
        paragraph("strong", number.label),
        paragraph("figure", `${number.count}`),
        paragraph(
          "note",
          number.previous === null
            ? "No full month to compare"
            : `${upperFirst(changeInWords(number.count, number.previous))} in ${before}`,
        ),
      ]),
    ),
    ...barChart(left, "Stories by kind of threat", figures.topics),
    ...card(right, [
      paragraph("heading", "How to read these numbers"),
      paragraph(
        "body",
        "They count what was publicly reported, each victim once. Many attacks are never made public.",
      ),
      paragraph(
        "body",
        previous === null
          ? (coverageCaveat(figures) ??
              "Incidents are compared only when the news of both months was collected in full.")
          : `They also move with press coverage: we analysed ${counted(count, "story", "stories")}, ${changeInWords(count, previous)} the month before.`,
      ),
      paragraph(
        "body",
        "A newly exploited flaw is a software weakness that US or EU authorities confirmed attackers are using. A zero-day was in use by the day it was disclosed.",
      ),
    ]),
  ]);
}
