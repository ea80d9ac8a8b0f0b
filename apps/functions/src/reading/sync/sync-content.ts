import type { CallOutput } from "@dawnwatch/shared/contract";
import { Moment } from "@dawnwatch/shared/models/common";
import { PLANS, type Plan } from "@dawnwatch/shared/plans";
import { addMs } from "@dawnwatch/shared/time";
import type { ItemType } from "@dawnwatch/shared/vocabulary";
import { sortBy } from "es-toolkit";
import { z } from "zod";
import { TOMBSTONE_LIFE_MS } from "../../content/tombstones";
import { articles } from "../../news/stored-article";
import type { CallHandler } from "../../platform/calls";
import { readByIds } from "../../platform/collections";
import type { Context } from "../../platform/context";
import { decodeCursor, encodeCursor } from "../../platform/paging";
import { cves } from "../../vulnerabilities/stored-cve";
import { mayRead, toFullArticles } from "../full-articles";
import { toFullCves } from "../full-cves";
import { readListing, type Listing } from "./listing";
import type { Entry } from "./listing-entries";

const ITEMS_PER_PAGE = 150;
/** Fewer, since they carry bodies. */
const ARTICLES_PER_PAGE = 50;

/** Fixed at the first page. What changes during the later ones is left to the next sync. */
const Progress = z.object({
  plan: z.enum(PLANS),
  /** Null for the whole set. */
  since: Moment.nullable(),
  syncedAt: Moment,
  after: z.string(),
});

/** Articles sort first. */
const keyOf = ({ itemType, itemId }: Entry): string => `${itemType}/${itemId}`;

export const syncContent: CallHandler<"syncContent"> = async (ctx, input, { plan }) => {
  const resumed = input.cursor ? decodeCursor(input.cursor, Progress) : null;
  const listing = await readListing(ctx, plan);
  const { since, syncedAt, after } =
    resumed?.plan === plan
      ? resumed
      : {
          // A change of plan between two pages starts afresh.
          since: resumed ? null : usableSince(ctx, input.since, listing),
          syncedAt: listing.version,
          after: "",
        };

  const due = sortBy(listing.entries, [keyOf]).filter(
    (entry) => keyOf(entry) > after && (since ? entry.changedAt > since : entry.held),
  );
  const size = due[ARTICLES_PER_PAGE]?.itemType === "article" ? ARTICLES_PER_PAGE : ITEMS_PER_PAGE;
  const last = due.length > size ? due[size - 1] : undefined;
  return {
    ...(await readEntries(ctx, due.slice(0, size), plan)),
    nextCursor: last ? encodeCursor({ plan, since, syncedAt, after: keyOf(last) }) : null,
    syncedAt,
    complete: since === null,
    plan,
  };
};

/** Null unless the listing knows every change and removal since then. */
function usableSince(
  ctx: Context,
  given: string | null | undefined,
  listing: Listing,
): string | null {
  if (!given) return null;
  const since = new Date(given).toISOString();
  const tombstonesLast = addMs(since, TOMBSTONE_LIFE_MS).toISOString() > listing.version;
  const hasPassed = since <= listing.version || new Date(since) <= ctx.contentNow();
  return since >= listing.oldestVersion && tombstonesLast && hasPassed ? since : null;
}

/** An item that went since it was listed is left out here, and removed by the next sync. */
async function readEntries(
  ctx: Context,
  entries: Entry[],
  plan: Plan,
): Promise<Pick<CallOutput<"syncContent">, "articles" | "cves" | "removals">> {
  const heldIds = (type: ItemType): string[] =>
    entries.filter((entry) => entry.held && entry.itemType === type).map((entry) => entry.itemId);
  const [storedArticles, storedCves] = await Promise.all([
    readByIds(articles(ctx), heldIds("article")),
    readByIds(cves(ctx), heldIds("cve")),
  ]);
  const readable = [...storedArticles.values()].filter((one) => one.visible && mayRead(one, plan));
  const live = [...storedCves.values()].filter((cve) => !cve.rejected);
  const [fullArticles, fullCves] = await Promise.all([
    toFullArticles(ctx, readable, plan),
    toFullCves(ctx, live),
  ]);
  const removals = entries
    .filter((entry) => !entry.held)
    .map(({ itemType, itemId }) => ({ itemType, itemId }));
  return { articles: fullArticles, cves: fullCves, removals };
}
