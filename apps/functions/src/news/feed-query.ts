import type { ArticleFilters } from "@dawnwatch/shared/models/article-row";
import { ENTITLEMENTS, type Plan } from "@dawnwatch/shared/plans";
import type { Query } from "firebase-admin/firestore";
import type { Context } from "../platform/context";
import { articles, type StoredArticle } from "./stored-article";

/** The paid Feed lists each story's lead; the free one lists the blog, ungrouped. */
export function feedQuery(
  ctx: Context,
  { categories, severities, sector, incident, from, to }: ArticleFilters,
  plan: Plan,
): Query<StoredArticle> {
  let query = ENTITLEMENTS[plan].fullFeed
    ? articles(ctx).where("lead", "==", true)
    : articles(ctx).where("isBlog", "==", true).where("visible", "==", true);
  // Without repeats, five categories by four severities stay within Firestore's 30 disjunctions.
  if (categories?.length) query = query.where("category", "in", [...new Set(categories)]);
  if (severities?.length) query = query.where("severity", "in", [...new Set(severities)]);
  if (sector) query = query.where("feedSectors", "array-contains", sector);
  if (typeof incident === "boolean") query = query.where("incident", "==", incident);
  if (from) query = query.where("publishedAt", ">=", new Date(from).toISOString());
  if (to) query = query.where("publishedAt", "<=", lastMomentOf(to));
  return query;
}

function lastMomentOf(dayOrMoment: string): string {
  const moment = dayOrMoment.includes("T") ? dayOrMoment : `${dayOrMoment}T23:59:59.999Z`;
  return new Date(moment).toISOString();
}
