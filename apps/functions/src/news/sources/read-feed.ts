import { attempt, compact } from "es-toolkit";
import { detectFeed, parseFeed, type AtomFeed, type RssFeed } from "feedsmith";

export const MAX_FEED_ITEMS = 500;
const MAX_HEAD_LENGTH = 20_000;

/** An item in its publisher's own words, whatever the feed's format. */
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
  /** How many items were left out because their XML is broken. */
  brokenCount: number;
}

const LAST_TAG = /<\/(?:\w+:)?(?:rss|feed|rdf)\s*>/i;
const ITEM_START = /(?=<(?:item|entry)[\s>])/;
const ITEM_END = /(?<=<\/(?:item|entry)>)/;

/** Reads RSS 1.0, RSS 2.0 and Atom. What it throws is fit for a source's health record. */
export function readFeed(xml: string): Feed {
  const format = detectFeed(xml);
  if (!format || format === "json") {
    const what = /<html|<!doctype html/i.test(xml) ? "a web page, not" : "not";
    throw new Error(`The reply is ${what} an RSS or Atom feed`);
  }
  // The parser would accept half of an item, which would then replace the whole one.
  const feed = LAST_TAG.test(xml) && (parse(xml) ?? parseItemByItem(xml));
  if (!feed) throw new Error("The feed's XML is broken or cut short");
  return feed;
}

function parse(xml: string): Feed | null {
  const [, parsed] = attempt(() => parseFeed(xml));
  if (!parsed || parsed.format === "json") return null;
  const { format, feed } = parsed;
  const whole = { base: feed.xml?.base, brokenCount: 0 };
  return format === "atom"
    ? { ...whole, title: feed.title?.value, items: feed.entries?.map(fromAtom) ?? [] }
    : { ...whole, title: feed.title, items: feed.items?.map(fromRss) ?? [] };
}

/** An unclosed tag in one item would otherwise block the feed for as long as it lists that item. */
function parseItemByItem(xml: string): Feed | null {
  const [head = "", ...pieces] = xml.split(ITEM_START, MAX_FEED_ITEMS + 1);
  const opening = head.slice(0, MAX_HEAD_LENGTH);
  const closing = head.includes("<feed") ? "</feed>" : "</channel></rss>";
  const feeds = compact(
    pieces.map((piece) => parse(opening + piece.split(ITEM_END, 1)[0] + closing)),
  );
  const items = feeds.flatMap((feed) => feed.items);
  return items.length > 0
    ? { ...feeds[0], items, brokenCount: pieces.length - items.length }
    : null;
}

function fromRss(item: RssFeed.Item<string>): FeedItem {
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

function fromAtom(entry: AtomFeed.Entry<string>): FeedItem {
  const page = entry.links?.find(({ rel = "alternate" }) => rel === "alternate")?.href;
  return {
    title: entry.title?.value,
    link:
      entry.feedburner?.origLink ?? page ?? (entry.id?.startsWith("http") ? entry.id : undefined),
    guid: entry.id,
    date: entry.published ?? entry.updated,
    summary: entry.summary?.value,
    content: entry.content?.value,
    tags: compact(entry.categories?.map((category) => category.label ?? category.term) ?? []),
    author: entry.authors?.[0]?.name,
    base: entry.xml?.base ?? entry.content?.xml?.base,
  };
}
