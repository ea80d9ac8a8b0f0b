import { ArticleLink } from "@dawnwatch/shared/models/article";
import { chunk, orderBy, uniq, uniqBy } from "es-toolkit";
import { articles, type StoredArticle } from "../news/stored-article";
import { readAll, VALUES_PER_QUERY } from "../platform/collections";
import type { Context } from "../platform/context";

const OPERATORS = { storyId: "in", cveIds: "array-contains-any" } as const;
const LINK_FIELDS = [...ArticleLink.keyof().options, "storyId", "cveIds", "isBlog"] as const;

type Link = Pick<StoredArticle, (typeof LINK_FIELDS)[number]>;

/** The visible articles of these stories, or those that cite these CVEs, newest first. */
export async function readArticleLinks(
  ctx: Context,
  field: keyof typeof OPERATORS,
  values: string[],
  limitPerValue: number,
): Promise<Link[]> {
  const found = await Promise.all(
    chunk(uniq(values), VALUES_PER_QUERY).map((some) =>
      readAll(
        articles(ctx)
          .where("visible", "==", true)
          .where(field, OPERATORS[field], some)
          .orderBy("publishedAt", "desc")
          .limit(some.length * limitPerValue)
          .select(...LINK_FIELDS),
      ),
    ),
  );
  const links = uniqBy(found.flat() as Link[], (link) => link.id);
  return orderBy(links, ["publishedAt", "id"], ["desc"]);
}
