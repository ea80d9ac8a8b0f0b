import { compact } from "es-toolkit";
import { warn } from "firebase-functions/logger";
import type { Context } from "../../platform/context";
import type { Counts } from "../../platform/jobs";
import { formatError } from "../provider-rows";
import { updateCves } from "../update-cves";
import { MAX_IDS_PER_REQUEST, requestPage } from "./request-page";

/** NVD's limit is 120. */
export const MAX_WINDOW_DAYS = 119;
/** Half of NVD's limit: a single record can take a megabyte. */
const RECORDS_PER_PAGE = 1000;

/** The records published, or last modified, between two moments, and how far they were read. */
export interface Window {
  by: "pub" | "lastMod";
  start: string;
  end: string;
  index: number;
  /** As of the last page. */
  total?: number;
}

interface IngestedPage {
  counts: Counts;
  unreadableIds: string[];
  /** Null after the last page. */
  rest: Window | null;
}

export async function ingestPage(ctx: Context, window: Window): Promise<IngestedPage> {
  const { by, start, end, index } = window;
  const {
    totalResults: total,
    changes,
    unreadable,
  } = await requestPage(ctx, {
    [`${by}StartDate`]: start,
    [`${by}EndDate`]: end,
    startIndex: String(index),
    resultsPerPage: String(RECORDS_PER_PAGE),
  });
  // A few odd records cost only themselves. A changed format stops the run, so nothing is passed over.
  const isFruitless =
    changes.length === 0 && index < total && (index === 0 || unreadable.length === 0);
  if (isFruitless || unreadable.length > MAX_IDS_PER_REQUEST)
    throw formatError(unreadable[0]?.cause ?? `none of ${total} records`);
  for (const { id, cause } of unreadable) warn(`NVD's record ${id} was skipped: ${cause}`);

  const counts = await updateCves(ctx, changes, { backlog: by === "pub" });
  // A record that is modified meanwhile leaves the window, and those after it move up unread.
  const departed = (window.total ?? 0) - total;
  const next =
    departed > 0 ? Math.max(0, index - departed) : index + changes.length + unreadable.length;
  return {
    counts: { ...counts, skipped: unreadable.length },
    unreadableIds: compact(unreadable.map(({ id }) => id)),
    rest: next < total ? { ...window, index: next, total } : null,
  };
}
