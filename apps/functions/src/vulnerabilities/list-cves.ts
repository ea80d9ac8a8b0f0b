import type { CveFilters, CveRow } from "@dawnwatch/shared/models/cve-row";
import type { CveSort } from "@dawnwatch/shared/vocabulary";
import { uniq } from "es-toolkit";
import type { Query } from "firebase-admin/firestore";
import type { CallHandler } from "../platform/calls";
import type { Context } from "../platform/context";
import { readPage } from "../platform/paging";
import { selectFields } from "../platform/select-fields";
import { CVE_ROW_FIELDS, cves, toCveRow } from "./stored-cve";

/** Firestore ranks null below every number, so a missing score comes last. */
const SORT_FIELDS: Record<CveSort, keyof CveRow> = {
  newest: "publishedAt",
  cvss: "cvssScore",
  epss: "epss",
};

export const listCves: CallHandler<"listCves"> = async (ctx, { filters, sort, cursor }) => {
  const page = await readPage(rowsQuery(ctx, filters ?? {}), SORT_FIELDS[sort ?? "newest"], cursor);
  return { ...page, items: page.items.map(toCveRow) };
};

/** Equalities alone, so that one index for each field and sort serves every combination. */
function rowsQuery(
  ctx: Context,
  { severities, kev, enisa, likelyExploited }: CveFilters,
): Query<CveRow> {
  let query = cves(ctx).where("rejected", "==", false);
  if (severities?.length) query = query.where("severity", "in", uniq(severities));
  if (kev) query = query.where("kev", "==", true);
  if (enisa) query = query.where("enisaExploited", "==", true);
  if (likelyExploited) query = query.where("likelyExploited", "==", true);
  return selectFields(query, CVE_ROW_FIELDS);
}
