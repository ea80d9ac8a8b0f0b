import type { CallHandler } from "../platform/calls";
import { readPage } from "../platform/paging";
import { selectFields } from "../platform/select-fields";
import { feedQuery } from "./feed-query";
import { ARTICLE_ROW_FIELDS, toArticleRow } from "./stored-article";

export const listArticles: CallHandler<"listArticles"> = async (ctx, input, { plan }) => {
  const rows = selectFields(feedQuery(ctx, input.filters ?? {}, plan), ARTICLE_ROW_FIELDS);
  const page = await readPage(rows, "publishedAt", input.cursor);
  return { ...page, items: page.items.map(toArticleRow) };
};
