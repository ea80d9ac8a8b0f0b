import { addMs, DAY_MS, utcDay } from "@dawnwatch/shared/time";
import { orderBy, range, uniqBy } from "es-toolkit";
import type { WriteBatch } from "firebase-admin/firestore";
import { collection, readByIds } from "../../platform/collections";
import type { Context } from "../../platform/context";
import { stableId } from "../../platform/hashes";
import type { StoredArticle } from "../stored-article";
import { MAX_CANDIDATES, STORY_WINDOW_MS } from "../stories/choose-story";

interface IndexEntry {
  articleId: string;
  time: number;
  keyHashes: string[];
}

/**
 * One document for each UTC day, with the signature keys of that day's articles. The entries are
 * a JSON string because Firestore encodes and decodes nested values much more slowly.
 */
const storyKeys = collection<{ entriesJson: string; purgeAt: Date }>("storyKeys");

/** Keeps a document under 400 KB. The newest entries are retained. */
const MAX_ENTRIES_PER_DAY = 2000;
/** A collision only adds a candidate, which the signature comparison then rejects. */
const KEY_HASH_LENGTH = 8;
const RETENTION_MS = 60 * DAY_MS;

interface StoryIndex {
  /** Returns the newest articles within `STORY_WINDOW_MS` that share a key with `article`. */
  findCandidateIds(article: StoredArticle): string[];
  addArticle(article: StoredArticle): void;
  writeChanges(batch: WriteBatch): void;
}

/** Reads the days within the story windows of `articles`, in one round trip. */
export async function readStoryIndex(ctx: Context, articles: StoredArticle[]): Promise<StoryIndex> {
  const documents = await readByIds(storyKeys(ctx), articles.flatMap(getWindowDays));
  const entriesByDay = new Map<string, IndexEntry[]>();
  for (const [day, { entriesJson }] of documents) entriesByDay.set(day, JSON.parse(entriesJson));
  const getEntries = (day: string): IndexEntry[] => entriesByDay.get(day) ?? [];
  const changedDays = new Set<string>();

  return {
    findCandidateIds(article) {
      const { articleId, time, keyHashes } = createEntry(article);
      const hashSet = new Set(keyHashes);
      const candidates = getWindowDays(article)
        .flatMap(getEntries)
        .filter((entry) => entry.articleId !== articleId)
        .filter((entry) => Math.abs(entry.time - time) <= STORY_WINDOW_MS)
        .filter((entry) => entry.keyHashes.some((hash) => hashSet.has(hash)));
      return takeNewest(candidates, MAX_CANDIDATES).map((entry) => entry.articleId);
    },
    addArticle(article) {
      const day = utcDay(article.publishedAt);
      const entries = [createEntry(article), ...getEntries(day)];
      entriesByDay.set(day, takeNewest(entries, MAX_ENTRIES_PER_DAY));
      changedDays.add(day);
    },
    writeChanges(batch) {
      const purgeAt = addMs(ctx.realNow(), RETENTION_MS);
      for (const day of changedDays) {
        const entriesJson = JSON.stringify(getEntries(day));
        batch.set(storyKeys(ctx).doc(day), { entriesJson, purgeAt });
      }
    },
  };
}

function createEntry({ id, publishedAt, signature }: StoredArticle): IndexEntry {
  return {
    articleId: id,
    time: Date.parse(publishedAt),
    keyHashes: signature.keys.map((key) => stableId(key).slice(0, KEY_HASH_LENGTH)),
  };
}

function getWindowDays({ publishedAt }: StoredArticle): string[] {
  const dayCount = Math.ceil(STORY_WINDOW_MS / DAY_MS);
  return range(-dayCount, dayCount + 1).map((offset) =>
    utcDay(addMs(publishedAt, offset * DAY_MS)),
  );
}

function takeNewest(entries: IndexEntry[], limit: number): IndexEntry[] {
  const distinct = uniqBy(entries, (entry) => entry.articleId);
  return orderBy(distinct, ["time"], ["desc"]).slice(0, limit);
}
