import { decodeHTMLStrict, escapeText } from "entities";
import { BLOCK_TAGS } from "./sanitise-html";

const BLOCK_BOUNDARY = new RegExp(String.raw`</?(?:${BLOCK_TAGS.join("|")})\b[^>]*>`);
/** Control characters, lone surrogates, zero-width spaces and bidirectional overrides. */
const UNPRINTABLE = /[^\P{Cc}\s]|[\p{Cs}\u200b\ufeff\u202a-\u202e\u2066-\u2069]/gu;

export function removeUnprintable(text: string): string {
  return text.replace(UNPRINTABLE, "");
}

/** Returns `text` as one trimmed line in Unicode form NFC. */
export function normaliseLine(text: string): string {
  return removeUnprintable(text).replace(/\s+/g, " ").trim().normalize();
}

/** Returns the text of each paragraph, heading, list item and table cell, up to `limit`. */
export function extractTextBlocks(safeHtml: string, limit = Infinity): string[] {
  const blocks: string[] = [];
  for (const html of safeHtml.split(BLOCK_BOUNDARY)) {
    const text = normaliseLine(decodeHTMLStrict(html.replace(/<[^>]*>/g, "")));
    if (text) blocks.push(text);
    if (blocks.length === limit) break;
  }
  return blocks;
}

/** Escapes `text` as HTML. A blank line starts a new paragraph. */
export function toParagraphs(text: string): string {
  const paragraphs = text.split(/\n[ \t\r]*\n/).map((paragraph) => paragraph.trim());
  return paragraphs.map((paragraph) => paragraph && `<p>${escapeText(paragraph)}</p>`).join("");
}
