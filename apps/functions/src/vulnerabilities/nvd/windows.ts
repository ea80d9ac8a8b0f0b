import { clamp, compact } from "es-toolkit";
import type { Context } from "../../platform/context";
import { ResponseTooLargeError } from "../../platform/download";
import type { Counts } from "../../platform/jobs";
import { createFormatError, logInvalidRows } from "../provider-rows";
import { updateCves } from "../update-cves";
import { MAX_IDS_PER_REQUEST, MAX_PAGE_BYTES, requestPage, type NvdPage } from "./request-page";

/** NVD's limit is 120. */
export const MAX_WINDOW_DAYS = 119;
/** Half of NVD's limit. */
const MAX_PAGE_SIZE = 1000;
/** Fits `MAX_PAGE_BYTES` even with the largest records, of about 1 MB each. */
const MIN_PAGE_SIZE = 10;

/** The records published, or last modified, between two times, and the paging position in them. */
export interface Window {
  by: "pub" | "lastMod";
  start: string;
  end: string;
  index: number;
  /** `totalResults` of the last page. */
  total?: number;
  pageSize?: number;
}

interface IngestedPage {
  counts: Counts;
  invalidIds: string[];
  /** Null after the last page. */
  remainder: Window | null;
}

/** Ingests the next page of `window`. An oversized page ingests nothing and reduces the page size. */
export async function ingestPage(ctx: Context, window: Window): Promise<IngestedPage> {
  const { by, start, end, index, pageSize = MAX_PAGE_SIZE } = window;
  let page: NvdPage;
  try {
    page = await requestPage(ctx, {
      [`${by}StartDate`]: start,
      [`${by}EndDate`]: end,
      startIndex: String(index),
      resultsPerPage: String(pageSize),
    });
  } catch (error) {
    if (!(error instanceof ResponseTooLargeError) || pageSize === MIN_PAGE_SIZE) throw error;
    const remainder = { ...window, pageSize: clampPageSize(pageSize / 10) };
    return { counts: {}, invalidIds: [], remainder };
  }
  assertPageFormat(page, index);
  logInvalidRows("nvd", page.invalidRows);

  const counts = await updateCves(ctx, page.changes, { backlog: by === "pub" });
  return {
    counts: { ...counts, skipped: page.invalidRows.length },
    invalidIds: compact(page.invalidRows.map(({ id }) => id)),
    remainder: advanceWindow(window, page),
  };
}

/** A few invalid records are skipped. A changed format fails the run, so that the cursor stays. */
function assertPageFormat({ changes, invalidRows, totalResults }: NvdPage, index: number): void {
  const hasNoValidRecords = changes.length === 0 && index < totalResults;
  const isInvalidLastPage = index > 0 && index + invalidRows.length >= totalResults;
  if ((hasNoValidRecords && !isInvalidLastPage) || invalidRows.length > MAX_IDS_PER_REQUEST)
    throw createFormatError(invalidRows[0]?.cause ?? `none of ${totalResults} records`);
}

function advanceWindow(window: Window, page: NvdPage): Window | null {
  const total = page.totalResults;
  const rowCount = page.changes.length + page.invalidRows.length;
  // A record modified during paging leaves the window, which shifts unread ones to lower indexes.
  const removedCount = (window.total ?? 0) - total;
  const index =
    removedCount > 0 ? Math.max(0, window.index - removedCount) : window.index + rowCount;
  if (index >= total) return null;
  const pageSize = clampPageSize((rowCount * (MAX_PAGE_BYTES / 2)) / page.byteCount);
  return { ...window, index, total, pageSize };
}

function clampPageSize(pageSize: number): number {
  return clamp(Math.floor(pageSize), MIN_PAGE_SIZE, MAX_PAGE_SIZE);
}
