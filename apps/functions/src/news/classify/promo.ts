import type { Category } from "@dawnwatch/shared/vocabulary";
import { mapValues, uniqBy } from "es-toolkit";
import type { NewsText } from "./labels";
import type { Reading } from "./reading";
import { compileList, findPhrases, inTitle, phraseAt, type Phrases } from "./text/phrases";
import { readTokens, startsClause, type Token } from "./text/tokens";
import { giants } from "./vocabulary/other-names.json";
import promoCues from "./vocabulary/promo-cues.json";

const CUES = mapValues({ ...promoCues, giants }, compileList);

function count(tokens: Token[], phrases: Phrases<string>): number {
  return uniqBy(findPhrases(tokens, phrases), ({ value }) => value).length;
}

/** The publisher's own labels: the byline, the folders of the address, and its categories. */
function publisherLabels({ tags = [], author = "", sourceUrl }: NewsText): Token[] {
  const folders = sourceUrl
    .replace(/[?#].*/s, "")
    .split("/")
    .filter(Boolean)
    .slice(2, -1);
  return readTokens({ title: author, summary: [...folders, ...tags].join("; ") });
}

/** Only a label's start counts, as "state-sponsored" marks no advert. */
function isLabelled(labels: Token[], phrases: Phrases<string>): boolean {
  return labels.some((token, index) => startsClause(token) && phraseAt(labels, index, phrases));
}

/** "Top 10 firewall tools". */
function isShoppingList(title: Token[]): boolean {
  return count(title, CUES.ranking) > 0 && count(title, CUES.goods) > 0;
}

/** "Acme launches ...", in a press release's words. What the giants launch is news. */
function isLaunch({ tokens, mentions: [subject] }: Reading, title: Token[]): boolean {
  if (subject?.start !== 0 || !["unknown", "organisation"].includes(subject.kind)) return false;
  if (phraseAt(title, 0, CUES.giants)) return false;
  return count(tokens, CUES.sales) >= (subject.sure && count(title, CUES.launch) > 0 ? 2 : 4);
}

/** General technology news, with no word about security. */
function isOffTopic(tokens: Token[], title: Token[]): boolean {
  return count(title, CUES.giants) > 0 && count(tokens, CUES.onTopic) === 0;
}

/**
 * Whether to hide the article. Hiding real news is the worse mistake, so a report of an event is
 * hidden only when it is marked as an advert, or is about a bug that is no security flaw.
 */
export function isPromo(text: NewsText, reading: Reading, category: Category): boolean {
  const { tokens } = reading;
  const title = tokens.filter(inTitle);
  const labels = publisherLabels(text);
  if (isLabelled(labels, CUES.marks) || count(tokens, CUES.anywhere) > 0) return true;
  if (category === "vulnerability")
    return isOffTopic(tokens, title) && count(tokens, CUES.glitch) > 0;
  if (category !== "publication" || count(title, CUES.business) > 0) return false;
  return (
    isLabelled(labels, CUES.sections) ||
    count(title, CUES.title) > 0 ||
    count(tokens, CUES.invitation) > 0 ||
    count(tokens, CUES.pitch) > 1 ||
    isShoppingList(title) ||
    isLaunch(reading, title) ||
    isOffTopic(tokens, title)
  );
}
