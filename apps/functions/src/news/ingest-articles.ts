import { pick, sortBy, uniqBy } from "es-toolkit";
import type { Context } from "../platform/context";
import { hashDraft, publicationDate, type ArticleDraft } from "./article-draft";
import { classifyArticle } from "./classify/classify-article";
import { changeArticles } from "./store/change-articles";
import type { ArticleEdit } from "./store/derive-fields";
import { recogniseDrafts, rememberKeys, type RecognisedDraft } from "./store/recognise-drafts";

/**
 * Stores what is new or changed among one source's drafts, and has it matched against alerts. A
 * `silent` ingestion pushes nothing. Running it again with the same drafts writes nothing.
 */
export async function ingestArticles(
  ctx: Context,
  drafts: ArticleDraft[],
  options: { silent: boolean },
): Promise<{ added: number; updated: number }> {
  const now = ctx.contentNow().toISOString();
  // Oldest first, so that the first report of an event leads its story.
  const ordered = sortBy(drafts, [(draft) => publicationDate(draft, now)]);
  const changes = await changeArticles(ctx, ordered, options, async (part, batch) => {
    const recognised = uniqBy(await recogniseDrafts(ctx, part), ({ id }) => id);
    const news = recognised.filter(isNewOrChanged);
    for (const one of news) rememberKeys(ctx, batch, one);
    return news.map((one) => toEdit(one, now));
  });
  const updated = changes.filter((change) => change.before).length;
  return { added: changes.length - updated, updated };
}

/** Two feeds that carry one page would otherwise overwrite each other at every poll. */
function isNewOrChanged({ draft, stored }: RecognisedDraft): boolean {
  return !stored || (stored.sourceId === draft.sourceId && stored.draftHash !== hashDraft(draft));
}

function toEdit({ id, draft, stored }: RecognisedDraft, now: string): ArticleEdit {
  const firstSeenAt = stored?.firstSeenAt ?? now;
  const dated = publicationDate(draft, firstSeenAt);
  return {
    before: stored,
    stated: {
      ...pick(draft, ["sourceId", "sourceName", "sourceUrl", "isBlog"]),
      ...pick(draft, ["title", "summary", "bodyHtml", "cveIds"]),
      ...classifyArticle(draft),
      ...(draft.vetted && { promo: false }),
      id,
      firstSeenAt,
      // A publisher who dates an article anew when editing it does not move it up the Feed.
      publishedAt: stored && dated === firstSeenAt ? stored.publishedAt : dated,
      sourceTitle: draft.title,
      draftHash: hashDraft(draft),
      corrections: stored?.corrections ?? {},
    },
  };
}
