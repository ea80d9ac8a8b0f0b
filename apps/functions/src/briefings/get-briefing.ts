import type { Freshness } from "@dawnwatch/shared/models/briefing";
import { newsFreshness } from "../news/source-health";
import type { CallHandler } from "../platform/calls";
import { readAll } from "../platform/collections";
import type { Context } from "../platform/context";
import { staleProviders } from "../vulnerabilities/provider-health";
import { readEditionDate } from "./current-edition";
import { createNotFoundError, queryPublishedEditions } from "./edition";
import { editionForPlan, type ReadableEdition } from "./edition-for-plan";

export const getBriefing: CallHandler<"getBriefing"> = async (ctx, input, { plan }) => {
  const [today, freshness] = await Promise.all([readEditionDate(ctx), readFreshness(ctx)]);
  const date = input.date ?? today;
  const [latest] =
    date > today
      ? []
      : await readAll(queryPublishedEditions(ctx, date).orderBy("date", "desc").limit(1));
  const preparing = latest?.date !== date;
  if (preparing && date !== today) throw createNotFoundError(date);
  return {
    ...(latest ? editionForPlan(latest, plan) : createEmptyEdition(today)),
    preparing,
    freshness,
  };
};

async function readFreshness(ctx: Context): Promise<Freshness> {
  const [news, stale] = await Promise.all([newsFreshness(ctx), staleProviders(ctx)]);
  return { ...news, staleProviders: stale };
}

function createEmptyEdition(date: string): ReadableEdition {
  return { id: date, date, title: "", readMinutes: 0, items: [], lockedCount: 0 };
}
