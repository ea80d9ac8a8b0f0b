import { pick } from "es-toolkit";
import type { NewsItem } from "../../briefings/stories/story";
import { selectBestExcerpt } from "../../briefings/stories/best-excerpt";
import type { Brief, Headline } from "../report-text";
import type { MonthEvent } from "./month-events";

export interface ToldEvent extends MonthEvent {
  brief: Brief;
}

export function headlineOf(article: NewsItem): Headline {
  return {
    articleId: article.id,
    ...pick(article, ["title", "sourceName", "sourceUrl", "publishedAt"]),
  };
}

/** The events that some source tells in whole sentences, each with its best account. */
export function withBriefs(events: MonthEvent[]): ToldEvent[] {
  return events.flatMap((event) => {
    const telling = selectBestExcerpt(event.story);
    return telling
      ? { ...event, brief: { ...headlineOf(telling.article), text: telling.text } }
      : [];
  });
}
