/** Sign-offs stand at the very end, so a long body is not searched for them. */
const TAIL_LENGTH = 2000;

const atEnd = (pattern: string): RegExp => new RegExp(String.raw`${pattern}(?=(?:\s|<[^>]*>)*$)`);
const LINK_OR_NAME = String.raw`(?:<a\b[^>]*>[^<]*</a>|[^<]{1,120}?)`;
/** Relayed feeds add their own mark to the first, or cut through it. */
const ELLIPSIS = String.raw`(?:\[[.…]{1,6}\]?|…|\.\.\.){1,2}`;
const READ_ON = "(?:Read [Mm]ore|Continue [Rr]eading)";

/** Outermost first: each may uncover the next. */
const SIGN_OFFS: [RegExp, string][] = [
  [
    atEnd(
      String.raw`The post (?:(?!The post |</?p>)[^]){1,900}? (?:appeared first|first appeared) on ${LINK_OR_NAME} ?\.?`,
    ),
    "",
  ],
  [atEnd(String.raw`\(c\) SANS Internet Storm Center\.[^<]{0,150}`), ""],
  [atEnd(String.raw`<a\b[^>]*>\s?(?:${READ_ON}[^<]*|(?:More|Source)[\s→»]{0,3})</a>`), ""],
  [atEnd(String.raw`(?<=[.!?…\]>]\s?)(?:${READ_ON}[\s.…→»]{0,3}|More\s?→)`), ""],
  [atEnd(String.raw`(?<=(?:…|\.\.\.)\s)Source`), ""],
  // After a full stop the mark only says that more follows; elsewhere it says a sentence was cut.
  [atEnd(String.raw`(?<=[^.][.!?]["”’]?)\s?${ELLIPSIS}`), ""],
  [atEnd(String.raw`[,;:]?\s?${ELLIPSIS}`), "…"],
];

/** Takes a feed's own furniture out of sanitised HTML. */
export function withoutBoilerplate(html: string): string {
  const tail = SIGN_OFFS.reduce(
    (text, [signOff, replacement]) => text.replace(signOff, replacement),
    html.slice(-TAIL_LENGTH),
  );
  return (html.slice(0, -TAIL_LENGTH) + tail)
    .replace(/View CSAF\s?/, "")
    .replace(/<a\b[^>]*>(?:<(\w+)><\/\1>)?<\/a>/g, "")
    .replace(/<p>(?:\s|<br \/>)*<\/p>/g, "")
    .trim();
}
