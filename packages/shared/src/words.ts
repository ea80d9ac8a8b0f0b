/** The one word splitter, for alerts, search and tagging. */

const LETTERS_WITHOUT_DECOMPOSITION: Record<string, string> = {
  ł: "l",
  ø: "o",
  đ: "d",
  ı: "i",
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ς: "σ",
};

// Soft hyphens and joiners arrive inside words that were pasted from a PDF.
const RUN = String.raw`[\p{L}\p{Nd}][\p{L}\p{Nd}\p{M}\u00ad\u200b-\u200d\u2060\ufeff]*`;
const LEADING_DOT = String.raw`(?<![^\s(\["'“‘/,])\.(?=\p{L})`;
const LANGUAGE_SUFFIX = String.raw`(?:\+\+|#)(?![\p{L}\p{Nd}])`;
const POSSESSIVE = String.raw`['’‘][sS](?![\p{L}\p{Nd}])`;
const WORD = new RegExp(
  `((?:${LEADING_DOT})?${RUN}(?:[.&]${RUN})*(?:${LANGUAGE_SUFFIX})?)(?:${POSSESSIVE})?`,
  "gu",
);

export interface WordSpan {
  /** Without case or accents. */
  word: string;
  /** Where it stands in the original text. */
  start: number;
  end: number;
}

/** Drops case, accents, ligatures and invisible characters. */
export function foldText(text: string): string {
  if (/^[ -~]*$/.test(text)) return text.toLowerCase();
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}]/gu, "")
    .replace(/[łøđıßæœς]/g, (letter) => LETTERS_WITHOUT_DECOMPOSITION[letter] ?? letter);
}

/** `C++`, `.NET`, `AT&T`, `Node.js` and `7.4.3` are single words; dashes and `_` divide words. */
export function findWords(text: string): WordSpan[] {
  return Array.from(text.matchAll(WORD), ({ 1: written = "", index }) => ({
    word: foldText(written).replace(/^v(?=\d+\.\d)/, ""),
    start: index,
    end: index + written.length,
  }));
}

export function splitWords(text: string): string[] {
  return findWords(text).map((span) => span.word);
}

/** Whether the words of `phrase` stand together, in order, among `words`. */
export function containsPhrase(words: readonly string[], phrase: readonly string[]): boolean {
  return (
    phrase.length > 0 &&
    words.some((_, start) => phrase.every((word, offset) => words[start + offset] === word))
  );
}
