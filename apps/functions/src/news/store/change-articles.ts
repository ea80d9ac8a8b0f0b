import { addMs, DAY_MS } from "@dawnwatch/shared/time";
import { SECTOR_LABELS } from "@dawnwatch/shared/vocabulary";
import { Mutex } from "es-toolkit";
import type { WriteBatch } from "firebase-admin/firestore";
import { markForMatching, type MatchMark } from "../../content/match-marks";
import { putSearchEntry, removeSearchEntry } from "../../content/search-entries";
import { putTombstone, removeTombstone } from "../../content/tombstones";
import type { Context } from "../../platform/context";
import { guardedWrite } from "../../platform/guarded-write";
import { articles, type StoredArticle } from "../stored-article";
import { alters, type ArticleChange } from "./article-change";
import { deriveFields, type ArticleEdit } from "./derive-fields";
import { joinStories } from "./join-stories";
import { newsRevision } from "./revision";
import { settleStories } from "./settle-stories";

/** An older article collects alert matches, but is no longer worth a push. */
const NEWS_FOR_MS = 7 * DAY_MS;
const FOUND_BY = ["visible", "title", "summary", "companies", "sectors", "cveIds"] as const;

type Matching = Pick<MatchMark, "batchId" | "silent">;

const turns = new WeakMap<Context, Mutex>();

/**
 * The only way that articles are written. Stories span sources, so writers must not overlap: a
 * batch commits only if no other did since `edit` began to read, and is worked out again if one did.
 */
export async function changeArticles(
  ctx: Context,
  matching: Matching,
  edit: (batch: WriteBatch) => Promise<ArticleEdit[]>,
): Promise<ArticleChange[]> {
  let changes: ArticleChange[] = [];
  // Writers in one process take turns, which spares them losing to each other.
  const turn = turns.get(ctx) ?? new Mutex();
  turns.set(ctx, turn);
  await turn.acquire();
  try {
    await guardedWrite(newsRevision(ctx), async (current, batch) => {
      changes = await deriveFields(ctx, await edit(batch));
      if (changes.length === 0) return undefined;
      changes = await settleStories(ctx, batch, await joinStories(ctx, batch, changes));
      for (const change of changes) writeChange(ctx, batch, change, matching);
      return { revision: (current?.revision ?? 0) + 1 };
    });
  } finally {
    turn.release();
  }
  return changes;
}

export function needsMatching(change: ArticleChange): boolean {
  return change.after.visible && alters(change, [...FOUND_BY]);
}

function writeChange(
  ctx: Context,
  batch: WriteBatch,
  change: ArticleChange,
  { batchId, silent }: Matching,
): void {
  const { before, after } = change;
  const { id, publishedAt, isBlog, visible } = after;
  const item = { itemType: "article", itemId: id } as const;
  batch.set(articles(ctx).doc(id), after);

  if (before?.visible && (!visible || before.publishedAt !== publishedAt))
    removeSearchEntry(ctx, batch, { ...item, publishedAt: before.publishedAt });
  if (visible && alters(change, [...FOUND_BY, "publishedAt", "isBlog"]))
    putSearchEntry(ctx, batch, { ...item, publishedAt, isBlog, texts: searchTexts(after) });

  if (before && before.visible !== visible)
    (visible ? removeTombstone : putTombstone)(ctx, batch, item);

  if (needsMatching(change)) {
    const old = addMs(publishedAt, NEWS_FOR_MS) < ctx.contentNow();
    markForMatching(ctx, batch, { ...item, batchId, silent: silent || old, newlyExploited: false });
  }
}

function searchTexts({ title, summary, companies, sectors, cveIds }: StoredArticle): string[] {
  const sectorNames = sectors.flatMap((sector) => [sector, SECTOR_LABELS[sector]]);
  return [title, ...companies, ...sectorNames, summary, ...cveIds];
}
