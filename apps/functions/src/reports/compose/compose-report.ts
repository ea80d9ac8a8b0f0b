import { wholeSentences } from "../../news/sentences";
import type { MonthMaterial } from "../read-month";
import { MOST_HEADLINES, type Brief } from "../report-text";
import type { ReportContent } from "../stored-report";
import { monthInWords } from "../wording";
import { countFigures } from "./count-figures";
import { chooseFlaws } from "./flaws-to-fix";
import { withBriefs, type ToldEvent } from "./headlines";
import { writeHighlights } from "./highlights";
import { chooseKeyEvents, toKeyEvent } from "./key-events";
import { findEvents } from "./month-events";
import { recommend } from "./recommend";

export function composeReport(material: MonthMaterial): ReportContent {
  const events = findEvents(material);
  const told = withBriefs(events.news);
  const chosen = chooseKeyEvents(told, events);
  const keyEvents = chosen.map((event) => toKeyEvent(event, events));
  const figures = countFigures(material, events);
  const flawsToFix = chooseFlaws(material);

  // No event is listed twice.
  const listed: ToldEvent[] = [...chosen];
  const list = (fits: (event: ToldEvent) => boolean): Brief[] => {
    const fresh = events.distinct(told.filter(fits), MOST_HEADLINES, listed);
    listed.push(...fresh);
    return fresh.map(({ brief }) => ({
      ...brief,
      text: wholeSentences(brief.text)[0] ?? brief.text,
    }));
  };

  return {
    month: material.month,
    title: monthInWords(material.month),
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
