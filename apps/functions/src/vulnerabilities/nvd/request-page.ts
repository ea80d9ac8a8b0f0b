import { text } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";
import { retry } from "es-toolkit";
import { z } from "zod";
import type { Context } from "../../platform/context";
import { DownloadError, ResponseTooLargeError } from "../../platform/download";
import { downloadFromProvider, getRetryAfterMs, reserveRequestSlot } from "../provider-requests";
import { assertFieldInUse, parseResponse, parseRows, type ParsedRows } from "../provider-rows";
import { NvdRow } from "./nvd-row";

export const MAX_PAGE_BYTES = 20_000_000;
export const MAX_IDS_PER_REQUEST = 100;

/** NVD takes up to two minutes per page. Retries are made here, since each needs a request slot. */
const DOWNLOAD_LIMITS = { timeoutMs: 150_000, maxBytes: MAX_PAGE_BYTES, retries: 0 };
const MAX_RETRIES = 2;
/** A retry that starts later than this could exceed the job's timeout. */
const RETRY_DEADLINE_MS = 60_000;

const NvdResponse = z.object({ totalResults: z.int(), vulnerabilities: z.array(z.unknown()) });

export interface NvdPage extends ParsedRows {
  totalResults: number;
  byteCount: number;
}

/** Every request to NVD goes through here, which enforces its rate limit. */
export async function requestPage(ctx: Context, query: Record<string, string>): Promise<NvdPage> {
  const { nvdUrl, nvdApiKey, nvdPauseMs } = ctx.providers;
  const url = `${nvdUrl}?${new URLSearchParams(query)}`;
  const options = { ...DOWNLOAD_LIMITS, headers: { apiKey: nvdApiKey } };
  const retryDeadline = ctx.realNow().getTime() + RETRY_DEADLINE_MS;
  const json = await retry(
    async () => {
      await sleep(await reserveRequestSlot(ctx, "nvd", nvdPauseMs));
      const response = await downloadFromProvider(ctx, "nvd", url, options);
      return response ? text(response.body) : "";
    },
    {
      retries: MAX_RETRIES,
      delay: (attempt) => nvdPauseMs * 2 ** attempt,
      shouldRetry: (error) =>
        error instanceof DownloadError &&
        !(error instanceof ResponseTooLargeError) &&
        getRetryAfterMs(error) <= nvdPauseMs &&
        ctx.realNow().getTime() < retryDeadline,
    },
  );
  const { totalResults, vulnerabilities } = parseResponse(json, NvdResponse);
  assertFieldInUse(json, vulnerabilities.length, "metrics");
  return {
    totalResults,
    byteCount: Buffer.byteLength(json),
    ...parseRows(vulnerabilities, NvdRow),
  };
}

/** NVD omits the ids that it does not know. */
export async function requestByIds(ctx: Context, ids: string[]): Promise<ParsedRows> {
  return ids.length > 0
    ? requestPage(ctx, { cveIds: ids.join() })
    : { changes: [], invalidRows: [] };
}
