import { orderBy } from "es-toolkit";
import { generateAtomFeed, generateRssFeed } from "feedsmith";
import type { FeedItem, Outlet } from "./provider-data";

/** Like a real feed, ours holds only the newest items. */
export const FEED_LENGTH = 50;

export function feedXml(outlet: Outlet, feedUrl: string, now: Date): string {
  const out = outlet.items.filter((item) => new Date(item.publishedAt) <= now);
  const newest = orderBy(out, [(item) => Date.parse(item.publishedAt)], ["desc"]);
  return (outlet.atom ? atom : rss)(outlet.name, feedUrl, newest.slice(0, FEED_LENGTH));
}

function rss(title: string, link: string, items: FeedItem[]): string {
  return generateRssFeed({
    title,
    link,
    description: title,
    items: items.map((item) => ({
      title: item.title,
      link: item.url,
      guid: { value: item.url, isPermaLink: true },
      pubDate: new Date(item.publishedAt),
      description: item.summary,
      categories: item.publisherTags?.map((name) => ({ name })),
      content: { encoded: item.bodyHtml },
    })),
  });
}

function atom(title: string, id: string, items: FeedItem[]): string {
  return generateAtomFeed({
    id,
    title: { value: title },
    updated: new Date(items[0]?.publishedAt ?? 0),
    entries: items.map((item) => ({
      id: item.url,
      title: { value: item.title },
      links: [{ href: item.url, rel: "alternate" }],
      published: new Date(item.publishedAt),
      updated: new Date(item.publishedAt),
      summary: { type: "html", value: item.summary },
      categories: item.publisherTags?.map((term) => ({ term })),
      content: item.bodyHtml ? { type: "html", value: item.bodyHtml } : undefined,
    })),
  });
}
