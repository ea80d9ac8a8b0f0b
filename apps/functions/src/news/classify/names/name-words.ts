import { mapValues } from "es-toolkit";
import { COMMON_WORDS, parseWordList } from "../text/common-words";
import { isInTitle, startsClause, type Token } from "../text/tokens";
import nameWords from "../vocabulary/name-words.json";

/**
 * `organisationNouns` denote one organisation ("firm") and `collectiveNouns` many ("sector").
 * `suffixes` end a name ("Health"), `connectors` occur inside one, and `stopWords` never do.
 * `nounsBeforeOf` may precede "of" in a name. `assetNouns` denote what an organisation owns ("app").
 */
export const NAME_WORDS: Record<keyof typeof nameWords, ReadonlySet<string>> = mapValues(
  nameWords,
  (lines) => new Set(parseWordList(lines)),
);

/** "possible" is a common word whose capital is uninformative, as in a Title Case headline. */
export type NameConfidence = "none" | "possible" | "certain";

function isTitleCase(tokens: Token[]): boolean {
  const longWords = tokens.filter((token) => isInTitle(token) && token.word.length > 3);
  const lowercaseWords = longWords.filter(
    ({ gap, hasCapital, word }) => gap !== "hyphen" && !hasCapital && COMMON_WORDS.has(word),
  );
  return lowercaseWords.length <= longWords.length / 5;
}

/** Rates whether a token is part of a name. The summary's capitals disambiguate the title's. */
export function createNameRater(tokens: Token[]): (token: Token) => NameConfidence {
  const hasTitleCase = isTitleCase(tokens);
  const capitalisedWords = new Set<string>();
  const lowercaseWords = new Set<string>();
  for (const token of tokens) {
    if (!token.hasCapital) lowercaseWords.add(token.word);
    else if (!startsClause(token) && !(hasTitleCase && isInTitle(token)))
      capitalisedWords.add(token.word);
  }
  return (token) => {
    const { word } = token;
    if (token.isNumber || NAME_WORDS.stopWords.has(word)) return "none";
    if (!token.hasCapital) {
      // Title Case leaves only a project's name in lower case: "Critical libfoo Flaw".
      const keepsCase = hasTitleCase && isInTitle(token) && token.gap !== "hyphen";
      return keepsCase && word.length > 3 && !COMMON_WORDS.has(word) ? "certain" : "none";
    }
    const common = COMMON_WORDS.get(word);
    if (!common) return lowercaseWords.has(word) && startsClause(token) ? "possible" : "certain";
    if (capitalisedWords.has(word) || /.\p{Lu}/u.test(token.text)) return "certain";
    if (NAME_WORDS.suffixes.has(word)) return "possible";
    const isInflected = /(?:ed|ing|ly)$/.test(word) || common.base !== word;
    return lowercaseWords.has(word) || (isInflected && !startsClause(token)) ? "none" : "possible";
  };
}
