import { randomUUID } from "node:crypto";
import { ENTITLEMENTS } from "@dawnwatch/shared/plans";
import { SECTORS } from "@dawnwatch/shared/vocabulary";
import { isEqual, isUndefined, omitBy, without } from "es-toolkit";
import type { CallHandler } from "../platform/calls";
import { deleteAll } from "../platform/collections";
import { refusal } from "../platform/refusals";
import { backfillAlert } from "./backfill-alert";
import { changeAlerts, requireAlert, type StoredAlert } from "./followers";
import { describeAlert, isPaused } from "./list-alerts";
import { getListId, queryMatches } from "./matches";
import { nameOf, phraseOf, sectorNamed } from "./phrases";

export const createAlert: CallHandler<"createAlert"> = async (ctx, draft, { user, plan }) => {
  const alert = toStoredAlert({
    ...draft,
    minSeverity: draft.minSeverity ?? null,
    id: randomUUID(),
    userId: user.id,
    createdAt: ctx.contentNow().toISOString(),
  });
  await changeAlerts(ctx, user.id, (alerts) => {
    assertNotDuplicate(alert, alerts);
    if (alerts.length >= ENTITLEMENTS[plan].alertLimit) throw refusal("aborted", "Limit reached");
    return [...alerts, alert];
  });
  await backfillAlert(ctx, alert);
  return describeAlert(ctx, alert, false);
};

export const updateAlert: CallHandler<"updateAlert"> = async (ctx, change, { user, plan }) => {
  const { before, after } = await changeAlerts(ctx, user.id, (alerts) => {
    const current = requireAlert(alerts, change.id);
    const updated = toStoredAlert({ ...current, ...omitBy(change, isUndefined) });
    assertNotDuplicate(updated, alerts);
    return alerts.map((alert) => (alert === current ? updated : alert));
  });
  const previous = requireAlert(before, change.id);
  const updated = requireAlert(after, change.id);
  const paused = isPaused(updated, after, plan);
  if (getListId(updated) !== getListId(previous)) {
    if (!paused) await backfillAlert(ctx, updated);
    await deleteAll(queryMatches(ctx, previous));
  }
  return describeAlert(ctx, updated, paused);
};

export const deleteAlert: CallHandler<"deleteAlert"> = async (ctx, { id }, { user }) => {
  const { before } = await changeAlerts(ctx, user.id, (alerts) =>
    without(alerts, requireAlert(alerts, id)),
  );
  await deleteAll(queryMatches(ctx, requireAlert(before, id)));
  return {};
};

function toStoredAlert(alert: Omit<StoredAlert, "phrase">): StoredAlert {
  const value = alert.type === "sector" ? sectorNamed(alert.value) : alert.value;
  if (!value)
    throw refusal("invalid-argument", `value: Choose a sector from ${SECTORS.join(", ")}`, {
      field: "value",
    });
  return { ...alert, value, phrase: phraseOf(alert) };
}

function assertNotDuplicate(alert: StoredAlert, alerts: StoredAlert[]): void {
  const duplicate = alerts.find(
    ({ id, type, phrase }) =>
      id !== alert.id && type === alert.type && isEqual(phrase, alert.phrase),
  );
  if (duplicate)
    throw refusal("already-exists", `You already follow ${nameOf(duplicate)}`, { field: "value" });
}
