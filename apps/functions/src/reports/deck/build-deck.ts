import type { ReportContent } from "../stored-report";
import { monthInWords } from "../wording";
import { boardSlide, exposureSlide, recommendationSlides } from "./action-slides";
import { clauseSlides, deadlineSlide, methodSlide } from "./annex-slides";
import type { Deck } from "./elements";
import { breachSlides, flawSlides, policySlides, ransomwareSlides } from "./event-slides";
import { keyEventSlides } from "./key-event-slides";
import { coverSlide, numbersSlide, SHARING_LABEL, summarySlide } from "./opening-slides";

/** A section with nothing to say is left out. Only an `editable` deck has a slide to fill in. */
export function buildDeck(report: ReportContent, { editable }: { editable: boolean }): Deck {
  const title = `Dawnwatch cyber threat report, ${monthInWords(report.month)}`;
  return {
    title,
    footer: `${title} · ${SHARING_LABEL}`,
    slides: [
      coverSlide(report),
      summarySlide(report),
      numbersSlide(report),
      ...keyEventSlides(report),
      ...ransomwareSlides(report),
      ...breachSlides(report),
      ...flawSlides(report),
      ...policySlides(report),
      ...recommendationSlides(report),
      ...(editable ? [exposureSlide(report)] : []),
      boardSlide(report),
      ...clauseSlides(report),
      deadlineSlide(),
      methodSlide(report),
    ],
  };
}
