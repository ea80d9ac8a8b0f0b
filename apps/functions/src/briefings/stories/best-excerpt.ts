import { DAY_MS } from "@dawnwatch/shared/time";
import { maxBy, meanBy, sumBy } from "es-toolkit";
import { extractExcerpt, extractStems } from "./excerpt";
import { hasExploitationHeadline, reportsExploitation } from "./exploitation";
import type { NewsItem, Story } from "./story";

/** An excerpt that adds fewer words than this to its headline only restates it. */
const MIN_NEW_WORDS = 3;
const TARGET_NEW_WORDS = 20;
const HEADLINE_LENGTH = { min: 30, max: 100 };
/** A hashtag, a question, advice, a column or a headline that the feed truncated. */
const NON_NEWS_HEADLINE =
  /^#|\?|(?:^|: )(?:How|Why|What|When|Who|Inside)\b|\b[Yy]our?\b| [—–|] |(?:…|\.\.\.)$/;
/** Wrong by the time that the edition is read. */
const RELATIVE_DAY = /\b(?:today|yesterday|tomorrow)\b/i;
/** In an edition, "we" would be read as the briefing's author. */
const FIRST_PERSON = /\b(?:we|our)\b/i;
/** Some blogs also publish translations of their posts. */
const NON_LATIN_TEXT = /[^\p{Script=Latin}\P{L}]{4}/u;

export interface Excerpt {
  article: NewsItem;
  /** Complete sentences from the article's summary. */
  text: string;
}

/** The excerpt that best represents `story`, or null if no summary adds to its headline. */
export function selectBestExcerpt(story: Story): Excerpt | null {
  const excerpts = story.articles
    .filter(isQuotable)
    .map((article) => ({ article, text: extractExcerpt(article.summary) }))
    .filter((excerpt) => countNewWords(excerpt) >= MIN_NEW_WORDS);
  return maxBy(excerpts, (excerpt) => scoreExcerpt(excerpt, story)) ?? null;
}

export function isNewsHeadline(headline: string): boolean {
  return !NON_NEWS_HEADLINE.test(headline);
}

/** The title of a templated advisory is only a product name. */
function isQuotable({ title, category, signature }: NewsItem): boolean {
  return !NON_LATIN_TEXT.test(title) && !(signature.formulaic && category === "vulnerability");
}

function countNewWords({ article, text }: Excerpt): number {
  const titleStems = extractStems(article.title);
  return [...extractStems(text)].filter((stem) => !titleStems.has(stem)).length;
}

/** Whether the text repeats a name from the headline, and so can be understood without it. */
function namesSubject({ article, text }: Excerpt): boolean {
  return article.signature.titleNames.some((name) => text.toLowerCase().includes(name));
}

function scoreExcerpt(excerpt: Excerpt, story: Story): number {
  const { article, text } = excerpt;
  const { title, publishedAt } = article;
  const latestTime = Date.parse(story.articles.at(-1)?.publishedAt ?? publishedAt);
  const criteria: [weight: number, value: number | boolean][] = [
    [2, Math.min(1, countNewWords(excerpt) / TARGET_NEW_WORDS)],
    [3, measureAgreement(article, story)],
    [2, story.exploited && reportsExploitation(article)],
    [1, story.exploited && hasExploitationHeadline(article)],
    [0.5, article.category === story.category],
    [0.75, namesSubject(excerpt)],
    [0.5, article.scale === story.scale],
    [1, latestTime - Date.parse(publishedAt) < DAY_MS],
    [1, title.length >= HEADLINE_LENGTH.min && title.length <= HEADLINE_LENGTH.max],
    [2, isNewsHeadline(title)],
    [1, !RELATIVE_DAY.test(text)],
    [1.5, !FIRST_PERSON.test(text)],
    [2, article.signature.patchTuesday],
    // A headline that is already in sentence case needs no conversion.
    [0.5, / \p{Ll}{5}/u.test(title)],
  ];
  return sumBy(criteria, ([weight, value]) => weight * Number(value));
}

/** The mean share of the headline's words that the other articles use. Low for a side angle. */
function measureAgreement(article: NewsItem, story: Story): number {
  const titleStems = [...extractStems(article.title)];
  const otherArticles = story.articles.filter((other) => other !== article);
  if (titleStems.length === 0 || otherArticles.length === 0) return 0;
  return meanBy(otherArticles, ({ title, summary }) => {
    const otherStems = extractStems(`${title} ${summary}`);
    return titleStems.filter((stem) => otherStems.has(stem)).length / titleStems.length;
  });
}
