import type { ItemType } from "@dawnwatch/shared/vocabulary";
import { FieldPath, type Query } from "firebase-admin/firestore";
import {
  newestFirstKey,
  searchEntries,
  type SearchEntry,
  type SearchRow,
} from "../content/search-entries";
import type { Context } from "../platform/context";

export interface WordQuery {
  itemType: ItemType;
  /** As `searchWords` gives them. Every one must occur. */
  words: readonly string[];
  /** Some word must start with this. */
  prefix?: string;
  /** The oldest publication time that counts. */
  since: Date;
  blogOnly?: boolean;
  /** The key of the last hit of the page before. */
  after?: string;
  limit: number;
}

export interface Hit {
  key: string;
  itemId: string;
  row: SearchRow;
}

/** Newest first, at one read a hit. */
export async function findItemIds(
  ctx: Context,
  { itemType, words, prefix, since, blogOnly, after, limit }: WordQuery,
): Promise<Hit[]> {
  let query: Query<SearchEntry> = searchEntries[itemType](ctx);
  for (const word of words) query = query.where(new FieldPath("w", word), "==", true);
  if (prefix) query = query.where(new FieldPath("p", prefix), "==", true);
  if (blogOnly) query = query.where("isBlog", "==", true);
  // "~" sorts after the "_" that follows the time in every key.
  query = query.orderBy(FieldPath.documentId()).endBefore(`${newestFirstKey(since)}~`);
  if (after) query = query.startAfter(after);
  const { docs } = await query.select("row").limit(limit).get();
  return docs.map((doc) => ({
    key: doc.id,
    itemId: doc.id.slice(doc.id.indexOf("_") + 1),
    row: doc.get("row"),
  }));
}
