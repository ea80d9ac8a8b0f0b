import { isEqual, pick } from "es-toolkit";
import type { StoredArticle } from "../stored-article";

export interface ArticleChange {
  /** Missing for a new article. */
  before?: StoredArticle;
  after: StoredArticle;
}

export function alters({ before, after }: ArticleChange, fields: (keyof StoredArticle)[]): boolean {
  return !before || !isEqual(pick(before, fields), pick(after, fields));
}
