import { addMs, DAY_MS } from "@dawnwatch/shared/time";
import { orderBy, uniqBy } from "es-toolkit";
import type { WriteBatch } from "firebase-admin/firestore";
import { collection, readByIds } from "../../platform/collections";
import type { Context } from "../../platform/context";
import { stableId } from "../../platform/hashes";
import type { StoredArticle } from "../stored-article";
import { MAX_CANDIDATES, STORY_WINDOW_MS } from "../stories/choose-story";

interface Mention {
  articleId: string;
  time: number;
}

/** For one signature key and one period, the newest articles that have it. */
const storyKeys = collection<{ mentions: Mention[]; purgeAt: Date }>("storyKeys");

/** The window on both sides of any moment touches just two periods. */
const PERIOD_MS = 2 * STORY_WINDOW_MS;
const KEPT_MS = 60 * DAY_MS;

export interface StoryIndex {
  /** The newest articles near this one in time that share a key with it. */
  candidateIds(article: StoredArticle): string[];
  add(article: StoredArticle): void;
  save(batch: WriteBatch): void;
}

/** The part of the index that concerns `arrivals`, in one round trip. */
export async function readStoryIndex(ctx: Context, arrivals: StoredArticle[]): Promise<StoryIndex> {
  const entries = await readByIds(storyKeys(ctx), arrivals.flatMap(entriesAround));
  const changed = new Map<string, Mention[]>();
  const mentionsIn = (id: string): Mention[] => changed.get(id) ?? entries.get(id)?.mentions ?? [];
  return {
    candidateIds(article) {
      const near = entriesAround(article)
        .flatMap(mentionsIn)
        .filter(({ articleId }) => articleId !== article.id)
        .filter(({ time }) => Math.abs(time - Date.parse(article.publishedAt)) <= STORY_WINDOW_MS);
      return newest(near).map((mention) => mention.articleId);
    },
    add(article) {
      const mention = { articleId: article.id, time: Date.parse(article.publishedAt) };
      for (const id of entriesAt(article, 0)) changed.set(id, newest([mention, ...mentionsIn(id)]));
    },
    save(batch) {
      const purgeAt = addMs(ctx.realNow(), KEPT_MS);
      for (const [id, mentions] of changed)
        batch.set(storyKeys(ctx).doc(id), { mentions, purgeAt });
    },
  };
}

function entriesAt({ signature, publishedAt }: StoredArticle, offsetMs: number): string[] {
  const period = Math.floor((Date.parse(publishedAt) + offsetMs) / PERIOD_MS);
  return signature.keys.map((key) => stableId(key, String(period)));
}

function entriesAround(article: StoredArticle): string[] {
  return [...entriesAt(article, -STORY_WINDOW_MS), ...entriesAt(article, STORY_WINDOW_MS)];
}

function newest(mentions: Mention[]): Mention[] {
  const distinct = uniqBy(mentions, (mention) => mention.articleId);
  return orderBy(distinct, ["time"], ["desc"]).slice(0, MAX_CANDIDATES);
}
