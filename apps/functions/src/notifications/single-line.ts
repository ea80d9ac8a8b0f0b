/** Collapses line breaks and drops control characters, so that provider text cannot forge a line. */
export function toSingleLine(text: string): string {
  return text
    .replace(/\p{Bidi_Control}/gu, "")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim();
}
