import { mapValues } from "es-toolkit";
import { COMMON_WORDS, wordsOf } from "../text/common-words";
import { inTitle } from "../text/phrases";
import { startsClause, type Token } from "../text/tokens";
import nameWords from "../vocabulary/name-words.json";

/**
 * `bodies` are one organisation ("firm") and `groups` many ("sector"). `endings` complete a name
 * ("Health"), `links` stand inside one, "of" only after `takeOf`. `belongings` follow one ("app").
 */
export const NAME_WORDS: Record<keyof typeof nameWords, ReadonlySet<string>> = mapValues(
  nameWords,
  (lines) => new Set(wordsOf(lines)),
);

/** "maybe" is an ordinary word whose capital proves nothing, as in a Title Case headline. */
export type Likeness = "no" | "maybe" | "yes";

function isTitleCase(tokens: Token[]): boolean {
  const long = tokens.filter((token) => inTitle(token) && token.word.length > 3);
  const lower = long.filter(({ gap, capital, number }) => gap !== "hyphen" && !capital && !number);
  return lower.length <= long.length / 5;
}

/** Tells whether a token reads as part of a name. The summary's capitals settle the title's. */
export function nameLikeness(tokens: Token[]): (token: Token) => Likeness {
  const titleCase = isTitleCase(tokens);
  const capitalised = new Set<string>();
  const lower = new Set<string>();
  for (const token of tokens) {
    if (!token.capital) lower.add(token.word);
    else if (!startsClause(token) && !(titleCase && inTitle(token))) capitalised.add(token.word);
  }
  return (token) => {
    const { word } = token;
    if (!token.capital || token.number || NAME_WORDS.never.has(word)) return "no";
    const common = COMMON_WORDS.get(word);
    if (!common) return lower.has(word) && startsClause(token) ? "maybe" : "yes";
    if (capitalised.has(word) || /.\p{Lu}/u.test(token.written)) return "yes";
    if (NAME_WORDS.endings.has(word)) return "maybe";
    const isVerbOrAdverb = /(?:ed|ing|ly)$/.test(word) || common.base !== word;
    return lower.has(word) || (isVerbOrAdverb && !startsClause(token)) ? "no" : "maybe";
  };
}
