import type { User } from "@dawnwatch/shared/models/account";
import { ENTITLEMENTS, planInForce } from "@dawnwatch/shared/plans";
import { isEqual } from "es-toolkit";
import type { WriteBatch } from "firebase-admin/firestore";
import type { MatchMark } from "../content/match-marks";
import { readByIds } from "../platform/collections";
import type { Context } from "../platform/context";
import { activeAlerts, changeAlerts, type StoredAlert } from "./followers";
import type { Item } from "./items";
import { matches, matchIdOf, quietMatch } from "./matches";
import { putNotice, type Cause } from "./notices";
import { findPassage } from "./passages";
import { isBreaking, isPushDue, isSevereEnough } from "./weigh-match";

interface Sighting {
  item: Item;
  mark: MatchMark;
}

/** Stores a reader's matches in a batch, with one notice for all. True if a push now waits. */
export async function collectMatches(
  ctx: Context,
  reader: User,
  sightings: Sighting[],
): Promise<boolean> {
  const plan = planInForce(reader, ctx.realNow());
  if (!ENTITLEMENTS[plan].alerts) return false;
  const exploitations = sightings
    .filter(({ mark }) => reader.criticalCvePush && isBreaking(mark))
    .map(({ item }) => causeOf(item, null));

  let hasNotice = false;
  await changeAlerts(ctx, reader.id, async (alerts, batch) => {
    const matched = await putMatches(ctx, batch, activeAlerts(alerts, plan), sightings);
    const causes = [...exploitations, ...(reader.alertPush ? matched : [])];
    hasNotice = causes.length > 0 && ctx.pushSender !== undefined;
    if (hasNotice) putNotice(ctx, batch, reader.id, { kind: "news", causes });
    return alerts;
  });
  return hasNotice;
}

/** Writes the matches that are new or changed, and returns those that their alerts push. */
async function putMatches(
  ctx: Context,
  batch: WriteBatch,
  alerts: StoredAlert[],
  sightings: Sighting[],
): Promise<Cause[]> {
  const found = sightings.flatMap(({ item, mark }) =>
    alerts
      .filter((alert) => findPassage(item.passages, alert.phrase))
      .map((alert) => ({ id: matchIdOf(alert, item), alert, item, mark })),
  );
  const stored = await readByIds(
    matches(ctx),
    found.map(({ id }) => id),
  );
  const now = ctx.contentNow();

  return found.flatMap(({ id, alert, item, mark }) => {
    const before = stored.get(id);
    const match = before ?? quietMatch(alert, item, now);
    const isNews = before ? isBreaking(mark) : !mark.silent;
    const isDue = isPushDue(match, mark) && isSevereEnough(item, alert);
    const change = {
      matchedAt: isNews ? now.toISOString() : match.matchedAt,
      exploited: item.exploited,
      settled: match.settled || isDue,
    };
    const ref = matches(ctx).doc(id);
    // An update leaves `notified` alone, which a push may be setting at this moment.
    if (!before) batch.set(ref, { ...match, ...change });
    else if (!isEqual({ ...before, ...change }, before)) batch.update(ref, change);
    return isDue && alert.push ? causeOf(item, alert.id) : [];
  });
}

function causeOf({ itemType, itemId }: Item, alertId: string | null): Cause {
  return { itemType, itemId, alertId };
}
