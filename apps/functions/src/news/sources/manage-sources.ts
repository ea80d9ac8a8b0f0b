import { randomUUID } from "node:crypto";
import { without } from "es-toolkit";
import type { Context } from "../../platform/context";
import { guardedWrite } from "../../platform/guarded-write";
import { jobRecords } from "../../platform/jobs";
import { refusal } from "../../platform/refusals";
import type { FeedAddress } from "../../platform/services";
import { getUrlKey } from "../text/links";
import { pollJobId } from "./poll-queue";
import { sourceList, type FeedSource } from "./source-list";

const MAX_SOURCES = 200;

/** Returns the sources. Only the first call on an empty database seeds the defaults. */
export async function ensureSources(ctx: Context): Promise<FeedSource[]> {
  const stored = (await sourceList(ctx).get()).data();
  return stored?.sources ?? updateSourceList(ctx, (sources) => sources);
}

export async function addSource(ctx: Context, address: FeedAddress): Promise<FeedSource> {
  const source = createSource(ctx, address);
  await updateSourceList(ctx, (sources) => {
    if (sources.length >= MAX_SOURCES)
      throw refusal("aborted", `There are already ${MAX_SOURCES} sources. Delete one first.`);
    requireUniqueUrl(sources, source);
    return [...sources, source];
  });
  return source;
}

/** Applies the operator's `change`. A new `url` resets the cursor, backoff and Retry-After. */
export async function editSource(
  ctx: Context,
  id: string,
  change: Partial<FeedSource>,
): Promise<FeedSource> {
  const previous = findSource(await ensureSources(ctx), id);
  const updated = await updateSource(ctx, id, change);
  if (updated.url !== previous.url) await deletePollRecord(ctx, id);
  return updated;
}

export async function updateSource(
  ctx: Context,
  id: string,
  change: Partial<FeedSource>,
): Promise<FeedSource> {
  const updatedSources = await updateSourceList(ctx, (sources) => {
    const updated = { ...findSource(sources, id), ...change };
    if (change.url) requireUniqueUrl(sources, updated);
    return sources.map((source) => (source.id === id ? updated : source));
  });
  return findSource(updatedSources, id);
}

/** Deletes the source but not its articles. */
export async function removeSource(ctx: Context, id: string): Promise<void> {
  await updateSourceList(ctx, (sources) => without(sources, findSource(sources, id)));
  await deletePollRecord(ctx, id);
}

export function findSource(sources: FeedSource[], id: string): FeedSource {
  const source = sources.find((candidate) => candidate.id === id);
  if (!source) throw refusal("not-found", `There is no source ${id}`);
  return source;
}

async function deletePollRecord(ctx: Context, sourceId: string): Promise<void> {
  await jobRecords(ctx).doc(pollJobId(sourceId)).delete();
}

async function updateSourceList(
  ctx: Context,
  update: (sources: FeedSource[]) => FeedSource[],
): Promise<FeedSource[]> {
  const list = await guardedWrite(sourceList(ctx), (current) => ({
    sources: update(
      current?.sources ?? ctx.providers.defaultFeeds.map((address) => createSource(ctx, address)),
    ),
  }));
  return list.sources;
}

function createSource(ctx: Context, { name, url, blog, fullText }: FeedAddress): FeedSource {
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

function requireUniqueUrl(sources: FeedSource[], { id, url }: FeedSource): void {
  const urlKey = getUrlKey(url);
  const duplicate = sources.find((other) => other.id !== id && getUrlKey(other.url) === urlKey);
  if (!duplicate) return;
  const message = `url: Already used by the source "${duplicate.name}" (${duplicate.id})`;
  throw refusal("already-exists", message, { field: "url" });
}
