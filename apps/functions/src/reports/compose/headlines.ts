import { pick } from "es-toolkit";
import { bestTelling } from "../../briefings/stories/telling";
import type { Headline } from "../report-text";
import type { MonthEvent } from "./month-events";

export interface ToldEvent extends MonthEvent {
  headline: Headline;
  /** The source's own sentences. */
  text: string;
}

/** The events that some source tells in whole sentences, each with its best account. */
export function withHeadlines(events: MonthEvent[]): ToldEvent[] {
  return events.flatMap((event) => {
    const telling = bestTelling(event.story);
    if (!telling) return [];
    const { article, text } = telling;
    const credit = pick(article, ["title", "sourceName", "sourceUrl", "publishedAt"]);
    return { ...event, text, headline: { ...credit, articleId: article.id } };
  });
}
