import { splitWords } from "@dawnwatch/shared/words";
import { intersection, isEqual, pick } from "es-toolkit";
import { sameStoryScore } from "../../news/stories/same-story";
import { isOfPatchTuesday } from "./patch-tuesday";
import type { NewsItem, Story } from "./story";

const LEAST_SCORE = 0.15;

/**
 * Whether two stories may be one event. This is more willing than the Feed's grouping, where a
 * wrong merge hides news: here it costs one story its place, and a miss prints the event twice.
 */
export function isSameEvent(a: Story, b: Story): boolean {
  if (a.articles[0] && a.articles[0].storyId === b.articles[0]?.storyId) return true;
  if (intersection(a.cveIds, b.cveIds).length > 0) return true;
  if (isOfPatchTuesday(a) && isOfPatchTuesday(b)) return true;
  if (a.articles.length === 0) return attacksProductOf(b, a);
  if (b.articles.length === 0) return attacksProductOf(a, b);
  if (a.incident && b.incident && a.companies[0] && a.companies[0] === b.companies[0]) return true;
  if (a.cveIds.length > 0 && b.cveIds.length > 0) return false;
  return a.articles.some((one) => b.articles.some((other) => readAlike(one, other)));
}

export const createEventMatcher = (_stories: Story[]): typeof isSameEvent => isSameEvent;

function readAlike({ signature: a }: NewsItem, { signature: b }: NewsItem): boolean {
  const namesDiffer =
    a.titleNames.length > 0 &&
    b.titleNames.length > 0 &&
    intersection(a.titleNames, b.terms).length + intersection(b.titleNames, a.terms).length === 0;
  if (namesDiffer || !a.keys.some((key) => b.keys.includes(key))) return false;
  // Days apart count against one story in the Feed, but a late write-up is still a repeat.
  const score = sameStoryScore(a, { ...b, publishedAt: a.publishedAt });
  return score >= LEAST_SCORE;
}

/** Outlets often report attacks on a product without giving the flaw's id. */
function attacksProductOf(story: Story, { cves: [flaw] }: Story): boolean {
  if (!flaw?.product || !story.exploited) return false;
  const [own] = story.cves;
  const listing = ["vendor", "product", "exploitedSince"] as const;
  if (own) return isEqual(pick(own, listing), pick(flaw, listing));
  const written = splitWords(story.articles.map((one) => `${one.title} ${one.summary}`).join(" "));
  const named = splitWords(`${flaw.vendor ?? ""} ${flaw.product}`);
  return intersection(named, written).length > named.length / 2;
}
