import { inflect } from "./inflect";
import { startsClause, type Part, type Span, type Token } from "./tokens";

/** A trie of words, so that the cost of matching does not grow with the vocabulary. */
export interface Phrases<Value> {
  value?: Value;
  next?: Map<string, Phrases<Value>>;
}

export interface Match<Value> extends Span {
  value: Value;
  part: Part;
}

const ANY_NUMBER = "#";
const TITLE_START = "^";

function grow<Value>(node: Phrases<Value>, word: string): Phrases<Value> {
  node.next ??= new Map();
  const child = node.next.get(word) ?? {};
  node.next.set(word, child);
  return child;
}

/**
 * In a pattern, `a|b` is either word, `word*` any form of it, `word?` optional, `#` any number
 * and `^` the start of the title. Where two patterns give one phrase, the first keeps it.
 */
export function compilePhrases<Value>(patterns: (readonly [string, Value])[]): Phrases<Value> {
  const root: Phrases<Value> = {};
  for (const [pattern, value] of patterns) {
    let ends = [root];
    for (const step of pattern.split(" ")) {
      const words = step
        .replace("?", "")
        .split("|")
        .flatMap((word) => (word.endsWith("*") ? inflect(word.slice(0, -1)) : word));
      const grown = ends.flatMap((node) => words.map((word) => grow(node, word)));
      ends = step.endsWith("?") ? [...ends, ...grown] : grown;
    }
    for (const end of ends) end.value ??= value;
  }
  return root;
}

/** Phrases whose value is the name of their list. */
export function compileLists<Key extends string>(lists: Record<Key, string[]>): Phrases<Key> {
  const keys = Object.keys(lists) as Key[];
  return compilePhrases(keys.flatMap((key) => lists[key].map((one) => [one, key] as const)));
}

/** Phrases whose value is their own pattern. */
export function compileList(patterns: string[]): Phrases<string> {
  return compilePhrases(patterns.map((pattern) => [pattern, pattern]));
}

/** The longest phrase that begins at `start` and stays within its clause. */
export function phraseAt<Value>(
  tokens: Token[],
  start: number,
  phrases: Phrases<Value>,
): Match<Value> | undefined {
  const opening = start === 0 ? phrases.next?.get(TITLE_START) : undefined;
  let match = opening && phraseAt(tokens, start, opening);
  let node: Phrases<Value> | undefined = phrases;
  for (let end = start + 1; node?.next; end++) {
    const token = tokens[end - 1];
    if (!token || (end > start + 1 && startsClause(token))) break;
    node = node.next.get(token.word) ?? (token.number ? node.next.get(ANY_NUMBER) : undefined);
    if (node?.value !== undefined && end > (match?.end ?? 0)) {
      match = { start, end, value: node.value, part: token.part };
    }
  }
  return match;
}

/** Longest matches, left to right, so "incident response" hides "incident". */
export function findPhrases<Value>(tokens: Token[], phrases: Phrases<Value>): Match<Value>[] {
  const matches: Match<Value>[] = [];
  for (let start = 0; start < tokens.length;) {
    const match = phraseAt(tokens, start, phrases);
    if (match) matches.push(match);
    start = match?.end ?? start + 1;
  }
  return matches;
}

export function inTitle({ part }: { part: Part }): boolean {
  return part === "title";
}

/** In the title or the summary's first sentence, where the main subject is. */
export function inOpening({ part }: { part: Part }): boolean {
  return part !== "rest";
}
