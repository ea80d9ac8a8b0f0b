import { PAGE_SIZE } from "@dawnwatch/shared/limits";
import type { AlertMatch } from "@dawnwatch/shared/models/alert";
import { addMs, DAY_MS } from "@dawnwatch/shared/time";
import { compact, pick, uniqBy, unzip } from "es-toolkit";
import type { Query } from "firebase-admin/firestore";
import type { CallHandler } from "../platform/calls";
import { readAll } from "../platform/collections";
import type { Context } from "../platform/context";
import { readPage } from "../platform/paging";
import { activeAlerts, findAlert, readAlerts, type StoredAlert } from "./followers";
import { byUrgency, readItems, type Item } from "./items";
import { listIdOf, matches, matchesOf, type StoredMatch } from "./matches";
import { findPassage, reasonFor } from "./passages";

export const listAlertMatches: CallHandler<"listAlertMatches"> = async (ctx, input, { user }) => {
  const alert = findAlert(await readAlerts(ctx, user.id), input.alertId);
  const page = await readPage(matchesOf(ctx, alert), "matchedAt", input.cursor);
  const explained = await explain(ctx, [alert], page.items);
  return { ...page, items: explained.map(({ match }) => match) };
};

export const listForYou: CallHandler<"listForYou"> = async (ctx, _, { user, plan }) => {
  const alerts = activeAlerts(await readAlerts(ctx, user.id), plan);
  if (alerts.length === 0) return { items: [] };
  const since = addMs(ctx.contentNow(), -DAY_MS).toISOString();
  const readLastDay = (query: Query<StoredMatch>): Promise<StoredMatch[]> =>
    readAll(query.where("matchedAt", ">=", since).orderBy("matchedAt", "desc").limit(PAGE_SIZE));
  const [exploited, ...lists] = await Promise.all([
    readLastDay(
      matches(ctx).where("listId", "in", alerts.map(listIdOf)).where("exploited", "==", true),
    ),
    ...alerts.map((alert) => readLastDay(matchesOf(ctx, alert))),
  ]);

  // The alerts take turns, so that one vendor's patch day crowds out no other follow.
  const inTurns = compact(unzip(lists).flat());
  const chosen = uniqBy([...exploited, ...inTurns], (match) => match.itemId).slice(0, PAGE_SIZE);
  const explained = (await explain(ctx, alerts, chosen)).sort((a, b) => byUrgency(a.item, b.item));
  const rows = explained.map(({ match }) => match);
  return { items: uniqBy(rows, ({ article, itemId }) => article?.storyId ?? itemId) };
};

/** Adds each match's item and reason. One that has just ceased to hold is left out. */
async function explain(
  ctx: Context,
  alerts: StoredAlert[],
  stored: StoredMatch[],
): Promise<{ match: AlertMatch; item: Item }[]> {
  const items = await readItems(ctx, stored);
  const alertsByList = new Map(alerts.map((alert) => [listIdOf(alert), alert]));
  return stored.flatMap((found) => {
    const alert = alertsByList.get(found.listId);
    const item = items.get(found.itemId);
    const passage = item && findPassage(item.passages, found.phrase);
    if (!alert || !passage) return [];
    const match = {
      ...pick(found, ["itemType", "itemId", "matchedAt", "notified"]),
      ...pick(item, ["article", "cve"]),
      alertId: alert.id,
      reason: reasonFor(alert, passage),
    };
    return { match, item };
  });
}
