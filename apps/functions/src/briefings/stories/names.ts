import { findWords, splitWords } from "@dawnwatch/shared/words";
import type { NewsItem } from "./story";

/**
 * The words that the news uses as names, each with its spelling. Headlines cannot tell, since many
 * capitalise every word; so a name is a word that summaries capitalise in mid-sentence.
 */
export function learnNames(articles: NewsItem[]): Map<string, string> {
  const spellings = new Map<string, string>();
  const balance = new Map<string, number>();
  for (const { summary, companies, actors } of articles) {
    const labelled = new Set(splitWords([...companies, ...actors].join(" ")));
    for (const { word, start, end } of findWords(summary)) {
      const written = summary.slice(start, end);
      const midSentence = /[\p{L}\d,][ -]["'“‘(]?$/u.test(
        summary.slice(Math.max(0, start - 3), start),
      );
      if (!/\p{Lu}/u.test(written)) balance.set(word, (balance.get(word) ?? 0) - 1);
      else if (midSentence || labelled.has(word) || /.\p{Lu}/u.test(written)) {
        balance.set(word, (balance.get(word) ?? 0) + 1);
        spellings.set(word, written);
      }
    }
  }
  return new Map([...spellings].filter(([word]) => (balance.get(word) ?? 0) > 0));
}

export interface Name {
  text: string;
  /** What follows it in the headline. */
  rest: string;
}

/** Capitalised, but they name no product, gang or campaign. */
const JARGON =
  /^(?:cisa|fbi|kev|cve|cvss|rce|poc|dos|sqli?|xss|ssrf|mfa|apt|rat|ai|us|u\.s|system|new)$/;

/** The runs of name words in a headline, such as "VMware vCenter". */
export function namesIn(headline: string, names: Map<string, string>): Name[] {
  const found: Name[] = [];
  let lastEnd = -Infinity;
  for (const { word, start, end } of findWords(headline)) {
    const spelling = names.get(word);
    if (!spelling || JARGON.test(word)) continue;
    const before = start === lastEnd + 1 ? `${found.pop()?.text}${headline[lastEnd]}` : "";
    found.push({ text: before + spelling, rest: headline.slice(end) });
    lastEnd = end;
  }
  return found;
}
