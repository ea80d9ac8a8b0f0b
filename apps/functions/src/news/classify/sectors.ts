import type { Sector } from "@dawnwatch/shared/vocabulary";
import { uniq } from "es-toolkit";
import { findAppositionEnd, followsDescription, type Mention } from "./names/mentions";
import { NAME_WORDS } from "./names/name-words";
import type { ParsedArticle } from "./parse-article";
import { isAftermath } from "./signals";
import { compileList, compilePhrases, findPhrases } from "./text/phrases";
import {
  isInOpening,
  isInTitle,
  sliceClause,
  startsClause,
  type Part,
  type Span,
  type Token,
} from "./text/tokens";
import sectorCues from "./vocabulary/sector-cues.json";
import { targeting } from "./vocabulary/signal-cues.json";

interface SectorCue extends Span {
  sector: Sector;
  /** A noun ("hospital") implies its sector. A modifier ("health") needs an organisation. */
  isNoun: boolean;
  part: Part;
}

const CUES = compilePhrases(
  (Object.keys(sectorCues) as (keyof typeof sectorCues)[]).flatMap((sector) =>
    Object.entries(sectorCues[sector]).flatMap(([listName, patterns]) =>
      patterns.map((pattern) => [pattern, { sector, isNoun: listName === "nouns" }] as const),
    ),
  ),
);
const TARGETING_CUES = compileList(targeting);

// Distances in tokens.
const MAX_DESCRIPTION_DISTANCE = 4;
const MAX_LIST_DISTANCE = 7;
const MAX_TARGET_DISTANCE = 12;
const MAX_SECTOR_COUNT = 4;

function findSectorCues(tokens: Token[]): SectorCue[] {
  return findPhrases(tokens, CUES).flatMap(({ start, end, part, value: { sector, isNoun } }) =>
    sector === "none" ? [] : { start, end, part, sector, isNoun },
  );
}

function precedesNoun(
  tokens: Token[],
  { end }: Span,
  nouns: ReadonlySet<string>,
  maxDistance: number,
): boolean {
  return sliceClause(tokens, end, maxDistance).some(({ word }) => nouns.has(word));
}

/** A "rail vehicle manufacturer" is in manufacturing, and a "medical software firm" in healthcare. */
function selectMostSpecific(cues: SectorCue[]): SectorCue[] {
  const specific = cues.filter(({ sector }) => sector !== "technology");
  return [...specific.filter(({ isNoun }) => isNoun), ...specific, ...cues].slice(0, 1);
}

/** The cues in the description before `victim`, or in the apposition after it. */
function findDescriptionCues(tokens: Token[], cues: SectorCue[], victim: Mention): SectorCue[] {
  const distance = followsDescription(tokens, victim) ? MAX_DESCRIPTION_DISTANCE : 0;
  const appositionEnd = findAppositionEnd(tokens, victim.end);
  return cues.filter(
    ({ start, end, part }) =>
      part === victim.part &&
      ((end > victim.start - distance && end <= victim.start) ||
        (part !== "title" && start >= victim.end && start < appositionEnd)),
  );
}

/** The main victim's sectors: from the vocabulary, its name, its description or the other text. */
export function findVictimSectors(
  { tokens, mentions }: ParsedArticle,
  victims: Mention[],
): Sector[] {
  const [mainVictim] = victims;
  if (mainVictim?.sector) return [mainVictim.sector];
  const cues = findSectorCues(tokens);
  const references = [
    ...mentions.filter(
      ({ kind, name }) => kind !== "unnamed" && mainVictim && name.startsWith(mainVictim.name),
    ),
    ...victims.filter((victim) => victim === mainVictim || victim.kind === "unnamed"),
  ];
  const nameCues = cues.filter(({ start, end }) =>
    references.some((reference) => start < reference.end && end > reference.start),
  );
  const descriptionCues = references.flatMap((victim) => findDescriptionCues(tokens, cues, victim));
  const candidatesByPriority = [
    nameCues.filter(({ isNoun }) => isNoun),
    selectMostSpecific([...descriptionCues, ...nameCues.toReversed()]),
    selectMostSpecific(
      cues.filter(
        (cue) =>
          precedesNoun(tokens, cue, NAME_WORDS.organisationNouns, 3) ||
          (cue.isNoun && isInTitle(cue)),
      ),
    ),
    selectMostSpecific(cues.filter(({ isNoun }) => isNoun)),
    selectMostSpecific(cues.filter((cue) => isInTitle(cue) && cue.sector !== "technology")),
  ];
  const bestCues = candidatesByPriority.find((candidates) => candidates.length > 0) ?? [];
  return uniq(bestCues.map(({ sector }) => sector));
}

/** The sectors that a campaign is said to target: "targets banks and energy firms". */
export function findTargetedSectors(tokens: Token[]): Sector[] {
  const verbs = findPhrases(tokens, TARGETING_CUES);
  const followsVerb = ({ start }: Span): boolean =>
    verbs.some(
      ({ end }) =>
        end <= start &&
        start - end < MAX_TARGET_DISTANCE &&
        !tokens.slice(end, start + 1).some(startsClause),
    );
  // The title of an arrest or a trial describes the suspect and the authorities.
  const titleNamesTargets = !isAftermath(tokens);
  const targeted = findSectorCues(tokens).filter((cue) => {
    const isInList = tokens[cue.end]?.gap === "comma" || tokens[cue.end]?.word === "and";
    const distance = isInList ? MAX_LIST_DISTANCE : 1;
    const isCollective = precedesNoun(tokens, cue, NAME_WORDS.collectiveNouns, distance);
    if (followsVerb(cue)) return cue.isNoun || isCollective;
    if (isCollective && isInOpening(cue)) return cue.isNoun || cue.sector !== "technology";
    return cue.isNoun && isInTitle(cue) && titleNamesTargets;
  });
  return uniq(targeted.map(({ sector }) => sector)).slice(0, MAX_SECTOR_COUNT);
}
