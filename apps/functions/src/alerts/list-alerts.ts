import type { Alert } from "@dawnwatch/shared/models/alert";
import { ENTITLEMENTS, type Plan } from "@dawnwatch/shared/plans";
import { addMs } from "@dawnwatch/shared/time";
import { omit } from "es-toolkit";
import type { CallHandler } from "../platform/calls";
import { readAll } from "../platform/collections";
import type { Context } from "../platform/context";
import { getActiveAlerts, readAlerts, type StoredAlert } from "./followers";
import { queryMatches, RECENT_WINDOW_MS } from "./matches";

export const listAlerts: CallHandler<"listAlerts"> = async (ctx, _, { user, plan }) => {
  const alerts = await readAlerts(ctx, user.id);
  const items = await Promise.all(
    alerts.map((alert) => describeAlert(ctx, alert, isPaused(alert, alerts, plan))),
  );
  return { items, limit: ENTITLEMENTS[plan].alertLimit };
};

export function isPaused(alert: StoredAlert, alerts: StoredAlert[], plan: Plan): boolean {
  return !getActiveAlerts(alerts, plan).includes(alert);
}

/** The count and the date come from the matches themselves, so they always agree with the list. */
export async function describeAlert(
  ctx: Context,
  alert: StoredAlert,
  paused: boolean,
): Promise<Alert> {
  const newestFirst = queryMatches(ctx, alert).orderBy("sortKey", "desc");
  const since = addMs(ctx.contentNow(), -RECENT_WINDOW_MS).toISOString();
  const [recent, [newest]] = await Promise.all([
    newestFirst.where("sortKey", ">=", since).count().get(),
    readAll(newestFirst.limit(1)),
  ]);
  return {
    ...omit(alert, ["phrase"]),
    paused,
    recentMatchCount: recent.data().count,
    lastMatchAt: newest?.matchedAt ?? null,
  };
}
