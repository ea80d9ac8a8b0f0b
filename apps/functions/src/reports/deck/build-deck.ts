import type { ReportContent } from "../stored-report";
import { formatMonth } from "../format";
import { buildBoardSlide, buildExposureSlide, buildRecommendationSlides } from "./action-slides";
import { buildClauseSlides, buildDeadlineSlide, buildMethodSlide } from "./annex-slides";
import type { Deck } from "./elements";
import {
  buildBreachSlides,
  buildFlawSlides,
  buildPolicySlides,
  buildRansomwareSlides,
} from "./event-slides";
import { buildKeyEventSlides } from "./key-event-slides";
import {
  buildCoverSlide,
  buildNumbersSlide,
  SHARING_LABEL,
  buildSummarySlide,
} from "./opening-slides";

/** A section with nothing to say is left out. Only an `editable` deck has a slide to fill in. */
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
