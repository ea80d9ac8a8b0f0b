import type { Plan } from "@dawnwatch/shared/plans";
import { addMs, HOUR_MS } from "@dawnwatch/shared/time";
import type { ItemType } from "@dawnwatch/shared/vocabulary";
import { orderBy, partition, zipObject } from "es-toolkit";
import { readCommitCount } from "../../content/commit-counts";
import { tombstones } from "../../content/tombstones";
import { collection, readAll } from "../../platform/collections";
import type { Context } from "../../platform/context";
import { guardedWrite } from "../../platform/guarded-write";
import { nextEntries, type Entry, type Survey } from "./listing-entries";
import { offlineTypes, readOfflineSet } from "./offline-set";

const MAX_REMOVALS = 500;
/** Longer than any function runs, so no tombstone lands this long after its stamp. */
const LONGEST_WRITE_MS = HOUR_MS;

/**
 * What a plan's phones should hold, and since when. Changes are found by comparing with the listing
 * before, never by their time, so one that lands late is still found; and all phones share the work.
 */
export interface Listing {
  /** A moment on the content clock that rises with each change. */
  version: string;
  /** The earliest version from which all changes are still known. */
  oldestVersion: string;
  commits: Partial<Record<ItemType, number>>;
  entries: Entry[];
}

const listings = collection<Listing>("syncListings");

/** The plan's listing, first brought up to date if any content was committed since. */
export async function readListing(ctx: Context, plan: Plan): Promise<Listing> {
  const types = offlineTypes(plan);
  // Counted before the survey, so that a commit during it leaves the listing out of date.
  const counts = await Promise.all(types.map((type) => readCommitCount(ctx, type)));
  const commits = zipObject(types, counts);
  const now = ctx.contentNow().toISOString();
  let listing: Listing = { version: now, oldestVersion: now, commits: {}, entries: [] };

  const renewed = await guardedWrite(listings(ctx).doc(plan), async (stored) => {
    listing = stored ?? listing;
    const stale = types.filter((type) => commits[type] > (listing.commits[type] ?? -1));
    if (stale.length === 0) return undefined;
    const surveys = await Promise.all(stale.map((type) => survey(ctx, type, plan, listing)));
    const version = now > listing.version ? now : addMs(listing.version, 1).toISOString();
    return { ...withSurveys(listing, surveys, version), commits };
  });
  return renewed ?? listing;
}

async function survey(
  ctx: Context,
  itemType: ItemType,
  plan: Plan,
  { version }: Listing,
): Promise<Survey> {
  const from = addMs(version, -LONGEST_WRITE_MS).toISOString();
  const [set, gone] = await Promise.all([
    readOfflineSet(ctx, itemType, plan),
    readAll(tombstones(ctx).where("itemType", "==", itemType).where("updatedAt", ">", from)),
  ]);
  return { ...set, itemType, tombstoneIds: gone.map((tombstone) => tombstone.itemId) };
}

function withSurveys(listing: Listing, surveys: Survey[], version: string): Listing {
  let { entries } = listing;
  for (const one of surveys) {
    const [surveyed, others] = partition(entries, (entry) => entry.itemType === one.itemType);
    entries = [...others, ...nextEntries(surveyed, one, version)];
  }
  const [held, removed] = partition(entries, (entry) => entry.held !== null);
  const removals = orderBy(removed, ["changedAt"], ["desc"]);
  return {
    ...listing,
    version,
    oldestVersion: removals[MAX_REMOVALS]?.changedAt ?? listing.oldestVersion,
    entries: [...held, ...removals.slice(0, MAX_REMOVALS)],
  };
}
