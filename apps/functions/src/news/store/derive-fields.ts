import { UNKNOWN_SECTOR } from "@dawnwatch/shared/vocabulary";
import type { Context } from "../../platform/context";
import type { ArticleContent, StoredArticle } from "../stored-article";
import { buildStorySignature } from "../stories/story-signature";
import type { ArticleChange } from "./article-change";
import { createSeverityRater } from "./severity-rater";

type Stated = Omit<ArticleContent, "severity" | "storyId" | "withdrawn"> &
  Pick<
    StoredArticle,
    "id" | "sourceId" | "sourceTitle" | "draftHash" | "firstSeenAt" | "isBacklog" | "corrections"
  >;

export interface ArticleEdit {
  before?: StoredArticle;
  stated: Stated;
}

/** Applies the operator's corrections, and works out the fields that follow from the others. */
export async function deriveFields(ctx: Context, edits: ArticleEdit[]): Promise<ArticleChange[]> {
  const corrected = edits.map(({ before, stated }) => {
    const alone = { storyId: stated.id, lead: false, otherSourceCount: 0, withdrawn: false };
    return { before, article: { ...alone, ...before, ...stated, ...stated.corrections } };
  });
  const rate = await createSeverityRater(
    ctx,
    corrected.map(({ article }) => article),
  );
  return corrected.map(({ before, article }) => ({
    before,
    after: {
      ...article,
      severity: rate(article),
      visible: !article.promo && !article.withdrawn,
      signature: buildStorySignature(article),
      feedSectors: article.sectors.length > 0 ? article.sectors : [UNKNOWN_SECTOR],
      citesCves: article.cveIds.length > 0,
      updatedAt: ctx.contentNow().toISOString(),
    },
  }));
}
