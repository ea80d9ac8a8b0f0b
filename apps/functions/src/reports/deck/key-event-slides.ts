import type { KeyEvent } from "../report-text";
import type { ReportContent } from "../stored-report";
import type { Frame, Paragraph, Slide, Table } from "./elements";
import {
  card,
  paragraph,
  slide,
  sourceLink,
  splitAcross,
  splitDown,
  table,
  textBox,
} from "./parts";
import { BODY, COLORS } from "./theme";

function account(event: KeyEvent): Paragraph[] {
  const related = event.related.flatMap((item) => [
    { ...paragraph("small", item.title), gap: 6 },
    sourceLink(item),
  ]);
  return [
    paragraph("heading", "What happened"),
    paragraph("lead", event.text),
    { ...sourceLink(event), gap: 6 },
    ...(related.length > 0 ? [paragraph("heading", "Related reports"), ...related] : []),
  ];
}

function factsTable(frame: Frame, { facts }: KeyEvent): Table[] {
  if (facts.length === 0) return [];
  const values = facts.map(({ value }) => [paragraph("strong", value)]);
  return [
    table(
      frame,
      facts.map(({ label }) => [label, 1]),
      [values],
    ),
  ];
}

export function keyEventSlides({ keyEvents }: ReportContent): Slide[] {
  const [top, bottom] = splitDown(BODY, 296);
  const [left, right] = splitAcross(top, 490);
  const [upper, lower] = splitDown(right, 150);
  return keyEvents.map((event, index) =>
    slide(`Key event ${index + 1} of ${keyEvents.length}`, event.title, [
      textBox(left, account(event)),
      ...card(upper, [
        paragraph("heading", "Why it matters to a business"),
        paragraph("body", event.effect),
      ]),
      ...card(
        lower,
        [paragraph("heading", "Question for management"), paragraph("strong", event.question)],
        COLORS.tint,
      ),
      ...factsTable(bottom, event),
    ]),
  );
}
