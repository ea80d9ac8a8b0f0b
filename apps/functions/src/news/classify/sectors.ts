import type { Sector } from "@dawnwatch/shared/vocabulary";
import { uniq } from "es-toolkit";
import type { Mention } from "./names/mentions";
import { NAME_WORDS } from "./names/name-words";
import type { Reading } from "./reading";
import {
  compileList,
  compilePhrases,
  findPhrases,
  inOpening,
  inTitle,
  type Match,
} from "./text/phrases";
import { startsClause, type Span, type Token } from "./text/tokens";
import sectorCues from "./vocabulary/sector-cues.json";
import { targeting } from "./vocabulary/signal-cues.json";

interface Cue {
  sector: Sector | "none";
  /** "Hospital" names a sector by itself; "health" does so only beside an organisation. */
  alone: boolean;
}

const CUES = compilePhrases<Cue>(
  (Object.keys(sectorCues) as (keyof typeof sectorCues)[]).flatMap((sector) =>
    Object.entries(sectorCues[sector]).flatMap(([list, patterns]) =>
      patterns.map((pattern) => [pattern, { sector, alone: list === "bodies" }] as const),
    ),
  ),
);
const TARGETING = compileList(targeting);

const DESCRIPTION_WORDS = 4;
const TARGET_LIST_WORDS = 12;
const MAX_SECTORS = 4;

function sectorsOf(cues: Match<Cue>[]): Sector[] {
  return uniq(cues.flatMap(({ value }) => (value.sector === "none" ? [] : value.sector)));
}

function precedes(
  tokens: Token[],
  { end }: Span,
  nouns: ReadonlySet<string>,
  reach: number,
): boolean {
  for (const token of tokens.slice(end, end + reach)) {
    if (startsClause(token)) return false;
    if (nouns.has(token.word)) return true;
  }
  return false;
}

/** From the vocabulary, else from the victim's name ("Halden Health") or its description. */
function ownSectors(tokens: Token[], cues: Match<Cue>[], victim: Mention): Sector[] {
  if (victim.sector) return [victim.sector];
  const inName = cues.filter(({ start, end }) => start < victim.end && end > victim.start);
  const plain = inName.filter(({ value }) => value.alone);
  if (inName.length > 0) return sectorsOf(plain.length > 0 ? plain : inName.slice(-1));
  const described =
    victim.kind === "body" || NAME_WORDS.bodies.has(tokens[victim.start - 1]?.word ?? "");
  const before = cues.filter(
    ({ end, part }) =>
      part === victim.part && end <= victim.start && end > victim.start - DESCRIPTION_WORDS,
  );
  // A "rail vehicle manufacturer" is a manufacturer, and a "medical software firm" is medical.
  return described
    ? sectorsOf([...before.filter(({ value }) => value.alone), ...before]).slice(0, 1)
    : [];
}

/** The main victim's sectors; failing those, the first that the text states. */
export function victimSectors({ tokens, mentions }: Reading, victims: Mention[]): Sector[] {
  const cues = findPhrases(tokens, CUES);
  const namesakes = mentions.filter(
    ({ kind, name }) => kind !== "body" && victims[0] && name.startsWith(victims[0].name),
  );
  const own = [...namesakes, ...victims.filter(({ kind }) => kind === "body")]
    .map((victim) => ownSectors(tokens, cues, victim))
    .find((sectors) => sectors.length > 0);
  if (own) return own;
  const stated = cues.filter(
    (cue) => cue.value.alone || precedes(tokens, cue, NAME_WORDS.bodies, 3),
  );
  return sectorsOf(stated).slice(0, 1);
}

/** The sectors that a campaign is said to aim at: "targets banks and energy firms". */
export function targetedSectors(tokens: Token[]): Sector[] {
  const verbs = findPhrases(tokens, TARGETING);
  const followsVerb = ({ start }: Span): boolean =>
    verbs.some(
      ({ end }) =>
        end <= start &&
        start - end < TARGET_LIST_WORDS &&
        !tokens.slice(end, start + 1).some(startsClause),
    );
  const targeted = findPhrases(tokens, CUES).filter((cue) => {
    const listed = tokens[cue.end]?.gap === "comma" || tokens[cue.end]?.word === "and";
    const group = precedes(tokens, cue, NAME_WORDS.groups, listed ? 7 : 1);
    if (followsVerb(cue)) return cue.value.alone || group;
    return cue.value.alone && (inTitle(cue) || (group && inOpening(cue)));
  });
  return sectorsOf(targeted).slice(0, MAX_SECTORS);
}
