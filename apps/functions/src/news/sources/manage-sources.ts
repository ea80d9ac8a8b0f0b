import { randomUUID } from "node:crypto";
import { without } from "es-toolkit";
import type { Context } from "../../platform/context";
import { guardedWrite } from "../../platform/guarded-write";
import { jobRecords } from "../../platform/jobs";
import { refusal } from "../../platform/refusals";
import type { FeedAddress } from "../../platform/services";
import { pageKey } from "../text/links";
import { pollJobId } from "./poll-queue";
import { sourceList, type FeedSource } from "./source-list";

export const MAX_SOURCES = 200;

/** The first call on an empty database adds the default sources; a deleted one never returns. */
export async function ensureSources(ctx: Context): Promise<FeedSource[]> {
  return (await sourceList(ctx).get()).data()?.sources ?? changeList(ctx, (sources) => sources);
}

export async function addSource(ctx: Context, address: FeedAddress): Promise<FeedSource> {
  const source = newSource(ctx, address);
  await changeList(ctx, (sources) => {
    if (sources.length >= MAX_SOURCES)
      throw refusal("aborted", `There are already ${MAX_SOURCES} sources. Delete one first.`);
    refuseRepeat(sources, source);
    return [...sources, source];
  });
  return source;
}

export async function changeSource(
  ctx: Context,
  id: string,
  change: Partial<FeedSource>,
): Promise<FeedSource> {
  const changed = await changeList(ctx, (sources) => {
    const next = { ...findSource(sources, id), ...change };
    if (change.url) refuseRepeat(sources, next);
    return sources.map((source) => (source.id === id ? next : source));
  });
  return findSource(changed, id);
}

/** Its articles stay. */
export async function removeSource(ctx: Context, id: string): Promise<void> {
  await changeList(ctx, (sources) => without(sources, findSource(sources, id)));
  await jobRecords(ctx).doc(pollJobId(id)).delete();
}

export function findSource(sources: FeedSource[], id: string): FeedSource {
  const source = sources.find((candidate) => candidate.id === id);
  if (!source) throw refusal("not-found", `There is no source ${id}`);
  return source;
}

async function changeList(
  ctx: Context,
  change: (sources: FeedSource[]) => FeedSource[],
): Promise<FeedSource[]> {
  const list = await guardedWrite(sourceList(ctx), (current) => ({
    sources: change(
      current?.sources ?? ctx.providers.defaultFeeds.map((address) => newSource(ctx, address)),
    ),
  }));
  return list.sources;
}

function newSource(ctx: Context, { name, url, blog, fullText }: FeedAddress): FeedSource {
  return {
    id: randomUUID(),
    name,
    url,
    blog: blog ?? false,
    fullText: fullText ?? false,
    enabled: true,
    addedAt: ctx.contentNow().toISOString(),
    checkedAt: null,
    coversSince: null,
  };
}

function refuseRepeat(sources: FeedSource[], { id, url }: FeedSource): void {
  const twin = sources.find((other) => other.id !== id && pageKey(other.url) === pageKey(url));
  if (twin)
    throw refusal("already-exists", `url: Already polled as "${twin.name}" (${twin.id})`, {
      field: "url",
    });
}
