import { addMs, DAY_MS } from "@dawnwatch/shared/time";
import ky, { HTTPError } from "ky";

const USER_AGENT = "Dawnwatch/1.0 (security news reader)";
/** A longer Retry-After ends the run, and is left to a later one. */
const LONGEST_WAIT_MS = 10_000;
/** One mistaken header must not silence a source for good. */
const LONGEST_PAUSE_MS = DAY_MS;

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

/** The response body exceeded `maxBytes`. */
export class ResponseTooLargeError extends DownloadError {}

/** A bounded, conditional GET. Null means unchanged since `validators`. */
export async function download(url: string, options: DownloadOptions): Promise<Download | null> {
  // ky's own timeout stops at the headers.
  const signal = AbortSignal.timeout(options.timeoutMs);
  try {
    const response = await ky.get(url, {
      headers: {
        "user-agent": USER_AGENT,
        "if-none-match": options.validators?.etag,
        "if-modified-since": options.validators?.lastModified,
        ...options.headers,
      },
      timeout: false,
      signal,
      // ky hands the signal on through weak links, which a garbage collection can break.
      fetch: (request) => fetch(request, { signal }),
      retry: {
        limit: options.retries,
        statusCodes: [408, 429, 500, 502, 503, 504, 524],
        maxRetryAfter: LONGEST_WAIT_MS,
        shouldRetry: ({ error }) => (asksForLongWait(error) ? false : undefined),
      },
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
        throw new ResponseTooLargeError(`The reply is larger than ${options.maxBytes / 1e6} MB`);
      yield chunk;
    }
  } catch (error) {
    throw explain(error, options);
  }
}

function retryAtOf({ headers }: Response): Date | undefined {
  const value = headers.get("retry-after")?.trim() ?? "";
  const waitMs = /^\d+$/.test(value) ? Number(value) * 1000 : Date.parse(value) - Date.now();
  return Number.isNaN(waitMs) ? undefined : addMs(new Date(), Math.min(waitMs, LONGEST_PAUSE_MS));
}

function asksForLongWait(error: Error): boolean {
  const retryAt = error instanceof HTTPError ? retryAtOf(error.response) : undefined;
  return retryAt !== undefined && retryAt > addMs(new Date(), LONGEST_WAIT_MS);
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
