import type { KeyEvent, StoredRecommendation } from "../report-text";
import type { ReportContent } from "../stored-report";
import {
  createCard,
  createParagraph,
  createSlide,
  createSourceLink,
  createTable,
  createTextBox,
} from "./create-elements";
import type { Frame, Paragraph, Slide, Table } from "./elements";
import { splitAtHeight, splitAtWidth } from "./frames";
import { BODY, COLORS } from "./theme";

export function buildKeyEventSlides({ keyEvents, recommendations }: ReportContent): Slide[] {
  const [top, bottom] = splitAtHeight(BODY, 294);
  const [left, right] = splitAtWidth(top, 460);
  const [upper, lower] = splitAtHeight(right, 126);
  return keyEvents.map((event, index) =>
    createSlide(`Key event ${index + 1} of ${keyEvents.length}`, event.title, [
      createTextBox(left, createEventText(event)),
      ...createCard(upper, [
        createParagraph("heading", "Why it matters to a business"),
        createParagraph("body", event.effect),
      ]),
      ...createCard(
        lower,
        [
          createParagraph("heading", "Question for management"),
          createParagraph("strong", event.question),
          ...createActionReference(event, recommendations),
        ],
        COLORS.tint,
      ),
      ...createFactsTable(bottom, event),
    ]),
  );
}

function createEventText(event: KeyEvent): Paragraph[] {
  const related = event.related.flatMap((article) => [
    { ...createParagraph("small", article.title), gap: 6 },
    createSourceLink(article),
  ]);
  return [
    createParagraph("heading", "What happened"),
    createParagraph("lead", event.text),
    { ...createSourceLink(event), gap: 6 },
    ...(related.length > 0 ? [createParagraph("heading", "Related reports"), ...related] : []),
  ];
}

/** Empty if no recommendation cites the event. */
function createActionReference(
  { articleId, title }: KeyEvent,
  recommendations: StoredRecommendation[],
): Paragraph[] {
  const index = recommendations.findIndex(({ events }) =>
    events.some((cited) => (articleId ? cited.articleId === articleId : cited.title === title)),
  );
  const recommendation = recommendations[index];
  if (!recommendation) return [];
  return [{ ...createParagraph("small", `Action ${index + 1}: ${recommendation.text}`), gap: 8 }];
}

function createFactsTable(frame: Frame, { facts }: KeyEvent): Table[] {
  if (facts.length === 0) return [];
  const values = facts.map(({ value }) => [{ ...createParagraph("small", value), bold: true }]);
  return [
    createTable(
      frame,
      facts.map(({ label }) => [label, 1]),
      [values],
    ),
  ];
}
