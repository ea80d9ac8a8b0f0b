import { COMMON_WORDS } from "../../news/classify/text/common-words";
import type { NewsItem, Story } from "../stories/story";

const MIN_TITLE_CASE_SHARE = 0.68;
const MID_SENTENCE_WORD = /(?<=[\p{L}\d,][ -])\p{L}+/gu;
/** A word with only its first letter in upper case, unless it follows a colon or is part of an id. */
const CAPITALISED_WORD =
  /(?<=^|[^:.?!—–|] |\p{L}\.\p{L}\. |\S[-/])(?:\p{Lu}\p{Ll}+|A(?= ))(?![\p{L}\d]|\.\p{L})/gu;
const INFLECTED_WORD = /.{3}(?:ed|ing|ly|tions?|ments?|[iy][sz]es)$/;
/** These often start a sentence directly before a name, and are no part of it. */
const LEADING_ADJECTIVE =
  /^(?:The|An?|New(?! (?:York|Zealand|Jersey))|Critical|Fake|Malicious|Multiple) /;
const NEVER_A_NAME =
  /^(?:Attacks?|Botnet|Breach|Campaign|Exploits?|Malware|Ransomware|Vulnerability)$/;
const MICROSOFT_PRODUCT = /^(?:Teams|Exchange|Office|Edge|Word)$/;
const QUOTATION = /(?<=^| )["“'‘][^"”]+?["”'’](?!\p{L})/gu;

/** By lower-case word: its capitalised uses in mid-sentence minus its lower-case uses. */
export type CaseCounts = Map<string, number>;

export function countLetterCase(articles: NewsItem[]): CaseCounts {
  const counts: CaseCounts = new Map();
  for (const { summary } of articles) {
    for (const word of summary.match(MID_SENTENCE_WORD) ?? []) {
      const key = word.toLowerCase();
      counts.set(key, (counts.get(key) ?? 0) + (word === key ? -1 : 1));
    }
  }
  return counts;
}

/**
 * `headline` as it would be written in mid-sentence, which gives outlets that use title case and
 * those that do not one style. Quotations, unknown words and names keep their case.
 */
export function toMidSentenceCase(headline: string, story: Story, caseCounts: CaseCounts): string {
  const storyText = story.articles
    .flatMap(({ title, summary }) => (isTitleCase(title) ? [summary] : [title, summary]))
    .join("\n");
  const protectedWords = [
    ...story.companies.filter((company) => story.incident || storyText.includes(company)),
    ...story.articles.flatMap((article) => article.actors),
    ...(headline.match(QUOTATION) ?? []),
  ].flatMap((text) => text.match(/\p{L}+/gu) ?? []);
  const isSentenceCase = story.articles.length === 0 || !isTitleCase(headline);

  const convertWord = (word: string, offset: number): string => {
    // In sentence case, only the first word can be capitalised without being a name.
    if (offset > 0 && isSentenceCase) return word;
    if (NEVER_A_NAME.test(word)) return word.toLowerCase();
    const isName =
      protectedWords.includes(word) ||
      isOneWordName(word, storyText) ||
      getCapitalisedPairs(word, offset, headline).some((pair) => isTwoWordName(pair, storyText));
    return !isName && isOrdinaryWord(word.toLowerCase(), caseCounts) ? word.toLowerCase() : word;
  };
  return headline.replace(CAPITALISED_WORD, convertWord);
}

/** A first word such as "macOS" keeps its case. */
export function capitaliseFirstWord(text: string): string {
  return text.replace(/^\p{Ll}(?=\p{Ll}*(?![\p{L}\d]))/u, (letter) => letter.toUpperCase());
}

function isTitleCase(headline: string): boolean {
  const longWords = headline.split(" ").filter((word) => /^\p{L}{4}/u.test(word));
  const capitalisedWords = longWords.filter((word) => /\p{Lu}/u.test(word));
  return capitalisedWords.length >= longWords.length * MIN_TITLE_CASE_SHARE;
}

function isOrdinaryWord(word: string, caseCounts: CaseCounts): boolean {
  const count = caseCounts.get(word) ?? 0;
  return count === 0 ? COMMON_WORDS.has(word) || INFLECTED_WORD.test(word) : count < 0;
}

function isTwoWordName(pair: string, storyText: string): boolean {
  return storyText.includes(pair) && !LEADING_ADJECTIVE.test(pair);
}

function isOneWordName(word: string, storyText: string): boolean {
  if (MICROSOFT_PRODUCT.test(word) && storyText.includes("Microsoft")) return true;
  return new RegExp(` \\p{Ll}+,? ["“'‘]?${word}\\b(?![ -]\\p{Lu})`, "u").test(storyText);
}

/** The word at `offset` joined with each capitalised neighbour, such as "Safe Mode". */
function getCapitalisedPairs(word: string, offset: number, text: string): string[] {
  const previous = /\S*\p{Lu}\S*[ -]$/u.exec(text.slice(0, offset))?.[0];
  const next = /^[ -]\S*\p{Lu}[\p{L}\d]*/u.exec(text.slice(offset + word.length))?.[0];
  return [...(previous ? [previous + word] : []), ...(next ? [word + next] : [])];
}
