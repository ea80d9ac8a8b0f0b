import type { FeedAddress } from "@dawnwatch/functions/platform/services";

export interface FeedItem {
  title: string;
  /** Text or HTML, as the publisher wrote it. */
  summary: string;
  url: string;
  publishedAt: string;
  publisherTags?: string[];
  bodyHtml?: string;
}

export interface Outlet extends Omit<FeedAddress, "url"> {
  /** RSS unless set. */
  atom?: boolean;
  items: FeedItem[];
}

/** The `cve` of an NVD reply. Its two times are UTC, written without a zone. */
export interface NvdRecord extends Record<string, unknown> {
  id: string;
  published: string;
  lastModified: string;
}

export interface KevEntry extends Record<string, unknown> {
  cveID: string;
  dateAdded: string;
}

/** One catalog's listing of a CVE. EUVD merges a CVE's listings into one row. */
export interface EuvdListing {
  cveId: string;
  euvdId: string;
  source: "cisa_kev" | "eukev_kev";
  dateAdded: string;
}

export interface EpssFile {
  scoredAt: string;
  gzip: Uint8Array<ArrayBuffer>;
}

/** All that the providers will ever publish. The server's clock decides what is out. */
export interface ProviderData {
  outlets: Outlet[];
  /** May hold several versions of one CVE. */
  nvd: NvdRecord[];
  kev: KevEntry[];
  euvd: EuvdListing[];
  epss: EpssFile[];
}
