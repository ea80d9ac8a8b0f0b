import { ENTITLEMENTS, planInForce } from "@dawnwatch/shared/plans";
import { addMs } from "@dawnwatch/shared/time";
import { compact } from "es-toolkit";
import { activeAlerts, readAlerts } from "../alerts/followers";
import { byUrgency } from "../alerts/items";
import { NOTICE_LIFE_MS } from "../alerts/notices";
import { users } from "../platform/callers";
import type { Context } from "../platform/context";
import type { Claim } from "./outbox-entries";
import { briefingText, newsText, summaryText, type PushText } from "./push-texts";
import type { ItemReader } from "./shared-items";
import { ifWanted, withoutRepeats, type News } from "./untold-news";

/** Words a push from how things stand now, since its notices may have waited an hour. */
export async function draftPush(
  ctx: Context,
  { userId, notices }: Claim,
  readItems: ItemReader,
): Promise<{ text: PushText; news: News[] } | null> {
  const now = ctx.realNow();
  const fresh = notices.filter(({ createdAt }) => addMs(createdAt, NOTICE_LIFE_MS) > now);
  const [account, allAlerts] = await Promise.all([
    users(ctx).doc(userId).get(),
    readAlerts(ctx, userId),
  ]);
  const reader = account.data();
  const [first] = fresh;
  if (!reader || !first) return null;
  if (first.kind === "briefing")
    return reader.briefingPush ? { text: briefingText(first.edition), news: [] } : null;

  const plan = planInForce(reader, now);
  if (!ENTITLEMENTS[plan].realtimePush) return null;
  const alerts = activeAlerts(allAlerts, plan);
  if (first.kind === "criticalSummary") {
    const cveIds = reader.criticalCvePush ? first.cveIds : [];
    const items = compact(await readItems(cveIds.map((itemId) => ({ itemType: "cve", itemId }))));
    return items.length > 0 ? { text: summaryText(items.sort(byUrgency), alerts), news: [] } : null;
  }

  const causes = fresh.flatMap((notice) => (notice.kind === "news" ? notice.causes : []));
  const items = await readItems(causes);
  const wanted = causes.map((cause, index) => ifWanted(cause, items[index], reader, alerts));
  const news = await withoutRepeats(ctx, compact(wanted));
  const isDigest = fresh.some(({ createdAt, dueAt }) => dueAt > createdAt);
  return news.length > 0 ? { text: newsText(news, alerts, isDigest), news } : null;
}
