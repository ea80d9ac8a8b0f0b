import { orderBy, sortBy, uniq } from "es-toolkit";
import { chooseStory, MAX_CANDIDATES, STORY_WINDOW_MS, type StoryCandidate } from "./choose-story";
import type { StorySignature } from "./story-signature";

interface Entry extends StoryCandidate {
  time: number;
}

/**
 * Each article's story id, in input order: the id of the story's oldest article. Articles are
 * processed oldest first, with the same candidate limits as ingestion.
 */
export function groupStories(articles: { id: string; signature: StorySignature }[]): string[] {
  const entries: Entry[] = articles.map(({ id, signature }) => ({
    storyId: id,
    signature,
    time: Date.parse(signature.publishedAt),
  }));
  const newestEntriesByKey = new Map<string, Entry[]>();
  const getEntries = (key: string): Entry[] => newestEntriesByKey.get(key) ?? [];
  for (const entry of sortBy(entries, ["time"])) {
    const { keys } = entry.signature;
    const recent = uniq(keys.flatMap(getEntries)).filter(
      ({ time }) => entry.time - time <= STORY_WINDOW_MS,
    );
    const candidates = orderBy(recent, ["time"], ["desc"]).slice(0, MAX_CANDIDATES);
    entry.storyId = chooseStory(entry.signature, candidates) ?? entry.storyId;
    for (const key of keys)
      newestEntriesByKey.set(key, [entry, ...getEntries(key)].slice(0, MAX_CANDIDATES));
  }
  return entries.map(({ storyId }) => storyId);
}
