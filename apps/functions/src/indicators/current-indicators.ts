import type { Indicator } from "@dawnwatch/shared/models/indicator";
import { utcDay } from "@dawnwatch/shared/time";
import { isEqual, sumBy } from "es-toolkit";
import { newsCollectedSince } from "../news/source-health";
import { newsRevision } from "../news/store/revision";
import { collection } from "../platform/collections";
import type { Context } from "../platform/context";
import type { JobWork } from "../platform/jobs";
import { countIndicators } from "./count-indicators";

interface Basis extends Pick<Indicator, "windowEnd" | "collectedSince"> {
  revision: number;
}

const indicators = collection<{ basis: Basis; indicator: Indicator }>("indicators");

/** The stored figures while all that they rest on is unchanged, and a new count otherwise. */
export async function currentIndicators(ctx: Context): Promise<Indicator> {
  const ref = indicators(ctx).doc("current");
  const [stored, news, collectedSince] = await Promise.all([
    ref.get(),
    newsRevision(ctx).get(),
    newsCollectedSince(ctx),
  ]);
  const revision = news.data()?.revision ?? 0;
  const basis: Basis = { windowEnd: utcDay(ctx.contentNow()), collectedSince, revision };
  const last = stored.data();
  if (last && isEqual(last.basis, basis)) return last.indicator;

  const indicator = await countIndicators(ctx, basis);
  await ref.set({ basis, indicator });
  return indicator;
}

/** Counts ahead, so that a reader seldom waits for it. */
export const refreshIndicators: JobWork = async (ctx) => {
  const { ransomwareBySector, breachDaily } = await currentIndicators(ctx);
  return { sectors: ransomwareBySector.length, breaches: sumBy(breachDaily, (day) => day.count) };
};
