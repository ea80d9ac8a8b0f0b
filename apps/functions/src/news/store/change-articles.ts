import { randomUUID } from "node:crypto";
import { chunk, Mutex } from "es-toolkit";
import type { WriteBatch } from "firebase-admin/firestore";
import { matchQueue } from "../../content/match-marks";
import type { Context } from "../../platform/context";
import { guardedWrite } from "../../platform/guarded-write";
import type { ArticleChange } from "./article-change";
import { deriveFields, type ArticleEdit } from "./derive-fields";
import { joinStories } from "./join-stories";
import { newsRevision } from "./revision";
import { settleStories } from "./settle-stories";
import { saveStoryCache, takeStoryCache, type StoryCache } from "./story-cache";
import { needsMatching, writeChange } from "./write-change";

/** Even with the longest bodies, this many stay under Firestore's 10 MiB a request. */
const ARTICLES_PER_COMMIT = 20;

/**
 * The only way that articles are written: `edit` turns each few of `inputs` into edits, and
 * matching is queued at the end. Stories span sources, so writers must not overlap. A batch commits
 * only if no other did since `edit` began to read, and is worked out again if one did.
 */
export async function changeArticles<Input>(
  ctx: Context,
  inputs: Input[],
  { silent }: { silent: boolean },
  edit: (part: Input[], batch: WriteBatch) => Promise<ArticleEdit[]>,
): Promise<ArticleChange[]> {
  const batchId = randomUUID();
  const committed: ArticleChange[] = [];
  for (const part of chunk(inputs, ARTICLES_PER_COMMIT)) {
    const changes = await inTurn(ctx, () =>
      commitEdits(ctx, (batch) => edit(part, batch), { batchId, silent }),
    );
    committed.push(...changes);
  }
  if (committed.some(needsMatching)) await ctx.tasks.enqueue(matchQueue, { batchId });
  return committed;
}

async function commitEdits(
  ctx: Context,
  getEdits: (batch: WriteBatch) => Promise<ArticleEdit[]>,
  matchOptions: { batchId: string; silent: boolean },
): Promise<ArticleChange[]> {
  let changes: ArticleChange[] = [];
  let cache: StoryCache | undefined;
  const written = await guardedWrite(newsRevision(ctx), async (current, batch) => {
    changes = await deriveFields(ctx, await getEdits(batch));
    if (changes.length === 0) return undefined;
    const revision = current?.revision ?? 0;
    cache = takeStoryCache(ctx, revision);
    changes = await joinStories(ctx, batch, changes, cache);
    changes = await settleStories(ctx, batch, changes, cache);
    for (const change of changes) writeChange(ctx, batch, change, matchOptions);
    return { revision: revision + 1 };
  });
  if (written && cache) saveStoryCache(ctx, cache, written.revision);
  return changes;
}

const turns = new WeakMap<Context, Mutex>();

/** Writers in one server instance wait for each other, which spares them losing to each other. */
async function inTurn<Result>(ctx: Context, write: () => Promise<Result>): Promise<Result> {
  const turn = turns.get(ctx) ?? new Mutex();
  turns.set(ctx, turn);
  await turn.acquire();
  return write().finally(() => turn.release());
}
