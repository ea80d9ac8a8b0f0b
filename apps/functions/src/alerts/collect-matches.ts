import type { User } from "@dawnwatch/shared/models/account";
import { ENTITLEMENTS, planInForce } from "@dawnwatch/shared/plans";
import { isEqual, memoize, omit } from "es-toolkit";
import type { WriteBatch } from "firebase-admin/firestore";
import type { MatchMark } from "../content/match-marks";
import type { Context } from "../platform/context";
import { loadByIds } from "./batched-reads";
import { commitForCurrentAlerts, getActiveAlerts, type StoredAlert } from "./followers";
import type { Item } from "./items";
import { buildMatch, getMatchId, getSilentMatchTime, matches, type StoredMatch } from "./matches";
import { putNotice, type Cause } from "./notices";
import { findPassage } from "./passages";
import { isBreaking, isPushDue, isSevereEnough } from "./weigh-match";

interface MarkedItem {
  item: Item;
  mark: MatchMark;
}

interface BatchMatcher {
  newlyExploitedItems: Item[];
  findMatchingItems(phrase: string[]): MarkedItem[];
}

/** Evaluates each distinct phrase against the batch once, however many users follow it. */
export function createBatchMatcher(marks: MatchMark[], items: Map<string, Item>): BatchMatcher {
  const markedItems = marks.flatMap((mark) => {
    const item = items.get(mark.itemId);
    return item ? { item, mark } : [];
  });
  return {
    newlyExploitedItems: markedItems.filter(({ mark }) => isBreaking(mark)).map(({ item }) => item),
    findMatchingItems: memoize(
      (phrase: string[]) => markedItems.filter(({ item }) => findPassage(item.passages, phrase)),
      { getCacheKey: (phrase) => phrase.join(" ") },
    ),
  };
}

/** Commits a user's matches together with one notice for all. Returns whether it wrote a notice. */
export async function collectMatches(
  ctx: Context,
  user: User,
  matcher: BatchMatcher,
): Promise<boolean> {
  const plan = planInForce(user, ctx.realNow());
  if (!ENTITLEMENTS[plan].alerts) return false;
  const exploitationCauses = user.criticalCvePush
    ? matcher.newlyExploitedItems.map((item) => toCause(item, null))
    : [];

  return commitForCurrentAlerts(ctx, user.id, async (alerts, batch) => {
    const alertCauses = await stageMatches(ctx, batch, getActiveAlerts(alerts, plan), matcher);
    const causes = [...exploitationCauses, ...(user.alertPush ? alertCauses : [])];
    if (causes.length === 0 || !ctx.pushSender) return false;
    putNotice(ctx, batch, user.id, { kind: "news", causes });
    return true;
  });
}

/** Adds the new and changed matches to `batch`, and returns those that are due a push. */
async function stageMatches(
  ctx: Context,
  batch: WriteBatch,
  alerts: StoredAlert[],
  matcher: BatchMatcher,
): Promise<Cause[]> {
  const candidates = alerts.flatMap((alert) =>
    matcher
      .findMatchingItems(alert.phrase)
      .map(({ item, mark }) => ({ id: getMatchId(alert, item), alert, item, mark })),
  );
  const matchIds = candidates.map(({ id }) => id);
  const storedMatches = await loadByIds(matches(ctx), matchIds);
  const now = ctx.contentNow();

  const causes: Cause[] = [];
  for (const { id, alert, item, mark } of candidates) {
    const stored = storedMatches.get(id);
    const match = buildMatch(alert, item, getMatchTime(stored, { item, mark }, now));
    const isDue = isPushDue(stored ?? match, mark) && isSevereEnough(item, alert);
    // An update must not write `notified`, which a concurrent push may be setting.
    const fields = { ...omit(match, ["notified"]), settled: stored?.settled || isDue };
    const ref = matches(ctx).doc(id);
    if (!stored) batch.create(ref, { ...match, ...fields });
    else if (!isEqual({ ...stored, ...fields }, stored)) batch.update(ref, fields);
    if (isDue && alert.push) causes.push(toCause(item, alert.id));
  }
  return causes;
}

/** A stored match moves to the top of its list only when its CVE becomes known to be exploited. */
function getMatchTime(
  stored: StoredMatch | undefined,
  { item, mark }: MarkedItem,
  now: Date,
): string {
  if (stored) return isBreaking(mark) ? now.toISOString() : stored.matchedAt;
  return mark.silent ? getSilentMatchTime(item, now) : now.toISOString();
}

function toCause({ itemType, itemId }: Item, alertId: string | null): Cause {
  return { itemType, itemId, alertId };
}
