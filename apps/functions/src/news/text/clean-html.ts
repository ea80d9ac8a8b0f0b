import { removeBoilerplate } from "./boilerplate";
import { decodeEntities, decodeNestedEntities, decodeSemicolons } from "./entities";
import { repairMojibake } from "./mojibake";
import { extractTextBlocks, removeUnprintable, toParagraphs } from "./plain-text";
import { sanitiseHtml } from "./sanitise-html";

/** A fifth of Firestore's document size limit. */
export const MAX_BODY_BYTES = 200_000;
const MAX_LINE_LENGTH = 5000;
const NON_BREAKING_SPACE = "\u00a0";
const TRUNCATION_NOTICE = "<p><em>Continued at the original source.</em></p>";

/** Security news names tags in its prose ("XSS through <svg>"), so most lone tags are text. */
const BODY_MARKUP =
  /<\/[a-z][\w:]{0,20}\s?>|<(?:[bh]r\s?\/?>|p>|img\s|a\s+href|(?:p|div|span)\s+\w+=)/i;
/** In a title, only formatting tags indicate markup: "XSS via <script>x</script>" is text. */
const LINE_MARKUP = /<\/(?:a|b|i|u|p|em|strong|span|div|code|sub|sup|mark|font)>|<br\s?\/?>/i;

/** Converts `rawText` (HTML, escaped HTML or plain text) to sanitised HTML without boilerplate. */
export function cleanHtml(rawText: string, baseUrl: string): string {
  // Escaping and link resolution enlarge the HTML, so one truncation may not be enough.
  for (let length = MAX_BODY_BYTES; ; length = Math.floor(length * 0.7)) {
    const safeHtml = toSafeHtml(rawText.slice(0, length), BODY_MARKUP, baseUrl);
    const html = removeEmptyElements(unwrapPlainAnchors(removeBoilerplate(safeHtml)));
    const body = rawText.length > length ? html + TRUNCATION_NOTICE : html;
    if (Buffer.byteLength(body) <= MAX_BODY_BYTES) return body;
  }
}

/** Converts `rawText` (HTML, escaped HTML or plain text) to one line of plain text. */
export function cleanLine(rawText: string): string {
  return extractTextBlocks(toSafeHtml(rawText.slice(0, MAX_LINE_LENGTH), LINE_MARKUP)).join(" ");
}

function toSafeHtml(rawText: string, markupPattern: RegExp, baseUrl?: string): string {
  const hasMarkup = markupPattern.test(rawText);
  const text = hasMarkup ? decodeSemicolons(rawText) : decodeEntities(rawText).trim();
  const isHtml = hasMarkup || (text.startsWith("<") && markupPattern.test(text));
  const safeHtml = isHtml ? decodeNestedEntities(sanitiseHtml(text, baseUrl)) : toParagraphs(text);
  return normaliseCharacters(safeHtml);
}

function normaliseCharacters(safeHtml: string): string {
  // A non-breaking space may be the second character of a mojibake sequence.
  const repaired = repairMojibake(safeHtml.replaceAll("&nbsp;", NON_BREAKING_SPACE));
  // Editors insert non-breaking spaces by accident, which prevents line wrapping on a phone.
  return removeUnprintable(repaired).replaceAll(NON_BREAKING_SPACE, " ");
}

/** An anchor whose `href` the sanitiser removed would be styled as a link but open nothing. */
function unwrapPlainAnchors(safeHtml: string): string {
  return safeHtml.replace(/<a>([^]*?)<\/a>/g, "$1");
}

function removeEmptyElements(safeHtml: string): string {
  return safeHtml
    .replace(/<a\b[^>]*>(?:<(\w+)><\/\1>)?<\/a>/g, "")
    .replace(/<p>(?:\s|<br \/>)*<\/p>/g, "")
    .replace(/<(blockquote|li)>\s*<\/\1>/g, "")
    .trim();
}
