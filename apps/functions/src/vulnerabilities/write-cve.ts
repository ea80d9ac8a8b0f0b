import type { ItemRef } from "@dawnwatch/shared/models/common";
import type { CveRow } from "@dawnwatch/shared/models/cve-row";
import { isEqual, xor } from "es-toolkit";
import type { DocumentSnapshot, WriteBatch } from "firebase-admin/firestore";
import {
  putSearchEntry,
  putSearchRow,
  removeSearchEntry,
  searchWords,
} from "../content/search-entries";
import { putTombstone, removeTombstone } from "../content/tombstones";
import type { Context } from "../platform/context";
import { toCveRow, type StoredCve } from "./stored-cve";

/** An entry holds only so many words, and a long list of products must not crowd out the description. */
const NAMES_BEFORE_DESCRIPTION = 100;

/**
 * Replaces a CVE (or with null, deletes it) along with its search entry and tombstone.
 * The batch fails if the CVE was written since `read`.
 */
export function writeCve(
  ctx: Context,
  batch: WriteBatch,
  read: DocumentSnapshot<StoredCve>,
  cve: StoredCve | null,
): void {
  const before = read.data();
  const unchanged = { lastUpdateTime: read.updateTime };
  if (!cve) batch.delete(read.ref, unchanged);
  else if (before) batch.update(read.ref, { ...cve }, unchanged);
  else batch.create(read.ref, cve);

  const [listed, toList] = [listingOf(before), listingOf(cve)];
  const moved = listed?.publishedAt !== toList?.publishedAt;
  if (listed && moved) removeSearchEntry(ctx, batch, listed);
  if (listed && !toList) putTombstone(ctx, batch, listed);
  if (!toList) return;
  if (before?.rejected) removeTombstone(ctx, batch, toList);
  if (moved || !hasSameWords(listed?.texts ?? [], toList.texts)) putSearchEntry(ctx, batch, toList);
  else if (!isEqual(listed?.row, toList.row)) putSearchRow(ctx, batch, "cve", toList.row);
}

/** Writing an entry's words is most of the cost of writing a CVE. */
function hasSameWords(one: string[], other: string[]): boolean {
  return xor(searchWords(one.join("\n")), searchWords(other.join("\n"))).length === 0;
}

function listingOf(
  cve: StoredCve | null | undefined,
): (ItemRef & { publishedAt: string; texts: string[]; row: CveRow }) | null {
  if (!cve || cve.rejected) return null;
  const { id, names, description, publishedAt } = cve;
  const texts = [id, ...names.toSpliced(NAMES_BEFORE_DESCRIPTION, 0, description)];
  return { itemType: "cve", itemId: id, publishedAt, texts, row: toCveRow(cve) };
}
