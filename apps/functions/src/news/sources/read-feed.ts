import { escapeText } from "entities";
import { attempt, compact } from "es-toolkit";
import { detectFeed, parseFeed, type AtomFeed, type RssFeed } from "feedsmith";

export const MAX_FEED_ITEMS = 500;
const MAX_HEAD_LENGTH = 20_000;

/** An item's unprocessed fields, independent of the feed format. */
export interface FeedItem {
  title?: string;
  link?: string;
  guid?: string;
  date?: string;
  summary?: string;
  content?: string;
  tags: string[];
  author?: string;
  /** Its `xml:base`. */
  base?: string;
}

export interface Feed {
  title?: string;
  base?: string;
  items: FeedItem[];
  /** The number of items skipped because their XML is malformed. */
  malformedCount: number;
}

const ROOT_END_TAG = /<\/(?:\w+:)?(?:rss|feed|rdf)\s*>/i;
const ITEM_START = /(?=<(?:item|entry)[\s>])/;
const ITEM_END = /(?<=<\/(?:item|entry)>)/;

/** Parses RSS 1.0, RSS 2.0 or Atom. Error messages are shown in the source's health record. */
export function readFeed(xml: string): Feed {
  const format = detectFeed(xml);
  if (!format || format === "json") throw new Error(describeNonFeed(xml));
  // The parser accepts truncated XML, whose partial item would overwrite the stored article.
  const feed = ROOT_END_TAG.test(xml) && (parseDocument(xml) ?? parseItemByItem(xml));
  if (!feed) throw new Error("The feed's XML is malformed or truncated");
  return feed;
}

function describeNonFeed(body: string): string {
  if (!body.trim()) return "The response body is empty";
  if (/<html|<!doctype html/i.test(body))
    return "The response is a web page, not an RSS or Atom feed";
  return "The response is not an RSS or Atom feed";
}

function parseDocument(xml: string): Feed | null {
  const [, parsed] = attempt(() => parseFeed(xml));
  if (!parsed || parsed.format === "json") return null;
  const { format, feed } = parsed;
  const metadata = { base: feed.xml?.base, malformedCount: 0 };
  return format === "atom"
    ? { ...metadata, title: feed.title?.value, items: feed.entries?.map(convertAtomEntry) ?? [] }
    : { ...metadata, title: feed.title, items: feed.items?.map(convertRssItem) ?? [] };
}

/** Isolates a malformed item, which would otherwise fail every poll while the feed lists it. */
function parseItemByItem(xml: string): Feed | null {
  const [head = "", ...segments] = xml.split(ITEM_START, MAX_FEED_ITEMS + 1);
  const opening = head.slice(0, MAX_HEAD_LENGTH);
  const closing = head.includes("<feed") ? "</feed>" : "</channel></rss>";
  const feeds = compact(
    segments.map((segment) => parseDocument(opening + segment.split(ITEM_END, 1)[0] + closing)),
  );
  const items = feeds.flatMap((feed) => feed.items);
  return items.length > 0
    ? { ...feeds[0], items, malformedCount: segments.length - items.length }
    : null;
}

function convertRssItem(item: RssFeed.Item<string>): FeedItem {
  const guid = item.guid?.value;
  return {
    title: item.title ?? item.dc?.titles?.[0],
    link: item.feedburner?.origLink ?? item.link ?? (guid?.startsWith("http") ? guid : undefined),
    guid,
    date: item.pubDate ?? item.dc?.dates?.[0] ?? item.atom?.published ?? item.atom?.updated,
    summary: item.description,
    content: item.content?.encoded,
    tags: compact(item.categories?.map((category) => category.name) ?? item.dc?.subjects ?? []),
    author: item.dc?.creators?.[0] ?? item.authors?.[0]?.name,
    base: item.xml?.base,
  };
}

function convertAtomEntry(entry: AtomFeed.Entry<string>): FeedItem {
  const alternateUrl = entry.links?.find(({ rel = "alternate" }) => rel === "alternate")?.href;
  return {
    title: getAtomMarkup(entry.title),
    link:
      entry.feedburner?.origLink ??
      alternateUrl ??
      (entry.id?.startsWith("http") ? entry.id : undefined),
    guid: entry.id,
    date: entry.published ?? entry.updated,
    summary: getAtomMarkup(entry.summary),
    content: getAtomMarkup(entry.content),
    tags: compact(entry.categories?.map((category) => category.label ?? category.term) ?? []),
    author: entry.authors?.[0]?.name,
    base: entry.xml?.base ?? entry.content?.xml?.base,
  };
}

/** Escapes a value only if its type is explicitly "text", since publishers omit type="html". */
function getAtomMarkup({ type, value }: { type?: string; value?: string } = {}):
  string | undefined {
  return value && type === "text" ? escapeText(value) : value;
}
