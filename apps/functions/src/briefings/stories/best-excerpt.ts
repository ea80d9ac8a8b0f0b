import { maxBy, meanBy } from "es-toolkit";
import { excerptOf, stemsOf } from "./excerpt";
import { namesPatchTuesday } from "./patch-tuesday";
import type { NewsItem, Story } from "./story";

/** A text with fewer words that the headline lacks only says the headline again. */
const MIN_NEW_WORDS = 3;
const AMPLE_NEW_WORDS = 20;
const HEADLINE_LENGTH = { min: 30, max: 100 };
/** A question, advice, a column or a headline that the feed cut off. */
const WEAK_HEADLINE = /\?|^(?:How|Why|What|When|Inside)\b|\b[Yy]our?\b| [—–|] |(?:…|\.\.\.)$/;
/** The outlets write in English; a translated copy of a post is no use to the reader. */
const OTHER_SCRIPT = /[^\p{Script=Latin}\P{L}]{4}/u;

export interface Telling {
  article: NewsItem;
  /** The article's own sentences. */
  text: string;
}

/** The article that best tells a story, or null if none has sentences that add to its headline. */
export function selectBestExcerpt(story: Story): Telling | null {
  const tellings = story.articles
    .map((article) => ({ article, text: excerptOf(article.summary) }))
    .filter((one) => newWordCount(one) >= MIN_NEW_WORDS && !OTHER_SCRIPT.test(one.article.title));
  return maxBy(tellings, (telling) => meritOf(telling, story)) ?? null;
}

function newWordCount({ article, text }: Telling): number {
  const known = stemsOf(article.title);
  return [...stemsOf(text)].filter((stem) => !known.has(stem)).length;
}

function meritOf(telling: Telling, story: Story): number {
  const { title, category, exploitation, scale } = telling.article;
  const fits = title.length >= HEADLINE_LENGTH.min && title.length <= HEADLINE_LENGTH.max;
  const merits: [points: number, share: number | boolean][] = [
    [2, Math.min(1, newWordCount(telling) / AMPLE_NEW_WORDS)],
    [3, agreementWith(story, telling.article)],
    [2, story.exploited && exploitation],
    [1, category === story.category],
    [1, scale === story.scale],
    [1, fits],
    [2, !WEAK_HEADLINE.test(title)],
    [2, namesPatchTuesday(telling.article)],
    // Sentence case is easier to read, and is how the app writes.
    [0.75, / \p{Ll}{5}/u.test(title)],
  ];
  return merits.reduce((sum, [points, share]) => sum + points * Number(share), 0);
}

/** The share of a headline that the other articles bear out: a side angle or a boast has less. */
function agreementWith(story: Story, article: NewsItem): number {
  const stems = [...stemsOf(article.title)];
  const others = story.articles.filter((other) => other !== article);
  const shareIn = ({ title, summary }: NewsItem): number => {
    const theirs = stemsOf(`${title} ${summary}`);
    return stems.filter((stem) => theirs.has(stem)).length / stems.length;
  };
  return meanBy(others, shareIn) || 0;
}
