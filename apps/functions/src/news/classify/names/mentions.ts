import { compileLists, findPhrases, matchPhraseAt } from "../text/phrases";
import { isQuoted, startsClause, type Token } from "../text/tokens";
import roleCues from "../vocabulary/role-cues.json";
import { findNames, type Name } from "./find-names";
import { NAME_WORDS } from "./name-words";

const CUES_BEFORE = compileLists(roleCues.before);
const CUES_AFTER = compileLists(roleCues.after);

type CueBefore = keyof typeof roleCues.before;
type CueAfter = keyof typeof roleCues.after;

/** A name, or an organisation of the kind "unnamed" ("a Belgian hospital"), with its role cues. */
export interface Mention extends Omit<Name, "kind"> {
  kind: Name["kind"] | "unnamed";
  /** "[attack on] Acme". */
  cueBefore?: CueBefore;
  /** "Acme [patches]". */
  cueAfter?: CueAfter;
}

const DETERMINERS = new Set(["a", "an", "the", "its", "popular"]);
const PREPOSITION = /^(?:in|on|at|to|for|from|by|with|via|as|after|of|that|which|over)$/;
const MAX_DESCRIPTION_LENGTH = 6;
const MAX_APPOSITION_LENGTH = 16;

/** Whether a description such as "Japanese retailer" precedes the mention. */
export function followsDescription(tokens: Token[], { kind, start }: Mention): boolean {
  return kind === "unnamed" || NAME_WORDS.organisationNouns.has(tokens[start - 1]?.word ?? "");
}

/** Skips a description: "breach at [Japanese retailer] Acme". */
function findCueBefore(
  tokens: Token[],
  mention: Mention,
  cuesByEndIndex: Map<number, CueBefore>,
): CueBefore | undefined {
  const { kind, start } = mention;
  const first = tokens[start];
  if (kind === "unknown" && first && isQuoted(first)) return "nickname";
  const isDescribed = followsDescription(tokens, mention) || first?.gap === "possessive";
  for (let index = start; index >= start - MAX_DESCRIPTION_LENGTH; index--) {
    const token = tokens[index];
    const previousWord = tokens[index - 1]?.word ?? "";
    if (!token || startsClause(token)) break;
    if (cuesByEndIndex.has(index)) return cuesByEndIndex.get(index);
    if (isDescribed ? PREPOSITION.test(previousWord) : !DETERMINERS.has(previousWord)) break;
  }
  return undefined;
}

/** The cue at index `start`, after any asset nouns: "Acme [support portal] hacked". */
export function matchCueAfter(tokens: Token[], start: number): CueAfter | undefined {
  const cue = matchPhraseAt(tokens, start, CUES_AFTER)?.value;
  if (cue || !NAME_WORDS.assetNouns.has(tokens[start]?.word ?? "")) return cue;
  const next = tokens[start + 1];
  return next && !startsClause(next) ? matchCueAfter(tokens, start + 1) : undefined;
}

/** The index after the apposition that starts at index `start`: "(ACM)" or ", a lender,". */
export function findAppositionEnd(tokens: Token[], start: number): number {
  const opener = tokens[start]?.separator ?? "";
  if (!/[(,]/.test(opener)) return start;
  const closer = opener.includes("(") ? ")" : ",";
  const length = tokens
    .slice(start + 1, start + MAX_APPOSITION_LENGTH)
    .findIndex(({ separator, gap }) => separator.includes(closer) || gap === "sentence");
  return start + (length < 0 ? MAX_APPOSITION_LENGTH : length + 1);
}

function findCueAfter(tokens: Token[], { start, end }: Mention): CueAfter | undefined {
  if (tokens[end]?.separator.includes(":")) return start === 0 ? "says" : undefined;
  const cueIndex = findAppositionEnd(tokens, end);
  return tokens[cueIndex]?.gap === "sentence" ? undefined : matchCueAfter(tokens, cueIndex);
}

function findUnnamedOrganisations(tokens: Token[], names: Name[]): Mention[] {
  const mentions: Mention[] = [];
  for (const [start, { word, part }] of tokens.entries()) {
    if (!NAME_WORDS.organisationNouns.has(word)) continue;
    if (names.some((name) => name.start <= start && start < name.end)) continue;
    const end = start + 1;
    mentions.push({
      kind: "unnamed",
      name: word,
      sector: undefined,
      start,
      end,
      part,
      isCertain: true,
    });
  }
  return mentions;
}

function areCoordinated(tokens: Token[], first: Mention, second: Mention): boolean {
  const next = tokens[first.end];
  return second.start === first.end
    ? next?.gap === "comma"
    : second.start === first.end + 1 && next?.word === "and";
}

/** Names in a list share its cues: "Acme and Zorbex investigate", "flaws in Acme and Zorbex". */
function shareCuesInLists(tokens: Token[], mentions: Mention[]): void {
  const pairs = mentions.flatMap((second, index) => {
    const first = mentions[index - 1];
    return first?.isCertain && areCoordinated(tokens, first, second) ? { first, second } : [];
  });
  for (const { first, second } of pairs.toReversed()) first.cueAfter ??= second.cueAfter;
  for (const { first, second } of pairs) {
    if (second.kind !== "unknown") second.cueBefore ??= first.cueBefore;
  }
}

/** An unknown name in parentheses abbreviates or explains the text before it. */
function isParenthesised(tokens: Token[], { kind, start }: Name): boolean {
  return kind === "unknown" && tokens[start]?.separator.includes("(") === true;
}

/** The named mentions in text order, then the unnamed ones. */
export function findMentions(tokens: Token[]): Mention[] {
  const names = findNames(tokens);
  const cuesByEndIndex = new Map(
    findPhrases(tokens, CUES_BEFORE).map(({ end, value }) => [end, value]),
  );
  const named: Mention[] = names.filter((name) => !isParenthesised(tokens, name));
  const mentions = [...named, ...findUnnamedOrganisations(tokens, names)];
  for (const mention of mentions) {
    mention.cueBefore = findCueBefore(tokens, mention, cuesByEndIndex);
    mention.cueAfter = findCueAfter(tokens, mention);
  }
  shareCuesInLists(tokens, named);
  return mentions;
}
