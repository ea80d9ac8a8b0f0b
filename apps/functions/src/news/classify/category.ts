import type { Category } from "@dawnwatch/shared/vocabulary";
import { maxBy, uniqBy } from "es-toolkit";
import type { Mention } from "./names/mentions";
import type { Reading } from "./reading";
import { compilePhrases, findPhrases, inTitle } from "./text/phrases";
import type { Part } from "./text/tokens";
import { flawedVendors } from "./vendors";
import { statedVictims } from "./victims";
import categoryCues from "./vocabulary/category-cues.json";

const STRENGTHS = { decisive: 5, strong: 3, fair: 1.6, weak: 0.7 };
const PART_WEIGHTS: Record<Part, number> = { title: 2.5, lead: 1, rest: 0.5 };

interface Cue {
  /** "none" hides a misleading word inside a longer phrase. */
  category: Category | "none";
  weight: number;
}

const CUES = compilePhrases<Cue>(
  (Object.keys(categoryCues) as (keyof typeof categoryCues)[]).flatMap((category) =>
    Object.entries(categoryCues[category]).flatMap(([strength, patterns]) =>
      patterns.map(
        (pattern) =>
          [pattern, { category, weight: STRENGTHS[strength as keyof typeof STRENGTHS] }] as const,
      ),
    ),
  ),
);

const ACTOR_CUES: Partial<Record<Mention["kind"], Cue>> = {
  gang: { category: "ransomware", weight: STRENGTHS.decisive },
  stateGroup: { category: "threat", weight: STRENGTHS.strong },
  otherGroup: { category: "threat", weight: STRENGTHS.fair },
};

/** Text with no cue of an event is commentary. */
const PUBLICATION_HEAD_START = 1;
/** With no victim or vendor, talk of breaches or flaws is mostly about attackers or trends. */
const NOBODY_FACTOR = 0.7;
/** An outage is told in many of the same words as an attack. */
const NO_INCIDENT_FACTOR = 0.3;
/** A flaw in a named product outranks the malware that comes through it. */
const VENDOR_FACTOR = 1.2;

function victimBonus({ kind, sure, part }: Mention): number {
  return (sure && kind !== "body" ? 4 : 2) * PART_WEIGHTS[part];
}

function scoreCues({ tokens, mentions }: Reading): Record<Cue["category"], number> {
  const scores = { ransomware: 0, breach: 0, vulnerability: 0, threat: 0, publication: 0, none: 0 };
  const actorCues = mentions.flatMap(({ kind, part }) => {
    const value = ACTOR_CUES[kind];
    return value ? { value, part } : [];
  });
  const cues = [...findPhrases(tokens, CUES), ...actorCues];
  // A cue counts once in the title and once in the summary, however often it is repeated.
  for (const found of [cues.filter(inTitle), cues.filter((cue) => !inTitle(cue))]) {
    for (const { value, part } of uniqBy(found, (cue) => cue.value)) {
      scores[value.category] += value.weight * PART_WEIGHTS[part];
    }
  }
  return scores;
}

/** The category of the article's main subject. */
export function chooseCategory(reading: Reading): Category {
  const scores = scoreCues(reading);
  const { incidentIn } = reading;
  const victims = statedVictims(reading).filter(
    (one) => incidentIn.has(one.part) || one.after === "harmed",
  );
  if (victims.length === 0) scores.breach *= NOBODY_FACTOR;
  // A victim strengthens the words for a breach, and never stands in for them.
  else
    scores.breach += Math.min(
      scores.breach + scores.ransomware,
      Math.max(...victims.map(victimBonus)),
    );
  if (incidentIn.size === 0) scores.breach *= NO_INCIDENT_FACTOR;
  scores.vulnerability *= flawedVendors(reading).length > 0 ? VENDOR_FACTOR : NOBODY_FACTOR;
  scores.publication += PUBLICATION_HEAD_START;
  const rivals = ["breach", "vulnerability", "threat", "publication"] as const;
  const best = maxBy(rivals, (category) => scores[category]);
  return isRansomware(reading, scores, best) ? "ransomware" : best;
}

/** Extortion outranks the other events, but not commentary on ransomware in general. */
function isRansomware(
  { mentions }: Reading,
  scores: Record<Category, number>,
  rival: Category,
): boolean {
  if (rival === "breach") return scores.ransomware >= 2.5;
  if (rival !== "publication") return scores.ransomware >= 7.5;
  const named = mentions.some(
    (one) =>
      inTitle(one) &&
      (one.kind === "gang" || (one.kind === "unknown" && one.sure && one.after === "attacks")),
  );
  const events = scores.threat + scores.breach + scores.vulnerability;
  return scores.ransomware >= 7.5 && (named || events + scores.ransomware / 4 > scores.publication);
}
