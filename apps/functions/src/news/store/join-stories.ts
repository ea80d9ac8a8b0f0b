import { difference } from "es-toolkit";
import type { WriteBatch } from "firebase-admin/firestore";
import type { Context } from "../../platform/context";
import { readFieldsByIds } from "../../platform/select-fields";
import { articles, type StoredArticle } from "../stored-article";
import { chooseStory } from "../stories/choose-story";
import type { ArticleChange } from "./article-change";
import { readStoryIndex } from "./story-index";

/** Puts each new or restored article in the story that it reports, in the order given. */
export async function joinStories(
  ctx: Context,
  batch: WriteBatch,
  changes: ArticleChange[],
): Promise<ArticleChange[]> {
  const arrivals = changes.filter(seeksStory).map(({ after }) => after);
  const index = await readStoryIndex(ctx, arrivals);
  const searches = arrivals.map((article) => {
    const candidateIds = index.candidateIds(article);
    index.add(article);
    return { article, candidateIds };
  });
  index.save(batch);

  const storedIds = difference(
    searches.flatMap((search) => search.candidateIds),
    arrivals.map((article) => article.id),
  );
  const stored = await readFieldsByIds(articles(ctx), storedIds, [
    "storyId",
    "signature",
    "visible",
  ]);
  const placed = new Map<string, StoredArticle>();
  for (const { article, candidateIds } of searches) {
    const candidates = candidateIds
      .flatMap((id) => placed.get(id) ?? stored.get(id) ?? [])
      .filter((candidate) => candidate.visible);
    const storyId = chooseStory(article.signature, candidates) ?? article.storyId;
    placed.set(article.id, { ...article, storyId });
  }
  return changes.map(({ before, after }) => ({ before, after: placed.get(after.id) ?? after }));
}

/** An advert has no keys, so it looks for its story only once it is restored. */
function seeksStory({ before, after }: ArticleChange): boolean {
  return (
    after.signature.keys.length > 0 && !before?.signature.keys.length && !after.corrections.storyId
  );
}
