import { FRAMEWORKS } from "@dawnwatch/shared/vocabulary";
import { compact, sortBy, sumBy } from "es-toolkit";
import { composeItemText } from "../../briefings/compose/item-text";
import { shorten } from "../../content/shorten";
import {
  MAX_LENGTH,
  MAX_HEADLINES,
  MAX_SECTION_ITEMS,
  type StoredRecommendation,
} from "../report-text";
import { formatCount, formatList } from "../format";
import type { ChosenEvent } from "./key-events";
import { weightiestFirst, type MonthEvent, type MonthEvents } from "./month-events";
import { PLAYBOOK } from "./playbook";
import { TOPICS, type Topic } from "./topics";

/** Worth a weighty event, so that what the board has just been shown tends to get its action. */
const KEY_EVENT_POINTS = 8;

interface Case {
  topic: Topic;
  storyCount: number;
  flawCount: number;
  chief: MonthEvent[];
  weight: number;
}

/**
 * The actions with the strongest cases, most urgent first. A case rests on its few weightiest
 * events: by volume alone, phishing and ransomware would win every month.
 */
export function recommend(events: MonthEvents, keyEvents: ChosenEvent[]): StoredRecommendation[] {
  const cases = TOPICS.map((topic): Case => {
    const fits = ({ topics }: MonthEvent): boolean => topics.includes(topic);
    const [news, flaws] = [events.news.filter(fits), events.flaws.filter(fits)];
    const shown = keyEvents.filter((event) => event.topic === topic);
    // An event that is mainly of another kind makes its case there.
    const own = weightiestFirst([...news, ...flaws]).filter(({ topics }) => topics[0] === topic);
    const chief = events.distinct([...shown, ...own], MAX_HEADLINES);
    const weight =
      sumBy(chief, (event) => event.weight) + (shown.length > 0 ? KEY_EVENT_POINTS : 0);
    return { topic, storyCount: news.length, flawCount: flaws.length, chief, weight };
  });
  const strongest = weightiestFirst(cases.filter(({ chief }) => chief.length > 0)).slice(
    0,
    MAX_SECTION_ITEMS,
  );
  return sortBy(strongest, [({ topic }) => PLAYBOOK[topic].days]).map(toAdvice);
}

function toAdvice({ topic, storyCount, flawCount, chief }: Case): StoredRecommendation {
  const { action, owner, days, question, clauses } = PLAYBOOK[topic];
  const grounds = compact([
    storyCount > 0 && formatCount(storyCount, "story", "stories"),
    flawCount > 0 && formatCount(flawCount, "newly exploited flaw"),
  ]);
  return {
    text: action,
    rationale: `Prompted by ${formatList(grounds)} this month.`,
    owner,
    timeFrame: `Within ${days} days`,
    question,
    events: chief.map(toCitation),
    clauses: FRAMEWORKS.flatMap((framework) =>
      clauses[framework].map((clause) => ({ framework, clause })),
    ),
  };
}

function toCitation({ story }: MonthEvent): StoredRecommendation["events"][number] {
  const wording = composeItemText(story);
  const [first] = story.articles;
  return {
    title: shorten(wording?.headline ?? first?.title ?? "", MAX_LENGTH.title),
    articleId: wording?.articleId ?? first?.id ?? null,
    cveId: story.cves[0]?.id ?? null,
  };
}
