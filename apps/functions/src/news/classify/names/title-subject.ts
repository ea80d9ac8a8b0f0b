import { takeRightWhile } from "es-toolkit";
import { isInTitle, startsClause, type Token } from "../text/tokens";
import { formatName } from "./find-names";
import { matchCueAfter, type Mention } from "./mentions";
import { NAME_WORDS } from "./name-words";

const MIN_NAME_LENGTH = 2;
const MAX_NAME_LENGTH = 4;
const WORDS_BEFORE_SUBJECT = new Set(["by", "in", "after", "following", "firm", "giant", "maker"]);

function isNameWord({ word, hasCapital }: Token): boolean {
  return hasCapital && !NAME_WORDS.stopWords.has(word) && !WORDS_BEFORE_SUBJECT.has(word);
}

/**
 * Finds a victim named only by common words in a Title Case headline, from its position and its
 * suffix: "[Bright Valley Systems] Discloses", "Impacted by [Central Eye Care] Data Breach".
 */
export function findTitleSubject(tokens: Token[]): Mention[] {
  const title = tokens.filter(isInTitle);
  const end = title.findIndex(
    ({ word }, index) =>
      !NAME_WORDS.suffixes.has(word) &&
      NAME_WORDS.suffixes.has(title[index - 1]?.word ?? "") &&
      ["event", "admits", "harmed"].includes(matchCueAfter(title, index) ?? ""),
  );
  const words = takeRightWhile(title.slice(0, Math.max(end, 0)), isNameWord);
  const start = end - words.length;
  const isSubject = start === 0 || WORDS_BEFORE_SUBJECT.has(title[start - 1]?.word ?? "");
  const hasNameLength = words.length >= MIN_NAME_LENGTH && words.length <= MAX_NAME_LENGTH;
  const isOnePhrase = words
    .slice(1)
    .every((token) => !startsClause(token) && token.gap !== "possessive");
  if (!isSubject || !hasNameLength || !isOnePhrase) return [];
  const name = formatName(words);
  return [
    { kind: "unknown", name, sector: undefined, start, end, part: "title", isCertain: false },
  ];
}
