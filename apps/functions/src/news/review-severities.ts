import { addMs, DAY_MS } from "@dawnwatch/shared/time";
import { readAll, readByIds } from "../platform/collections";
import type { JobWork } from "../platform/jobs";
import { selectFields } from "../platform/select-fields";
import { changeArticles } from "./store/change-articles";
import { RATED_FIELDS, createSeverityRater } from "./store/severity-rater";
import { articles } from "./stored-article";

const REVIEWED_FOR_MS = 14 * DAY_MS;

/** News often comes before its CVE's score or catalog entry, so recent articles are rated again. */
export const reviewSeverities: JobWork = async (ctx) => {
  const citing = articles(ctx)
    .where("citesCves", "==", true)
    .where("publishedAt", ">=", addMs(ctx.contentNow(), -REVIEWED_FOR_MS).toISOString())
    .orderBy("publishedAt", "desc");
  const recent = await readAll(selectFields(citing, ["id", "severity", ...RATED_FIELDS]));
  const rate = await createSeverityRater(ctx, recent);
  const outdated = recent.filter((article) => rate(article) !== article.severity);
  const ids = outdated.map((article) => article.id);
  await changeArticles(ctx, ids, { silent: false }, async (part) =>
    Array.from((await readByIds(articles(ctx), part)).values(), (before) => ({
      before,
      stated: before,
    })),
  );
  return { reviewed: recent.length, changed: outdated.length };
};
