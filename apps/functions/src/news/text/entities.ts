import { decodeHTMLAttribute, escapeText } from "entities";

const MAX_ESCAPE_DEPTH = 8;
/** Matches a code element, a tag, or a text node, which is the only captured alternative. */
const HTML_TOKEN = /<pre>[^]*?<\/pre>|<code>[^]*?<\/code>|<[^>]*>|([^<]+)/g;

/** SANS ISC escapes the semicolons of its entities, which an HTML parser then misreads. */
export function decodeSemicolons(text: string): string {
  return text.replaceAll("&#x3b;", ";");
}

/** Decodes HTML entities repeatedly, since publishers escape text up to three times. */
export function decodeEntities(text: string): string {
  let current = text;
  for (let depth = 0; depth < MAX_ESCAPE_DEPTH; depth++) {
    // Attribute mode accepts "&#39" without a semicolon, but preserves "&copy=2" in a URL.
    const decoded = decodeHTMLAttribute(decodeSemicolons(current));
    if (decoded === current) break;
    current = decoded;
  }
  return current;
}

/** Decodes multiply escaped text in sanitised HTML, except in code, where entities are content. */
export function decodeNestedEntities(safeHtml: string): string {
  if (!/&amp;(?:#|\w+;)/.test(safeHtml)) return safeHtml;
  return safeHtml.replace(HTML_TOKEN, (token, text?: string) =>
    text ? escapeText(decodeEntities(text)) : token,
  );
}
