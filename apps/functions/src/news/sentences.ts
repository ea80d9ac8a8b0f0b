const CLOSING_PUNCTUATION = String.raw`["'”’)\]]{0,3}`;
const SENTENCE_BOUNDARY = new RegExp(
  // A sentence may also start with a name such as "iOS" or ".NET".
  String.raw`(?<=[.!?…]${CLOSING_PUNCTUATION}) (?=["'“‘(\[]?(?:[\p{Lu}\d]|[\p{Ll}.]\p{Lu}))`,
  "u",
);
const SENTENCE_TERMINATOR = new RegExp(String.raw`(?:(?<!\.)\.|[!?。])${CLOSING_PUNCTUATION}$`);
/** Abbreviations that never end a sentence. */
const NON_FINAL_ABBREVIATION =
  /(?:^|[ (])(?:Mr|Mrs|Ms|Dr|Prof|Sen|Sens|Rep|Reps|Gov|Gen|Lt|Col|Adm|St|Mt|No|vs?|e\.g|i\.e|a\.k\.a|approx|Jan|Feb|Aug|Sept?|Oct|Nov|Dec)\.$/;
/** "U.S.", "Inc." or an initial, which ends a sentence only before a `SENTENCE_OPENER`. */
const AMBIGUOUS_ABBREVIATION =
  /(?:^|[ (“"-])(?:(?:\p{L}\.)+|(?:Inc|Corp|Co|Ltd|Jr|Sr|Bros|Dept)\.)$/u;
const SENTENCE_OPENER =
  /^(?:The|This|That|These|Those|It|Its|They|He|She|We|A|An|In|But|However),? /;
/** Long enough for every end-anchored pattern above. */
const SUFFIX_LENGTH = 12;

export function endsSentence(text: string): boolean {
  const suffix = text.slice(-SUFFIX_LENGTH);
  return SENTENCE_TERMINATOR.test(suffix) && !NON_FINAL_ABBREVIATION.test(suffix);
}

/** Splits `text` at sentence boundaries. The last element may be a truncated sentence. */
export function splitSentences(text: string): string[] {
  const sentences: string[] = [];
  let previousSuffix = "";
  for (const segment of text.trim().replace(/\s+/g, " ").split(SENTENCE_BOUNDARY)) {
    const isContinuation =
      NON_FINAL_ABBREVIATION.test(previousSuffix) ||
      (AMBIGUOUS_ABBREVIATION.test(previousSuffix) && !SENTENCE_OPENER.test(segment));
    sentences.push(isContinuation ? `${sentences.pop()} ${segment}` : segment);
    previousSuffix = segment.slice(-SUFFIX_LENGTH);
  }
  return sentences;
}

/** Returns the sentences of `text`, omitting truncated ones. */
export function findCompleteSentences(text: string): string[] {
  return splitSentences(text).filter(endsSentence);
}
