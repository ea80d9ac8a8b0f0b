import { addMs, DAY_MS } from "@dawnwatch/shared/time";
import { SECTOR_LABELS } from "@dawnwatch/shared/vocabulary";
import type { WriteBatch } from "firebase-admin/firestore";
import { markForMatching, type MatchMark } from "../../content/match-marks";
import { putSearchEntry, putSearchRow, removeSearchEntry } from "../../content/search-entries";
import { putTombstone, removeTombstone } from "../../content/tombstones";
import type { Context } from "../../platform/context";
import { articles, toArticleRow, type StoredArticle } from "../stored-article";
import { alters, type ArticleChange } from "./article-change";

/** An older article collects alert matches, but is no longer worth a push. */
const NEWS_FOR_MS = 7 * DAY_MS;
const FOUND_BY = ["visible", "title", "summary", "companies", "sectors", "cveIds"] as const;

/** Matching also takes back the matches of an article that no longer earns them. */
export function needsMatching(change: ArticleChange): boolean {
  const everShown = change.after.visible || change.before?.visible === true;
  return everShown && alters(change, [...FOUND_BY, "severity"]);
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
  if (visible && alters(change, [...FOUND_BY, "publishedAt", "isBlog"]))
    putSearchEntry(ctx, batch, { ...item, publishedAt, isBlog, row, texts: searchTexts(after) });
  else if (visible) putSearchRow(ctx, batch, "article", row);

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
