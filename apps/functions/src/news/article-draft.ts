import { findCveIds } from "@dawnwatch/shared/cve-ids";
import { shorten } from "../content/shorten";
import { stableId } from "../platform/hashes";
import type { NewsText } from "./classify/labels";
import type { FeedSource } from "./sources/source-list";
import { pageKey } from "./text/links";
import { readableHtml, readableLine, textBlocks } from "./text/readable-text";
import { MAX_SUMMARY_LENGTH, summarise } from "./text/summarise";

export const MAX_TITLE_LENGTH = 300;
export const MAX_CVE_IDS = 100;
const MAX_PUBLISHER_TAGS = 20;
/** Further down, an article that we do not show cites earlier flaws as background. */
const LEDE_LENGTH = 2000;
/** SANS ends each title with ", (Tue, Oct 13th)", and a podcast's with its address before that. */
const TITLE_STAMP = /(?: https?:\S{1,200})?, \(\w{3}, \w{3} \d{1,2}\w\w\)$/;

/** An article as its publisher wrote it, with its address and date already understood. */
export interface WrittenArticle {
  title: string;
  summary: string;
  content?: string;
  url: string;
  publishedAt?: string | null;
  guid?: string;
  tags?: string[];
  author?: string;
  /** For relative links, where it is not `url`. */
  baseUrl?: string;
}

/** What an article is known by when it comes again. */
interface ArticleKeys {
  link?: string;
  guid?: string;
  /** Its source, date and text, which outlive a corrected link. */
  text?: string;
}

/** Clean and safe, but not yet labelled or stored. */
export interface ArticleDraft extends NewsText {
  /** Its id, should it be new. */
  id: string;
  keys: ArticleKeys;
  sourceId: string;
  bodyHtml: string;
  cveIds: string[];
  isBlog: boolean;
  statedAt: string | null;
  /** The operator chose it, so it is no advert whatever the classifier thinks. */
  vetted?: boolean;
}

export type DraftSource = Pick<FeedSource, "id" | "name" | "blog" | "fullText">;

export function draftArticle(written: WrittenArticle, source: DraftSource): ArticleDraft {
  const { url, guid, content = "", baseUrl = url, publishedAt: statedAt = null } = written;
  const described = readableHtml(written.summary, baseUrl);
  const teaser = summarise(described);
  const whole = source.fullText || !teaser.text ? readableHtml(content, baseUrl) : "";
  const summary = teaser.text ? teaser : summarise(whole);
  const bodyHtml = source.fullText ? whole || described : summary.html;
  const headline = readableLine(written.title).replace(TITLE_STAMP, "") || summary.text;
  const title = shorten(headline, MAX_TITLE_LENGTH);
  const lede = source.fullText ? "" : ledeOf(written);
  return {
    id: stableId(pageKey(url), guid ?? ""),
    keys: {
      link: stableId(pageKey(url)),
      guid: guid && stableId(source.id, guid),
      // Advisories that share a date and a stock text differ in their title's number.
      text: stableId(source.id, statedAt ?? "", summary.text || title, title.replace(/\D/g, "")),
    },
    sourceId: source.id,
    sourceName: source.name,
    sourceUrl: url,
    title,
    summary: summary.text,
    bodyHtml,
    cveIds: citedCveIds({ title, summary: summary.text, bodyHtml: bodyHtml + lede }),
    isBlog: source.blog,
    statedAt,
    tags: written.tags?.slice(0, MAX_PUBLISHER_TAGS).map(readableLine),
    author: written.author && readableLine(written.author),
  };
}

function ledeOf({ content, summary, url }: WrittenArticle): string {
  const unshown = content || (summary.length > MAX_SUMMARY_LENGTH ? summary : "");
  // Cut between words, since half of an id is another id.
  const lede = shorten(unshown, LEDE_LENGTH);
  return /CVE/i.test(lede) ? readableHtml(lede, url) : "";
}

export function citedCveIds(text: Pick<ArticleDraft, "title" | "summary" | "bodyHtml">): string[] {
  const passages = [text.title, text.summary, ...textBlocks(text.bodyHtml)];
  return findCveIds(passages.join(" | ")).slice(0, MAX_CVE_IDS);
}

/** Changes when anything that the source says of the article does. */
export function hashDraft({ keys, ...content }: ArticleDraft): string {
  return stableId(JSON.stringify(content));
}

/** Nothing was published after we first saw it, whatever a date without a zone suggests. */
export function publicationDate({ statedAt }: ArticleDraft, firstSeenAt: string): string {
  return statedAt && statedAt < firstSeenAt ? statedAt : firstSeenAt;
}
