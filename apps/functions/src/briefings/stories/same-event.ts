import { splitWords } from "@dawnwatch/shared/words";
import { intersection, memoize, sumBy } from "es-toolkit";
import { learnNames } from "./names";
import { isOfPatchTuesday } from "./patch-tuesday";
import type { Story } from "./story";

const MIN_SIMILARITY = 0.25;
const SUMMARY_WEIGHT = 0.4;
const NAME_WEIGHT = 2;

export type SameEvent = (a: Story, b: Story) => boolean;

/**
 * Tells whether two of `stories` may be one event. It is more willing than the Feed's grouping,
 * where a wrong merge hides news: here it costs one story its place, and a miss prints it twice.
 */
export function sameEventAmong(stories: Story[]): SameEvent {
  const names = learnNames(stories.flatMap((story) => story.articles));
  const storyCounts = new Map<string, number>();
  for (const word of stories.flatMap((story) => [...prominenceOfWords(story).keys()]))
    storyCounts.set(word, (storyCounts.get(word) ?? 0) + 1);

  const vectorOf = memoize((story: Story) => {
    const weights = Array.from(prominenceOfWords(story), ([word, prominence]) => {
      const rarity = Math.log((stories.length + 1) / (storyCounts.get(word) ?? 1));
      return { word, weight: prominence * rarity * (names.has(word) ? NAME_WEIGHT : 1) };
    });
    const length = Math.sqrt(sumBy(weights, ({ weight }) => weight ** 2));
    return new Map(weights.map(({ word, weight }) => [word, weight / length]));
  });

  const readAlike: SameEvent = (a, b) => {
    const theirs = vectorOf(b);
    const shared = [...vectorOf(a)].filter(([word]) => theirs.has(word));
    const similarity = sumBy(shared, ([word, weight]) => weight * (theirs.get(word) ?? 0));
    return similarity >= MIN_SIMILARITY && shared.some(([word]) => names.has(word));
  };

  return (a, b) => {
    if (a.articles[0] && a.articles[0].storyId === b.articles[0]?.storyId) return true;
    if (intersection(a.cveIds, b.cveIds).length > 0) return true;
    if (isOfPatchTuesday(a) && isOfPatchTuesday(b)) return true;
    if (a.articles.length === 0) return attacksProductOf(b, a);
    if (b.articles.length === 0) return attacksProductOf(a, b);
    if (a.incident && b.incident && a.companies[0] && b.companies[0])
      return a.companies[0] === b.companies[0] || (sharesCompany(a, b) && readAlike(a, b));
    if (a.cveIds.length > 0 && b.cveIds.length > 0) return false;
    return readAlike(a, b);
  };
}

function sharesCompany(a: Story, b: Story): boolean {
  return intersection(a.companies, b.companies).length > 0;
}

/** Outlets often report attacks on a product without giving the flaw's id. */
function attacksProductOf(story: Story, { cves: [flaw] }: Story): boolean {
  if (!flaw?.product || !story.exploited) return false;
  const [own] = story.cves;
  if (own)
    return (
      own.product === flaw.product &&
      own.vendor === flaw.vendor &&
      own.exploitedSince === flaw.exploitedSince
    );
  const words = prominenceOfWords(story);
  const product = splitWords(`${flaw.vendor ?? ""} ${flaw.product}`);
  return product.filter((word) => words.has(word)).length > product.length / 2;
}

function prominenceOfWords({ articles }: Story): Map<string, number> {
  const prominence = new Map<string, number>();
  const add = (text: string, weight: number): void => {
    for (const word of new Set(splitWords(text)))
      prominence.set(word, (prominence.get(word) ?? 0) + weight);
  };
  for (const { title, summary } of articles) {
    add(title, 1);
    add(summary, SUMMARY_WEIGHT);
  }
  return prominence;
}
