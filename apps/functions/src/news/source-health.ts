import type { Freshness } from "@dawnwatch/shared/models/briefing";
import { addMs, HOUR_MS, utcDay } from "@dawnwatch/shared/time";
import type { Context } from "../platform/context";
import { readSources, type FeedSource } from "./sources/source-list";
import { articles } from "./stored-article";

const STALE_AFTER_MS = HOUR_MS;

export function isStale(source: FeedSource, now: Date): boolean {
  return source.enabled && addMs(source.checkedAt ?? source.addedAt, STALE_AFTER_MS) < now;
}

export async function newsFreshness(ctx: Context): Promise<Omit<Freshness, "staleProviders">> {
  const sources = (await readSources(ctx)).filter((source) => source.enabled);
  const checks = sources.flatMap((source) => source.checkedAt ?? []).sort();
  return {
    newsCheckedAt: checks.at(-1) ?? null,
    sourceCount: sources.length,
    staleSourceCount: sources.filter((source) => isStale(source, ctx.contentNow())).length,
  };
}

/**
 * The first UTC day that half of the news outlets cover. The oldest article would mislead, since a
 * slow blog's first answer reaches back for years; it decides only where no outlet is polled.
 */
export async function newsCollectedSince(ctx: Context): Promise<string | null> {
  const outlets = (await readSources(ctx)).filter((source) => !source.blog);
  const starts = outlets.flatMap((source) => source.coversSince ?? []).sort();
  const since = starts[Math.ceil(starts.length / 2) - 1] ?? (await oldestArticleDate(ctx));
  return since ? utcDay(since) : null;
}

async function oldestArticleDate(ctx: Context): Promise<string | undefined> {
  const { docs } = await articles(ctx).orderBy("publishedAt").select("publishedAt").limit(1).get();
  return docs[0]?.get("publishedAt");
}
