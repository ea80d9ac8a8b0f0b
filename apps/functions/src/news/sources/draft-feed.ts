import { shorten } from "@dawnwatch/shared/shorten";
import { groupBy, orderBy, uniqBy } from "es-toolkit";
import {
  draftArticle,
  type ArticleDraft,
  type DraftSource,
  type RawArticle,
} from "../article-draft";
import { cleanLine } from "../text/clean-html";
import { readDate } from "../text/dates";
import { canonicaliseUrl, parseWebUrl } from "../text/links";
import { MAX_FEED_ITEMS, type Feed, type FeedItem } from "./read-feed";

const KEY_TYPES = ["link", "guid", "text"] as const;

interface DraftedFeed {
  drafts: ArticleDraft[];
  /** Skipped items and unparseable fields, for the source's health record. */
  warnings: string[];
}

/** Returns one draft for each distinct article in `feed`. An invalid item yields a warning. */
export function draftFeed(feed: Feed, feedUrl: string, source: DraftSource): DraftedFeed {
  const warnings = getFeedWarnings(feed);
  const feedBase = parseWebUrl(feed.base ?? "", feedUrl)?.href;
  const rawArticles = feed.items.flatMap(
    (item) => toRawArticle(item, { feedUrl, feedBase }, warnings) ?? [],
  );
  let drafts: ArticleDraft[] = [];
  for (const rawArticle of selectNewest(rawArticles)) {
    const draft = draftArticle(rawArticle, source);
    if (draft.title) drafts.push(draft);
    else warnings.push(`Skipped ${quoteText(rawArticle.url)}: it has no title or text`);
  }
  for (const keyType of KEY_TYPES) drafts = deduplicateDrafts(drafts, keyType);
  return { drafts, warnings };
}

function getFeedWarnings({ title, items, malformedCount }: Feed): string[] {
  const warnings: string[] = [];
  if (items.length === 0) warnings.push(`The feed ${quoteText(title)} contains no items`);
  if (malformedCount > 0) warnings.push(`Skipped ${malformedCount} of its items: malformed XML`);
  if (items.length > MAX_FEED_ITEMS)
    warnings.push(`Only the newest ${MAX_FEED_ITEMS} of ${items.length} items were read`);
  return warnings;
}

/** Parses the link and date of `item`, and appends any failure to `warnings`. */
function toRawArticle(
  item: FeedItem,
  { feedUrl, feedBase }: { feedUrl: string; feedBase?: string },
  warnings: string[],
): RawArticle | null {
  const { title = "", summary = "", link = "", date, base = "", ...rest } = item;
  const baseUrl = parseWebUrl(base, feedBase ?? feedUrl)?.href ?? feedBase;
  const url = canonicaliseUrl(link, baseUrl ?? feedUrl);
  if (!url) {
    warnings.push(`Skipped ${quoteText(title)}: it has no http or https link`);
    return null;
  }
  const publishedAt = readDate(date ?? "");
  if (!publishedAt) {
    const cause = date ? `the date ${quoteText(date)} is invalid or ambiguous` : "it has no date";
    warnings.push(`Used the ingestion time for ${quoteText(title)}: ${cause}`);
  }
  return { ...rest, title, summary, url, baseUrl, publishedAt };
}

/** Returns the newest revision of each article, up to `MAX_FEED_ITEMS`. Undated ones rank first. */
function selectNewest(rawArticles: RawArticle[]): RawArticle[] {
  const getTime = ({ publishedAt }: RawArticle): number =>
    publishedAt ? Date.parse(publishedAt) : Infinity;
  const newestFirst = orderBy(rawArticles, [getTime], ["desc"]);
  return uniqBy(newestFirst, ({ url, guid }) => `${url} ${guid}`).slice(0, MAX_FEED_ITEMS);
}

/**
 * Drafts with the same key and title are duplicates. A key shared by different titles, as when
 * every item links to one page, is not unique, so it is removed from those drafts.
 */
function deduplicateDrafts(
  drafts: ArticleDraft[],
  keyType: (typeof KEY_TYPES)[number],
): ArticleDraft[] {
  const groups = Object.values(groupBy(drafts, (draft) => draft.keys[keyType] ?? draft.id));
  return groups.flatMap((group) => {
    const distinct = uniqBy(group, (draft) => draft.title);
    if (distinct.length === 1) return distinct;
    return distinct.map((draft) => ({ ...draft, keys: { ...draft.keys, [keyType]: undefined } }));
  });
}

function quoteText(rawText = ""): string {
  return `"${shorten(cleanLine(rawText), 80)}"`;
}
