import { buffer } from "node:stream/consumers";
import type { Validators } from "../../platform/download";
import type { JobWork } from "../../platform/jobs";
import { downloadFromProvider } from "../provider-requests";
import { applyEpssFile } from "./apply-epss-file";
import { readEpssFile } from "./epss-file";
import type { EpssEdition } from "./epss-store";

const LIMITS = { timeoutMs: 120_000, maxBytes: 20_000_000, retries: 2 };

/** The last file that reached every CVE. */
interface EpssCursor extends EpssEdition {
  validators: Validators;
}

export const pollEpss: JobWork<EpssCursor> = async (ctx, { cursor, saveCursor }) => {
  const reply = await downloadFromProvider(ctx, "epss", ctx.providers.epssUrl, {
    ...LIMITS,
    validators: cursor?.validators,
  });
  if (!reply) return { rows: 0, skipped: 0, updated: 0 };
  const file = await readEpssFile(await buffer(reply.body));
  const { edition, rows, skipped } = file;
  // A cache may still serve yesterday's file after today's.
  if (cursor && edition.date < cursor.date) return { rows, skipped, updated: 0 };
  const updated = edition.digest === cursor?.digest ? 0 : await applyEpssFile(ctx, file);
  await saveCursor({ ...edition, validators: reply.validators });
  return { rows, skipped, updated };
};
