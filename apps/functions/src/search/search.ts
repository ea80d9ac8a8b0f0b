import { asCveId } from "@dawnwatch/shared/cve-ids";
import { PAGE_SIZE, SEARCH_LENGTH } from "@dawnwatch/shared/limits";
import type { CveRow } from "@dawnwatch/shared/models/cve-row";
import { ENTITLEMENTS, leastPlanWith } from "@dawnwatch/shared/plans";
import { addMs, DAY_MS } from "@dawnwatch/shared/time";
import { uniq } from "es-toolkit";
import { z } from "zod";
import { searchWordsInOrder } from "../content/search-entries";
import type { CallHandler } from "../platform/calls";
import type { Context } from "../platform/context";
import { decodeCursor, encodeCursor } from "../platform/paging";
import { planRefusal, refusal } from "../platform/refusals";
import { readMissingCve } from "../reading/missing-cve";
import { cves, toCveRow } from "../vulnerabilities/stored-cve";
import { findItemIds } from "./find-item-ids";

/** Each word is a filter, and Firestore takes fewer than 100 in a query. */
const MAX_QUERY_WORDS = 50;
const HitKey = z.string().regex(/^\d{13}_[\w-]+$/);

export const search: CallHandler<"search"> = async (ctx, { query, scope, cursor }, { plan }) => {
  const { vulnerabilities, fullFeed, searchWindowDays: windowDays } = ENTITLEMENTS[plan];
  if (scope === "cves" && !vulnerabilities) throw planRefusal(leastPlanWith("vulnerabilities"));

  const words = searchWordsInOrder(asCveId(query) ?? query);
  const cleanQuery = words.join(" ");
  if (cleanQuery.length < SEARCH_LENGTH.min) return { items: [], nextCursor: null, windowDays };
  if (words.length > MAX_QUERY_WORDS) {
    const message = `query: Use at most ${MAX_QUERY_WORDS} words`;
    throw refusal("invalid-argument", message, { field: "query" });
  }

  const since = addMs(ctx.contentNow(), -windowDays * DAY_MS);
  const hits = await findItemIds(ctx, {
    itemType: scope === "cves" ? "cve" : "article",
    words: uniq(words.slice(0, -1)),
    prefix: words.at(-1),
    since,
    blogOnly: !fullFeed,
    after: cursor ? decodeCursor(cursor, HitKey) : undefined,
    limit: PAGE_SIZE + 1,
  });
  const items = hits.slice(0, PAGE_SIZE).map((hit) => hit.row);
  const last = hits.length > PAGE_SIZE ? hits[PAGE_SIZE - 1] : undefined;

  const cveId = scope === "cves" && !cursor ? asCveId(cleanQuery) : null;
  if (cveId && !items.some((row) => row.id === cveId)) {
    const placeholder = await readPlaceholderRow(ctx, cveId, since);
    if (placeholder) items.unshift(placeholder);
  }
  return { items, nextCursor: last ? encodeCursor(last.key) : null, windowDays };
};

/** A row for an `id` that has no record, if an article published after `since` cites it. */
async function readPlaceholderRow(ctx: Context, id: string, since: Date): Promise<CveRow | null> {
  if ((await cves(ctx).doc(id).get()).exists) return null;
  const placeholder = await readMissingCve(ctx, id, 1);
  const [newestArticle] = placeholder.relatedArticles;
  const isCited = newestArticle && new Date(newestArticle.publishedAt) >= since;
  return isCited ? toCveRow(placeholder) : null;
}
