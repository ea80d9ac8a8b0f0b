/** At most `length` characters, cut between words and marked with an ellipsis. */
export function shorten(text: string, length: number): string {
  if (text.length <= length) return text;
  const lastSpace = text.lastIndexOf(" ", length - 1);
  const start = text.slice(0, lastSpace > length / 2 ? lastSpace : length - 1);
  return `${start.replace(/[,;:.\ud800-\udbff]$/, "")}…`;
}
