import { DAY_MS } from "@dawnwatch/shared/time";
import { sumBy } from "es-toolkit";
import type { StorySignature } from "./story-signature";

interface Adjustment {
  weight: number;
  applies(a: StorySignature, b: StorySignature): boolean;
}

/** An article that cites more CVEs than this shares some with unrelated articles. */
const MAX_SPECIFIC_CVE_COUNT = 2;
const PENALTY_PER_DAY = 0.012;

/** From 0 to 1. */
function computeCosineSimilarity(a: StorySignature, b: StorySignature): number {
  const getWeight = ({ terms, weights }: StorySignature, term: string): number =>
    weights[terms.indexOf(term)] ?? 0;
  const sharedTerms = a.terms.filter((term) => b.terms.includes(term));
  if (sharedTerms.length === 0) return 0;
  const dotProduct = sumBy(sharedTerms, (term) => getWeight(a, term) * getWeight(b, term));
  return dotProduct / (Math.hypot(...a.weights) * Math.hypot(...b.weights));
}

function haveOverlap(a: string[], b: string[]): boolean {
  return a.some((value) => b.includes(value));
}

/** "Acme" and "ACME Logistics" are one company. */
function shareCompany(a: StorySignature, b: StorySignature): boolean {
  const hasPrefix = (name: string, prefix: string): boolean =>
    `${name} `.toLowerCase().startsWith(`${prefix} `.toLowerCase());
  return a.companies.some((first) =>
    b.companies.some((second) => hasPrefix(first, second) || hasPrefix(second, first)),
  );
}

function shareSpecificCve(a: StorySignature, b: StorySignature): boolean {
  const maxCveCount = Math.max(a.cveIds.length, b.cveIds.length);
  return maxCveCount <= MAX_SPECIFIC_CVE_COUNT && haveOverlap(a.cveIds, b.cveIds);
}

function citeDifferentCves(a: StorySignature, b: StorySignature): boolean {
  return a.cveIds.length > 0 && b.cveIds.length > 0 && !haveOverlap(a.cveIds, b.cveIds);
}

function nameDifferentCompanies(a: StorySignature, b: StorySignature): boolean {
  return a.companies.length > 0 && b.companies.length > 0 && !shareCompany(a, b);
}

/** Each title has a name that the other article never mentions. */
function nameDifferentSubjects(a: StorySignature, b: StorySignature): boolean {
  return (
    a.titleNames.some((name) => !b.terms.includes(name)) &&
    b.titleNames.some((name) => !a.terms.includes(name))
  );
}

function hasUnsharedPlace({ titlePlaces }: StorySignature, other: StorySignature): boolean {
  return titlePlaces.length > 0 && !haveOverlap(titlePlaces, other.terms);
}

function isAboutFlaw({ category, exploitation }: StorySignature): boolean {
  return category === "vulnerability" || exploitation;
}

function isPublication({ category }: StorySignature): boolean {
  return category === "publication";
}

/** Added to the cosine similarity. */
const ADJUSTMENTS: Adjustment[] = [
  { weight: 0.14, applies: shareSpecificCve },
  { weight: 0.08, applies: (a, b) => a.incident && b.incident && shareCompany(a, b) },
  { weight: 0.03, applies: (a, b) => a.exploitation && b.exploitation && shareCompany(a, b) },
  { weight: -0.15, applies: (a, b) => a.patchTuesday !== b.patchTuesday },
  // One gang's attacks on two victims are two stories.
  {
    weight: -0.5,
    applies: (a, b) =>
      a.incident && b.incident && nameDifferentCompanies(a, b) && nameDifferentSubjects(a, b),
  },
  { weight: -0.14, applies: citeDifferentCves },
  { weight: -0.1, applies: nameDifferentSubjects },
  { weight: -0.06, applies: nameDifferentCompanies },
  { weight: -0.04, applies: (a, b) => hasUnsharedPlace(a, b) || hasUnsharedPlace(b, a) },
  { weight: -0.04, applies: (a, b) => a.category !== b.category && !(a.incident && b.incident) },
  // Commentary shares themes without sharing an event.
  { weight: -0.03, applies: (a, b) => isPublication(a) || isPublication(b) },
  // All flaws are described in similar words, most of all by one outlet.
  { weight: -0.06, applies: (a, b) => isAboutFlaw(a) && isAboutFlaw(b) },
  {
    weight: -0.14,
    applies: (a, b) =>
      a.sourceName === b.sourceName && isAboutFlaw(a) && isAboutFlaw(b) && !shareSpecificCve(a, b),
  },
  // An outlet repeats its own phrases more often than its own stories.
  { weight: -0.11, applies: (a, b) => a.sourceName === b.sourceName },
];

/** How likely two articles are to report one event: about 0 if unrelated, 1 if certain. Symmetric. */
export function scoreSameStory(a: StorySignature, b: StorySignature): number {
  if (a.patchTuesday && b.patchTuesday) return 1;
  if (a.formulaic || b.formulaic) {
    if (a.sourceName === b.sourceName) return -1;
    if (a.cveIds.length + b.cveIds.length > 0) return shareSpecificCve(a, b) ? 1 : 0;
  }
  const daysApart = Math.abs(Date.parse(a.publishedAt) - Date.parse(b.publishedAt)) / DAY_MS;
  const adjustment = sumBy(ADJUSTMENTS, ({ weight, applies }) => (applies(a, b) ? weight : 0));
  return computeCosineSimilarity(a, b) + adjustment - daysApart * PENALTY_PER_DAY;
}
