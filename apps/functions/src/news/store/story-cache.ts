import type { Context } from "../../platform/context";
import { ARTICLE_ROW_FIELDS, type StoredArticle } from "../stored-article";

export const CANDIDATE_FIELDS = ["storyId", "signature", "visible"] as const;
export const MEMBER_FIELDS = [...ARTICLE_ROW_FIELDS, "visible"] as const;
export type Member = Pick<StoredArticle, (typeof MEMBER_FIELDS)[number]>;

/** Without it, a busy poll would read a story's articles again for each report that joins it. */
export interface StoryCache {
  candidatesById: Map<string, Pick<StoredArticle, (typeof CANDIDATE_FIELDS)[number]>>;
  /** All the visible members of each story. */
  membersByStoryId: Map<string, Member[]>;
}

const MAX_CACHED_CANDIDATES = 5000;

const savedCaches = new WeakMap<Context, { cache: StoryCache; revision: number }>();

/**
 * Returns the cache saved at `revision`, or an empty one if another instance has written since.
 * It is removed until it is saved again, so that a failed commit leaves nothing in it.
 */
export function takeStoryCache(ctx: Context, revision: number): StoryCache {
  const saved = savedCaches.get(ctx);
  savedCaches.delete(ctx);
  return saved?.revision === revision
    ? saved.cache
    : { candidatesById: new Map(), membersByStoryId: new Map() };
}

export function saveStoryCache(ctx: Context, cache: StoryCache, revision: number): void {
  if (cache.candidatesById.size <= MAX_CACHED_CANDIDATES) savedCaches.set(ctx, { cache, revision });
}
