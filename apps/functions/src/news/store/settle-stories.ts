import { ArticleLink } from "@dawnwatch/shared/models/article";
import { foldText } from "@dawnwatch/shared/words";
import { chunk, groupBy, pick, sortBy, uniq } from "es-toolkit";
import type { WriteBatch } from "firebase-admin/firestore";
import { putSearchRow } from "../../content/search-entries";
import { readAll, VALUES_PER_QUERY } from "../../platform/collections";
import type { Context } from "../../platform/context";
import { selectFields } from "../../platform/select-fields";
import { articles, toArticleRow, type StoredArticle } from "../stored-article";
import { alters, type ArticleChange } from "./article-change";
import { MEMBER_FIELDS, type Member, type StoryCache } from "./story-cache";

type Standing = Pick<StoredArticle, "lead" | "otherSourceCount">;

/** Gives each story that `changes` touch one lead, which holds the count of the other outlets. */
export async function settleStories(
  ctx: Context,
  batch: WriteBatch,
  changes: ArticleChange[],
  cache: StoryCache,
): Promise<ArticleChange[]> {
  const storyIds = uniq(
    changes
      .filter(altersCoverage)
      .flatMap(({ before, after }) => [after.storyId, before?.storyId ?? after.storyId]),
  );
  const others = await readOtherMembers(ctx, storyIds, changes, cache);
  const changed = changes
    .filter(({ after }) => storyIds.includes(after.storyId))
    // Having led one story gives no claim to another.
    .map(({ before, after }) => ({
      ...after,
      lead: after.lead && before?.storyId === after.storyId,
    }));

  const stories = Object.values(groupBy([...others, ...changed], (member) => member.storyId));
  const standings = new Map(stories.flatMap(getStandings));
  const updatedAt = ctx.contentNow().toISOString();
  for (const member of others) {
    const standing = standings.get(member.id);
    if (!needsUpdate(member, standing)) continue;
    const update = { ...standing, updatedAt };
    batch.update(articles(ctx).doc(member.id), update);
    putSearchRow(ctx, batch, "article", toArticleRow({ ...member, ...update }));
  }
  const members = stories.flat().map((member) => ({ ...member, ...standings.get(member.id) }));
  updateCachedMembers(cache, changes, members);
  return changes.map(({ before, after }) => ({
    before,
    after: { ...after, ...standings.get(after.id) },
  }));
}

/**
 * Phones store leads and blog posts with their story's coverage, and sync them again only after a
 * write. Skipping the other members keeps the writes linear in the size of a story.
 */
function needsUpdate(member: Member, standing: Standing | undefined): boolean {
  return member.isBlog || member.lead || member.otherSourceCount > 0 || standing?.lead === true;
}

function altersCoverage(change: ArticleChange): boolean {
  return alters(change, [...ArticleLink.keyof().options, "storyId", "visible", "isBlog"]);
}

/** The lead keeps its place while it is visible; after it comes the earliest report. */
function getStandings(story: Member[]): [string, Standing][] {
  const shown = story.filter((member) => member.visible);
  const lead = shown.find((member) => member.lead) ?? sortBy(shown, ["publishedAt", "id"])[0];
  const outlets = new Set(shown.map((member) => foldText(member.sourceName)));
  return story.map((member) => [
    member.id,
    { lead: member === lead, otherSourceCount: member === lead ? outlets.size - 1 : 0 },
  ]);
}

async function readOtherMembers(
  ctx: Context,
  storyIds: string[],
  changes: ArticleChange[],
  { membersByStoryId }: StoryCache,
): Promise<Member[]> {
  const changeOf = new Map(changes.map((change) => [change.after.id, change]));
  // A story is named after its first article, so one named after a new article has nothing stored.
  const storedIds = storyIds.filter((id) => !changeOf.has(id) || changeOf.get(id)?.before);
  const cachedMembers = storedIds.flatMap((id) => membersByStoryId.get(id) ?? []);
  const missingIds = storedIds.filter((id) => !membersByStoryId.has(id));
  const shown = selectFields(articles(ctx).where("visible", "==", true), MEMBER_FIELDS);
  const members = await Promise.all(
    chunk(missingIds, VALUES_PER_QUERY).map((ids) => readAll(shown.where("storyId", "in", ids))),
  );
  return [...cachedMembers, ...members.flat()].filter((member) => !changeOf.has(member.id));
}

function updateCachedMembers(
  { membersByStoryId }: StoryCache,
  changes: ArticleChange[],
  settledMembers: Member[],
): void {
  // A change that does not alter the coverage, such as a new severity, is not in `settledMembers`.
  for (const { before } of changes) if (before) membersByStoryId.delete(before.storyId);
  const visibleMembers = settledMembers
    .filter((member) => member.visible)
    .map((member) => pick(member, MEMBER_FIELDS));
  const stories = groupBy(visibleMembers, (member) => member.storyId);
  for (const [storyId, members] of Object.entries(stories)) membersByStoryId.set(storyId, members);
}
