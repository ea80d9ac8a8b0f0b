import { pick, sortBy, uniqBy } from "es-toolkit";
import type { Context } from "../platform/context";
import { getPublishedAt, hashDraft, OPERATOR_SOURCE_ID, type ArticleDraft } from "./article-draft";
import { classifyArticle } from "./classify/classify-article";
import { changeArticles } from "./store/change-articles";
import type { ArticleEdit } from "./store/derive-fields";
import { recogniseDrafts, rememberKeys, type RecognisedDraft } from "./store/recognise-drafts";

/**
 * Stores the new or changed `drafts` of one source, and queues alert matching. With
 * `options.silent`, matches send no push. Idempotent: the same drafts write nothing again.
 */
export async function ingestArticles(
  ctx: Context,
  drafts: ArticleDraft[],
  options: { silent: boolean },
): Promise<{ added: number; updated: number }> {
  const now = ctx.contentNow().toISOString();
  // Oldest first, so that the first report of an event becomes its story's lead.
  const sortedDrafts = sortBy(drafts, [(draft) => getPublishedAt(draft, now)]);
  const changes = await changeArticles(ctx, sortedDrafts, options, async (chunk, batch) => {
    const recognised = uniqBy(await recogniseDrafts(ctx, chunk), ({ id }) => id);
    const changed = recognised.filter(isNewOrChanged);
    for (const entry of changed) rememberKeys(ctx, batch, entry);
    return changed.map((entry) => toEdit(entry, now, options.silent));
  });
  const updated = changes.filter((change) => change.before).length;
  return { added: changes.length - updated, updated };
}

function isNewOrChanged({ draft, stored }: RecognisedDraft): boolean {
  if (!stored) return true;
  // Two feeds that list the same URL would otherwise overwrite each other at every poll.
  const mayUpdate = draft.sourceId === stored.sourceId || draft.sourceId === OPERATOR_SOURCE_ID;
  return mayUpdate && stored.draftHash !== hashDraft(draft);
}

function toEdit(
  { id, draft, stored }: RecognisedDraft,
  now: string,
  isBacklog: boolean,
): ArticleEdit {
  const firstSeenAt = stored?.firstSeenAt ?? now;
  const publishedAt = getPublishedAt(draft, firstSeenAt);
  return {
    before: stored,
    stated: {
      ...pick(draft, ["sourceId", "sourceName", "sourceUrl", "isBlog"]),
      ...pick(draft, ["title", "summary", "bodyHtml", "cveIds"]),
      ...classifyArticle(draft),
      ...(draft.sourceId === OPERATOR_SOURCE_ID && { promo: false }),
      id,
      firstSeenAt,
      isBacklog: stored?.isBacklog ?? isBacklog,
      // An edit with a later date keeps the article's position in the Feed.
      publishedAt: stored && publishedAt === firstSeenAt ? stored.publishedAt : publishedAt,
      sourceTitle: draft.title,
      draftHash: hashDraft(draft),
      corrections: stored?.corrections ?? {},
    },
  };
}
