import { findCveIds } from "@dawnwatch/shared/cve-ids";
import { shorten } from "@dawnwatch/shared/shorten";
import { stableId } from "../platform/hashes";
import type { NewsText } from "./classify/labels";
import type { FeedSource } from "./sources/source-list";
import { cleanHtml, cleanLine } from "./text/clean-html";
import { getUrlKey } from "./text/links";
import { extractTextBlocks } from "./text/plain-text";
import { MAX_SUMMARY_LENGTH, summariseHtml } from "./text/summarise";

export const MAX_TITLE_LENGTH = 300;
export const MAX_CVE_IDS = 100;
/** The `sourceId` of articles posted through the admin API. */
export const OPERATOR_SOURCE_ID = "operator";
const MAX_PUBLISHER_TAGS = 20;
/** CVE ids beyond this offset of a full text that is not stored are usually background. */
const CVE_SEARCH_LENGTH = 2000;
/** SANS ISC ends each title with ", (Tue, Oct 13th)", preceded by a URL for podcasts. */
const TITLE_DATE_SUFFIX = /(?: https?:\S{1,200})?, \(\w{3}, \w{3} \d{1,2}\w\w\)$/;

/** An article with the publisher's unsanitised text, a canonical `url` and an ISO date. */
export interface RawArticle {
  title: string;
  summary: string;
  content?: string;
  url: string;
  publishedAt?: string | null;
  guid?: string;
  tags?: string[];
  author?: string;
  /** The base of relative links. Defaults to `url`. */
  baseUrl?: string;
}

/** Hashes that identify an article across polls. */
interface ArticleKeys {
  link?: string;
  guid?: string;
  /** Of the source, date and text, which stay the same when a link is corrected. */
  text?: string;
}

/** A sanitised article that is not yet classified or stored. */
export interface ArticleDraft extends NewsText {
  /** The document id, used if no stored article matches `keys`. */
  id: string;
  keys: ArticleKeys;
  sourceId: string;
  bodyHtml: string;
  cveIds: string[];
  isBlog: boolean;
  /** The publisher's date, or null if it was missing or unparseable. */
  statedAt: string | null;
}

export type DraftSource = Pick<FeedSource, "id" | "name" | "blog" | "fullText">;

type ArticleText = Pick<ArticleDraft, "title" | "summary" | "bodyHtml">;

export function draftArticle(raw: RawArticle, source: DraftSource): ArticleDraft {
  const { url, guid, publishedAt: statedAt = null } = raw;
  const { summary, bodyHtml } = cleanContent(raw, source);
  const title = shorten(cleanTitle(raw.title, source) || summary, MAX_TITLE_LENGTH);
  const unstoredHtml = source.fullText ? "" : getFullTextOpening(raw);
  return {
    id: stableId(getUrlKey(url), guid ?? ""),
    keys: {
      link: getLinkKey(url),
      guid: guid && stableId(source.id, guid),
      // Advisories with the same date and template text differ only by the digits in their titles.
      text: stableId(source.id, statedAt ?? "", summary || title, title.replace(/\D/g, "")),
    },
    sourceId: source.id,
    sourceName: source.name,
    sourceUrl: url,
    title,
    summary,
    bodyHtml,
    cveIds: findCitedCveIds({ title, summary, bodyHtml: bodyHtml + unstoredHtml }),
    isBlog: source.blog,
    statedAt,
    tags: raw.tags?.slice(0, MAX_PUBLISHER_TAGS).map(cleanLine),
    author: raw.author && cleanLine(raw.author),
  };
}

function cleanTitle(rawTitle: string, source: DraftSource): string {
  const title = cleanLine(rawTitle).replace(TITLE_DATE_SUFFIX, "");
  const sourceSuffix = ` | ${source.name}`;
  return title.endsWith(sourceSuffix) ? title.slice(0, -sourceSuffix.length) : title;
}

function cleanContent(raw: RawArticle, { fullText }: DraftSource): Omit<ArticleText, "title"> {
  const { content = "", baseUrl = raw.url } = raw;
  const descriptionHtml = cleanHtml(raw.summary, baseUrl);
  const description = summariseHtml(descriptionHtml);
  const contentHtml = fullText || !description.text ? cleanHtml(content, baseUrl) : "";
  const summary = description.text ? description : summariseHtml(contentHtml);
  const fullTextHtml = contentHtml || (description.isExcerpt ? descriptionHtml : summary.html);
  return { summary: summary.text, bodyHtml: fullText ? fullTextHtml : summary.html };
}

/** Returns "" unless the opening can contain a CVE id, which saves sanitising it. */
function getFullTextOpening({ content, summary, url }: RawArticle): string {
  const fullText = content || (summary.length > MAX_SUMMARY_LENGTH ? summary : "");
  const opening = shorten(fullText, CVE_SEARCH_LENGTH);
  return /CVE/i.test(opening) ? cleanHtml(opening, url) : "";
}

export function getLinkKey(url: string): string {
  return stableId(getUrlKey(url));
}

export function findCitedCveIds({ title, summary, bodyHtml }: ArticleText): string[] {
  const blocks = [title, summary, ...extractTextBlocks(bodyHtml)];
  return findCveIds(blocks.join(" | ")).slice(0, MAX_CVE_IDS);
}

/** The hash changes whenever the source changes the article. */
export function hashDraft({ keys, ...content }: ArticleDraft): string {
  return stableId(JSON.stringify(content));
}

/** Clamps the publisher's date to `firstSeenAt`, since a date without a zone may be in the future. */
export function getPublishedAt({ statedAt }: ArticleDraft, firstSeenAt: string): string {
  return statedAt && statedAt < firstSeenAt ? statedAt : firstSeenAt;
}
