import { decodeHTMLStrict, escapeText } from "entities";
import { withoutBoilerplate } from "./boilerplate";
import { decodeEntities } from "./entities";
import { BLOCK_TAGS, sanitiseHtml } from "./sanitise-html";

/** A fifth of what a Firestore document may hold. */
export const MAX_BODY_BYTES = 200_000;
const MAX_LINE_LENGTH = 5000;
const CUT_NOTICE = "<p><em>Continued at the original source.</em></p>";

/** Security news names tags in its prose ("XSS through <svg>"), so one alone is not markup. */
const MARKUP = /<\/[a-z][\w:]{0,20}\s?>|<(?:[bh]r\s?\/?>|p>|img\s)/i;
const BLOCK_EDGE = new RegExp(String.raw`</?(?:${BLOCK_TAGS.join("|")})\b[^>]*>`);
/** Controls, halves of a character, and marks that hide in words or reverse the text after them. */
const UNPRINTABLE = /[^\P{Cc}\s]|[\p{Cs}\u200b\ufeff\u202a-\u202e\u2066-\u2069]/gu;

/** Safe HTML from what a publisher wrote, be that HTML, escaped HTML or plain text. */
export function readableHtml(written: string, baseUrl: string): string {
  // Escapes and whole links make HTML grow, so the first cut may not be enough.
  for (let length = MAX_BODY_BYTES; ; length = Math.floor(length * 0.7)) {
    const html = withoutBoilerplate(toSafeHtml(written.slice(0, length), baseUrl));
    const body = written.length > length ? html + CUT_NOTICE : html;
    if (Buffer.byteLength(body) <= MAX_BODY_BYTES) return body;
  }
}

/** One line of plain text from the same. */
export function readableLine(written: string): string {
  return textBlocks(toSafeHtml(written.slice(0, MAX_LINE_LENGTH))).join(" ");
}

/** The plain text of each paragraph, heading, list item and cell of safe HTML. */
export function textBlocks(safeHtml: string, limit = Infinity): string[] {
  const blocks: string[] = [];
  for (const html of safeHtml.split(BLOCK_EDGE)) {
    const text = plainLine(decodeHTMLStrict(html.replace(/<[^>]*>/g, "")));
    if (text) blocks.push(text);
    if (blocks.length === limit) break;
  }
  return blocks;
}

export function plainLine(text: string): string {
  return text.replace(UNPRINTABLE, "").replace(/\s+/g, " ").trim().normalize();
}

function toSafeHtml(written: string, baseUrl?: string): string {
  const text = MARKUP.test(written) ? written : decodeEntities(written);
  const isHtml = MARKUP.test(text) && (text === written || text.startsWith("<"));
  return (isHtml ? sanitiseHtml(text, baseUrl) : toParagraphs(text)).replace(UNPRINTABLE, "");
}

export function toParagraphs(text: string): string {
  const paragraphs = text.split(/\n[ \t\r]*\n/).map((paragraph) => paragraph.trim());
  return paragraphs.map((paragraph) => paragraph && `<p>${escapeText(paragraph)}</p>`).join("");
}
