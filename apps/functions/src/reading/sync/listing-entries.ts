import type { ItemRef } from "@dawnwatch/shared/models/common";
import type { ItemType } from "@dawnwatch/shared/vocabulary";
import type { Member, OfflineSet } from "./offline-set";

export interface Entry extends ItemRef {
  /** Null once the item is removed. */
  held: Omit<Member, "itemId"> | null;
  /** The version of the listing that first showed the entry as it is now. */
  changedAt: string;
}

export interface Survey extends OfflineSet {
  itemType: ItemType;
  tombstoneIds: string[];
}

/** One type's entries after a survey: whatever differs from `previous` is stamped `version`. */
export function nextEntries(previous: Entry[], survey: Survey, version: string): Entry[] {
  const { itemType, members, floor, tombstoneIds } = survey;
  const next = new Map<string, Entry["held"]>(tombstoneIds.map((itemId) => [itemId, null]));
  // Phones themselves drop what newer items push out, so that is no removal.
  for (const { itemId, held } of previous) {
    if (!held || held.publishedAt > floor) next.set(itemId, null);
  }
  for (const { itemId, ...held } of members) next.set(itemId, held);

  const before = new Map(previous.map((entry) => [entry.itemId, entry]));
  return Array.from(next, ([itemId, held]) => {
    const entry = before.get(itemId);
    return entry && entry.held?.revision === held?.revision
      ? entry
      : { itemType, itemId, held, changedAt: version };
  });
}
