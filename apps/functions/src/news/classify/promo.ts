import type { Category } from "@dawnwatch/shared/vocabulary";
import { mapValues, uniqBy } from "es-toolkit";
import type { NewsText } from "./labels";
import { matchKnownName } from "./names/known-names";
import type { Mention } from "./names/mentions";
import { NAME_WORDS } from "./names/name-words";
import type { ParsedArticle } from "./parse-article";
import {
  compileList,
  findPhrases,
  hasPhrase,
  matchPhraseAt,
  type PhraseTrie,
} from "./text/phrases";
import { isInTitle, startsClause, tokeniseArticle, type Token } from "./text/tokens";
import { majorBrands } from "./vocabulary/other-names.json";
import promoCues from "./vocabulary/promo-cues.json";

const CUES = mapValues({ ...promoCues, majorBrands }, compileList);

function countDistinctPhrases(tokens: Token[], trie: PhraseTrie<string>): number {
  return uniqBy(findPhrases(tokens, trie), ({ value }) => value).length;
}

/** The publisher's own labels: the byline, the URL's directories and the feed's categories. */
function tokenisePublisherLabels({ tags = [], author = "", sourceUrl }: NewsText): Token[] {
  const directories = sourceUrl
    .replace(/[?#].*/s, "")
    .split("/")
    .filter(Boolean)
    .slice(2, -1);
  return tokeniseArticle({ title: author, summary: [...directories, ...tags].join("; ") });
}

/** Matches only at a label's start, since "state-sponsored" marks no advert. */
function hasLabel(labels: Token[], trie: PhraseTrie<string>): boolean {
  return labels.some((token, index) => startsClause(token) && matchPhraseAt(labels, index, trie));
}

/** Excludes the major brands, whose launches are news. */
function isSmallVendor(tokens: Token[], { kind, start }: Mention): boolean {
  const isOrganisation = kind === "unknown" || kind === "organisation";
  return isOrganisation && !matchPhraseAt(tokens, start, CUES.majorBrands);
}

/** The title names a vendor, and the lead starts with "[Vendor] has launched". */
function isPressRelease({ tokens, mentions }: ParsedArticle, title: Token[]): boolean {
  const subject = mentions.find(({ start }) => start === title.length);
  if (!subject || !isSmallVendor(tokens, subject) || !hasPhrase(tokens, CUES.marketingTerms))
    return false;
  const isNamedInTitle = title.some(({ word }) => word === tokens[subject.start]?.word);
  return isNamedInTitle && matchPhraseAt(tokens, subject.end, CUES.pressRelease) !== undefined;
}

/** The title starts with a vendor, and the text uses marketing terms. */
function isProductLaunch({ tokens, mentions: [subject] }: ParsedArticle, title: Token[]): boolean {
  if (subject?.start !== 0 || !isSmallVendor(tokens, subject)) return false;
  const minTermCount = subject.isCertain && hasPhrase(title, CUES.launchVerbs) ? 2 : 4;
  return countDistinctPhrases(tokens, CUES.marketingTerms) >= minTermCount;
}

/** A sponsored post's summary has a sentence "[Vendor] explains how ...". Interviews do too. */
function hasSponsorCredit(tokens: Token[]): boolean {
  const hasCredit = findPhrases(tokens, CUES.sponsorCredit).some(({ start, part }) => {
    const sentenceStart = tokens.slice(0, start + 1).findLastIndex(({ gap }) => gap === "sentence");
    const subject = tokens.slice(sentenceStart, start);
    const [firstToken] = subject;
    if (part === "title" || !firstToken || NAME_WORDS.stopWords.has(firstToken.word)) return false;
    const isObserver = matchKnownName(subject, 0)?.value.kind === "observer";
    return (
      subject.every(({ hasCapital }) => hasCapital) &&
      !isObserver &&
      !hasPhrase(subject, CUES.majorBrands)
    );
  });
  return hasCredit && !hasPhrase(tokens, CUES.editorialFormats);
}

/** General technology news with no security term. */
function isOffTopic(tokens: Token[], title: Token[]): boolean {
  return hasPhrase(title, CUES.majorBrands) && !hasPhrase(tokens, CUES.securityTerms);
}

/**
 * Whether to hide the article. Hiding real news is the worse error, so an event is hidden only if
 * it is marked as an advert or is a malfunction with no security impact.
 */
export function isPromo(text: NewsText, article: ParsedArticle, category: Category): boolean {
  const { tokens } = article;
  const title = tokens.filter(isInTitle);
  const labels = tokenisePublisherLabels(text);
  if (hasLabel(labels, CUES.advertLabels) || hasPhrase(tokens, CUES.advertMarkers)) return true;
  if (category === "vulnerability")
    return isOffTopic(tokens, title) && hasPhrase(tokens, CUES.malfunctions);
  if (category !== "publication" || hasPhrase(title, CUES.businessNews)) return false;
  return (
    hasLabel(labels, CUES.productLabels) ||
    hasPhrase(title, CUES.advertTitles) ||
    hasPhrase(tokens, CUES.invitations) ||
    countDistinctPhrases(tokens, CUES.salesPitch) > 1 ||
    (hasPhrase(title, CUES.rankings) && hasPhrase(title, CUES.productNouns)) ||
    hasSponsorCredit(tokens) ||
    isPressRelease(article, title) ||
    isProductLaunch(article, title) ||
    isOffTopic(tokens, title)
  );
}
