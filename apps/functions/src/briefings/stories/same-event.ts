import { containsPhrase } from "@dawnwatch/shared/words";
import { countBy, memoize } from "es-toolkit";
import { mentionsProduct } from "./product-match";
import type { Story } from "./story";
import { createStoryProfile, type StoryProfile } from "./story-profile";
import { hasSimilarText } from "./text-similarity";

export type EventMatcher = (a: Story, b: Story) => boolean;

/**
 * Returns a test of whether two stories cover one event. It favours recall, unlike the Feed's
 * grouping: a false match here drops one candidate, and a miss publishes the event twice.
 * `stories` is the corpus in which the frequency of names is counted.
 */
export function createEventMatcher(stories: Story[]): EventMatcher {
  const getProfile = memoize(createStoryProfile);
  const storyCountsByName = countBy(
    stories.flatMap((story) => getProfile(story).names),
    (name) => name,
  );
  return (a, b) => {
    const [first, second] = [getProfile(a), getProfile(b)];
    if (hasSharedId(a, b) || (first.isPatchTuesday && second.isPatchTuesday)) return true;
    if (a.articles.length === 0) return coversCatalogEntry(b, a);
    if (b.articles.length === 0) return coversCatalogEntry(a, b);
    return hasSameVictim(first, second) || hasSimilarText(first, second, storyCountsByName);
  };
}

/** Whether the stories have the same `storyId` or a CVE id in common. */
export function hasSharedId(a: Story, b: Story): boolean {
  const storyId = a.articles[0]?.storyId;
  if (storyId && storyId === b.articles[0]?.storyId) return true;
  return a.cveIds.some((id) => b.cveIds.includes(id));
}

function hasSameVictim(
  { victimWords: a }: StoryProfile,
  { victimWords: b }: StoryProfile,
): boolean {
  return containsPhrase(a, b) || containsPhrase(b, a);
}

/** Outlets often report attacks on a product without the CVE id. */
function coversCatalogEntry(story: Story, { cves: [entry] }: Story): boolean {
  if (!entry?.product || !story.exploited) return false;
  const [cve] = story.cves;
  if (!cve) return story.cveIds.length === 0 && mentionsProduct(story, entry);
  return (
    cve.vendor === entry.vendor &&
    cve.product === entry.product &&
    cve.exploitedSince === entry.exploitedSince
  );
}
