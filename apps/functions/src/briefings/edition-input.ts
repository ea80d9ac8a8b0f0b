import { addDays, addMs, DAY_MS, utcDay } from "@dawnwatch/shared/time";
import type { Query } from "firebase-admin/firestore";
import { articles, type StoredArticle } from "../news/stored-article";
import { readAll, readByIds } from "../platform/collections";
import type { Context } from "../platform/context";
import { selectFields } from "../platform/select-fields";
import { readExploitedBetween } from "../vulnerabilities/exploited-between";
import { cves, type StoredCve } from "../vulnerabilities/stored-cve";
import { queryPublishedEditions, type Edition } from "./edition";
import { getPrimaryCveIds, STORY_FIELDS, type NewsItem } from "./stories/story";

/** Previous editions and their articles are checked for repeats this far back. */
const HISTORY_DAYS = 14;
const CATALOG_DAYS = 6;
/** About ten times the usual volume. */
const MAX_ARTICLES = 10_000;

export interface EditionTimes {
  date: string;
  /** The scheduled drafting time, from which the ages of stories are measured. */
  dueAt: Date;
  /** Nothing published later is used. */
  cutoff: string;
}

export interface EditionInput extends EditionTimes {
  articles: NewsItem[];
  /** By id: recent catalog additions, and the CVEs that articles and previous items are about. */
  cves: Map<string, StoredCve>;
  /** Newest first. */
  previousEditions: Edition[];
}

function queryRecentArticles(ctx: Context, dueAt: Date): Query<StoredArticle> {
  return articles(ctx)
    .where("visible", "==", true)
    .where("publishedAt", ">", addMs(dueAt, -HISTORY_DAYS * DAY_MS).toISOString())
    .orderBy("publishedAt", "desc")
    .limit(MAX_ARTICLES);
}

export async function countRecentArticles(ctx: Context, dueAt: Date): Promise<number> {
  return (await queryRecentArticles(ctx, dueAt).count().get()).data().count;
}

export async function readEditionInput(ctx: Context, times: EditionTimes): Promise<EditionInput> {
  const { date, dueAt, cutoff } = times;
  const articleQuery = queryRecentArticles(ctx, dueAt).where("publishedAt", "<=", cutoff);
  const [recentArticles, exploitedCves, previousEditions] = await Promise.all([
    readAll(selectFields(articleQuery, STORY_FIELDS)),
    readExploitedBetween(ctx, addDays(date, -CATALOG_DAYS), utcDay(cutoff)),
    readAll(
      queryPublishedEditions(ctx, addDays(date, -1))
        .where("date", ">=", addDays(date, -HISTORY_DAYS))
        .orderBy("date", "desc"),
    ),
  ]);
  const previousItems = previousEditions.flatMap((edition) => edition.items);
  const citedCves = await readByIds(cves(ctx), [
    ...recentArticles.flatMap(getPrimaryCveIds),
    ...previousItems.flatMap((item) => item.cveId ?? []),
  ]);
  const knownCves = [...citedCves.values(), ...exploitedCves]
    .filter((cve) => !cve.rejected)
    .map((cve) => getCveAsOf(cve, cutoff))
    .filter((cve) => cve.publishedAt <= cutoff || cve.exploitedSince);
  return {
    ...times,
    articles: recentArticles,
    cves: new Map(knownCves.map((cve) => [cve.id, cve])),
    previousEditions,
  };
}

/** `cve` without the catalog entries that were added after `cutoff`. */
export function getCveAsOf(cve: StoredCve, cutoff: string): StoredCve {
  const isAfterCutoff = (day: string | null): boolean =>
    day !== null && day >= utcDay(cutoff) && cve.updatedAt > cutoff;
  return {
    ...cve,
    ...(isAfterCutoff(cve.kevDateAdded) && {
      kev: false,
      kevRansomware: false,
      kevDateAdded: null,
    }),
    ...(isAfterCutoff(cve.exploitedSince) && { exploitedSince: null, zeroDay: false }),
  };
}
