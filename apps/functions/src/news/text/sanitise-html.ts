import { escapeText } from "entities";
import sanitizeHtml from "sanitize-html";
import { decodeEntities } from "./entities";
import { webUrl } from "./links";

// prettier-ignore
export const BLOCK_TAGS = [
  "p", "div", "br", "hr", "h2", "h3", "h4", "h5", "h6", "blockquote", "pre", "ul", "ol", "li",
  "dl", "dt", "dd", "table", "caption", "thead", "tbody", "tfoot", "tr", "th", "td",
];
const INLINE_TAGS = ["a", "strong", "b", "em", "i", "u", "s", "del", "code", "sub", "sup"];

/** Their content goes with them: it is code, or stands in for something that we do not show. */
// prettier-ignore
const DROPPED_WHOLE = [
  "script", "style", "textarea", "option", "xmp", "noscript", "noembed", "noframes", "template",
  "title", "iframe", "object", "svg", "math", "video", "audio", "button", "figcaption",
];

/** Keeps text, structure and web links. Nothing in the result runs, or loads from anywhere. */
export function sanitiseHtml(html: string, baseUrl?: string): string {
  return sanitizeHtml(html, {
    allowedTags: [...BLOCK_TAGS, ...INLINE_TAGS],
    allowedAttributes: { a: ["href"], th: ["colspan", "rowspan"], td: ["colspan", "rowspan"] },
    allowedSchemes: ["http", "https"],
    nonTextTags: DROPPED_WHOLE,
    nestingLimit: 30,
    transformTags: {
      h1: "h2",
      th: withNumericAttributes,
      td: withNumericAttributes,
      a(_, { href = "" }): sanitizeHtml.Tag {
        const url = webUrl(href, baseUrl);
        return { tagName: "a", attribs: url ? { href: url.href } : {} };
      },
    },
    // A code sample may be about the very entity that it shows.
    textFilter: (text, tag) =>
      text.includes("&amp;") && tag !== "code" && tag !== "pre"
        ? escapeText(decodeEntities(text))
        : text,
  });
}

/** Later steps edit the prose in this HTML, so none may hide in an attribute. */
function withNumericAttributes(tagName: string, all: sanitizeHtml.Attributes): sanitizeHtml.Tag {
  const numeric = Object.entries(all).filter(([, value]) => /^\d{1,3}$/.test(value));
  return { tagName, attribs: Object.fromEntries(numeric) };
}
