import { findCveMentions } from "@dawnwatch/shared/cve-ids";
import { shorten } from "@dawnwatch/shared/shorten";
import { endsSentence, findCompleteSentences, splitSentences } from "../sentences";
import { extractTextBlocks, toParagraphs } from "./plain-text";

/** Longer text is a full article, from which an excerpt is taken. */
export const MAX_SUMMARY_LENGTH = 1000;
const EXCERPT_LENGTH = 600;
const MAX_BLOCKS = 60;
/** Shorter text without final punctuation is a subheading, not a truncated sentence. */
const MIN_TRUNCATED_LENGTH = 300;
/** A truncated sentence stays in the HTML if the complete ones are shorter than this. */
const MIN_COMPLETE_LENGTH = 80;
const HEADING = /<(h\d)>[^]{0,300}?<\/\1>/g;
const NON_PARAGRAPH_TAG = /<(?!\/?p>|br \/>)/;
const ENDS_WITH_NON_PROSE = /<\/(?:ul|ol|dl|table|pre)>(?:\s*<\/div>)*$/;

export interface Summary {
  /** For lists, search, alerts and classification. A truncated last sentence ends in "…". */
  text: string;
  /** For the reading view. It ends at the last complete sentence where possible. */
  html: string;
  /** True if the input was a full article. */
  isExcerpt: boolean;
}

export function summariseHtml(safeHtml: string): Summary {
  const blocks = extractTextBlocks(safeHtml.replace(HEADING, ""), MAX_BLOCKS);
  const text = blocks.join(" ");
  if (text.length > MAX_SUMMARY_LENGTH || blocks.length === MAX_BLOCKS) {
    const excerpt = shorten(buildExcerpt(blocks) || text, MAX_SUMMARY_LENGTH);
    return { text: excerpt, html: toParagraphs(excerpt), isExcerpt: true };
  }
  if (hasUnmarkedTruncation(text, safeHtml))
    return summariseHtml(toParagraphs(markTruncation(blocks.join("\n\n"))));
  return { text, html: text && removeTruncatedSentence(safeHtml, blocks), isExcerpt: false };
}

/** Joins the first complete sentences. A list item that starts with a CVE id counts as one. */
function buildExcerpt(blocks: string[]): string {
  let excerpt = "";
  for (const block of blocks.filter((text) => !text.startsWith("Note:"))) {
    const isCveItem = !endsSentence(block) && findCveMentions(block)[0]?.start === 0;
    for (const sentence of isCveItem ? [`${block}.`] : findCompleteSentences(block)) {
      // Skips the "1." of "1. EXECUTIVE SUMMARY", and a table cell that holds only an id.
      if (!sentence.includes(" ")) continue;
      if (excerpt && excerpt.length + sentence.length > EXCERPT_LENGTH) return excerpt;
      excerpt = `${excerpt} ${sentence}`.trim();
    }
  }
  return excerpt;
}

function hasUnmarkedTruncation(text: string, safeHtml: string): boolean {
  return (
    text.length >= MIN_TRUNCATED_LENGTH &&
    !endsSentence(text) &&
    !text.endsWith("…") &&
    !ENDS_WITH_NON_PROSE.test(safeHtml)
  );
}

/** Drops the last word, which may be partial: a prefix of a CVE id is another valid id. */
function markTruncation(text: string): string {
  const kept = text.replace(/[,;:]?\s+\S+$/, "");
  return endsSentence(kept) ? kept : `${kept}…`;
}

function removeTruncatedSentence(safeHtml: string, blocks: string[]): string {
  const text = blocks.join("\n");
  // Rebuilding the HTML from `blocks` would lose its links and quotation markup.
  if (!text.endsWith("…") || NON_PARAGRAPH_TAG.test(safeHtml)) return safeHtml;
  const truncatedSentence = splitSentences(text).at(-1) ?? text;
  const completeText = text.slice(0, -truncatedSentence.length);
  if (completeText.length < MIN_COMPLETE_LENGTH) return safeHtml;
  return toParagraphs(completeText.replaceAll("\n", "\n\n"));
}
