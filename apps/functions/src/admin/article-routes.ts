import { DocumentId, pageOf } from "@dawnwatch/shared/models/common";
import { z } from "zod";
import { correctArticle, requireArticle } from "../news/correct-article";
import { postArticle } from "../news/post-article";
import { previewArticles } from "../news/preview-articles";
import { articles } from "../news/stored-article";
import type { Context } from "../platform/context";
import { readPage } from "../platform/paging";
import { selectFields } from "../platform/select-fields";
import { toFullArticles } from "../reading/full-articles";
import {
  Correction,
  NewArticle,
  OperatorArticle,
  OperatorRow,
  Preview,
  PreviewItem,
} from "./article-schemas";
import { route, type AdminRoute } from "./route";

const MAX_PREVIEWS = 500;

const params = z.object({ id: DocumentId });

export const articleRoutes: AdminRoute[] = [
  route({
    method: "get",
    path: "/articles",
    summary: "List every article, newest first; hidden=true lists adverts and withdrawn ones",
    query: z.strictObject({
      hidden: z.enum(["true", "false"]).optional(),
      cursor: z.string().max(1000).optional(),
    }),
    reply: pageOf(OperatorRow),
    handle(ctx, { query: { hidden, cursor } }) {
      const all = selectFields(articles(ctx), OperatorRow.keyof().options);
      const listed = hidden ? all.where("visible", "==", hidden === "false") : all;
      return readPage(listed, "publishedAt", cursor);
    },
  }),
  route({
    method: "post",
    path: "/articles",
    summary: "Ingest an article of your own, which is labelled and pushed like any other",
    body: NewArticle,
    reply: OperatorArticle,
    handle: async (ctx, { body }) => describeArticle(ctx, await postArticle(ctx, body)),
  }),
  route({
    method: "get",
    path: "/articles/{id}",
    summary: "Read an article, hidden or not",
    params,
    reply: OperatorArticle,
    handle: (ctx, { params: { id } }) => describeArticle(ctx, id),
  }),
  route({
    method: "patch",
    path: "/articles/{id}",
    summary: "Correct an article for good; promo: false or withdrawn: false restores a hidden one",
    params,
    body: Correction,
    reply: OperatorArticle,
    async handle(ctx, { params: { id }, body }) {
      await correctArticle(ctx, id, body);
      return describeArticle(ctx, id);
    },
  }),
  route({
    method: "delete",
    path: "/articles/{id}",
    summary: "Withdraw an article; no later poll brings it back",
    params,
    reply: OperatorArticle,
    async handle(ctx, { params: { id } }) {
      await correctArticle(ctx, id, { withdrawn: true });
      return describeArticle(ctx, id);
    },
  }),
  route({
    method: "post",
    path: "/classify",
    summary: `Preview the labels and stories of up to ${MAX_PREVIEWS} items, and store nothing`,
    body: z.strictObject({ items: z.array(PreviewItem).max(MAX_PREVIEWS) }),
    maxBodyBytes: 5_000_000,
    reply: z.object({ items: z.array(Preview) }),
    handle: async (ctx, { body }) => ({ items: await previewArticles(ctx, body.items) }),
  }),
];

async function describeArticle(ctx: Context, id: string): Promise<z.infer<typeof OperatorArticle>> {
  const stored = await requireArticle(ctx, id);
  const [{ coverage = [], cves = [] } = {}] = await toFullArticles(ctx, [stored], "professional");
  return { ...stored, coverage, cves, corrected: Object.keys(stored.corrections).sort() };
}
