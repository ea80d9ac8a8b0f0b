import type { Category, Sector } from "@dawnwatch/shared/vocabulary";
import type { Theme } from "./themes";

/** An article as the classifier reads it: plain text, with feed boilerplate already removed. */
export interface NewsText {
  title: string;
  summary: string;
  sourceName: string;
  sourceUrl: string;
  /** The publisher's own categories. */
  tags?: string[];
  /** Some outlets mark adverts only here. */
  author?: string;
}

export interface Labels {
  category: Category;
  /** An advert, or not about security. */
  promo: boolean;
  /** It covers several stories at once. */
  roundUp: boolean;
  incident: boolean;
  /** The text reports a flaw being exploited in the wild. */
  exploitation: boolean;
  /** The harm that the text reports: 0 none stated, 1 some, 2 large, 3 vast. */
  scale: 0 | 1 | 2 | 3;
  companies: string[];
  sectors: Sector[];
  /** Named gangs and state groups, by their usual names. */
  actors: string[];
  tags: Theme[];
}
