import type { ArticleRow } from "@dawnwatch/shared/models/article-row";
import { collection } from "../platform/collections";
import type { Labels } from "./classify/labels";

/** `summary` is whole here; `toArticleRow` cuts it for lists. */
export interface StoredArticle extends ArticleRow, Labels {
  bodyHtml: string;
  /** False for an advert or a withdrawn article, which no reader is shown and which never leads. */
  visible: boolean;
  firstSeenAt: string;
}

export const articles = collection<StoredArticle>("articles");
