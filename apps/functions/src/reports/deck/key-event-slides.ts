import type { KeyEvent } from "../report-text";
import type { ReportContent } from "../stored-report";
import type { Frame, Paragraph, Slide, Table } from "./elements";
import {
  createCard,
  createParagraph,
  createSlide,
  createSourceLink,
  splitAtWidth,
  splitAtHeight,
  createTable,
  createTextBox,
} from "./create-elements";
import { BODY, COLORS } from "./theme";

function createEventText(event: KeyEvent): Paragraph[] {
  const related = event.related.flatMap((item) => [
    { ...createParagraph("small", item.title), gap: 6 },
    createSourceLink(item),
  ]);
  return [
    createParagraph("heading", "What happened"),
    createParagraph("lead", event.text),
    { ...createSourceLink(event), gap: 6 },
    ...(related.length > 0 ? [createParagraph("heading", "Related reports"), ...related] : []),
  ];
}

function createFactsTable(frame: Frame, { facts }: KeyEvent): Table[] {
  if (facts.length === 0) return [];
  const values = facts.map(({ value }) => [createParagraph("strong", value)]);
  return [
    createTable(
      frame,
      facts.map(({ label }) => [label, 1]),
      [values],
    ),
  ];
}

export function buildKeyEventSlides({ keyEvents }: ReportContent): Slide[] {
  const [top, bottom] = splitAtHeight(BODY, 296);
  const [left, right] = splitAtWidth(top, 490);
  const [upper, lower] = splitAtHeight(right, 150);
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
        ],
        COLORS.tint,
      ),
      ...createFactsTable(bottom, event),
    ]),
  );
}
