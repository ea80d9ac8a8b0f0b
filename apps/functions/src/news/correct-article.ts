import { randomUUID } from "node:crypto";
import { isEqual } from "es-toolkit";
import type { Context } from "../platform/context";
import { refusal } from "../platform/refusals";
import { citedCveIds } from "./article-draft";
import { changeArticles } from "./store/change-articles";
import { articles, type ArticleContent, type StoredArticle } from "./stored-article";
import { readableHtml, textBlocks, toParagraphs } from "./text/readable-text";

/** A `storyId` of null takes the article out of its story. */
export type Correction = Partial<Omit<ArticleContent, "storyId">> & { storyId?: string | null };

export async function requireArticle(ctx: Context, id: string): Promise<StoredArticle> {
  const article = (await articles(ctx).doc(id).get()).data();
  if (!article) throw refusal("not-found", `There is no article ${id}`);
  return article;
}

/** Overrules the source and the classifier on these fields, now and at every later poll. */
export async function correctArticle(
  ctx: Context,
  id: string,
  { storyId, ...correction }: Correction,
): Promise<void> {
  if (correction.publishedAt && new Date(correction.publishedAt) > ctx.contentNow())
    throw refusal("invalid-argument", "publishedAt: Lies in the future", { field: "publishedAt" });
  await changeArticles(ctx, [id], { silent: true }, async () => {
    const before = await requireArticle(ctx, id);
    if (storyId) await requireStory(ctx, storyId);
    const corrections = {
      ...before.corrections,
      ...correction,
      ...followingFrom(correction, before),
      ...(storyId !== undefined && { storyId: storyId ?? randomUUID() }),
    };
    return [{ before, stated: { ...before, corrections } }];
  });
}

/** A body that only repeated the summary follows it, and the CVE ids follow the text. */
function followingFrom(correction: Correction, before: StoredArticle): Partial<ArticleContent> {
  const following: Partial<ArticleContent> = {};
  if (correction.bodyHtml !== undefined)
    following.bodyHtml = readableHtml(correction.bodyHtml, before.sourceUrl);
  else if (correction.summary && textBlocks(before.bodyHtml).join(" ") === before.summary)
    following.bodyHtml = toParagraphs(correction.summary);

  const cveIds = citedCveIds({ ...before, ...correction, ...following });
  if (!correction.cveIds && !isEqual(cveIds, citedCveIds(before))) following.cveIds = cveIds;
  return following;
}

async function requireStory(ctx: Context, storyId: string): Promise<void> {
  const { empty } = await articles(ctx).where("storyId", "==", storyId).select().limit(1).get();
  if (empty)
    throw refusal("invalid-argument", `storyId: There is no story ${storyId}`, {
      field: "storyId",
    });
}
