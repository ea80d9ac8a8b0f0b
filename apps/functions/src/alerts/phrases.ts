import { withoutLegalSuffix } from "@dawnwatch/shared/company-names";
import type { Alert } from "@dawnwatch/shared/models/alert";
import { splitWords } from "@dawnwatch/shared/words";

/** The words that an item must hold, together and in order, to match an alert. */
export function phraseOf({ type, value }: Pick<Alert, "type" | "value">): string[] {
  const shortName = type === "company" ? splitWords(withoutLegalSuffix(value)) : [];
  return shortName.length > 0 ? shortName : splitWords(value);
}

/** A phrase is indexed by its end, which tells most: "Bank of America", "CVE-2027-90001". */
export function keyOfPhrase(phrase: readonly string[]): string {
  return phrase.slice(-2).join(" ");
}

/** The keys of all the phrases that occur among `words`. */
export function keysAmong(words: readonly string[]): string[] {
  return [...words, ...words.slice(1).map((word, index) => `${words[index]} ${word}`)];
}
