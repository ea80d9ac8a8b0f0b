import { addDays, addMs, DAY_MS, utcDay } from "@dawnwatch/shared/time";
import type { Query } from "firebase-admin/firestore";
import { articles, type StoredArticle } from "../news/stored-article";
import { readAll, readByIds } from "../platform/collections";
import type { Context } from "../platform/context";
import { readExploitedBetween } from "../vulnerabilities/exploited-between";
import { cves, type StoredCve } from "../vulnerabilities/stored-cve";
import { visibleEditions, type Edition } from "./edition";
import { getPrimaryCveIds, STORY_FIELDS, type NewsItem } from "./stories/story";

/** How far back an edition remembers what was told. */
const MEMORY_DAYS = 10;
const EXPLOITED_DAYS = 4;
/** Ten times the usual volume. */
const MAX_ARTICLES = 7000;

export interface Occasion {
  date: string;
  /** The edition's scheduled drafting time, from which ages count. */
  dueAt: Date;
  cutoff: string;
}

/** All that an edition is made from. */
export interface Material extends Occasion {
  articles: NewsItem[];
  /** The newly exploited, and those that articles are about. */
  cves: Map<string, StoredCve>;
  earlier: Edition[];
}

function recentArticles(ctx: Context, dueAt: Date): Query<StoredArticle> {
  return articles(ctx)
    .where("visible", "==", true)
    .where("publishedAt", ">", addMs(dueAt, -MEMORY_DAYS * DAY_MS).toISOString())
    .orderBy("publishedAt", "desc")
    .limit(MAX_ARTICLES);
}

export async function countArticles(ctx: Context, dueAt: Date): Promise<number> {
  return (await recentArticles(ctx, dueAt).count().get()).data().count;
}

export async function readMaterial(ctx: Context, occasion: Occasion): Promise<Material> {
  const { date, dueAt, cutoff } = occasion;
  const out = recentArticles(ctx, dueAt).where("publishedAt", "<=", cutoff);
  const [news, exploited, earlier] = await Promise.all([
    readAll(out.select(...STORY_FIELDS) as Query<NewsItem>),
    readExploitedBetween(ctx, addDays(date, -EXPLOITED_DAYS), utcDay(cutoff)),
    readAll(
      visibleEditions(ctx, addDays(date, -1))
        .where("date", ">=", addDays(date, -MEMORY_DAYS))
        .orderBy("date", "desc"),
    ),
  ]);
  const toldIds = earlier.flatMap(({ items }) => items.flatMap((item) => item.cveId ?? []));
  const cited = await readByIds(cves(ctx), [...news.flatMap(getPrimaryCveIds), ...toldIds]);
  const known = [...cited.values(), ...exploited]
    .filter((cve) => !cve.rejected)
    .map((cve) => getCveAsOf(cve, cutoff))
    .filter((cve) => cve.publishedAt <= cutoff || cve.exploitedSince);
  return {
    ...occasion,
    articles: news,
    cves: new Map(known.map((cve) => [cve.id, cve])),
    earlier,
  };
}

/** A past edition must not tell of a catalog entry that came after it. */
export function getCveAsOf(cve: StoredCve, cutoff: string): StoredCve {
  const wasOut = (day: string | null): boolean =>
    !day || day < utcDay(cutoff) || cve.updatedAt <= cutoff;
  return {
    ...cve,
    ...(!wasOut(cve.kevDateAdded) && { kev: false, kevRansomware: false, kevDateAdded: null }),
    ...(!wasOut(cve.exploitedSince) && { exploitedSince: null, zeroDay: false }),
  };
}
