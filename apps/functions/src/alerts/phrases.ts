import { withoutLegalSuffix } from "@dawnwatch/shared/company-names";
import type { Alert } from "@dawnwatch/shared/models/alert";
import { SECTOR_LABELS, SECTORS, type Sector } from "@dawnwatch/shared/vocabulary";
import { splitWords } from "@dawnwatch/shared/words";
import { isEqual } from "es-toolkit";

type Follow = Pick<Alert, "type" | "value">;

/** Takes the id or the label, in any case: both have the same words. */
export function sectorNamed(name: string): Sector | undefined {
  const words = splitWords(name);
  return SECTORS.find((sector) => isEqual(splitWords(sector), words));
}

/** What an alert follows: a company without its legal suffix, a sector's label, or the term. */
export function nameOf({ type, value }: Follow): string {
  const sector = type === "sector" && sectorNamed(value);
  if (sector) return SECTOR_LABELS[sector];
  const shortName = type === "company" ? withoutLegalSuffix(value) : value;
  return splitWords(shortName).length > 0 ? shortName : value;
}

/** The words that an item must hold, together and in order, to match an alert. */
export function phraseOf(follow: Follow): string[] {
  return splitWords(nameOf(follow));
}

/** A phrase is indexed by its end, which tells most: "Bank of America", "CVE-2027-90001". */
export function keyOfPhrase(phrase: readonly string[]): string {
  return phrase.slice(-2).join(" ");
}

/** The keys of all the phrases that occur among `words`. */
export function keysAmong(words: readonly string[]): string[] {
  return [...words, ...words.slice(1).map((word, index) => `${words[index]} ${word}`)];
}
