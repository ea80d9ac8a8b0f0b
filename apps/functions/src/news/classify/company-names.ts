import { splitWords } from "@dawnwatch/shared/words";
import { isSubset, uniqWith } from "es-toolkit";
import type { Mention } from "./names/mentions";
import { NAME_WORDS } from "./names/name-words";

const MAX_COMPANY_COUNT = 5;

function isAcronymOf(acronym: string[], words: string[]): boolean {
  return words.length > 1 && acronym.join() === words.map((word) => word.charAt(0)).join("");
}

/**
 * Lists each organisation once, by its first name in the text that is not an acronym. "Acme" is
 * "Acme Software", and "Acme University" is "University of Acme".
 */
export function listCompanyNames(mentions: Mention[]): string[] {
  const names = mentions
    .filter(({ kind }) => kind !== "unnamed")
    .map(({ name }) => ({
      name,
      words: splitWords(name).filter((word) => !NAME_WORDS.connectors.has(word)),
    }));
  const fullNames = names.filter(
    ({ words }) => !names.some((other) => isAcronymOf(words, other.words)),
  );
  return uniqWith(fullNames, (a, b) => isSubset(a.words, b.words) || isSubset(b.words, a.words))
    .slice(0, MAX_COMPANY_COUNT)
    .map(({ name }) => name);
}
