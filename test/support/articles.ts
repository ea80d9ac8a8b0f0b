import { randomUUID } from "node:crypto";
import { correctArticle, requireArticle } from "@dawnwatch/functions/news/correct-article";
import { postArticle } from "@dawnwatch/functions/news/post-article";

/**
 * Ingests an article as the operator would, and gives it as stored. Any other field (a label,
 * `cveIds`, `promo`, `withdrawn`, another article's `storyId`, or null for a story of its own) is
 * then set as a correction. Matching is queued, not run.
 */
export async function addArticle({ ctx }, fields) {
  const {
    title,
    summary = "",
    sourceName = "Harbour Wire",
    sourceUrl = `https://news.example.test/${randomUUID()}`,
    bodyHtml,
    publishedAt,
    isBlog,
    ...correction
  } = fields;
  const id = await postArticle(ctx, {
    title,
    summary,
    sourceName,
    sourceUrl,
    bodyHtml,
    publishedAt: publishedAt && new Date(publishedAt).toISOString(),
    isBlog,
  });
  const given = Object.entries(correction).filter(([, value]) => value !== undefined);
  if (given.length > 0) await correctArticle(ctx, id, Object.fromEntries(given));
  return requireArticle(ctx, id);
}
