/** A word with its regular endings. Some of these are no words, and simply never match. */
export function inflect(word: string): string[] {
  const stem = word.slice(0, -1);
  if (/[^aeiou]y$/.test(word)) return [word, `${stem}ies`, `${stem}ied`, `${word}ing`];
  if (word.endsWith("e")) return [word, `${word}s`, `${word}d`, `${stem}ing`];
  const plural = /(?:[sxz]|[cs]h)$/.test(word) ? `${word}es` : `${word}s`;
  const stems = /[^aeiou][aeiou][bdglmnprt]$/.test(word) ? [word, word + word.slice(-1)] : [word];
  return [word, plural, ...stems.flatMap((start) => [`${start}ed`, `${start}ing`])];
}
