import type { CallHandler } from "../platform/calls";
import { readPage } from "../platform/paging";
import { feedQuery } from "./feed-query";
import { ARTICLE_ROW_FIELDS, toArticleRow, type StoredArticle } from "./stored-article";
import type { Query } from "firebase-admin/firestore";

export const listArticles: CallHandler<"listArticles"> = async (ctx, input, { plan }) => {
  const rows = feedQuery(ctx, input.filters ?? {}, plan).select(...ARTICLE_ROW_FIELDS);
  const page = await readPage(rows as Query<StoredArticle>, "publishedAt", input.cursor);
  return { ...page, items: page.items.map(toArticleRow) };
};
