import { addMs, HOUR_MS } from "@dawnwatch/shared/time";
import { readByIds } from "../platform/collections";
import type { Context } from "../platform/context";
import { jobRecords } from "../platform/jobs";

/** Each allows a few failed runs in a row. */
const PROVIDERS = [
  { job: "nvd", name: "NVD", staleAfterHours: 6 },
  { job: "kev", name: "CISA KEV", staleAfterHours: 2 },
  { job: "euvd", name: "ENISA EUVD", staleAfterHours: 12 },
  { job: "epss", name: "EPSS", staleAfterHours: 24 },
];

/** The providers, as readers know them, that have not been read successfully for too long. */
export async function staleProviders(ctx: Context): Promise<string[]> {
  const records = await readByIds(
    jobRecords(ctx),
    PROVIDERS.map(({ job }) => job),
  );
  return PROVIDERS.filter(({ job, staleAfterHours }) => {
    const lastSuccessAt = records.get(job)?.lastSuccessAt;
    return !lastSuccessAt || addMs(lastSuccessAt, staleAfterHours * HOUR_MS) < ctx.contentNow();
  }).map(({ name }) => name);
}
