import type { Category } from "@dawnwatch/shared/vocabulary";
import { maxBy, partition, uniqBy } from "es-toolkit";
import type { Mention } from "./names/mentions";
import type { ParsedArticle } from "./parse-article";
import { mentionsFlaw } from "./signals";
import { compilePhrases, findPhrases } from "./text/phrases";
import { isInTitle, type Part } from "./text/tokens";
import { findFlawedVendors } from "./vendors";
import { findStatedVictims } from "./victims";
import categoryCues from "./vocabulary/category-cues.json";

const CUE_WEIGHTS = { decisive: 5, strong: 3, fair: 1.6, weak: 0.7 };
const PART_WEIGHTS: Record<Part, number> = { title: 2.5, lead: 1, rest: 0.5 };

interface Cue {
  /** "none" masks a misleading word inside a longer phrase. */
  category: Category | "none";
  weight: number;
}

type Scores = Record<Cue["category"], number>;

const CUES = compilePhrases<Cue>(
  (Object.keys(categoryCues) as (keyof typeof categoryCues)[]).flatMap((category) =>
    Object.entries(categoryCues[category]).flatMap(([strength, patterns]) => {
      const weight = CUE_WEIGHTS[strength as keyof typeof CUE_WEIGHTS];
      return patterns.map((pattern) => [pattern, { category, weight }] as const);
    }),
  ),
);

const ACTOR_CUES: Partial<Record<Mention["kind"], Cue>> = {
  gang: { category: "ransomware", weight: CUE_WEIGHTS.decisive },
  stateGroup: { category: "threat", weight: CUE_WEIGHTS.strong },
  otherGroup: { category: "threat", weight: CUE_WEIGHTS.fair },
};
/** "Acme adds phishing warnings" is industry news, whatever threats it names. */
const ANNOUNCEMENT_CUE: Cue = { category: "publication", weight: CUE_WEIGHTS.decisive };

/** Makes publication the default for text with no event cue. */
const PUBLICATION_BIAS = 1;
/** Without a victim or vendor, breach and flaw cues mostly describe attackers or trends. */
const NO_VICTIM_FACTOR = 0.7;
const NO_VENDOR_FACTOR = 0.7;
/** Outages and ordinary updates share much wording with incidents and flaws. */
const NO_EVENT_FACTOR = 0.5;
/** A flaw in a named product outranks the malware that is delivered through it. */
const VENDOR_FACTOR = 1.2;
const NAMED_VICTIM_BONUS = 4;
const UNNAMED_VICTIM_BONUS = 2;
/** One decisive cue anywhere turns a breach into ransomware. */
const MIN_RANSOMWARE_SCORE_FOR_BREACH = CUE_WEIGHTS.decisive * PART_WEIGHTS.rest;
/** Other categories need a strong cue in the title, or its equivalent. */
const MIN_RANSOMWARE_SCORE = CUE_WEIGHTS.strong * PART_WEIGHTS.title;
/** Commentary also says "ransomware", so only this share of its score counts towards an event. */
const RANSOMWARE_EVENT_SHARE = 0.25;

function getMentionCue({ kind, start, cueAfter }: Mention): Cue | undefined {
  const isAnnouncement =
    start === 0 && cueAfter === "announces" && kind !== "unknown" && kind !== "unnamed";
  return ACTOR_CUES[kind] ?? (isAnnouncement ? ANNOUNCEMENT_CUE : undefined);
}

function sumCueWeights({ tokens, mentions }: ParsedArticle): Scores {
  const scores = { ransomware: 0, breach: 0, vulnerability: 0, threat: 0, publication: 0, none: 0 };
  const mentionCues = mentions.flatMap((mention) => {
    const value = getMentionCue(mention);
    return value ? { value, part: mention.part } : [];
  });
  // A cue counts at most once in the title and once in the summary.
  for (const cues of partition([...findPhrases(tokens, CUES), ...mentionCues], isInTitle)) {
    for (const { value, part } of uniqBy(cues, (cue) => cue.value)) {
      scores[value.category] += value.weight * PART_WEIGHTS[part];
    }
  }
  return scores;
}

function scoreVictim({ kind, isCertain, part }: Mention): number {
  const bonus = isCertain && kind !== "unnamed" ? NAMED_VICTIM_BONUS : UNNAMED_VICTIM_BONUS;
  return bonus * PART_WEIGHTS[part];
}

function scoreBreach(article: ParsedArticle, { breach, ransomware }: Scores): number {
  const { incidentParts } = article;
  const victims = findStatedVictims(article).filter(
    (victim) => incidentParts.has(victim.part) || victim.cueAfter === "harmed",
  );
  const eventFactor = incidentParts.size > 0 ? 1 : NO_EVENT_FACTOR;
  if (victims.length === 0) return breach * NO_VICTIM_FACTOR * eventFactor;
  // An unknown name or a technology vendor may be no victim, so the cues' own score caps its bonus.
  const hasKnownVictim = victims.some(({ sector }) => sector && sector !== "technology");
  const maxBonus = hasKnownVictim ? Infinity : breach + ransomware;
  return (breach + Math.min(maxBonus, Math.max(...victims.map(scoreVictim)))) * eventFactor;
}

function scoreVulnerability(article: ParsedArticle, { vulnerability }: Scores): number {
  if (vulnerability === 0) return 0;
  const eventFactor = mentionsFlaw(article.tokens) ? 1 : NO_EVENT_FACTOR;
  const vendorFactor = findFlawedVendors(article).length > 0 ? VENDOR_FACTOR : NO_VENDOR_FACTOR;
  return vulnerability * vendorFactor * eventFactor;
}

/** Extortion outranks the other events, but not commentary on ransomware in general. */
function isRansomware({ mentions }: ParsedArticle, scores: Scores, runnerUp: Category): boolean {
  if (runnerUp === "breach") return scores.ransomware >= MIN_RANSOMWARE_SCORE_FOR_BREACH;
  if (scores.ransomware < MIN_RANSOMWARE_SCORE) return false;
  if (runnerUp !== "publication") return true;
  const titleNamesGang = mentions
    .filter(isInTitle)
    .some(
      ({ kind, isCertain, cueAfter }) =>
        kind === "gang" || (kind === "unknown" && isCertain && cueAfter === "attacks"),
    );
  const eventScore =
    scores.threat +
    scores.breach +
    scores.vulnerability +
    scores.ransomware * RANSOMWARE_EVENT_SHARE;
  return titleNamesGang || eventScore > scores.publication;
}

/** The category of the article's main subject. */
export function chooseCategory(article: ParsedArticle): Category {
  if (article.isAdvisory) return "vulnerability";
  const cueScores = sumCueWeights(article);
  const scores = {
    ...cueScores,
    breach: scoreBreach(article, cueScores),
    vulnerability: scoreVulnerability(article, cueScores),
    publication: cueScores.publication + PUBLICATION_BIAS,
  };
  const best = maxBy(
    ["breach", "vulnerability", "threat", "publication"] as const,
    (category) => scores[category],
  );
  return isRansomware(article, scores, best) ? "ransomware" : best;
}
