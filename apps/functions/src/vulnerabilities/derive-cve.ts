import { severityOfScore } from "@dawnwatch/shared/severity";
import { utcDay } from "@dawnwatch/shared/time";
import { compact, unionBy } from "es-toolkit";
import { isLikelyExploited } from "./epss/epss-rules";
import type { EpssScore } from "./epss/epss-table";
import type { CveFacts } from "./facts";
import { findFixedVersions } from "./fixed-versions";
import { deduplicateNames } from "./names/product-names";
import type { StoredCve } from "./stored-cve";

/** A stored CVE without the timestamps that depend on when it was ingested. */
export type DerivedCve = Omit<StoredCve, "updatedAt" | "criticalSince" | "exploitedNewsAt">;

/** The one place where the sources are combined. Null if no provider knows the CVE. */
export function deriveCve(
  id: string,
  facts: CveFacts,
  score: EpssScore,
  epssThreshold: number,
): DerivedCve | null {
  const { nvd, kev, euvd, exploitedOn } = facts;
  const exploitedSince = getEarliestDay(kev?.dateAdded, euvd?.dateAdded);
  const firstExploited = getEarliestDay(exploitedSince, exploitedOn);
  const published = nvd?.publishedAt ?? exploitedSince;
  if (!published) return null;
  const rejected = nvd?.rejected ?? false;
  const name = {
    vendor: kev?.vendor ?? nvd?.vendor ?? null,
    product: kev?.product ?? nvd?.product ?? null,
  };
  return {
    id,
    facts,
    record: nvd ? "published" : "catalog",
    rejected,
    description: (nvd ?? kev)?.description ?? "ENISA lists this flaw as exploited.",
    publishedAt: new Date(published).toISOString(),
    // KEV's required action refers to the links in its notes.
    references: unionBy(nvd?.references ?? [], kev?.references ?? [], ({ url }) => url),

    cvssScore: nvd?.cvssScore ?? null,
    cvssVector: nvd?.cvssVector ?? null,
    cvssVersion: nvd?.cvssVersion ?? null,
    scoredBy: nvd?.scoredBy ?? null,
    severity: severityOfScore(nvd?.cvssScore ?? null),

    ...name,
    names: deduplicateNames([kev?.vendor, kev?.product, kev?.rawVendor, ...(nvd?.names ?? [])]),
    affected: nvd?.affected ?? [],
    affectedCount: nvd?.affectedCount ?? 0,
    fixedVersions: nvd ? findFixedVersions(name, nvd) : [],

    kev: kev !== null,
    kevDateAdded: kev?.dateAdded ?? null,
    kevRansomware: kev?.ransomware ?? false,
    kevName: kev?.name ?? null,
    kevRequiredAction: kev?.requiredAction ?? null,
    kevDueDate: kev?.dueDate ?? null,
    enisaExploited: euvd !== null,
    enisaId: euvd?.euvdId ?? null,
    euCatalog: euvd?.euCatalog ?? false,
    exploitedSince,
    lastCatalogDay: compact([kev?.dateAdded, euvd?.dateAdded]).sort().at(-1) ?? null,
    zeroDay: nvd !== null && firstExploited !== null && firstExploited <= utcDay(nvd.publishedAt),

    ...score,
    likelyExploited: isLikelyExploited({ ...score, exploitedSince, rejected }, epssThreshold),
  };
}

function getEarliestDay(...days: (string | null | undefined)[]): string | null {
  return compact(days).sort()[0] ?? null;
}
