import { zipWith } from "es-toolkit";
import type { Context } from "../platform/context";
import { stableId } from "../platform/hashes";
import { draftArticle } from "./article-draft";
import { classifyArticle } from "./classify/classify-article";
import type { Labels, NewsText } from "./classify/labels";
import { createSeverityRater } from "./store/severity-rater";
import type { StoredArticle } from "./stored-article";
import { groupStories } from "./stories/group-stories";
import { buildStorySignature } from "./stories/story-signature";

type Preview = Labels & Pick<StoredArticle, "severity" | "cveIds" | "storyId">;

/** What ingestion would make of these feed items, grouped among themselves. Stores nothing. */
export async function previewArticles(
  ctx: Context,
  items: (NewsText & { publishedAt?: string | null })[],
): Promise<Preview[]> {
  const labelled = items.map((item, position) => {
    const draft = draftArticle(
      { ...item, url: item.sourceUrl },
      { id: "preview", name: item.sourceName, blog: false, fullText: false },
    );
    const publishedAt = draft.statedAt ?? ctx.contentNow().toISOString();
    const id = stableId(draft.id, String(position));
    return { ...draft, ...classifyArticle(draft), id, publishedAt, corrections: {} };
  });
  const rate = await createSeverityRater(ctx, labelled);
  const storyIds = groupStories(
    labelled.map((article) => ({ id: article.id, signature: buildStorySignature(article) })),
  );
  return zipWith(labelled, storyIds, (article, storyId) => ({
    ...article,
    severity: rate(article),
    storyId,
  }));
}
