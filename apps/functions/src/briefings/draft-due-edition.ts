import { addMs, HOUR_MS } from "@dawnwatch/shared/time";
import { articles } from "../news/stored-article";
import { readByIds } from "../platform/collections";
import type { Context } from "../platform/context";
import type { JobWork } from "../platform/jobs";
import { readSettings, type Settings } from "../platform/settings";
import { draftEdition } from "./draft-edition";
import { EDITION_ITEMS, editions, getInitialStatus, type Edition } from "./edition";
import { DRAFTING_LEAD_MS, getDraftingTime, getEditionDate } from "./edition-day";
import { countRecentArticles } from "./edition-input";

/** After a first start or an outage, the sources need about this long to catch up. */
const CATCH_UP_MS = HOUR_MS;

/** Drafts today's edition or, from its drafting time, tomorrow's. */
export const draftDueEdition: JobWork = async (ctx) => {
  const settings = await readSettings(ctx);
  const date = getEditionDate(addMs(ctx.contentNow(), DRAFTING_LEAD_MS), settings);
  const edition = await draftIfDue(ctx, date, settings);
  return { drafted: edition ? 1 : 0 };
};

/** A complete edition is redrafted only if it cites a hidden article, so readers see stable text. */
async function draftIfDue(
  ctx: Context,
  date: string,
  settings: Settings,
): Promise<Edition | undefined> {
  const edition = (await editions(ctx).doc(date).get()).data();
  if (!edition) return draftEdition(ctx, date);
  const isOperatorControlled = edition.rewritten || edition.status !== getInitialStatus(settings);
  if (isOperatorControlled) return undefined;
  if (await isProvisional(ctx, edition, settings)) return draftEdition(ctx, date);
  if (await citesHiddenArticle(ctx, edition))
    return draftEdition(ctx, date, { cutoff: edition.cutoff });
  return undefined;
}

/** Whether `edition` has too few items, or was drafted before ingestion had caught up. */
async function isProvisional(ctx: Context, edition: Edition, settings: Settings): Promise<boolean> {
  if (edition.items.length < EDITION_ITEMS.min) return true;
  const wasLate = getEditionDate(new Date(edition.draftedAt), settings) === edition.date;
  if (wasLate && ctx.contentNow() < addMs(edition.draftedAt, CATCH_UP_MS)) return true;
  const dueAt = getDraftingTime(edition.date, settings);
  const wasPreview =
    new Date(edition.cutoff) < dueAt && ctx.contentNow() < addMs(dueAt, DRAFTING_LEAD_MS);
  return wasPreview || (await countRecentArticles(ctx, dueAt)) >= 2 * edition.articleCount;
}

async function citesHiddenArticle(ctx: Context, { items }: Edition): Promise<boolean> {
  const ids = items.flatMap((item) => item.articleId ?? []);
  const cited = await readByIds(articles(ctx), ids);
  return ids.some((id) => !cited.get(id)?.visible);
}
