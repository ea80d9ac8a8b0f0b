/**
 * Collapses whitespace and removes control characters, so that provider text can neither forge a
 * line, reorder one, nor make XML invalid.
 */
export function toSingleLine(text: string): string {
  return text
    .normalize()
    .replace(/[\p{Bidi_Control}\u00ad]/gu, "")
    .replace(/[\s\p{Cc}\p{Cs}\p{Noncharacter_Code_Point}]+/gu, " ")
    .trim();
}
