import { DAY_MS } from "@dawnwatch/shared/time";
import { groupBy, maxBy, mean } from "es-toolkit";
import { sameStoryScore } from "./same-story";
import type { StorySignature } from "./story-signature";

/** Candidates are published at most this long before or after the article. */
export const STORY_WINDOW_MS = 4 * DAY_MS;
/** The newest candidates that are compared, which bounds the work for one article. */
export const MAX_CANDIDATES = 40;

const LEAST_SCORE = 0.2;

export interface StoryCandidate {
  storyId: string;
  signature: StorySignature;
}

/** The story that the article joins, or null when it starts its own. */
export function chooseStory(
  signature: StorySignature,
  candidates: StoryCandidate[],
): string | null {
  const stories = Object.entries(groupBy(candidates, ({ storyId }) => storyId)).map(
    ([storyId, members]) => {
      const scores = members.map((member) => sameStoryScore(signature, member.signature));
      // The mean keeps a story from drifting by way of one article that touches two subjects.
      return { storyId, score: (Math.max(...scores) + mean(scores)) / 2 };
    },
  );
  const best = maxBy(stories, ({ score }) => score);
  return best && best.score >= LEAST_SCORE ? best.storyId : null;
}
