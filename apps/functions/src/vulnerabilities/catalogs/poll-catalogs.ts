import { text } from "node:stream/consumers";
import type { Validators } from "../../platform/download";
import { stableId } from "../../platform/hashes";
import type { JobWork } from "../../platform/jobs";
import { downloadFromProvider } from "../provider-requests";
import { applyCatalog } from "./apply-catalog";
import type { Catalog } from "./catalog";
import { EUVD } from "./euvd";
import { KEV } from "./kev";

const LIMITS = { timeoutMs: 60_000, maxBytes: 20_000_000, retries: 2 };
const NO_CHANGE = { added: 0, updated: 0, skipped: 0 };

/** The last file that was applied in full. */
interface CatalogCursor {
  validators: Validators;
  digest: string;
  releasedAt?: number;
}

function poll(catalog: Catalog): JobWork<CatalogCursor> {
  return async (ctx, { cursor, saveCursor }) => {
    const options = { ...LIMITS, validators: cursor?.validators };
    const reply = await downloadFromProvider(
      ctx,
      catalog.name,
      catalog.url(ctx.providers),
      options,
    );
    if (!reply) return NO_CHANGE;
    const json = await text(reply.body);
    const digest = stableId(json);
    const file = catalog.read(json);
    // A cache may still serve the file before the last, which lacks the newest entries.
    if (file.releasedAt && file.releasedAt < (cursor?.releasedAt ?? 0)) return NO_CHANGE;
    const counts =
      digest === cursor?.digest
        ? NO_CHANGE
        : await applyCatalog(ctx, catalog, file, { firstLoad: !cursor });
    // A date mistyped into the future must not shut out the files that follow.
    const releasedAt =
      file.releasedAt && file.releasedAt <= ctx.contentNow().getTime()
        ? file.releasedAt
        : undefined;
    await saveCursor({ validators: reply.validators, digest, releasedAt });
    return counts;
  };
}

export const pollKev = poll(KEV);
export const pollEuvd = poll(EUVD);
