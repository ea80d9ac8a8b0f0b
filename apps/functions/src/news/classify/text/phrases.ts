import { inflectWord } from "./inflect";
import { startsClause, type Part, type Span, type Token } from "./tokens";

/** A trie of words, so that matching time is independent of the vocabulary's size. */
export interface PhraseTrie<Value> {
  value?: Value;
  children?: Map<string, PhraseTrie<Value>>;
}

export interface Match<Value> extends Span {
  value: Value;
  part: Part;
}

const ANY_NUMBER = "#";
const TITLE_START = "^";

function getOrAddChild<Value>(node: PhraseTrie<Value>, word: string): PhraseTrie<Value> {
  node.children ??= new Map();
  const child = node.children.get(word) ?? { value: undefined, children: undefined };
  node.children.set(word, child);
  return child;
}

/**
 * In a pattern, `a|b` is either word, `word*` any inflection, `word?` optional, `#` any number
 * and `^` the start of the title. If two patterns expand to one phrase, the first value is kept.
 */
export function compilePhrases<Value>(patterns: (readonly [string, Value])[]): PhraseTrie<Value> {
  const root: PhraseTrie<Value> = {};
  for (const [pattern, value] of patterns) {
    let leaves = [root];
    for (const element of pattern.split(" ")) {
      const words = element
        .replace("?", "")
        .split("|")
        .flatMap((word) => (word.endsWith("*") ? inflectWord(word.slice(0, -1)) : word));
      const children = leaves.flatMap((node) => words.map((word) => getOrAddChild(node, word)));
      leaves = element.endsWith("?") ? [...leaves, ...children] : children;
    }
    for (const leaf of leaves) leaf.value ??= value;
  }
  return root;
}

/** Each phrase's value is the key of its list. */
export function compileLists<Key extends string>(lists: Record<Key, string[]>): PhraseTrie<Key> {
  const keys = Object.keys(lists) as Key[];
  return compilePhrases(
    keys.flatMap((key) => lists[key].map((pattern) => [pattern, key] as const)),
  );
}

/** Each phrase's value is its pattern. */
export function compileList(patterns: string[]): PhraseTrie<string> {
  return compilePhrases(patterns.map((pattern) => [pattern, pattern]));
}

/** The longest phrase that begins at index `start` and stays within one clause. */
export function matchPhraseAt<Value>(
  tokens: Token[],
  start: number,
  trie: PhraseTrie<Value>,
): Match<Value> | undefined {
  const anchoredTrie = start === 0 ? trie.children?.get(TITLE_START) : undefined;
  let match = anchoredTrie && matchPhraseAt(tokens, start, anchoredTrie);
  let node: PhraseTrie<Value> | undefined = trie;
  for (let end = start + 1; node?.children; end++) {
    const token = tokens[end - 1];
    if (!token || (end > start + 1 && startsClause(token))) break;
    node =
      node.children.get(token.word) ?? (token.isNumber ? node.children.get(ANY_NUMBER) : undefined);
    if (node?.value !== undefined && end > (match?.end ?? 0)) {
      match = { start, end, value: node.value, part: token.part };
    }
  }
  return match;
}

/** Longest non-overlapping matches, left to right: "incident response" masks "incident". */
export function findPhrases<Value>(tokens: Token[], trie: PhraseTrie<Value>): Match<Value>[] {
  const matches: Match<Value>[] = [];
  for (let start = 0; start < tokens.length;) {
    const match = matchPhraseAt(tokens, start, trie);
    if (match) matches.push(match);
    start = match?.end ?? start + 1;
  }
  return matches;
}

export function hasPhrase<Value>(tokens: Token[], trie: PhraseTrie<Value>): boolean {
  return tokens.some((_, start) => matchPhraseAt(tokens, start, trie));
}
