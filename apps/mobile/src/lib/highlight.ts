import { findWords, splitWords } from "@dawnwatch/shared/words";

export interface TextPiece {
  text: string;
  matched: boolean;
}

/** Cuts a text at the words that a search matches: whole words, and the last also as a prefix. */
export function markMatches(text: string, query: string): TextPiece[] {
  const words = splitWords(query);
  const prefix = words.at(-1);
  const pieces: TextPiece[] = [];
  let position = 0;
  for (const { word, start, end } of prefix ? findWords(text) : []) {
    if (!words.includes(word) && !word.startsWith(prefix ?? "")) continue;
    pieces.push(
      { text: text.slice(position, start), matched: false },
      { text: text.slice(start, end), matched: true },
    );
    position = end;
  }
  return [...pieces, { text: text.slice(position), matched: false }];
}
