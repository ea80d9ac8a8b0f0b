import { randomUUID } from "node:crypto";
import { ENTITLEMENTS } from "@dawnwatch/shared/plans";
import { SECTORS } from "@dawnwatch/shared/vocabulary";
import { isEqual, isUndefined, omitBy, without } from "es-toolkit";
import type { CallHandler } from "../platform/calls";
import { deleteAll } from "../platform/collections";
import { refusal } from "../platform/refusals";
import { fillAlert } from "./fill-alert";
import { changeAlerts, findAlert, type StoredAlert } from "./followers";
import { describeAlert, isPaused } from "./list-alerts";
import { listIdOf, matchesOf } from "./matches";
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
    refuseDuplicate(alert, alerts);
    if (alerts.length >= ENTITLEMENTS[plan].alertLimit) throw refusal("aborted", "Limit reached");
    return [...alerts, alert];
  });
  await fillAlert(ctx, alert);
  return describeAlert(ctx, alert, false);
};

export const updateAlert: CallHandler<"updateAlert"> = async (ctx, change, { user, plan }) => {
  let previous: StoredAlert[] = [];
  const stored = await changeAlerts(ctx, user.id, (alerts) => {
    previous = alerts;
    const alert = toStoredAlert({
      ...findAlert(alerts, change.id),
      ...omitBy(change, isUndefined),
    });
    refuseDuplicate(alert, alerts);
    return alerts.map((other) => (other.id === alert.id ? alert : other));
  });
  const [before, alert] = [findAlert(previous, change.id), findAlert(stored, change.id)];
  const paused = isPaused(alert, stored, plan);
  if (listIdOf(alert) !== listIdOf(before)) {
    if (!paused) await fillAlert(ctx, alert);
    await deleteAll(matchesOf(ctx, before));
  }
  return describeAlert(ctx, alert, paused);
};

export const deleteAlert: CallHandler<"deleteAlert"> = async (ctx, { id }, { user }) => {
  let previous: StoredAlert[] = [];
  await changeAlerts(ctx, user.id, (alerts) => {
    previous = alerts;
    return without(alerts, findAlert(alerts, id));
  });
  await deleteAll(matchesOf(ctx, findAlert(previous, id)));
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

function refuseDuplicate(alert: StoredAlert, alerts: StoredAlert[]): void {
  const twin = alerts.find(
    ({ id, type, phrase }) =>
      id !== alert.id && type === alert.type && isEqual(phrase, alert.phrase),
  );
  if (twin)
    throw refusal("already-exists", `You already follow ${nameOf(twin)}`, { field: "value" });
}
