import { buffer } from "node:stream/consumers";
import { decodeBuffer } from "encoding-sniffer";
import { download, type Validators } from "../../platform/download";
import { readFeed, type Feed } from "./read-feed";

export const FEED_LIMITS = { timeoutMs: 20_000, maxBytes: 10_000_000 };
const ACCEPT = "application/rss+xml, application/atom+xml, application/xml;q=0.9, */*;q=0.8";

/** Null means unchanged since `validators`. */
export async function downloadFeed(
  url: string,
  validators?: Validators,
): Promise<{ feed: Feed; url: string; validators: Validators } | null> {
  // The next poll is the retry.
  const options = { ...FEED_LIMITS, retries: 0, validators, headers: { accept: ACCEPT } };
  const reply = await download(url, options);
  if (!reply) return null;
  const xml = decodeBuffer(await buffer(reply.body), {
    transportLayerEncodingLabel: reply.headers
      .get("content-type")
      ?.match(/charset="?([\w-]+)/i)?.[1],
    defaultEncoding: "utf-8",
  });
  return { feed: readFeed(xml), url: reply.url, validators: reply.validators };
}
