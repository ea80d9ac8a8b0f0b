import commonWords from "../vocabulary/common-words.json";
import { inflect } from "./inflect";

/** How often security news uses a word. */
export type Frequency = keyof typeof commonWords;

export interface CommonWord {
  base: string;
  frequency: Frequency;
}

/** Long word lists are stored as lines of words. */
export function wordsOf(lines: string[]): string[] {
  return lines.flatMap((line) => line.split(" "));
}

/** Ordinary English, in every form. A capitalised word that is not here is taken for a name. */
export const COMMON_WORDS: ReadonlyMap<string, CommonWord> = new Map(
  (Object.keys(commonWords) as Frequency[]).flatMap((frequency) =>
    wordsOf(commonWords[frequency]).flatMap((base) => {
      const entry = { base, frequency };
      return (base.length > 2 ? inflect(base) : [base]).map((form) => [form, entry] as const);
    }),
  ),
);
