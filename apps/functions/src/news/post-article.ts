import type { Context } from "../platform/context";
import { refusal } from "../platform/refusals";
import {
  findCitedCveIds,
  getLinkKey,
  OPERATOR_SOURCE_ID,
  type ArticleDraft,
} from "./article-draft";
import { ingestArticles } from "./ingest-articles";
import { recogniseDrafts } from "./store/recognise-drafts";
import { cleanHtml, cleanLine } from "./text/clean-html";
import { extractTextBlocks } from "./text/plain-text";
import { MAX_SUMMARY_LENGTH, summariseHtml } from "./text/summarise";

export interface ArticlePost {
  title: string;
  summary: string;
  sourceName: string;
  sourceUrl: string;
  bodyHtml?: string | null;
  publishedAt?: string | null;
  isBlog?: boolean | null;
}

/** Ingests `post` and returns its id. It replaces a stored article with the same `sourceUrl`. */
export async function postArticle(ctx: Context, post: ArticlePost): Promise<string> {
  const draft = draftPost(post);
  if (!draft.title)
    throw refusal("invalid-argument", "title: Must contain text", { field: "title" });
  await ingestArticles(ctx, [draft], { silent: false });
  const [recognised = draft] = await recogniseDrafts(ctx, [draft]);
  return recognised.id;
}

/** Unlike a feed's summary, the operator's is never treated as truncated. */
function draftPost(post: ArticlePost): ArticleDraft {
  const { sourceName, sourceUrl } = post;
  const summaryHtml = cleanHtml(post.summary, sourceUrl);
  const bodyHtml = cleanHtml(post.bodyHtml ?? "", sourceUrl) || summaryHtml;
  const summaryText = extractTextBlocks(summaryHtml).join(" ");
  const needsExcerpt = !summaryText || summaryText.length > MAX_SUMMARY_LENGTH;
  const summary = needsExcerpt ? summariseHtml(summaryHtml || bodyHtml).text : summaryText;
  const text = { title: cleanLine(post.title), summary, bodyHtml };
  const linkKey = getLinkKey(sourceUrl);
  return {
    ...text,
    id: linkKey,
    keys: { link: linkKey },
    sourceId: OPERATOR_SOURCE_ID,
    sourceName,
    sourceUrl,
    cveIds: findCitedCveIds(text),
    isBlog: post.isBlog ?? false,
    statedAt: post.publishedAt ?? null,
  };
}
