import { formatMonth } from "@dawnwatch/shared/format";
import type { ReportContent } from "../stored-report";
import { buildBoardSlide, buildExposureSlide, buildRecommendationSlides } from "./action-slides";
import { buildClauseSlides, buildDeadlineSlide, buildMethodSlide } from "./annex-slides";
import { buildBreachSlides, buildPolicySlides, buildRansomwareSlides } from "./brief-slides";
import type { Deck } from "./elements";
import { buildFlawSlides } from "./flaw-slides";
import { buildKeyEventSlides } from "./key-event-slides";
import {
  buildCoverSlide,
  buildNumbersSlide,
  SHARING_LABEL,
  buildSummarySlide,
} from "./opening-slides";

/** Omits empty sections. Only an `editable` deck has the "Our exposure" template. */
export function buildDeck(report: ReportContent, { editable }: { editable: boolean }): Deck {
  const title = `Dawnwatch cyber threat report, ${formatMonth(report.month)}`;
  return {
    title,
    footer: `${title} · ${SHARING_LABEL}`,
    slides: [
      buildCoverSlide(report),
      buildSummarySlide(report),
      buildNumbersSlide(report),
      ...buildKeyEventSlides(report),
      ...buildRansomwareSlides(report),
      ...buildBreachSlides(report),
      ...buildFlawSlides(report),
      ...buildPolicySlides(report),
      ...buildRecommendationSlides(report),
      ...(editable ? [buildExposureSlide(report)] : []),
      buildBoardSlide(report),
      ...buildClauseSlides(report),
      buildDeadlineSlide(),
      buildMethodSlide(report),
    ],
  };
}
