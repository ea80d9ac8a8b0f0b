import type { ArticleRow } from "@dawnwatch/shared/models/article-row";
import type { ItemRef } from "@dawnwatch/shared/models/common";
import type { CveRow } from "@dawnwatch/shared/models/cve-row";
import type { ItemType } from "@dawnwatch/shared/vocabulary";
import { splitWords } from "@dawnwatch/shared/words";
import type { DocumentReference, WriteBatch } from "firebase-admin/firestore";
import { collection, type Collection } from "../platform/collections";
import type { Context } from "../platform/context";
import { countCommit } from "./commit-counts";

export type SearchRow = ArticleRow | CveRow;

/** Firestore indexes each key of a map, so these answer "has every word" with no other index. */
export interface SearchEntry {
  /** Whole words. */
  w: Record<string, true>;
  /** Each word's beginnings, up to the whole word. */
  p: Record<string, true>;
  isBlog: boolean;
  /** The item as lists carry it, so that a result costs one read and not two. */
  row?: SearchRow;
}

export const searchEntries: Record<ItemType, Collection<SearchEntry>> = {
  article: collection("articleSearch"),
  cve: collection("cveSearch"),
};

const MAX_WORD_LENGTH = 40;
/** Covers NVD's longest descriptions, and keeps an entry under Firestore's 40,000 index entries. */
const MAX_WORDS = 800;
const END_OF_TIME_MS = 9_999_999_999_999;

/** With repeats, for when it matters which word is last. */
export function searchWordsInOrder(text: string): string[] {
  // A few letters fold to nothing, and Firestore refuses an empty key.
  return splitWords(text)
    .filter(Boolean)
    .map((word) => [...word].slice(0, MAX_WORD_LENGTH).join(""));
}

/** The distinct words of a text as the index holds them. */
export function searchWords(text: string): string[] {
  return [...new Set(searchWordsInOrder(text))];
}

/** Entry ids start with this, so that their natural order is newest first. */
export function newestFirstKey(moment: Date | string): string {
  return String(END_OF_TIME_MS - Math.max(0, new Date(moment).getTime())).padStart(13, "0");
}

interface DatedItem extends ItemRef {
  publishedAt: string;
}

/** Every change to a listed item changes its entry, so this is where such commits are counted. */
function entryToChange(
  ctx: Context,
  batch: WriteBatch,
  { itemType, itemId, publishedAt }: DatedItem,
): DocumentReference<SearchEntry> {
  countCommit(ctx, batch, itemType);
  return searchEntries[itemType](ctx).doc(`${newestFirstKey(publishedAt)}_${itemId}`);
}

/** Indexes the first `MAX_WORDS` distinct words of `texts`, so pass the most relevant text first. */
export function putSearchEntry(
  ctx: Context,
  batch: WriteBatch,
  item: DatedItem & { texts: string[]; isBlog?: boolean; row?: SearchRow },
): void {
  const entry: SearchEntry = { w: {}, p: {}, isBlog: item.isBlog ?? false, row: item.row };
  for (const word of searchWords(item.texts.join("\n")).slice(0, MAX_WORDS)) {
    entry.w[word] = true;
    let prefix = "";
    for (const letter of word) entry.p[(prefix += letter)] = true;
  }
  batch.set(entryToChange(ctx, batch, item), entry);
}

/** For any change to a listed item that leaves its words and its date as they were. */
export function putSearchRow(
  ctx: Context,
  batch: WriteBatch,
  itemType: ItemType,
  row: SearchRow,
): void {
  const item = { itemType, itemId: row.id, publishedAt: row.publishedAt };
  batch.set(entryToChange(ctx, batch, item), { row }, { mergeFields: ["row"] });
}

/** Also needed when an item's date changes, since the date is part of the entry's id. */
export function removeSearchEntry(ctx: Context, batch: WriteBatch, item: DatedItem): void {
  batch.delete(entryToChange(ctx, batch, item));
}
