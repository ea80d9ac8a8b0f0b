import type { Context } from "../../platform/context";
import { DownloadError } from "../../platform/download";
import { stableId } from "../../platform/hashes";
import { runLeased, type Counts, type JobOutcome, type JobRun } from "../../platform/jobs";
import { hashDraft, getPublishedAt } from "../article-draft";
import { ingestArticles } from "../ingest-articles";
import { downloadFeed } from "./download-feed";
import { draftFeed } from "./draft-feed";
import { updateSource } from "./manage-sources";
import { POLL_TIMEOUT_SECONDS, pollJobId } from "./poll-queue";
import { askedToWaitUntil, backingOffUntil, readPollRecord, type PollCursor } from "./poll-record";
import { readSources, type FeedSource } from "./source-list";

const WARNINGS_KEPT = 10;

/** The queued task: a source that keeps failing is asked less and less often. */
export async function pollWhenDue(ctx: Context, { sourceId }: { sourceId: string }): Promise<void> {
  const [sources, record] = await Promise.all([readSources(ctx), readPollRecord(ctx, sourceId)]);
  const source = sources.find(({ id }) => id === sourceId);
  if (source?.enabled && !askedToWaitUntil(ctx, record) && !backingOffUntil(ctx, record))
    await pollLeased(ctx, source);
}

/** The operator's poll, which only the publisher's Retry-After holds back. */
export async function pollNow(ctx: Context, source: FeedSource): Promise<JobOutcome> {
  const until = askedToWaitUntil(ctx, await readPollRecord(ctx, source.id));
  if (until) return { status: "failed", error: `The server asked us to wait until ${until}` };
  return pollLeased(ctx, source);
}

function pollLeased(ctx: Context, source: FeedSource): Promise<JobOutcome> {
  const job = { id: pollJobId(source.id), timeoutSeconds: POLL_TIMEOUT_SECONDS };
  return runLeased<PollCursor>(ctx, job, async (_, run) => {
    try {
      return await poll(ctx, source, run);
    } catch (error) {
      if (error instanceof DownloadError && error.retryAt)
        await run.saveCursor({ ...run.cursor, retryAt: error.retryAt.toISOString() });
      throw error;
    }
  });
}

async function poll(ctx: Context, source: FeedSource, run: JobRun<PollCursor>): Promise<Counts> {
  const { id, url, name, blog, fullText } = source;
  const now = ctx.contentNow().toISOString();
  const settings = stableId(name, String(blog), String(fullText));
  const last = run.cursor?.read?.url === url ? run.cursor.read : undefined;
  const reply = await downloadFeed(url, last?.settings === settings ? last.validators : undefined);
  if (!reply) {
    if (last?.draftHashes.length) await updateSource(ctx, id, { checkedAt: now });
    return { items: last?.draftHashes.length ?? 0, added: 0, updated: 0, warnings: 0 };
  }

  const { drafts, warnings } = draftFeed(reply.feed, reply.url, source);
  const hashed = drafts.map((draft) => ({ draft, hash: hashDraft(draft) }));
  const stored = new Set(last?.draftHashes);
  const unseen = hashed.filter(({ hash }) => !stored.has(hash)).map(({ draft }) => draft);
  const counts = await ingestArticles(ctx, unseen, { silent: !last });

  const dates = drafts.map((draft) => getPublishedAt(draft, now)).sort();
  await updateSource(ctx, id, {
    // Some servers report an error as an empty feed, so one of those does not count as a check.
    ...(drafts.length > 0 && { checkedAt: now }),
    ...(!source.coversSince && { coversSince: dates[0] ?? now }),
  });
  // Saved last, so that a run that is killed before this point is done again in full.
  await run.saveCursor({
    read: {
      url,
      settings,
      validators: reply.validators,
      draftHashes: hashed.map(({ hash }) => hash),
      newestItemAt: dates.at(-1) ?? null,
      warnings: warnings.slice(0, WARNINGS_KEPT),
    },
  });
  return { items: drafts.length, ...counts, warnings: warnings.length };
}
