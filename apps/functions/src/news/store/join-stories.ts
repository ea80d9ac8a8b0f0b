import { difference, uniq } from "es-toolkit";
import type { WriteBatch } from "firebase-admin/firestore";
import type { Context } from "../../platform/context";
import { articles, type StoredArticle } from "../stored-article";
import { chooseStory } from "../stories/choose-story";
import type { ArticleChange } from "./article-change";
import { readStoryIndex } from "./story-index";

const CANDIDATE_FIELDS = ["storyId", "signature", "visible"] as const;
type Candidate = Pick<StoredArticle, (typeof CANDIDATE_FIELDS)[number]>;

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
    uniq(searches.flatMap((search) => search.candidateIds)),
    arrivals.map((article) => article.id),
  );
  const stored = await readCandidates(ctx, storedIds);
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

async function readCandidates(
  ctx: Context,
  ids: string[],
): Promise<Map<string, Candidate | undefined>> {
  if (ids.length === 0) return new Map();
  const refs = ids.map((id) => articles(ctx).doc(id));
  const docs = await ctx.db.getAll(...refs, { fieldMask: [...CANDIDATE_FIELDS] });
  return new Map(docs.map((doc) => [doc.id, doc.data() as Candidate | undefined]));
}
