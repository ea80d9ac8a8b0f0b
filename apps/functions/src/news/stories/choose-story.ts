import { DAY_MS } from "@dawnwatch/shared/time";
import { intersection } from "es-toolkit";
import type { StorySignature } from "./story-signature";

/** Candidates are published at most this long before or after the article. */
export const STORY_WINDOW_MS = 4 * DAY_MS;
/** The newest candidates that are compared, which bounds the work for one article. */
export const MAX_CANDIDATES = 40;

export interface StoryCandidate {
  storyId: string;
  signature: StorySignature;
}

/** The story that the article joins, or null when it starts its own. */
export function chooseStory(
  signature: StorySignature,
  candidates: StoryCandidate[],
): string | null {
  const shared = (other: StorySignature): number => intersection(signature.keys, other.keys).length;
  return (
    candidates.find((one) => shared(one.signature) > 0.7 * signature.keys.length)?.storyId ?? null
  );
}
