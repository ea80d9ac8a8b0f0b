import { formatMonth } from "@dawnwatch/shared/format";
import type { ReportInput } from "../report-input";
import { MAX_SECTION_ITEMS } from "../report-text";
import type { ReportContent } from "../stored-report";
import { attachBriefs, selectBriefSections } from "./briefs";
import { countFigures } from "./count-figures";
import { rankExploitedProducts, toFlaw } from "./flaws-to-fix";
import { composeHighlights } from "./highlights";
import { selectKeyEvents, toKeyEvent } from "./key-events";
import { createDistinctSelector, findNewsEvents } from "./month-events";
import { selectRecommendations } from "./recommendations";

export function composeReport(input: ReportInput): ReportContent {
  const events = findNewsEvents(input);
  const takeDistinct = createDistinctSelector(events);
  const eventsWithBriefs = attachBriefs(events);
  const keyEvents = selectKeyEvents(eventsWithBriefs, takeDistinct);
  const products = rankExploitedProducts(input);
  const flawsToFix = products.slice(0, MAX_SECTION_ITEMS).map(toFlaw);
  const figures = countFigures(input, events);
  return {
    month: input.month,
    title: formatMonth(input.month),
    figures,
    highlights: composeHighlights(figures, keyEvents, flawsToFix),
    keyEvents: keyEvents.map((event) => toKeyEvent(event, events)),
    flawsToFix,
    ...selectBriefSections(eventsWithBriefs, keyEvents, takeDistinct),
    recommendations: selectRecommendations({ events, keyEvents, products }, takeDistinct),
  };
}
