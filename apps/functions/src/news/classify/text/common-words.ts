import commonWords from "../vocabulary/common-words.json";
import { inflectWord } from "./inflect";

/** How often security news uses a word. */
export type Frequency = keyof typeof commonWords;

interface CommonWord {
  base: string;
  frequency: Frequency;
}

/** Long word lists are stored as lines of space-separated words. */
export function parseWordList(lines: string[]): string[] {
  return lines.flatMap((line) => line.split(" "));
}

/** Ordinary English words by inflected form. A capitalised word that is absent counts as a name. */
export const COMMON_WORDS: ReadonlyMap<string, CommonWord> = new Map(
  (Object.keys(commonWords) as Frequency[]).flatMap((frequency) =>
    parseWordList(commonWords[frequency]).flatMap((base) => {
      const entry = { base, frequency };
      return (base.length > 2 ? inflectWord(base) : [base]).map((form) => [form, entry] as const);
    }),
  ),
);
