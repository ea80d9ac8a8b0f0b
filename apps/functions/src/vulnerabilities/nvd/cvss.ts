import { sortBy } from "es-toolkit";
import type { Cvss } from "../facts";
import { formatVendorIdentifier } from "../names/normalize-names";
import type { NvdRecord } from "./record-shape";
import scorers from "./scorers.json";

const NVD = "nvd@nist.gov";
const SCORERS = new Map(Object.entries(scorers));

const VERSIONS_BY_PREFERENCE = [
  ["cvssMetricV31", "3.1"],
  ["cvssMetricV40", "4.0"],
  ["cvssMetricV30", "3.0"],
  ["cvssMetricV2", "2.0"],
] as const;

/** By version; within one, NVD's, then the issuer's, then anyone's. A 0.0 loses to any other. */
export function chooseCvss({ metrics, sourceIdentifier }: NvdRecord): Cvss {
  const ranked = VERSIONS_BY_PREFERENCE.flatMap(([field, version]) =>
    sortBy(metrics?.[field] ?? [], [
      ({ source }) => source !== NVD,
      ({ source }) => source !== sourceIdentifier,
    ]).map(({ source, cvssData }) => ({ source, version, ...cvssData })),
  );
  const best = ranked.find(({ baseScore }) => baseScore > 0) ?? ranked[0];
  const fallbackName = best?.source === sourceIdentifier ? "the issuer" : "a third party";
  return {
    cvssScore: best?.baseScore ?? null,
    cvssVector: best?.vectorString ?? null,
    cvssVersion: best?.version ?? null,
    scoredBy: best?.source ? (getScorerName(best.source.toLowerCase()) ?? fallbackName) : null,
  };
}

/** NVD names a source by a mail address, whose domain identifies it, or by a bare UUID. */
function getScorerName(source: string): string | undefined {
  const organisation = /[@.]([\w-]{1,63})(?:\.(?:com?|org?|gov|net))?\.[a-z]+$/.exec(source)?.[1];
  return SCORERS.get(source) ?? (organisation && formatVendorIdentifier(organisation));
}
