import { pick } from "es-toolkit";
import type { WriteBatch } from "firebase-admin/firestore";
import type { Context } from "../../platform/context";
import { readFieldsByIds } from "../../platform/select-fields";
import { articles, type StoredArticle } from "../stored-article";
import { chooseStory } from "../stories/choose-story";
import type { ArticleChange } from "./article-change";
import { CANDIDATE_FIELDS, type StoryCache } from "./story-cache";
import { readStoryIndex } from "./story-index";

/** Assigns a `storyId` to each new or restored article, in the order of `changes`. */
export async function joinStories(
  ctx: Context,
  batch: WriteBatch,
  changes: ArticleChange[],
  { candidatesById }: StoryCache,
): Promise<ArticleChange[]> {
  const unassigned = changes.filter(needsStory).map(({ after }) => after);
  const index = await readStoryIndex(ctx, unassigned);
  const searches = unassigned.map((article) => {
    const candidateIds = index.findCandidateIds(article);
    index.addArticle(article);
    return { article, candidateIds };
  });
  index.writeChanges(batch);

  for (const { after } of changes) candidatesById.set(after.id, pick(after, CANDIDATE_FIELDS));
  const missingIds = searches
    .flatMap((search) => search.candidateIds)
    .filter((id) => !candidatesById.has(id));
  for (const [id, candidate] of await readFieldsByIds(articles(ctx), missingIds, CANDIDATE_FIELDS))
    candidatesById.set(id, candidate);

  const assigned = new Map<string, StoredArticle>();
  for (const { article, candidateIds } of searches) {
    const candidates = candidateIds
      .flatMap((id) => candidatesById.get(id) ?? [])
      .filter((candidate) => candidate.visible);
    const storyId = chooseStory(article.signature, candidates) ?? article.storyId;
    assigned.set(article.id, { ...article, storyId });
    candidatesById.set(article.id, { ...pick(article, CANDIDATE_FIELDS), storyId });
  }
  return changes.map(({ before, after }) => ({ before, after: assigned.get(after.id) ?? after }));
}

/** An advert has no signature keys, so it is assigned a story only when it is restored. */
function needsStory({ before, after }: ArticleChange): boolean {
  return (
    after.signature.keys.length > 0 && !before?.signature.keys.length && !after.corrections.storyId
  );
}
