import { orderBy } from "es-toolkit";
import { formatProductName } from "../../briefings/compose/item-text";
import { scoreImportance } from "../../briefings/stories/importance";
import { createEventMatcher } from "../../briefings/stories/same-event";
import { gatherStories, createCveStory, type Story } from "../../briefings/stories/story";
import { classifyArticle } from "../../news/classify/classify-article";
import { THEMES, type Theme } from "../../news/classify/themes";
import type { ReportInput } from "../report-input";
import { topicsOf, type Topic } from "./topics";

/** Only so many stories are searched for follow-ups, which keeps the work linear. */
const CONTENDERS = 40;

export interface MonthEvent {
  story: Story;
  /** An event that stays in the news for weeks makes several stories. The weightiest first. */
  related: Story[];
  themes: Theme[];
  topics: Topic[];
  weight: number;
}

export interface MonthEvents {
  /** The stories, weightiest first. */
  news: MonthEvent[];
  /** The newly exploited flaws, weightiest first. */
  flaws: MonthEvent[];
  /** The first `count` of `events` that repeat neither each other nor one of `told`. */
  distinct<Event extends MonthEvent>(events: Event[], count: number, told?: MonthEvent[]): Event[];
}

export function findEvents({ articles, cited, exploited }: ReportInput): MonthEvents {
  const stories = orderBy(gatherStories(articles, cited), [scoreImportance], ["desc"]);
  const sameEvent = createEventMatcher(stories);
  const news = stories.map((story, rank) =>
    eventOf(
      story,
      rank < CONTENDERS
        ? stories.filter((other) => other !== story && sameEvent(story, other))
        : [],
    ),
  );
  const flaws = exploited.map((cve) => eventOf(createCveStory(cve), []));
  return {
    news: weightiestFirst(news),
    flaws: weightiestFirst(flaws),
    distinct(events, count, told = []) {
      const chosen: typeof events = [];
      for (const event of events) {
        if (chosen.length === count) break;
        if (![...told, ...chosen].some(({ story }) => sameEvent(story, event.story)))
          chosen.push(event);
      }
      return chosen;
    },
  };
}

export function weightiestFirst<Item extends { weight: number }>(items: Item[]): Item[] {
  return orderBy(items, ["weight"], ["desc"]);
}

function eventOf(story: Story, related: Story[]): MonthEvent {
  const themes = themesOf(story);
  const weight = scoreImportance(story) + Math.log2(1 + related.length);
  return { story, related, themes, topics: topicsOf(story, themes), weight };
}

/** Those that half of a story's articles have. A bare flaw's record is read as an article would be. */
function themesOf({ articles, cves: [cve] }: Story): Theme[] {
  if (articles.length === 0 && cve) {
    const title = `${formatProductName(cve) ?? cve.id} vulnerability`;
    return classifyArticle({ title, summary: cve.description, sourceName: "", sourceUrl: "" }).tags;
  }
  return THEMES.filter(
    (theme) => articles.filter(({ tags }) => tags.includes(theme)).length >= articles.length / 2,
  );
}
