import { addMs } from "@dawnwatch/shared/time";
import ky, { HTTPError } from "ky";

const USER_AGENT = "Dawnwatch/1.0 (security news reader)";
/** A longer Retry-After ends the run, and is left to a later one. */
const LONGEST_WAIT_MS = 10_000;

/** What a server needs to answer "not modified". */
export interface Validators {
  etag?: string;
  lastModified?: string;
}

export interface DownloadOptions {
  /** For everything: retries, redirects and the body. */
  timeoutMs: number;
  maxBytes: number;
  retries: number;
  validators?: Validators;
  headers?: Record<string, string | undefined>;
}

export interface Download {
  /** After redirects. */
  url: string;
  headers: Headers;
  validators: Validators;
  /** Fails past the size or time limit. Read it whole with `node:stream/consumers`. */
  body: AsyncIterable<Uint8Array>;
}

/** Its message is fit for a source's health record. */
export class DownloadError extends Error {
  constructor(
    message: string,
    /** The server asked not to be called again before this, on the real clock. */
    readonly retryAt?: Date,
  ) {
    super(message);
  }
}

/** A bounded, conditional GET. Null means unchanged since `validators`. */
export async function download(url: string, options: DownloadOptions): Promise<Download | null> {
  try {
    const response = await ky.get(url, {
      headers: {
        "user-agent": USER_AGENT,
        "if-none-match": options.validators?.etag,
        "if-modified-since": options.validators?.lastModified,
        ...options.headers,
      },
      // ky's own timeout stops at the headers.
      timeout: false,
      signal: AbortSignal.timeout(options.timeoutMs),
      retry: { limit: options.retries, statusCodes: [408, 429, 500, 502, 503, 504, 524] },
      hooks: { beforeRetry: [({ error }) => refuseLongWait(error)] },
    });
    const { headers } = response;
    const validators = {
      etag: headers.get("etag") ?? undefined,
      lastModified: headers.get("last-modified") ?? undefined,
    };
    return { url: response.url, headers, validators, body: readBounded(response, options) };
  } catch (error) {
    if (error instanceof HTTPError && error.response.status === 304) return null;
    throw explain(error, options);
  }
}

async function* readBounded(
  response: Response,
  options: DownloadOptions,
): AsyncIterable<Uint8Array> {
  let bytes = 0;
  try {
    for await (const chunk of response.body ?? []) {
      bytes += chunk.length;
      if (bytes > options.maxBytes)
        throw new DownloadError(`The reply is larger than ${options.maxBytes / 1e6} MB`);
      yield chunk;
    }
  } catch (error) {
    throw explain(error, options);
  }
}

function retryAtOf({ headers }: Response): Date | undefined {
  const value = headers.get("retry-after")?.trim() ?? "";
  const moment = /^\d+$/.test(value) ? addMs(new Date(), Number(value) * 1000) : new Date(value);
  return Number.isNaN(moment.getTime()) ? undefined : moment;
}

function refuseLongWait(error: Error): void {
  const retryAt = error instanceof HTTPError ? retryAtOf(error.response) : undefined;
  if (retryAt && retryAt > addMs(new Date(), LONGEST_WAIT_MS)) throw error;
}

function explain(error: unknown, { timeoutMs }: DownloadOptions): unknown {
  if (error instanceof DownloadError || !(error instanceof Error)) return error;
  if (error instanceof HTTPError) {
    // NVD gives its reason in a header.
    const reason = error.response.headers.get("message") ?? error.response.statusText;
    return new DownloadError(
      `The server answered ${error.response.status} ${reason}`.trim(),
      retryAtOf(error.response),
    );
  }
  if (error.name === "TimeoutError")
    return new DownloadError(`No complete reply within ${timeoutMs / 1000} s`);
  return new DownloadError(
    `The connection failed: ${error.cause instanceof Error ? error.cause.message : error.message}`,
  );
}
