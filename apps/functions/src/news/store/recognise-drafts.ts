import { splitWords } from "@dawnwatch/shared/words";
import { compact, intersection } from "es-toolkit";
import type { WriteBatch } from "firebase-admin/firestore";
import { collection, readByIds } from "../../platform/collections";
import type { Context } from "../../platform/context";
import type { ArticleDraft } from "../article-draft";
import { articles, type StoredArticle } from "../stored-article";

/** Every key that an article has ever come under. */
const articleKeys = collection<{ articleId: string }>("articleKeys");

export interface RecognisedDraft {
  id: string;
  draft: ArticleDraft;
  stored?: StoredArticle;
}

/** Finds the stored article, if any, that each draft is a version of. */
export async function recogniseDrafts(
  ctx: Context,
  drafts: ArticleDraft[],
): Promise<RecognisedDraft[]> {
  const known = await readByIds(articleKeys(ctx), drafts.flatMap(keysOf));
  const found = await readByIds(articles(ctx), [
    ...Array.from(known.values(), (key) => key.articleId),
    ...drafts.map((draft) => draft.id),
  ]);
  const under = (key = ""): StoredArticle | undefined => found.get(known.get(key)?.articleId ?? "");
  return drafts.map((draft) => {
    const sameText = under(draft.keys.text);
    const stored =
      found.get(draft.id) ??
      under(draft.keys.link) ??
      under(draft.keys.guid) ??
      (sameText && titlesAgree(sameText, draft) ? sameText : undefined);
    return { id: stored?.id ?? draft.id, draft, stored };
  });
}

export function rememberKeys(
  ctx: Context,
  batch: WriteBatch,
  { id, draft }: RecognisedDraft,
): void {
  for (const key of keysOf(draft)) batch.set(articleKeys(ctx).doc(key), { articleId: id });
}

function keysOf({ keys }: ArticleDraft): string[] {
  return compact([keys.link, keys.guid, keys.text]);
}

/** Some sources give every item the same text, so half of the title must agree as well. */
function titlesAgree(stored: StoredArticle, draft: ArticleDraft): boolean {
  const words = splitWords(draft.title);
  return intersection(words, splitWords(stored.sourceTitle)).length >= words.length / 2;
}
