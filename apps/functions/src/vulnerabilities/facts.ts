import type { Cve } from "@dawnwatch/shared/models/cve";

export type Products = Pick<Cve, "vendor" | "product" | "affected" | "affectedCount"> & {
  names: string[];
};

export type Cvss = Pick<Cve, "cvssScore" | "cvssVector" | "cvssVersion" | "scoredBy">;

export interface NvdFacts
  extends Products, Cvss, Pick<Cve, "description" | "publishedAt" | "rejected" | "references"> {
  modifiedAt: string;
  /** Mirrors of NVD drop the issuer's list of products, and leave the record's date as it is. */
  hasIssuerProducts: boolean;
}

interface KevFacts extends Pick<Cve, "vendor" | "product" | "description" | "references"> {
  /** The catalog's own spelling, which alerts match as well. */
  rawVendor: string | null;
  dateAdded: string;
  name: string | null;
  requiredAction: string | null;
  dueDate: string | null;
  ransomware: boolean;
}

interface EuvdFacts {
  euvdId: string | null;
  dateAdded: string;
  euCatalog: boolean;
}

/** Each source's latest data on a CVE, kept apart so that the order of arrival has no effect. */
export interface CveFacts {
  nvd: NvdFacts | null;
  kev: KevFacts | null;
  euvd: EuvdFacts | null;
  /** The operator's date of first exploitation. */
  exploitedOn: string | null;
}

export interface CveChange {
  id: string;
  facts: Partial<CveFacts>;
}

export const NO_FACTS: CveFacts = { nvd: null, kev: null, euvd: null, exploitedOn: null };

export function applyChange(known: CveFacts, { facts }: CveChange): CveFacts {
  return facts.nvd && known.nvd && isOutdated(facts.nvd, known.nvd)
    ? known
    : { ...known, ...facts };
}

function isOutdated(arrived: NvdFacts, known: NvdFacts): boolean {
  return arrived.modifiedAt === known.modifiedAt
    ? known.hasIssuerProducts && !arrived.hasIssuerProducts
    : arrived.modifiedAt < known.modifiedAt;
}
