import { wholeSentences } from "../../news/sentences";
import type { ReportInput } from "../report-input";
import { MAX_HEADLINES, type Brief } from "../report-text";
import type { ReportContent } from "../stored-report";
import { formatMonth } from "../format";
import { countFigures } from "./count-figures";
import { chooseFlaws } from "./flaws-to-fix";
import { withBriefs, type ToldEvent } from "./briefs";
import { writeHighlights } from "./highlights";
import { chooseKeyEvents, toKeyEvent } from "./key-events";
import { findEvents } from "./month-events";
import { recommend } from "./recommendations";

export function composeReport(material: ReportInput): ReportContent {
  const events = findEvents(material);
  const told = withBriefs(events.news);
  const chosen = chooseKeyEvents(told, events);
  const keyEvents = chosen.map((event) => toKeyEvent(event, events));
  const figures = countFigures(material, events);
  const flawsToFix = chooseFlaws(material);

  // No event is listed twice.
  const listed: ToldEvent[] = [...chosen];
  const list = (fits: (event: ToldEvent) => boolean): Brief[] => {
    const fresh = events.distinct(told.filter(fits), MAX_HEADLINES, listed);
    listed.push(...fresh);
    return fresh.map(({ brief }) => ({
      ...brief,
      text: wholeSentences(brief.text)[0] ?? brief.text,
    }));
  };

  return {
    month: material.month,
    title: formatMonth(material.month),
    figures,
    highlights: writeHighlights(figures, keyEvents, flawsToFix),
    keyEvents,
    flawsToFix,
    lawEnforcement: list(({ themes }) => themes.includes("Law enforcement")),
    policy: list(({ themes }) => themes.includes("Policy")),
    notableRansomware: list(({ story }) => story.incident && story.category === "ransomware"),
    notableBreaches: list(({ story }) => story.incident && story.category === "breach"),
    recommendations: recommend(events, chosen),
  };
}
