import { groupBy, orderBy, sumBy, uniq } from "es-toolkit";
import { formatProductName } from "../../briefings/product-name";
import { scoreImportance } from "../../briefings/stories/importance";
import { createEventMatcher } from "../../briefings/stories/same-event";
import { createCveStory, gatherStories, type Story } from "../../briefings/stories/story";
import { classifyArticle } from "../../news/classify/classify-article";
import { THEMES, type Theme } from "../../news/classify/themes";
import type { StoredCve } from "../../vulnerabilities/stored-cve";
import type { ReportInput } from "../report-input";
import { findTopics, type Topic } from "./topics";

/** Added to the daily briefing's score: a board weighs lasting coverage and real victims more. */
const SCORE_WEIGHTS = { articleCountDoubling: 1.5, incident: 2 };
/** A story has a theme if the articles tagged with it meet either threshold. */
const THEME_THRESHOLDS = [
  { minCount: 1, minShare: 0.5 },
  { minCount: 3, minShare: 0.2 },
];

/** The stories about one victim or one CVE, which can be weeks apart. */
export interface MonthEvent {
  /** The most important story. */
  story: Story;
  /** The other stories, by descending importance. */
  followUps: Story[];
  themes: Theme[];
  topics: Topic[];
  score: number;
}

/** By descending score. */
export function findNewsEvents({ articles, citedCves }: ReportInput): MonthEvent[] {
  const stories = orderBy(gatherStories(articles, citedCves), [scoreImportance], ["desc"]);
  const events = Object.values(groupBy(stories, getSubjectKey)).flatMap(([story, ...followUps]) =>
    story ? createNewsEvent(story, followUps) : [],
  );
  return orderBy(events, ["score"], ["desc"]);
}

/** The event of a catalog entry. Its themes come from the CVE's description. */
export function createCveEvent(cve: StoredCve): MonthEvent {
  const story = createCveStory(cve);
  const { tags: themes } = classifyArticle({
    title: `${formatProductName(cve) ?? cve.id} vulnerability`,
    summary: cve.description,
    sourceName: "",
    sourceUrl: "",
  });
  const topics = findTopics(story, themes);
  return { story, followUps: [], themes, topics, score: scoreImportance(story) };
}

/** Returns the first `limit` of `events` that duplicate neither each other nor one of `excluded`. */
export type DistinctSelector = <Event extends MonthEvent>(
  events: Event[],
  limit: number,
  excluded?: MonthEvent[],
) => Event[];

export function createDistinctSelector(monthEvents: MonthEvent[]): DistinctSelector {
  const isSameEvent = createEventMatcher(monthEvents.map(({ story }) => story));
  return (events, limit, excluded = []) => {
    const selected: typeof events = [];
    for (const event of events) {
      if (selected.length >= limit) break;
      const isDuplicate = [...excluded, ...selected].some(({ story }) =>
        isSameEvent(story, event.story),
      );
      if (!isDuplicate) selected.push(event);
    }
    return selected;
  };
}

function getSubjectKey({ incident, companies, category, cveIds, articles }: Story): string {
  if (incident && companies[0]) return `victim:${companies[0]}`;
  if (category === "vulnerability" && cveIds[0]) return `cve:${cveIds[0]}`;
  return `story:${articles[0]?.storyId}`;
}

function createNewsEvent(story: Story, followUps: Story[]): MonthEvent {
  const corroborated = followUps.filter(({ sourceCount }) => sourceCount > 1);
  const themes = uniq([story, ...corroborated].flatMap(getStoryThemes));
  const articleCount = sumBy([story, ...followUps], ({ articles }) => articles.length);
  const score =
    scoreImportance(story) +
    SCORE_WEIGHTS.articleCountDoubling * Math.log2(articleCount) +
    (story.incident ? SCORE_WEIGHTS.incident : 0);
  return { story, followUps, themes, topics: findTopics(story, themes), score };
}

function getStoryThemes({ articles }: Story): Theme[] {
  return THEMES.filter((theme) => {
    const count = articles.filter(({ tags }) => tags.includes(theme)).length;
    return THEME_THRESHOLDS.some(
      ({ minCount, minShare }) => count >= minCount && count >= articles.length * minShare,
    );
  });
}
