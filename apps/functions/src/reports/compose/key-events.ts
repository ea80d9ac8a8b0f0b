import { SEVERITY_LABELS } from "@dawnwatch/shared/severity";
import { compact, sortBy } from "es-toolkit";
import { selectBestExcerpt } from "../../briefings/stories/best-excerpt";
import { MAX_SECTION_ITEMS, MAX_RELATED_ARTICLES, type KeyEvent } from "../report-text";
import { formatCount } from "../format";
import { headlineOf, type ToldEvent } from "./briefs";
import type { MonthEvents } from "./month-events";
import { PLAYBOOK } from "./playbook";
import type { Topic } from "./topics";

const FEWEST = 3;
/** Flaws have a slide of their own. */
const MOST_ABOUT_FLAWS = 2;

export type ChosenEvent = ToldEvent & { topic: Topic };

/** The weightiest event of each kind; a kind comes twice only in a month with too few. */
export function chooseKeyEvents(told: ToldEvent[], { distinct }: MonthEvents): ChosenEvent[] {
  const candidates = told.flatMap((event) =>
    event.topics.slice(0, 1).map((topic) => ({ ...event, topic })),
  );
  const isAboutFlaw = ({ story }: ChosenEvent): boolean => story.category === "vulnerability";
  const chosen: ChosenEvent[] = [];
  for (const event of candidates) {
    if (chosen.length === MAX_SECTION_ITEMS) break;
    if (chosen.some(({ topic }) => topic === event.topic)) continue;
    if (isAboutFlaw(event) && chosen.filter(isAboutFlaw).length === MOST_ABOUT_FLAWS) continue;
    chosen.push(...distinct([event], 1, chosen));
  }
  return [...chosen, ...distinct(candidates, Math.max(0, FEWEST - chosen.length), chosen)];
}

export function toKeyEvent(event: ChosenEvent, { news }: MonthEvents): KeyEvent {
  const { story, topic, brief, related } = event;
  const others = [
    ...related.flatMap((other) => selectBestExcerpt(other)?.article ?? []),
    ...story.articles.filter(({ id }) => id !== brief.articleId).reverse(),
  ];
  const alike = news.filter(({ topics }) => topics.includes(topic));
  return {
    ...brief,
    related: sortBy(others.slice(0, MAX_RELATED_ARTICLES), ["publishedAt"]).map(headlineOf),
    effect: PLAYBOOK[topic].effect,
    question: PLAYBOOK[topic].question,
    facts: compact([
      { label: "Kind of threat", value: topic },
      { label: "Of this kind", value: formatCount(alike.length, "story", "stories") },
      story.severity && { label: "Severity", value: SEVERITY_LABELS[story.severity] },
      { label: "Reported by", value: formatCount(story.sourceCount, "source") },
    ]),
  };
}
