import type { Context } from "../platform/context";
import { refusal } from "../platform/refusals";
import { draftArticle } from "./article-draft";
import { ingestArticles } from "./ingest-articles";
import { recogniseDrafts } from "./store/recognise-drafts";

export interface ArticlePost {
  title: string;
  summary: string;
  sourceName: string;
  sourceUrl: string;
  bodyHtml?: string | null;
  publishedAt?: string | null;
  isBlog?: boolean | null;
}

/** Ingests the operator's own article and gives its id. Posting its address again updates it. */
export async function postArticle(ctx: Context, post: ArticlePost): Promise<string> {
  const { keys, ...drafted } = draftArticle(
    { ...post, url: post.sourceUrl, content: post.bodyHtml ?? "" },
    { id: "operator", name: post.sourceName, blog: post.isBlog ?? false, fullText: true },
  );
  if (!drafted.title) throw refusal("invalid-argument", "title: Holds no text", { field: "title" });
  const draft = { ...drafted, keys: { link: keys.link }, vetted: true };
  await ingestArticles(ctx, [draft], { silent: false });
  const [recognised = draft] = await recogniseDrafts(ctx, [draft]);
  return recognised.id;
}
