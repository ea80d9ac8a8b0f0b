import { splitWords } from "@dawnwatch/shared/words";
import { dropRightWhile, takeWhile } from "es-toolkit";
import { findCompleteSentences } from "../../news/sentences";

const MAX_SENTENCES = 3;
const MAX_LENGTH = 480;

/** Sentences about the article instead of the event, and fragments of tables and lists. */
const NON_NEWS_PATTERNS = [
  /^(?:Learn|Read|Discover|Find out|See|Explore|Join|Register|Download|Subscribe|Click|Here['’]s|Here (?:is|are)|Welcome)\b/,
  /\b(?:[Tt]his|[Oo]ur) (?:week['’]s |latest )?(?:article|post|blog|edition|episode|newsletter|podcast|webinar|guide|story)\b/,
  /\b(?:[Ww]e|I) (?:explain|explore|examine|provide|look|break down|discuss|share|cover)\b/,
  /\b(?:explains|explores|examines|details|outlines|breaks down|discusses) (?:how|why|what)\b/,
  /\?["'”’]?$|https?:\/\/|\s[|•]\s|[<>]=/,
  /\bfollowing\b[^.]{0,120}:|\b(?:as follows|listed below|is below)\b/,
  /\b(?:Executive Summary|at a Glance|Original Publication|Table of Contents)\b/,
  // The feed may have truncated the summary after the abbreviation.
  /\b[ap]\.m\.$/,
];
const BACK_REFERENCE = /^(?:The|This|That|These|It|Its|They|Their|Both|Tracked)\b/;
/** A name, a number or the patch status. */
const CONCRETE_DETAIL = /\s["“‘(]?\p{Ll}*\p{Lu}|\d|patched|\bfix|\bexploited\b/u;

/** The leading complete sentences of `summary` that report news. May be empty. */
export function extractExcerpt(summary: string): string {
  const sentences = takeWhile(
    dropStandfirst(findCompleteSentences(summary)).slice(0, MAX_SENTENCES),
    (sentence) => !NON_NEWS_PATTERNS.some((pattern) => pattern.test(sentence)),
  );
  while (sentences.join(" ").length > MAX_LENGTH || hasOpenQuote(sentences.join(" ")))
    sentences.pop();
  // A last sentence with no concrete detail is a transition to text that the feed omits.
  return dropRightWhile(
    sentences,
    (sentence, index) => index > 0 && !CONCRETE_DETAIL.test(sentence) && !sentence.includes(","),
  ).join(" ");
}

/** Some outlets start with a standfirst that their second sentence restates in full. */
function dropStandfirst(sentences: string[]): string[] {
  const [first = "", second = ""] = sentences;
  const [firstStems, secondStems] = [extractStems(first), extractStems(second)];
  const restatedCount = [...firstStems].filter((stem) => secondStems.has(stem)).length;
  const isRestated = restatedCount > firstStems.size / 2 && !BACK_REFERENCE.test(second);
  return isRestated ? sentences.slice(1) : sentences;
}

function hasOpenQuote(text: string): boolean {
  return (text.match(/["“”]/g) ?? []).length % 2 === 1;
}

/** Approximate stems, so that "exploits" equals "exploited". Short words are skipped. */
export function extractStems(text: string): Set<string> {
  const contentWords = splitWords(text).filter((word) => word.length > 3 || /\d/.test(word));
  return new Set(contentWords.map((word) => word.replace(/s$/, "").slice(0, 6)));
}
