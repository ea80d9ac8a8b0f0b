import { text } from "node:stream/consumers";
import { retry } from "es-toolkit";
import { z } from "zod";
import type { Context } from "../../platform/context";
import { DownloadError } from "../../platform/download";
import { askProvider, waitForTurn } from "../ask-provider";
import { readReply, readRows, type Rows } from "../provider-rows";
import { NvdRow } from "./nvd-row";

/** NVD takes up to two minutes over a page. Each retry waits its turn, so the download makes none. */
const LIMITS = { timeoutMs: 150_000, maxBytes: 100_000_000, retries: 0 };
const RETRIES = 2;
/** Only a quick failure leaves time for another try. */
const RETRY_WITHIN_MS = 60_000;

export const MAX_IDS_PER_REQUEST = 100;

const NvdReply = z.object({ totalResults: z.int(), vulnerabilities: z.array(z.unknown()) });

export interface NvdPage extends Rows {
  totalResults: number;
}

/** Every request to NVD goes through here, and so keeps to its rate limit. */
export async function requestPage(ctx: Context, query: Record<string, string>): Promise<NvdPage> {
  const { nvdUrl, nvdApiKey, nvdPauseMs } = ctx.providers;
  const url = `${nvdUrl}?${new URLSearchParams(query)}`;
  const startedAt = ctx.realNow().getTime();
  const json = await retry(
    async () => {
      await waitForTurn(ctx, "nvd", nvdPauseMs);
      const reply = await askProvider(ctx, "nvd", url, {
        ...LIMITS,
        headers: { apiKey: nvdApiKey },
      });
      return reply ? text(reply.body) : "";
    },
    {
      retries: RETRIES,
      delay: (attempt) => nvdPauseMs * 2 ** attempt,
      shouldRetry: (error) =>
        error instanceof DownloadError &&
        !error.retryAt &&
        ctx.realNow().getTime() - startedAt < RETRY_WITHIN_MS,
    },
  );
  const { totalResults, vulnerabilities } = readReply(json, NvdReply);
  return { totalResults, ...readRows(vulnerabilities, NvdRow) };
}

/** NVD leaves out the ids that it does not know. */
export async function requestByIds(ctx: Context, ids: string[]): Promise<Rows> {
  return ids.length > 0
    ? requestPage(ctx, { cveIds: ids.join() })
    : { changes: [], unreadable: [] };
}
