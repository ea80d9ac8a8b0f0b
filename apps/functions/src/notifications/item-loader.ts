import type { ItemRef } from "@dawnwatch/shared/models/common";
import DataLoader from "dataloader";
import { readItems, type Item } from "../alerts/items";
import type { Notice } from "../alerts/notices";
import type { Context } from "../platform/context";

/** Resolves to undefined for a withdrawn article or a rejected CVE. */
export type ItemLoader = DataLoader<ItemRef, Item | undefined, string>;

interface ItemCache {
  /** Returns a loader whose items were all read after `notices` were written. */
  getLoader(notices: Notice[]): ItemLoader;
}

/** Caches items for one task, whose users are mostly notified of the same ones. */
export function createItemCache(ctx: Context): ItemCache {
  let loader = createItemLoader(ctx);
  let loaderCreatedAt = ctx.realNow();
  return {
    getLoader(notices) {
      // A newer notice may be for a change to a cached item, such as its entry into a catalog.
      if (notices.some(({ createdAt }) => new Date(createdAt) > loaderCreatedAt)) {
        loader = createItemLoader(ctx);
        loaderCreatedAt = ctx.realNow();
      }
      return loader;
    },
  };
}

function createItemLoader(ctx: Context): ItemLoader {
  return new DataLoader(
    async (refs) => {
      const items = await readItems(ctx, refs);
      return refs.map(({ itemId }) => items.get(itemId));
    },
    { cacheKeyFn: ({ itemId }) => itemId },
  );
}
