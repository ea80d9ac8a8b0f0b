import { PAGE_SIZE } from "@dawnwatch/shared/limits";
import type { AlertMatch } from "@dawnwatch/shared/models/alert";
import { addMs, DAY_MS } from "@dawnwatch/shared/time";
import { compact, pick, uniqBy, unzip } from "es-toolkit";
import type { Query } from "firebase-admin/firestore";
import type { CallHandler } from "../platform/calls";
import { readAll } from "../platform/collections";
import type { Context } from "../platform/context";
import { readPage } from "../platform/paging";
import { getActiveAlerts, readAlerts, requireAlert, type StoredAlert } from "./followers";
import { compareUrgency, getGroupId, readItems, type Item } from "./items";
import { getListId, matches, queryMatches, type StoredMatch } from "./matches";
import { findPassage, reasonFor } from "./passages";

export const listAlertMatches: CallHandler<"listAlertMatches"> = async (ctx, input, { user }) => {
  const alert = requireAlert(await readAlerts(ctx, user.id), input.alertId);
  const page = await readPage(queryMatches(ctx, alert), "sortKey", input.cursor);
  const joined = await joinItems(ctx, [alert], page.items);
  return { ...page, items: joined.map(({ match }) => match) };
};

export const listForYou: CallHandler<"listForYou"> = async (ctx, _, { user, plan }) => {
  const alerts = getActiveAlerts(await readAlerts(ctx, user.id), plan);
  if (alerts.length === 0) return { items: [] };
  const since = addMs(ctx.contentNow(), -DAY_MS).toISOString();
  const readLastDay = (query: Query<StoredMatch>): Promise<StoredMatch[]> =>
    readAll(query.where("sortKey", ">=", since).orderBy("sortKey", "desc").limit(PAGE_SIZE));
  const [exploitedMatches, ...matchesByAlert] = await Promise.all([
    readLastDay(
      matches(ctx).where("listId", "in", alerts.map(getListId)).where("exploited", "==", true),
    ),
    ...alerts.map((alert) => readLastDay(queryMatches(ctx, alert))),
  ]);

  // Round-robin across alerts, so that one vendor's patch day cannot fill the page.
  const interleaved = compact(unzip(matchesByAlert).flat());
  const distinct = uniqBy([...exploitedMatches, ...interleaved], (match) => match.groupId);
  const joined = await joinItems(ctx, alerts, distinct.slice(0, PAGE_SIZE));
  joined.sort((a, b) => compareUrgency(a.item, b.item));
  // Stories may have been merged since they were matched.
  return { items: uniqBy(joined, ({ item }) => getGroupId(item)).map(({ match }) => match) };
};

/** Adds each match's item and reason. Omits a match whose item no longer contains the phrase. */
async function joinItems(
  ctx: Context,
  alerts: StoredAlert[],
  storedMatches: StoredMatch[],
): Promise<{ match: AlertMatch; item: Item }[]> {
  const items = await readItems(ctx, storedMatches);
  const alertsByListId = new Map(alerts.map((alert) => [getListId(alert), alert]));
  return storedMatches.flatMap((stored) => {
    const alert = alertsByListId.get(stored.listId);
    const item = items.get(stored.itemId);
    const passage = item && findPassage(item.passages, stored.phrase);
    if (!alert || !passage) return [];
    const match = {
      ...pick(stored, ["itemType", "itemId", "matchedAt", "notified"]),
      ...pick(item, ["article", "cve"]),
      alertId: alert.id,
      reason: reasonFor(alert, passage),
    };
    return { match, item };
  });
}
