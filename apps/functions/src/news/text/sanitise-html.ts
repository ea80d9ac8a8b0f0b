import sanitizeHtml from "sanitize-html";
import { parseWebUrl } from "./links";

// prettier-ignore
export const BLOCK_TAGS = [
  "p", "div", "br", "hr", "h2", "h3", "h4", "h5", "h6", "blockquote", "pre", "ul", "ol", "li",
  "dl", "dt", "dd", "table", "caption", "thead", "tbody", "tfoot", "tr", "th", "td",
];
const INLINE_TAGS = ["a", "strong", "b", "em", "i", "u", "s", "del", "code", "sub", "sup"];

/** Removed with their content, which is code or the fallback text of embedded media. */
// prettier-ignore
const NON_TEXT_TAGS = [
  "script", "style", "textarea", "option", "xmp", "noscript", "noembed", "noframes", "template",
  "title", "iframe", "object", "svg", "math", "video", "audio", "button", "figcaption",
];

/** Keeps text, structure and http(s) links. The result executes no code and loads no resource. */
export function sanitiseHtml(html: string, baseUrl?: string): string {
  return sanitizeHtml(html, {
    allowedTags: [...BLOCK_TAGS, ...INLINE_TAGS],
    allowedAttributes: { a: ["href"], th: ["colspan", "rowspan"], td: ["colspan", "rowspan"] },
    allowedSchemes: ["http", "https"],
    nonTextTags: NON_TEXT_TAGS,
    nestingLimit: 30,
    transformTags: {
      h1: "h2",
      th: keepNumericAttributes,
      td: keepNumericAttributes,
      a(_, { href = "" }): sanitizeHtml.Tag {
        const url = parseWebUrl(href, baseUrl);
        return { tagName: "a", attribs: url ? { href: url.href } : {} };
      },
    },
  });
}

/** Boilerplate removal edits this HTML by pattern, so no attribute may contain free text. */
function keepNumericAttributes(
  tagName: string,
  attributes: sanitizeHtml.Attributes,
): sanitizeHtml.Tag {
  const numeric = Object.entries(attributes).filter(([, value]) => /^\d{1,3}$/.test(value));
  return { tagName, attribs: Object.fromEntries(numeric) };
}
