import { CveId } from "@dawnwatch/shared/models/common";
import { z } from "zod";
import { BoundedText } from "../provider-rows";

const Text = z.string().nullish();

function listOf<Item extends z.ZodType>(item: Item) {
  return z
    .array(item)
    .nullish()
    .transform((items) => items ?? []);
}

/** NVD writes UTC without a zone, which JavaScript would read as local time. */
const NvdMoment = z.iso
  .datetime({ local: true, offset: true, error: "Write the time as 2026-08-15T06:21:51.783" })
  .transform((text) => new Date(/(Z|[+-]\d\d:\d\d)$/.test(text) ? text : `${text}Z`).toISOString());

const Metrics = listOf(
  z.object({
    source: Text,
    cvssData: z.object({
      baseScore: z.number().min(0).max(10),
      vectorString: z.string().max(300).nullish(),
    }),
  }),
);

const IssuerRow = z.object({
  vendor: Text,
  product: Text,
  packageName: Text,
  defaultStatus: Text,
  versions: listOf(
    z.object({
      version: Text,
      status: Text,
      versionType: Text,
      lessThan: Text,
      lessThanOrEqual: Text,
      changes: listOf(z.object({ at: Text, status: Text })),
    }),
  ),
});
export type IssuerRow = z.infer<typeof IssuerRow>;

const CpeMatch = z.object({
  vulnerable: z.boolean(),
  criteria: z.string(),
  versionStartIncluding: Text,
  versionStartExcluding: Text,
  versionEndIncluding: Text,
  versionEndExcluding: Text,
});
export type CpeMatch = z.infer<typeof CpeMatch>;

/** The parts of an NVD API 2.0 record that we use. */
export const NvdRecord = z.object({
  id: CveId,
  sourceIdentifier: Text,
  published: NvdMoment,
  lastModified: NvdMoment,
  vulnStatus: Text,
  descriptions: z.array(z.object({ lang: z.string(), value: BoundedText })),
  metrics: z
    .object({
      cvssMetricV31: Metrics,
      cvssMetricV40: Metrics,
      cvssMetricV30: Metrics,
      cvssMetricV2: Metrics,
    })
    .nullish(),
  affected: listOf(z.object({ source: Text, affectedData: listOf(IssuerRow) })),
  configurations: listOf(z.object({ nodes: listOf(z.object({ cpeMatch: listOf(CpeMatch) })) })),
  references: listOf(z.object({ url: z.string().trim(), tags: listOf(z.string()) })),
});
export type NvdRecord = z.infer<typeof NvdRecord>;
