import type { Briefing } from "@dawnwatch/shared/models/briefing";
import { ENTITLEMENTS, FREE_BRIEFING_ITEMS, type Plan } from "@dawnwatch/shared/plans";
import type { Edition } from "./edition";

export type ReadableEdition = Omit<Briefing, "preparing" | "freshness">;

/** All of an edition that may leave the server for a reader on `plan`. */
export function editionForPlan(edition: Edition, plan: Plan): ReadableEdition {
  const { id, date, title, readMinutes } = edition;
  const items = ENTITLEMENTS[plan].fullBriefing
    ? edition.items
    : edition.items.slice(0, FREE_BRIEFING_ITEMS);
  return { id, date, title, readMinutes, items, lockedCount: edition.items.length - items.length };
}
