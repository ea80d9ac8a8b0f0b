import { DAY_MS } from "@dawnwatch/shared/time";
import { containsPhrase, splitWords } from "@dawnwatch/shared/words";
import { intersection, mean } from "es-toolkit";
import { scoreSameStory } from "../../news/stories/same-story";
import type { Story } from "./story";
import type { StoryProfile } from "./story-profile";

const MIN_SIMILARITY = { default: 0.17, withSharedName: 0.12, withSharedRareName: 0.02 };
/** A name is rare if at most this many stories have it in their headlines. */
const MAX_RARE_NAME_STORIES = 4;
/** Stories on an actor or a patch that start further apart have different causes. */
const MAX_START_INTERVAL_MS = { actor: DAY_MS, patch: 5 * DAY_MS };

/** Whether the text of two stories is similar enough for the names that they share. */
export function hasSimilarText(
  a: StoryProfile,
  b: StoryProfile,
  storyCountsByName: Record<string, number>,
): boolean {
  if (reportSameActor(a, b)) return true;
  if (!sharesKey(a, b) && !sharesKey(b, a)) return false;
  if (hasOwnSubject(a, b) && hasOwnSubject(b, a)) return false;
  if (hasOwnVictim(a, b) && hasOwnVictim(b, a)) return false;
  const minSimilarity = getMinSimilarity(a, b, storyCountsByName);
  return minSimilarity !== null && measureSimilarity(a.story, b.story) >= minSimilarity;
}

/** Null if the stories are different events however similar their text is. */
function getMinSimilarity(
  a: StoryProfile,
  b: StoryProfile,
  storyCountsByName: Record<string, number>,
): number | null {
  const sharedNames = intersection(a.specificNames, b.specificNames);
  const sharesRareName = sharedNames.some(
    (name) => (storyCountsByName[name] ?? 0) <= MAX_RARE_NAME_STORIES,
  );
  const stories = [a.story, b.story];

  if (stories.every(({ cveIds }) => cveIds.length > 0)) {
    // The ids differ. A named vulnerability can get a second id, but an attack is never dropped.
    const isExploited = stories.some(({ exploited }) => exploited);
    return sharesRareName && !isExploited ? MIN_SIMILARITY.default : null;
  }
  if (stories.some(({ category, exploited }) => category === "vulnerability" || exploited)) {
    // All vulnerabilities are described in the same words, so the product must match.
    if (sharedNames.length === 0 && (hasOwnSubject(a, b) || hasOwnSubject(b, a))) return null;
    if (!stories.every(({ exploited }) => exploited)) {
      const isSameRelease = getStartIntervalMs(a.story, b.story) <= MAX_START_INTERVAL_MS.patch;
      return isSameRelease ? MIN_SIMILARITY.default : null;
    }
  }
  if (sharesRareName) return MIN_SIMILARITY.withSharedRareName;
  const sharesName = intersection(a.names, b.names).length > 0;
  return sharesName ? MIN_SIMILARITY.withSharedName : MIN_SIMILARITY.default;
}

/** One advisory on a threat actor yields reports that share nothing but the actor's name. */
function reportSameActor(a: StoryProfile, b: StoryProfile): boolean {
  if (!a.actor || a.actor !== b.actor || a.story.incident || b.story.incident) return false;
  return getStartIntervalMs(a.story, b.story) <= MAX_START_INTERVAL_MS.actor;
}

function sharesKey(profile: StoryProfile, other: StoryProfile): boolean {
  return profile.keys.some((key) => other.terms.has(key));
}

/** Whether the headlines of `profile` name something that `other` never mentions. */
function hasOwnSubject(profile: StoryProfile, other: StoryProfile): boolean {
  return profile.names.some((name) => !other.terms.has(name));
}

function hasOwnVictim({ victimWords }: StoryProfile, other: StoryProfile): boolean {
  if (victimWords.length === 0) return false;
  return !other.story.articles.some(({ title, summary }) =>
    containsPhrase(splitWords(`${title} ${summary}`), victimWords),
  );
}

function getStartIntervalMs(a: Story, b: Story): number {
  return Math.abs(getStartTime(a) - getStartTime(b));
}

function getStartTime({ articles }: Story): number {
  return Date.parse(articles[0]?.publishedAt ?? "");
}

function measureSimilarity(a: Story, b: Story): number {
  const scores = a.articles.flatMap(({ signature }) =>
    // Equal dates cancel the score's time decay, because a late article is still a repeat.
    b.articles.map((other) =>
      scoreSameStory(signature, { ...other.signature, publishedAt: signature.publishedAt }),
    ),
  );
  return (Math.max(...scores) + mean(scores)) / 2;
}
