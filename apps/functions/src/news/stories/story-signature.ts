import { splitWords } from "@dawnwatch/shared/words";
import { uniq } from "es-toolkit";
import type { Labels } from "../classify/labels";

export interface StoryArticle extends Labels {
  title: string;
  summary: string;
  sourceName: string;
  publishedAt: string;
  cveIds: string[];
}

/** What an article is compared by. Plain JSON, stored with the article. */
export interface StorySignature {
  /** Candidates are the articles that share one of these. Empty for an article that stands alone. */
  keys: string[];
  publishedAt: string;
}

export function storySignature(article: StoryArticle): StorySignature {
  const words = splitWords(article.title).filter((word) => word.length > 3);
  const keys = article.roundUp || article.promo ? [] : uniq([...article.cveIds, ...words]);
  return { keys: keys.slice(0, 10), publishedAt: article.publishedAt };
}
