import { splitWords } from "@dawnwatch/shared/words";
import { takeWhile } from "es-toolkit";
import { wholeSentences } from "../../news/sentences";

const MAX_SENTENCES = 3;
const MAX_LENGTH = 440;

/** Sentences about the article rather than the event, and the remains of tables and lists. */
const NOT_NEWS = [
  /^(?:Learn|Read|Discover|Find out|See|Explore|Join|Register|Download|Subscribe|Click|Here['’]s|Here (?:is|are)|Welcome)\b/,
  /\b(?:[Tt]his|[Oo]ur) (?:week['’]s |latest )?(?:article|post|blog|edition|episode|newsletter|podcast|webinar|guide|story)\b/,
  /\b(?:[Ww]e|I) (?:explain|explore|examine|provide|look|break down|discuss|share|cover)\b/,
  /\?["'”’]?$|https?:\/\/|\s[|•]\s|[<>]=|\bfollowing\b[^.]{0,120}:/,
];

/** The opening sentences of a summary, as far as they are whole and tell news. May be empty. */
export function excerptOf(summary: string): string {
  const sentences = takeWhile(
    wholeSentences(summary).slice(0, MAX_SENTENCES),
    (sentence) => !NOT_NEWS.some((cue) => cue.test(sentence)),
  );
  while (sentences.join(" ").length > MAX_LENGTH) sentences.pop();
  return sentences.join(" ");
}

/** Crude stems, by which "exploits" and "exploited" are one word and short words are none. */
export function stemsOf(text: string): Set<string> {
  const telling = splitWords(text).filter((word) => word.length > 3 || /\d/.test(word));
  return new Set(telling.map((word) => word.replace(/s$/, "").slice(0, 6)));
}
