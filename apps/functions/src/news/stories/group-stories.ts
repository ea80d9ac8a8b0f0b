import { chooseStory, MAX_CANDIDATES, STORY_WINDOW_MS, type StoryCandidate } from "./choose-story";
import type { StorySignature } from "./story-signature";

/**
 * Each article's story id, in the order given: the id of the story's oldest article. Articles are
 * taken oldest first, under the bounds that ingestion puts on its candidates.
 */
export function groupStories(articles: { id: string; signature: StorySignature }[]): string[] {
  const arrivals = articles.map(({ id, signature }) => ({
    storyId: id,
    signature,
    time: Date.parse(signature.publishedAt),
  }));
  let recent: (StoryCandidate & { time: number })[] = [];
  for (const arrival of arrivals.toSorted((a, b) => a.time - b.time)) {
    const keys = new Set(arrival.signature.keys);
    recent = recent.filter(({ time }) => arrival.time - time <= STORY_WINDOW_MS);
    const candidates = recent
      .filter(({ signature }) => signature.keys.some((key) => keys.has(key)))
      .slice(0, MAX_CANDIDATES);
    arrival.storyId = chooseStory(arrival.signature, candidates) ?? arrival.storyId;
    recent.unshift(arrival);
  }
  return arrivals.map(({ storyId }) => storyId);
}
