import { formatCount } from "@dawnwatch/shared/format";
import { SEVERITY_LABELS } from "@dawnwatch/shared/severity";
import { compact, sortBy, uniqBy } from "es-toolkit";
import { selectBestExcerpt } from "../../briefings/stories/best-excerpt";
import {
  MAX_RELATED_ARTICLES,
  MAX_SECTION_ITEMS,
  type Headline,
  type KeyEvent,
} from "../report-text";
import { toHeadline, type EventWithBrief } from "./briefs";
import { type DistinctSelector, type MonthEvent } from "./month-events";
import { PLAYBOOK } from "./playbook";
import type { Topic } from "./topics";

const MIN_KEY_EVENTS = 3;
/** Vulnerabilities also have a slide of their own. */
const MAX_VULNERABILITY_EVENTS = 2;
const CLAIM_PATTERN = /\b(?:claim(?:s|ed|ing)|alleged(?:ly)?)\b/i;

export type SelectedEvent = EventWithBrief & { topic: Topic };

export function isVulnerabilityEvent({ story }: MonthEvent): boolean {
  return story.category === "vulnerability";
}

/** The top event of each topic. A topic repeats only to reach MIN_KEY_EVENTS. */
export function selectKeyEvents(
  events: EventWithBrief[],
  takeDistinct: DistinctSelector,
): SelectedEvent[] {
  const candidates = events.flatMap((event) => {
    const [topic] = event.topics;
    return topic ? { ...event, topic } : [];
  });
  const selected: SelectedEvent[] = [];
  for (const event of candidates) {
    if (selected.length === MAX_SECTION_ITEMS) break;
    if (selected.some(({ topic }) => topic === event.topic)) continue;
    if ([...selected, event].filter(isVulnerabilityEvent).length > MAX_VULNERABILITY_EVENTS)
      continue;
    selected.push(...takeDistinct([event], 1, selected));
  }
  return [...selected, ...takeDistinct(candidates, MIN_KEY_EVENTS - selected.length, selected)];
}

export function toKeyEvent(event: SelectedEvent, allEvents: MonthEvent[]): KeyEvent {
  const { story, topic, brief } = event;
  const { effect, question, likelihood } = PLAYBOOK[topic];
  const topicEventCount = allEvents.filter(({ topics }) => topics.includes(topic)).length;
  return {
    ...brief,
    related: selectRelatedArticles(event),
    effect,
    question,
    facts: compact([
      { label: "Kind of threat", value: topic },
      {
        label: "Of this kind",
        value: `${formatCount(topicEventCount, "story", "stories")} this month`,
      },
      { label: "General likelihood", value: likelihood },
      story.severity && { label: "Impact of this event", value: SEVERITY_LABELS[story.severity] },
      { label: "Evidence", value: describeEvidence(event) },
    ]),
  };
}

/**
 * Prefers follow-ups, then the story's first article, then its latest. Requiring the same company
 * as the quoted article filters out grouping errors.
 */
function selectRelatedArticles({ story, followUps, brief }: SelectedEvent): Headline[] {
  const quotedArticle = story.articles.find(({ id }) => id === brief.articleId);
  const candidates = [
    ...followUps.flatMap((followUp) => selectBestExcerpt(followUp)?.article ?? []),
    ...story.articles.slice(0, 1),
    ...story.articles.toReversed(),
  ].filter(
    ({ title, category, companies }) =>
      title !== brief.title &&
      category !== "publication" &&
      companies[0] === quotedArticle?.companies[0],
  );
  const selected = uniqBy(candidates, ({ title }) => title).slice(0, MAX_RELATED_ARTICLES);
  return sortBy(selected, ["publishedAt"]).map(toHeadline);
}

function describeEvidence({ story, followUps, brief }: SelectedEvent): string {
  const articles = [story, ...followUps].flatMap((each) => each.articles);
  const sources = formatCount(uniqBy(articles, ({ sourceName }) => sourceName).length, "source");
  const isClaim = story.incident && CLAIM_PATTERN.test(`${brief.title} ${brief.text}`);
  return isClaim ? `${sources}; includes unverified claims` : sources;
}
