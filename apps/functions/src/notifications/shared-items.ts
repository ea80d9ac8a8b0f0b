import type { ItemRef } from "@dawnwatch/shared/models/common";
import { readItems, type Item } from "../alerts/items";
import type { Context } from "../platform/context";

/** Gives each ref's item in turn, or undefined for one that was withdrawn. */
export type ItemReader = (refs: ItemRef[]) => Promise<(Item | undefined)[]>;

/** The readers of one task mostly hear of the same items, which this reads once for all. */
export function sharedItemReader(ctx: Context): ItemReader {
  const readings = new Map<string, Promise<Map<string, Item>>>();
  return (refs) => {
    const unread = refs.filter(({ itemId }) => !readings.has(itemId));
    const reading = readItems(ctx, unread);
    for (const { itemId } of unread) readings.set(itemId, reading);
    return Promise.all(refs.map(async ({ itemId }) => (await readings.get(itemId))?.get(itemId)));
  };
}
