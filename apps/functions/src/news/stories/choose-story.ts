import { DAY_MS } from "@dawnwatch/shared/time";
import { groupBy, maxBy, mean } from "es-toolkit";
import { scoreSameStory } from "./same-story";
import type { StorySignature } from "./story-signature";

/** Candidates are published at most this long before or after the article. */
export const STORY_WINDOW_MS = 4 * DAY_MS;
/** Only this many of the newest candidates are compared, which bounds the work for one article. */
export const MAX_CANDIDATES = 40;

const MIN_SCORE = 0.2;

export interface StoryCandidate {
  storyId: string;
  signature: StorySignature;
}

/** The id of the story that the article joins, or null if it starts a new one. */
export function chooseStory(
  signature: StorySignature,
  candidates: StoryCandidate[],
): string | null {
  const stories = Object.entries(groupBy(candidates, ({ storyId }) => storyId)).map(
    ([storyId, members]) => {
      const scores = members.map((member) => scoreSameStory(signature, member.signature));
      // The mean prevents chaining through one article that covers two subjects.
      return { storyId, score: (Math.max(...scores) + mean(scores)) / 2 };
    },
  );
  const best = maxBy(stories, ({ score }) => score);
  return best && best.score >= MIN_SCORE ? best.storyId : null;
}
