import { addMs, DAY_MS } from "@dawnwatch/shared/time";
import { SECTOR_LABELS } from "@dawnwatch/shared/vocabulary";
import type { WriteBatch } from "firebase-admin/firestore";
import { markForMatching, type MatchMark } from "../../content/match-marks";
import { putSearchEntry, putSearchRow, removeSearchEntry } from "../../content/search-entries";
import { putTombstone, removeTombstone } from "../../content/tombstones";
import type { Context } from "../../platform/context";
import { articles, toArticleRow, type StoredArticle } from "../stored-article";
import { alters, type ArticleChange } from "./article-change";

/** An older article matches alerts without a push. */
const MAX_PUSH_AGE_MS = 7 * DAY_MS;
const INDEXED_FIELDS = ["visible", "title", "summary", "companies", "sectors", "cveIds"] as const;

/** Also true for a newly hidden article, since matching deletes obsolete matches. */
export function needsMatching(change: ArticleChange): boolean {
  const isOrWasVisible = change.after.visible || change.before?.visible === true;
  return isOrWasVisible && alters(change, [...INDEXED_FIELDS, "severity"]);
}

/** Adds the article to the batch with its search entry, its tombstone and its match mark. */
export function writeChange(
  ctx: Context,
  batch: WriteBatch,
  change: ArticleChange,
  { batchId, silent }: Pick<MatchMark, "batchId" | "silent">,
): void {
  const { before, after } = change;
  const { id, publishedAt, isBlog, visible } = after;
  const item = { itemType: "article", itemId: id } as const;
  batch.set(articles(ctx).doc(id), after);

  if (before?.visible && (!visible || before.publishedAt !== publishedAt))
    removeSearchEntry(ctx, batch, { ...item, publishedAt: before.publishedAt });
  const row = toArticleRow(after);
  if (visible && alters(change, [...INDEXED_FIELDS, "publishedAt", "isBlog"]))
    putSearchEntry(ctx, batch, { ...item, publishedAt, isBlog, row, texts: getSearchTexts(after) });
  else if (visible) putSearchRow(ctx, batch, "article", row);

  if (before && before.visible !== visible)
    (visible ? removeTombstone : putTombstone)(ctx, batch, item);

  if (needsMatching(change)) {
    const isOld = addMs(publishedAt, MAX_PUSH_AGE_MS) < ctx.contentNow();
    const isSilent = silent || isOld || after.isBacklog;
    markForMatching(ctx, batch, { ...item, batchId, silent: isSilent, newlyExploited: false });
  }
}

function getSearchTexts({ title, summary, companies, sectors, cveIds }: StoredArticle): string[] {
  const sectorNames = sectors.flatMap((sector) => [sector, SECTOR_LABELS[sector]]);
  return [title, ...companies, ...sectorNames, summary, ...cveIds];
}
