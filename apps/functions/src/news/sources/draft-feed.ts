import { groupBy, orderBy, uniqBy } from "es-toolkit";
import { shorten } from "../../content/shorten";
import {
  draftArticle,
  type ArticleDraft,
  type DraftSource,
  type WrittenArticle,
} from "../article-draft";
import { readDate } from "../text/dates";
import { canonicalUrl, webUrl } from "../text/links";
import { readableLine } from "../text/readable-text";
import { MAX_FEED_ITEMS, type Feed, type FeedItem } from "./read-feed";

interface DraftedFeed {
  drafts: ArticleDraft[];
  /** What was skipped or not understood, for the source's health. */
  warnings: string[];
}

/** One draft for each distinct article of a feed. A bad item costs only itself. */
export function draftFeed(feed: Feed, feedUrl: string, source: DraftSource): DraftedFeed {
  const warnings: string[] = [];
  if (feed.items.length === 0) warnings.push(`The feed ${quoted(feed.title)} holds no items`);
  if (feed.brokenCount > 0)
    warnings.push(`Skipped ${feed.brokenCount} of its items for broken XML`);
  if (feed.items.length > MAX_FEED_ITEMS)
    warnings.push(`Only the newest ${MAX_FEED_ITEMS} of ${feed.items.length} items were read`);

  const feedBase = webUrl(feed.base ?? "", feedUrl)?.href;
  const written = feed.items.flatMap(
    (item) => understand(item, { feedUrl, feedBase }, warnings) ?? [],
  );
  // A feed may list each revision of an item, and the newest counts.
  const newest = uniqBy(
    orderBy(
      written,
      [(item) => (item.publishedAt ? Date.parse(item.publishedAt) : Infinity)],
      ["desc"],
    ),
    (item) => `${item.url} ${item.guid}`,
  );
  const drafts = newest.slice(0, MAX_FEED_ITEMS).flatMap((item) => {
    const draft = draftArticle(item, source);
    if (!draft.title) warnings.push(`Skipped ${quoted(item.url)}: it has no title or text`);
    return draft.title ? draft : [];
  });
  return { drafts: distinct(drafts), warnings };
}

function understand(
  item: FeedItem,
  { feedUrl, feedBase }: { feedUrl: string; feedBase?: string },
  warnings: string[],
): WrittenArticle | null {
  const { title = "", summary = "", link = "", date, base = "", ...rest } = item;
  const baseUrl = webUrl(base, feedBase ?? feedUrl)?.href ?? feedBase;
  const url = canonicalUrl(link, baseUrl ?? feedUrl);
  if (!url) {
    warnings.push(`Skipped ${quoted(title)}: it has no http or https link`);
    return null;
  }
  const publishedAt = readDate(date ?? "");
  if (!publishedAt) {
    const cause = date ? `${quoted(date)} is unreadable or ambiguous` : "it has no date";
    warnings.push(`Dated ${quoted(title)} by its first sight: ${cause}`);
  }
  return { ...rest, title, summary, url, baseUrl, publishedAt };
}

/**
 * Items that share a key and a title are one article. A key that different titles share, as when
 * every item links to one page, identifies none of them.
 */
function distinct(drafts: ArticleDraft[]): ArticleDraft[] {
  return (["link", "guid", "text"] as const).reduce((left, kind) => {
    const sharing = Object.values(groupBy(left, (draft) => draft.keys[kind] ?? draft.id));
    return sharing.flatMap((group) => {
      const different = uniqBy(group, (draft) => draft.title);
      if (different.length === 1) return different;
      return different.map((draft) => ({ ...draft, keys: { ...draft.keys, [kind]: undefined } }));
    });
  }, drafts);
}

function quoted(written = ""): string {
  return `"${shorten(readableLine(written), 80)}"`;
}
