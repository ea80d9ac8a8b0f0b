import type { User } from "@dawnwatch/shared/models/account";
import { BriefingRow } from "@dawnwatch/shared/models/briefing";
import { ENTITLEMENTS, planInForce } from "@dawnwatch/shared/plans";
import { addMs, DAY_MS, HOUR_MS } from "@dawnwatch/shared/time";
import pMap from "p-map";
import { PARALLEL_REQUESTS } from "../alerts/alert-index";
import { putNotice } from "../alerts/notices";
import { pushQueue } from "../alerts/queues";
import { readCurrentEdition } from "../briefings/current-edition";
import { editionForPlan } from "../briefings/edition-for-plan";
import { users } from "../platform/callers";
import { readAll } from "../platform/collections";
import type { Context } from "../platform/context";
import type { JobWork } from "../platform/jobs";
import { cves } from "../vulnerabilities/stored-cve";
import { queueRounds, takeReaders, type Round, type Rounds } from "./due-readers";
import { changeOutbox } from "./outboxes";
import { dailyPushQueue, type DailyPush } from "./queues";

const rounds: Rounds<DailyPush, User> = {
  queue: dailyPushQueue,
  lists: {
    briefing: (ctx) => users(ctx).where("briefingPush", "==", true),
    criticalSummary: (ctx) => users(ctx).where("criticalCvePush", "==", true),
  },
};

export const queueDailyPushes: JobWork = async (ctx) => ({
  rounds: ctx.pushSender ? await queueRounds(ctx, rounds) : 0,
});

/** Writes a reader's notice unless they have had today's. True if it did. */
type Prepare = (reader: User) => Promise<boolean>;

export async function prepareDailyPushes(ctx: Context, round: Round<DailyPush>): Promise<void> {
  const prepare = await (round.list === "briefing" ? forBriefing(ctx) : forCriticalSummary(ctx));
  if (!prepare) return;
  const readers = await takeReaders(ctx, rounds, round);
  const prepared = await pMap(readers, prepare, { concurrency: PARALLEL_REQUESTS });
  const userIds = readers.filter((_, index) => prepared[index]).map(({ id }) => id);
  if (userIds.length > 0) await ctx.tasks.enqueue(pushQueue, { userIds });
}

async function forBriefing(ctx: Context): Promise<Prepare | null> {
  const published = await readCurrentEdition(ctx);
  if (!published) return null;
  const edition = BriefingRow.parse(editionForPlan(published, "free"));
  return async (reader) => {
    const stored = await changeOutbox(ctx, reader.id, (outbox, batch) => {
      if (outbox.briefingDate && outbox.briefingDate >= edition.date) return undefined;
      putNotice(ctx, batch, reader.id, { kind: "briefing", edition });
      return { ...outbox, briefingDate: edition.date };
    });
    return stored !== undefined;
  };
}

/** How far a clock change and a late run can move one day's summary from the next. */
const SHORTEST_DAY_MS = 22 * HOUR_MS;
const LONGEST_DAY_MS = 26 * HOUR_MS;
/** A summary takes up where the last one ended, if that is no longer ago than this. */
const LONGEST_SUMMARY_MS = 2 * DAY_MS;

async function forCriticalSummary(ctx: Context): Promise<Prepare | null> {
  const now = ctx.contentNow().toISOString();
  const ago = (ms: number): string => addMs(now, -ms).toISOString();
  const recent = await readAll(
    cves(ctx)
      .where("criticalSince", ">", ago(LONGEST_SUMMARY_MS))
      .where("criticalSince", "<=", now),
  );
  // The exploited ones have had a push of their own.
  const critical = recent.filter((cve) => !cve.exploitedSince);
  if (critical.length === 0) return null;

  return async (reader) => {
    if (!ENTITLEMENTS[planInForce(reader, ctx.realNow())].realtimePush) return false;
    const stored = await changeOutbox(ctx, reader.id, (outbox, batch) => {
      const { summarisedUntil = ago(LONGEST_DAY_MS) } = outbox;
      const unseen = critical.filter((cve) => (cve.criticalSince ?? "") > summarisedUntil);
      if (unseen.length === 0 || summarisedUntil > ago(SHORTEST_DAY_MS)) return undefined;
      const cveIds = unseen.map(({ id }) => id);
      putNotice(ctx, batch, reader.id, { kind: "criticalSummary", cveIds });
      return { ...outbox, summarisedUntil: now };
    });
    return stored !== undefined;
  };
}
