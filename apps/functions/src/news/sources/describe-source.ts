import { Moment } from "@dawnwatch/shared/models/common";
import { z } from "zod";
import type { Context } from "../../platform/context";
import { isStale } from "../source-health";
import { askedToWaitUntil, backingOffUntil, readPollRecord } from "./poll-record";
import type { FeedSource } from "./source-list";

export const DescribedSource = z.object({
  id: z.string(),
  name: z.string(),
  url: z.string(),
  blog: z.boolean(),
  fullText: z.boolean(),
  enabled: z.boolean(),
  stale: z.boolean().describe("It has not answered with any article for an hour"),
  lastSuccessAt: Moment.nullable(),
  lastErrorAt: Moment.nullable(),
  lastError: z.string().nullable(),
  errorCount: z.int().describe("Failures since the last success"),
  waitingUntil: Moment.nullable().describe("Scheduled polls pause until then"),
  newestItemAt: Moment.nullable(),
  warnings: z.array(z.string()).describe("What was skipped or not understood in its last feed"),
});

export async function describeSource(
  ctx: Context,
  source: FeedSource,
): Promise<z.infer<typeof DescribedSource>> {
  const record = await readPollRecord(ctx, source.id);
  return {
    ...source,
    stale: isStale(source, ctx.contentNow()),
    lastSuccessAt: record.lastSuccessAt ?? null,
    lastErrorAt: record.lastErrorAt ?? null,
    lastError: record.lastError ?? null,
    errorCount: record.errorCount ?? 0,
    waitingUntil: askedToWaitUntil(ctx, record) ?? backingOffUntil(ctx, record),
    newestItemAt: record.cursor?.read?.newestItemAt ?? null,
    warnings: record.cursor?.read?.warnings ?? [],
  };
}
