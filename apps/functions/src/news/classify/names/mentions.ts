import { compileLists, findPhrases, phraseAt } from "../text/phrases";
import { startsClause, type Token } from "../text/tokens";
import roleCues from "../vocabulary/role-cues.json";
import { findNames, type Name } from "./find-names";
import { NAME_WORDS } from "./name-words";

const BEFORE = compileLists(roleCues.before);
const AFTER = compileLists(roleCues.after);

/** The cues around a name, which tell its role: "attack on [Acme]", "[Acme] patches". */
export interface Surroundings {
  before?: keyof typeof roleCues.before;
  after?: keyof typeof roleCues.after;
}

/** A name, or an unnamed organisation ("a Belgian hospital") as the kind "body". */
export interface Mention extends Omit<Name, "kind">, Surroundings {
  kind: Name["kind"] | "body";
}

const ARTICLES = new Set(["a", "an", "the", "its", "popular"]);
const ENDS_DESCRIPTION = /^(?:in|on|at|to|for|from|by|with|via|as|after|of|that|which|over)$/;
const MAX_DESCRIPTION_WORDS = 6;
const MAX_ASIDE_WORDS = 16;

/** Looks back past a description: "breach at [Japanese telco] KDDI". */
function cueBefore(
  tokens: Token[],
  { start, kind }: Mention,
  cueEndingAt: Map<number, Surroundings["before"]>,
): Surroundings["before"] {
  // A name in quotes is a nickname: the 'Misere' hacker, the 'Copy Fail' flaw.
  if (kind === "unknown" && /['‘"“]$/.test(tokens[start]?.before ?? "")) return "credited";
  const described =
    kind === "body" ||
    NAME_WORDS.bodies.has(tokens[start - 1]?.word ?? "") ||
    tokens[start]?.gap === "possessive";
  for (let at = start; at >= start - MAX_DESCRIPTION_WORDS; at--) {
    const token = tokens[at];
    const previous = tokens[at - 1]?.word ?? "";
    if (!token || startsClause(token)) break;
    if (cueEndingAt.has(at)) return cueEndingAt.get(at);
    if (described ? ENDS_DESCRIPTION.test(previous) : !ARTICLES.has(previous)) break;
  }
  return undefined;
}

/** "Acme [support portal] hacked". */
function cuePastBelongings(tokens: Token[], start: number): Surroundings["after"] {
  const cue = phraseAt(tokens, start, AFTER)?.value;
  const next = tokens[start + 1];
  const skips = NAME_WORDS.belongings.has(tokens[start]?.word ?? "") && next && !startsClause(next);
  return cue ?? (skips ? cuePastBelongings(tokens, start + 1) : undefined);
}

/** Looks on past an aside: "Acme [(ACM)] confirmed", "Acme[, a lender,] confirmed". */
function cueAfter(tokens: Token[], { start, end }: Mention): Surroundings["after"] {
  const next = tokens[end];
  if (!next || next.gap === "sentence") return undefined;
  if (next.before.includes(":")) return start === 0 ? "says" : undefined;
  const closer = next.before.includes("(") ? ")" : next.gap === "comma" ? "," : null;
  if (!closer) return cuePastBelongings(tokens, end);
  const aside = tokens.slice(end + 1, end + MAX_ASIDE_WORDS);
  const length = aside.findIndex(({ before }) => before.includes(closer));
  return length < 0 ? undefined : phraseAt(tokens, end + 1 + length, AFTER)?.value;
}

function unnamedBodies(tokens: Token[], names: Name[]): Mention[] {
  return tokens.flatMap(({ word, part }, start) =>
    NAME_WORDS.bodies.has(word) && !names.some((name) => name.start <= start && start < name.end)
      ? {
          kind: "body" as const,
          name: word,
          sector: undefined,
          start,
          end: start + 1,
          part,
          sure: true,
        }
      : [],
  );
}

function areListed(tokens: Token[], first: Mention, second: Mention): boolean {
  const between = tokens[first.end];
  return second.start === first.end
    ? between?.gap === "comma"
    : second.start === first.end + 1 && between?.word === "and";
}

export function findMentions(tokens: Token[]): Mention[] {
  const names = findNames(tokens);
  const cueEndingAt = new Map(findPhrases(tokens, BEFORE).map(({ end, value }) => [end, value]));
  const mentions: Mention[] = [...names, ...unnamedBodies(tokens, names)];
  for (const mention of mentions) {
    mention.before = cueBefore(tokens, mention, cueEndingAt);
    mention.after = cueAfter(tokens, mention);
  }
  // In "Philips and GE investigate", both do.
  for (let index = names.length - 1; index > 0; index--) {
    const [first, second] = [mentions[index - 1], mentions[index]];
    if (first?.sure && second && areListed(tokens, first, second)) first.after ??= second.after;
  }
  return mentions;
}

/** An unfamiliar word inside a headline may be just a rare word, unless the summary names it too. */
export function isCorroborated(
  { kind, name, part, start, sure }: Mention,
  all: Mention[],
): boolean {
  if (kind !== "unknown" || part !== "title" || start === 0) return sure;
  const [firstWord = name] = name.split(" ");
  return sure && all.some((other) => other.part !== "title" && other.name.includes(firstWord));
}
