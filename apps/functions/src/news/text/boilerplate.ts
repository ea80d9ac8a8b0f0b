interface Rule {
  pattern: RegExp;
  replacement: string;
}

/** Only this many characters at each end of a body are searched, which bounds the matching time. */
const SEARCH_LENGTH = 2000;

const LINK_OR_NAME = String.raw`(?:<a\b[^>]*>[^<]*</a>|[^<]{1,120}?)`;
/** An aggregator may append a second ellipsis to the publisher's, or truncate the first. */
const ELLIPSIS = String.raw`(?:\[[.…]{1,6}\]?|…|\.\.\.){1,2}`;
const READ_MORE = "(?:Read [Mm]ore|Continue [Rr]eading)";
const PERSON_NAME = String.raw`\p{Lu}[\p{L}'’\-]+ \p{Lu}[\p{L}'’\-]+`;
const SECTION_HEADING =
  "(?:(?:Executive )?Summary|Overview|Introduction|Highlights|Key (?:[Tt]akeaways|[Ff]indings))";

/** Matches at the start of the first paragraph, when a capitalised word follows. */
function createPrefixRule(pattern: string): Rule {
  return {
    pattern: new RegExp(
      String.raw`^(\s*(?:<h\d>[^<]*</h\d>\s*)?(?:<p>)?)(?:${pattern})\s+(?=\p{Lu})`,
      "u",
    ),
    replacement: "$1",
  };
}

/** Matches when only whitespace and tags follow. */
function createSuffixRule(pattern: string, replacement = ""): Rule {
  return { pattern: new RegExp(String.raw`${pattern}(?=(?:\s|<[^>]*>)*$)`), replacement };
}

/** WordPress excerpts flatten bylines, headings and promotions into the first paragraph. */
const PREFIX_RULES = [
  `(?:By|Research by): ${PERSON_NAME}(?:(?:,|,? and| &amp;) ${PERSON_NAME})*`,
  String.raw`${SECTION_HEADING}:?(?:\s+${SECTION_HEADING}:?)*`,
  "[^<]{0,100}Contact us today for pricing or a demo!",
  String.raw`An audio version of this report can be found [^<.]{1,100}\.`,
  String.raw`For the latest discoveries [^<.]{1,150}\.\s+TOP ATTACKS AND BREACHES`,
  "<strong>(?:Analysis|Exclusive|Feature|Interview|Opinion|Updated)</strong>",
].map(createPrefixRule);

/** Ordered from the end of the text inwards, since each removal may expose the next match. */
const SUFFIX_RULES = [
  createSuffixRule(
    String.raw`The post (?:(?!The post |</?p>)[^]){1,900}? (?:appeared first|first appeared) on ${LINK_OR_NAME} ?\.?`,
  ),
  createSuffixRule(String.raw`\(c\) SANS Internet Storm Center\.[^<]{0,150}`),
  createSuffixRule(String.raw`(?:<a\b[^>]*>)?Blog moderation policy\.?(?:</a>)?\.?`),
  createSuffixRule(String.raw`As usual, you can also use this squid post [^<.]{1,100}\.`),
  createSuffixRule(String.raw`<a\b[^>]*>\s?(?:${READ_MORE}[^<]*|(?:More|Source)[\s→»]{0,3})</a>`),
  createSuffixRule(String.raw`(?<=[.!?…\]>]\s?)(?:${READ_MORE}[\s.…→»]{0,3}|More\s?→)`),
  createSuffixRule(String.raw`(?<=(?:…|\.\.\.)\s)Source`),
  // An ellipsis after a complete sentence marks no truncation.
  createSuffixRule(String.raw`(?<=[^.][.!?]["”’]?)\s{0,5}${ELLIPSIS}`),
  // A semicolon before the ellipsis is kept, because it may end an entity.
  createSuffixRule(String.raw`[,:]?\s{0,5}${ELLIPSIS}`, "…"),
  createSuffixRule(String.raw`(?<=[.!?]\s)The post [A-Z][^<]{0,300}…`),
];

/** Removes bylines, footers and "read more" links from sanitised HTML. */
export function removeBoilerplate(safeHtml: string): string {
  // CISA starts each industrial advisory with this link.
  const html = safeHtml.replace(/View CSAF\s?/, "");
  const withoutPrefix =
    applyRules(html.slice(0, SEARCH_LENGTH), PREFIX_RULES) + html.slice(SEARCH_LENGTH);
  return (
    withoutPrefix.slice(0, -SEARCH_LENGTH) +
    applyRules(withoutPrefix.slice(-SEARCH_LENGTH), SUFFIX_RULES)
  );
}

function applyRules(html: string, rules: Rule[]): string {
  return rules.reduce(
    (result, { pattern, replacement }) => result.replace(pattern, replacement),
    html,
  );
}
