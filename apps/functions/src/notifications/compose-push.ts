import { ENTITLEMENTS, planInForce } from "@dawnwatch/shared/plans";
import { addMs } from "@dawnwatch/shared/time";
import { compact } from "es-toolkit";
import { loadDocument } from "../alerts/batched-reads";
import { getActiveAlerts, readAlerts } from "../alerts/followers";
import { compareUrgency } from "../alerts/items";
import { NOTICE_LIFE_MS, type Notice } from "../alerts/notices";
import { users } from "../platform/callers";
import type { Context } from "../platform/context";
import type { ItemLoader } from "./item-loader";
import type { Claim } from "./outbox-entries";
import { resolveEvents, type PushEvent, type Recipient } from "./push-events";
import {
  formatBriefingPush,
  formatEventPush,
  formatSummaryPush,
  type PushText,
} from "./push-texts";

interface ComposedPush {
  text: PushText;
  events: PushEvent[];
}

/**
 * Builds a claim's push from the current items, alerts and settings, since its notices may have
 * waited an hour. Returns null if nothing remains to send.
 */
export async function composePush(
  ctx: Context,
  claim: Claim,
  itemLoader: ItemLoader,
): Promise<ComposedPush | null> {
  const now = ctx.realNow();
  const notices = claim.notices.filter(({ createdAt }) => addMs(createdAt, NOTICE_LIFE_MS) > now);
  const [notice] = notices;
  const user = (await loadDocument(users(ctx).doc(claim.userId))).data();
  if (!user || !notice) return null;
  if (notice.kind === "briefing")
    return user.briefingPush ? { text: formatBriefingPush(notice.edition), events: [] } : null;

  const plan = planInForce(user, now);
  if (!ENTITLEMENTS[plan].realtimePush) return null;
  const recipient = { user, activeAlerts: getActiveAlerts(await readAlerts(ctx, user.id), plan) };
  return notice.kind === "criticalSummary"
    ? composeSummaryPush(notice.cveIds, recipient, itemLoader)
    : composeEventPush(ctx, notices, recipient, itemLoader);
}

async function composeSummaryPush(
  cveIds: string[],
  { user, activeAlerts }: Recipient,
  itemLoader: ItemLoader,
): Promise<ComposedPush | null> {
  if (!user.criticalCvePush) return null;
  const items = compact(
    await Promise.all(cveIds.map((itemId) => itemLoader.load({ itemType: "cve", itemId }))),
  );
  if (items.length === 0) return null;
  return { text: formatSummaryPush(items.sort(compareUrgency), activeAlerts), events: [] };
}

async function composeEventPush(
  ctx: Context,
  notices: Notice[],
  recipient: Recipient,
  itemLoader: ItemLoader,
): Promise<ComposedPush | null> {
  const causes = notices.flatMap((notice) => (notice.kind === "news" ? notice.causes : []));
  const events = await resolveEvents(ctx, causes, recipient, itemLoader);
  if (events.length === 0) return null;
  const isDigest = notices.some(({ createdAt, dueAt }) => dueAt > createdAt);
  return { text: formatEventPush(events, recipient.activeAlerts, { isDigest }), events };
}
