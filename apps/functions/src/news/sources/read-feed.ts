import { compact } from "es-toolkit";
import { DetectError, parseFeed, type AtomFeed, type RssFeed } from "feedsmith";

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
}

/** Reads RSS 1.0, RSS 2.0 and Atom. What it throws is fit for a source's health record. */
export function readFeed(xml: string): Feed {
  const { format, feed } = parseOrExplain(xml);
  if (format === "json") throw new Error("The reply is a JSON Feed. Use the RSS or Atom address.");
  const base = feed.xml?.base;
  return format === "atom"
    ? { title: feed.title?.value, base, items: feed.entries?.map(fromAtom) ?? [] }
    : { title: feed.title, base, items: feed.items?.map(fromRss) ?? [] };
}

function parseOrExplain(xml: string): ReturnType<typeof parseFeed<string>> {
  try {
    return parseFeed(xml);
  } catch (cause) {
    if (!(cause instanceof DetectError))
      throw new Error("The feed's XML is broken or cut short", { cause });
    const what = /<html|<!doctype html/i.test(xml) ? "a web page, not" : "not";
    throw new Error(`The reply is ${what} an RSS or Atom feed`, { cause });
  }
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
