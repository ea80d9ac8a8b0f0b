import { ENTITLEMENTS, planInForce } from "@dawnwatch/shared/plans";
import { addMs, DAY_MS, HOUR_MS } from "@dawnwatch/shared/time";
import { putNotice } from "../alerts/notices";
import type { NoticeWriter } from "../alerts/notify-users";
import { readAll } from "../platform/collections";
import type { Context } from "../platform/context";
import { selectFields } from "../platform/select-fields";
import { cves } from "../vulnerabilities/stored-cve";
import { changeOutbox } from "./outboxes";

// A clock change and a late job run can each move a summary by one hour.
const MIN_INTERVAL_MS = 22 * HOUR_MS;
const FIRST_WINDOW_MS = 26 * HOUR_MS;
/** A summary starts where the previous one ended, but no earlier than this. */
const MAX_WINDOW_MS = 2 * DAY_MS;

/** Null if no CVE has become critical recently. */
export async function createSummaryNoticeWriter(ctx: Context): Promise<NoticeWriter | null> {
  const now = ctx.contentNow().toISOString();
  const subtractFromNow = (ms: number): string => addMs(now, -ms).toISOString();
  const query = cves(ctx)
    .where("criticalSince", ">", subtractFromNow(MAX_WINDOW_MS))
    .where("criticalSince", "<=", now);
  const recent = await readAll(selectFields(query, ["id", "criticalSince", "exploitedSince"]));
  // Exploited CVEs are pushed immediately instead.
  const candidates = recent.filter((cve) => !cve.exploitedSince);
  if (candidates.length === 0) return null;

  return async (user) => {
    if (!ENTITLEMENTS[planInForce(user, ctx.realNow())].realtimePush) return false;
    const stored = await changeOutbox(ctx, user.id, (outbox, batch) => {
      const windowStart = outbox.summarisedUntil ?? subtractFromNow(FIRST_WINDOW_MS);
      if (windowStart > subtractFromNow(MIN_INTERVAL_MS)) return undefined;
      const cveIds = candidates
        .filter(({ criticalSince }) => criticalSince && criticalSince > windowStart)
        .map(({ id }) => id);
      if (cveIds.length === 0) return undefined;
      putNotice(ctx, batch, user.id, { kind: "criticalSummary", cveIds });
      return { ...outbox, summarisedUntil: now };
    });
    return stored !== undefined;
  };
}
