import { DAY_MS } from "@dawnwatch/shared/time";
import { sumBy } from "es-toolkit";
import type { StorySignature } from "./story-signature";

type Pair = [StorySignature, StorySignature];

/** The cosine of the two articles' weighted terms, from 0 to 1. */
export function wordingLikeness(...[a, b]: Pair): number {
  const weightIn = ({ terms, weights }: StorySignature, term: string): number =>
    weights[terms.indexOf(term)] ?? 0;
  const shared = a.terms.filter((term) => b.terms.includes(term));
  const product = sumBy(shared, (term) => weightIn(a, term) * weightIn(b, term));
  return product && product / (Math.hypot(...a.weights) * Math.hypot(...b.weights));
}

function overlap(a: string[], b: string[]): boolean {
  return a.some((value) => b.includes(value));
}

function clash(a: string[], b: string[]): boolean {
  return a.length > 0 && b.length > 0 && !overlap(a, b);
}

/** "Ceva" and "CEVA Logistics" are one company. */
function sameCompany(...[a, b]: Pair): boolean {
  const opens = (long: string, short: string): boolean =>
    `${long} `.toLowerCase().startsWith(`${short} `.toLowerCase());
  return a.companies.some((one) =>
    b.companies.some((other) => opens(one, other) || opens(other, one)),
  );
}

/** An article that lists many flaws shares one of them with all sorts of others. */
function sameFlaw(...pair: Pair): boolean {
  return pair.every(({ cveIds }) => cveIds.length <= 2) && overlap(pair[0].cveIds, pair[1].cveIds);
}

/** Its title names something that the other article never mentions. */
function hasOwnSubject(article: StorySignature, other: StorySignature): boolean {
  return article.titleNames.some((name) => !other.terms.includes(name));
}

/** What is added to the likeness of wording, and when. */
export const EVIDENCE: [number, (...pair: Pair) => boolean][] = [
  [0.1, sameFlaw],
  [0.08, (a, b) => a.incident && b.incident && sameCompany(a, b)],
  [0.04, (a, b) => a.exploitation && b.exploitation && sameCompany(a, b)],
  [-0.12, (a, b) => clash(a.cveIds, b.cveIds)],
  [-0.06, (a, b) => clash(a.companies, b.companies) && !sameCompany(a, b)],
  [-0.04, (a, b) => a.category !== b.category && !(a.incident && b.incident)],
  [-0.15, (a, b) => a.patchTuesday !== b.patchTuesday],
  [-0.06, (a, b) => hasOwnSubject(a, b) && hasOwnSubject(b, a)],
  [
    0,
    (a, b) =>
      overlap(a.titleNames, b.titleNames) &&
      !hasOwnSubject(a, b) &&
      !hasOwnSubject(b, a) &&
      a.category === b.category &&
      a.category !== "publication",
  ],
  [-0.04, (a, b) => (a.category === "publication") !== (b.category === "publication")],
  // An outlet repeats its own phrases, and seldom its own stories.
  [-0.09, (a, b) => a.sourceName === b.sourceName],
  // Flaws are all described in the same words, and commentary shares themes without an event.
  [-0.05, (a, b) => a.category === "vulnerability" && b.category === "vulnerability"],
  [-0.04, (a, b) => a.category === "publication" && b.category === "publication"],
];
const LOSS_PER_DAY = 0.012;

/** How strongly two articles seem to report one event: about 0 for strangers, 1 for certain. */
export function sameStoryScore(...pair: Pair): number {
  const [a, b] = pair;
  if (a.patchTuesday && b.patchTuesday) return 1;
  if (a.formulaic || b.formulaic) {
    if (sameFlaw(a, b) && a.sourceName !== b.sourceName) return 1;
    if (a.sourceName === b.sourceName || a.cveIds.length + b.cveIds.length > 0) return 0;
  }
  const days = Math.abs(Date.parse(a.publishedAt) - Date.parse(b.publishedAt)) / DAY_MS;
  const evidence = sumBy(EVIDENCE, ([weight, applies]) => (applies(...pair) ? weight : 0));
  return wordingLikeness(...pair) + evidence - days * LOSS_PER_DAY;
}
