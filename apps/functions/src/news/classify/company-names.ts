import { containsPhrase, splitWords } from "@dawnwatch/shared/words";
import { uniqWith } from "es-toolkit";
import type { Mention } from "./names/mentions";

const MAX_COMPANIES = 5;

function initials(words: string[]): string {
  return words.flatMap((word) => (word === "of" || word === "for" ? [] : word.charAt(0))).join("");
}

/** "Marquis" is "Marquis Software", and "UMMC" is "University of Mississippi Medical Center". */
function isShortFor(short: string[], long: string[]): boolean {
  return containsPhrase(long, short) || short.join() === initials(long);
}

/** Each organisation once, as the text first names it, unless that is only by its initials. */
export function companyNames(mentions: Mention[]): string[] {
  const names = mentions
    .filter(({ kind }) => kind !== "body")
    .toSorted((a, b) => Number(b.sure) - Number(a.sure))
    .map(({ name }) => ({ name, words: splitWords(name) }));
  const spelledOut = names.filter(
    ({ words }) =>
      !names.some((other) => other.words.length > 1 && words.join() === initials(other.words)),
  );
  return uniqWith(
    spelledOut,
    (a, b) => isShortFor(a.words, b.words) || isShortFor(b.words, a.words),
  )
    .slice(0, MAX_COMPANIES)
    .map(({ name }) => name);
}
