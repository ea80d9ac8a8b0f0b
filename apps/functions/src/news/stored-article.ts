import { truncateArticleRow } from "@dawnwatch/shared/list-rows";
import type { ArticleLink } from "@dawnwatch/shared/models/article";
import { ArticleRow } from "@dawnwatch/shared/models/article-row";
import type { SectorOrUnknown } from "@dawnwatch/shared/vocabulary";
import { pick } from "es-toolkit";
import { collection } from "../platform/collections";
import type { Labels } from "./classify/labels";
import type { StorySignature } from "./stories/story-signature";

/** All that the operator can overrule. `summary` is whole here; `toArticleRow` cuts it for lists. */
export interface ArticleContent
  extends Omit<ArticleRow, "id" | "tags" | "lead" | "otherSourceCount" | "updatedAt">, Labels {
  bodyHtml: string;
  withdrawn: boolean;
}

export interface StoredArticle extends ArticleContent, Omit<ArticleRow, "tags"> {
  /** False for an advert or a withdrawn article, which no reader is shown and which never leads. */
  visible: boolean;
  firstSeenAt: string;
  /** It was ingested silently, as by a new source's first poll, so later edits push nothing either. */
  isBacklog: boolean;
  /** Only this source and the operator may update it. */
  sourceId: string;
  /** Its title as that source gives it, whatever the operator has made of it. */
  sourceTitle: string;
  /** Of all that the source last said. */
  draftHash: string;
  /** Already applied to the other fields, and applied again whenever the source updates them. */
  corrections: Partial<ArticleContent>;
  signature: StorySignature;
  /** `sectors`, or "unknown" if there are none: what the Feed's sector filter asks for. */
  feedSectors: SectorOrUnknown[];
  citesCves: boolean;
}

export const articles = collection<StoredArticle>("articles");

/** Select these to read rows without transferring bodies. */
export const ARTICLE_ROW_FIELDS = ArticleRow.keyof().options;

export function toArticleRow(article: ArticleRow): ArticleRow {
  return truncateArticleRow(pick(article, ARTICLE_ROW_FIELDS));
}

export function toArticleLink(article: ArticleLink): ArticleLink {
  return pick(article, ["id", "title", "sourceName", "sourceUrl", "publishedAt"]);
}
