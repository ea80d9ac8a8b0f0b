import type { Category } from "@dawnwatch/shared/vocabulary";
import { orderBy, pick } from "es-toolkit";
import { selectBestExcerpt } from "../../briefings/stories/best-excerpt";
import type { NewsItem } from "../../briefings/stories/story";
import { findCompleteSentences } from "../../news/sentences";
import { MAX_HEADLINES, type Brief, type Headline, type ReportText } from "../report-text";
import { type DistinctSelector, type MonthEvent } from "./month-events";

/** A theme also tags articles that only mention an authority, so the headline must name an act. */
const POLICY_ACTION =
  /\b(?:sanction(?:s|ed)|fine[sd]?|penalty|ban(?:s|ned)?|sue[sd]|settle(?:s|ment)|orders?|adopts|approves|passes|proposes|mandates|requires|launches|unveils|suspends|rules|law|bill|directive|act)\b/i;
const ENFORCEMENT_ACTION =
  /\b(?:arrest|charge[sd]|indict|extradit|plead|convict|sentenc|jail|prison|seiz|bust|dismantl|disrupts|takedown|takes? down|shuts? down)/i;
/** Most headlines with a colon or a question mark are commentary. */
const COMMENTARY_HEADLINE = /[:?]/;
/** Per level of `Story.scale`: among incidents, the harm matters more than the coverage. */
const SCALE_WEIGHT = 2;

export interface EventWithBrief extends MonthEvent {
  brief: Brief;
}

type BriefSections = Pick<
  ReportText,
  "lawEnforcement" | "policy" | "notableRansomware" | "notableBreaches"
>;

export function toHeadline(article: NewsItem): Headline {
  return {
    articleId: article.id,
    ...pick(article, ["title", "sourceName", "sourceUrl", "publishedAt"]),
  };
}

/** Drops the events for which no source has a complete sentence. */
export function attachBriefs(events: MonthEvent[]): EventWithBrief[] {
  return events.flatMap((event) => {
    const excerpt = selectBestExcerpt(event.story);
    return excerpt
      ? { ...event, brief: { ...toHeadline(excerpt.article), text: excerpt.text } }
      : [];
  });
}

/** An event appears in one section at most, and in none if it is among `keyEvents`. */
export function selectBriefSections(
  events: EventWithBrief[],
  keyEvents: MonthEvent[],
  takeDistinct: DistinctSelector,
): BriefSections {
  const usedEvents = [...keyEvents];
  const takeBriefs = (candidates: EventWithBrief[]): Brief[] => {
    const selected = takeDistinct(candidates, MAX_HEADLINES, usedEvents);
    usedEvents.push(...selected);
    return selected.map(({ brief }) => ({
      ...brief,
      text: findCompleteSentences(brief.text)[0] ?? brief.text,
    }));
  };
  return {
    lawEnforcement: takeBriefs(events.filter(isEnforcementAction)),
    policy: takeBriefs(events.filter(isPolicyAction)),
    notableRansomware: takeBriefs(rankIncidents(events, "ransomware")),
    notableBreaches: takeBriefs(rankIncidents(events, "breach")),
  };
}

function isEnforcementAction({ themes, brief }: EventWithBrief): boolean {
  return themes.includes("Law enforcement") && ENFORCEMENT_ACTION.test(brief.title);
}

function isPolicyAction({ themes, brief, story }: EventWithBrief): boolean {
  // Excludes routine orders to patch one vulnerability.
  if (story.category === "vulnerability") return false;
  return (
    themes.includes("Policy") &&
    POLICY_ACTION.test(brief.title) &&
    !COMMENTARY_HEADLINE.test(brief.title)
  );
}

function rankIncidents(events: EventWithBrief[], category: Category): EventWithBrief[] {
  const incidents = events.filter(({ story }) => story.incident && story.category === category);
  return orderBy(incidents, [({ score, story }) => score + SCALE_WEIGHT * story.scale], ["desc"]);
}
