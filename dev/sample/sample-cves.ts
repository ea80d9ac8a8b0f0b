import { gzipSync } from "node:zlib";
import { addDays } from "@dawnwatch/shared/time";
import type {
  EpssFile,
  EuvdListing,
  KevEntry,
  NvdRecord,
  ProviderData,
} from "../providers/provider-data";
import cveData from "./data/cves.json";
import weaknessData from "./data/weaknesses.json";
import { sampleDay, sampleUrl, withYear } from "./placeholders";

interface Weakness {
  name: string;
  cwe: string;
  flaw: string;
  allows: string;
  cvss?: { baseScore: number; vectorString: string };
}

/** With neither `daysAgo` nor `publishedOn`, it is a catalog entry whose record is still to come. */
type SampleCve = (typeof cveData)[number] & Weakness;

export function sampleCves(now: Date): Omit<ProviderData, "outlets"> {
  const cves = withYear(cveData, now).map((cve): SampleCve => ({
    ...cve,
    ...weaknessData[cve.weakness as keyof typeof weaknessData],
  }));
  return {
    nvd: cves.flatMap((cve) => nvdRecord(cve, now) ?? []),
    kev: cves.flatMap((cve) => kevEntry(cve, now) ?? []),
    euvd: cves.flatMap((cve) => euvdListings(cve, now)),
    epss: [epssFile(cves, `${sampleDay(now, 1)}T12:00:00Z`)],
  };
}

function describe({ flaw, part, vendor, products, fixedIn, allows }: SampleCve): string {
  const place = vendor === "n/a" ? part : `${part} of ${vendor} ${products[0]}`;
  return `${flaw} in ${place} before version ${fixedIn} allows ${allows}.`;
}

function nvdRecord(cve: SampleCve, now: Date): NvdRecord | undefined {
  const { id, vendor, cvss } = cve;
  const day = cve.daysAgo === undefined ? cve.publishedOn : sampleDay(now, cve.daysAgo);
  if (!day) return undefined;
  const source = "cna@example.test";
  const published = `${day}T10:16:00.000`;
  const record = { id, sourceIdentifier: source, published, lastModified: published };
  if (cve.rejected) {
    const descriptions = [{ lang: "en", value: "Rejected reason: This id was assigned in error." }];
    return { ...record, vulnStatus: "Rejected", descriptions, metrics: {}, references: [] };
  }
  const versions = [
    { version: cve.since ?? "0", lessThan: cve.fixedIn, versionType: "semver", status: "affected" },
  ];
  const version = cvss?.vectorString.startsWith("CVSS:4.0") ? "4.0" : "3.1";
  const score = { source, type: "Secondary", cvssData: { version, ...cvss } };
  return {
    ...record,
    vulnStatus: cvss ? "Analyzed" : "Received",
    descriptions: [{ lang: "en", value: describe(cve) }],
    affected: [
      { source, affectedData: cve.products.map((product) => ({ vendor, product, versions })) },
    ],
    metrics: cvss ? { [`cvssMetricV${version.replace(".", "")}`]: [score] } : {},
    weaknesses: [{ source, type: "Secondary", description: [{ lang: "en", value: cve.cwe }] }],
    references: [{ url: sampleUrl(vendor, id), source, tags: ["Vendor Advisory", "Patch"] }],
  };
}

function kevEntry(cve: SampleCve, now: Date): KevEntry | undefined {
  if (cve.kevDaysAgo === undefined) return undefined;
  const dateAdded = sampleDay(now, cve.kevDaysAgo);
  return {
    cveID: cve.id,
    vendorProject: cve.vendor,
    product: cve.products[0],
    vulnerabilityName: `${cve.vendor} ${cve.products[0]} ${cve.name} Vulnerability`,
    dateAdded,
    shortDescription: describe(cve),
    requiredAction: `Upgrade to version ${cve.fixedIn}, or stop using the product until you can.`,
    dueDate: addDays(dateAdded, 14),
    knownRansomwareCampaignUse: cve.ransomware ? "Known" : "Unknown",
    notes: sampleUrl(cve.vendor, cve.id),
    cwes: [cve.cwe],
  };
}

function euvdListings({ id, kevDaysAgo, euDaysAgo }: SampleCve, now: Date): EuvdListing[] {
  const ids = { cveId: id, euvdId: id.replace("CVE", "EUVD") };
  const listing = (source: EuvdListing["source"], daysAgo?: number): EuvdListing[] =>
    daysAgo === undefined ? [] : [{ ...ids, source, dateAdded: sampleDay(now, daysAgo) }];
  // Only what the EU lists itself, so that the KEV and ENISA filters give different lists.
  if (euDaysAgo === undefined) return [];
  return [...listing("eukev_kev", euDaysAgo), ...listing("cisa_kev", kevDaysAgo)];
}

function epssFile(cves: SampleCve[], scoredAt: string): EpssFile {
  // Near the real curve, on which a score of 1% is already above most CVEs.
  const percentile = (epss: number): string => (1 / (1 + (0.001 / epss) ** 0.65)).toFixed(5);
  const lines = [
    `#model_version:sample,score_date:${scoredAt}`,
    "cve,epss,percentile",
    ...cves.flatMap(({ id, epss }) => (epss ? `${id},${epss},${percentile(epss)}` : [])),
  ];
  return { scoredAt, gzip: gzipSync(`${lines.join("\n")}\n`) };
}
