import { randomUUID } from "node:crypto";
import { isEqual } from "es-toolkit";
import type { Context } from "../platform/context";
import { refusal } from "../platform/refusals";
import { findCitedCveIds } from "./article-draft";
import { changeArticles } from "./store/change-articles";
import { articles, type ArticleContent, type StoredArticle } from "./stored-article";
import { cleanHtml } from "./text/clean-html";
import { toParagraphs } from "./text/plain-text";
import { summariseHtml } from "./text/summarise";

/** A `storyId` of null takes the article out of its story. */
export type Correction = Partial<Omit<ArticleContent, "storyId">> & { storyId?: string | null };

export async function requireArticle(ctx: Context, id: string): Promise<StoredArticle> {
  const article = (await articles(ctx).doc(id).get()).data();
  if (!article) throw refusal("not-found", `There is no article ${id}`);
  return article;
}

/** Stores `correction`, whose fields override the source and the classifier at every later poll. */
export async function correctArticle(
  ctx: Context,
  id: string,
  { storyId, ...correction }: Correction,
): Promise<void> {
  if (correction.publishedAt && new Date(correction.publishedAt) > ctx.contentNow())
    throw refusal("invalid-argument", "publishedAt: Must not be in the future", {
      field: "publishedAt",
    });
  await changeArticles(ctx, [id], { silent: true }, async () => {
    const before = await requireArticle(ctx, id);
    if (storyId) await requireStory(ctx, storyId);
    const corrections = {
      ...before.corrections,
      ...correction,
      ...getDependentFields(correction, before),
      ...(storyId !== undefined && { storyId: storyId ?? randomUUID() }),
    };
    return [{ before, stated: { ...before, corrections } }];
  });
}

/** Updates a `bodyHtml` that was built from the summary, and `cveIds` that came from the text. */
function getDependentFields(
  correction: Correction,
  before: StoredArticle,
): Partial<ArticleContent> {
  const fields: Partial<ArticleContent> = {};
  if (correction.bodyHtml !== undefined)
    fields.bodyHtml = cleanHtml(correction.bodyHtml, before.sourceUrl);
  else if (correction.summary && isBodyFromSummary(before))
    fields.bodyHtml = toParagraphs(correction.summary);

  const cveIds = findCitedCveIds({ ...before, ...correction, ...fields });
  if (!correction.cveIds && !isEqual(cveIds, findCitedCveIds(before))) fields.cveIds = cveIds;
  return fields;
}

function isBodyFromSummary({ summary, bodyHtml }: StoredArticle): boolean {
  const { text, isExcerpt } = summariseHtml(bodyHtml);
  return !isExcerpt && summary.startsWith(text.replace(/…$/, ""));
}

async function requireStory(ctx: Context, storyId: string): Promise<void> {
  const { empty } = await articles(ctx).where("storyId", "==", storyId).select().limit(1).get();
  if (empty)
    throw refusal("invalid-argument", `storyId: There is no story ${storyId}`, {
      field: "storyId",
    });
}
