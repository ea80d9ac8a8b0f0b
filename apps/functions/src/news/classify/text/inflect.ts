/** `word` and its regular inflections. Forms that are not English words never match any text. */
export function inflectWord(word: string): string[] {
  const stem = word.slice(0, -1);
  if (/[^aeiou]y$/.test(word)) return [word, `${stem}ies`, `${stem}ied`, `${word}ing`];
  if (word.endsWith("e")) return [word, `${word}s`, `${word}d`, `${stem}ing`];
  const plural = /(?:[sxz]|[cs]h)$/.test(word) ? `${word}es` : `${word}s`;
  const stems = /[^aeiou][aeiou][bdglmnprt]$/.test(word) ? [word, word + word.slice(-1)] : [word];
  return [word, plural, ...stems.flatMap((prefix) => [`${prefix}ed`, `${prefix}ing`])];
}
