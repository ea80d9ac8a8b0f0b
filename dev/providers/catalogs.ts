import { groupBy, orderBy, sortBy } from "es-toolkit";
import type { EuvdListing, KevEntry } from "./provider-data";

/** Catalogs record only the day of an entry, and change in US working hours. */
function releaseOf(day: string): Date {
  return new Date(`${day}T18:00:00Z`);
}

function listedBy<Entry extends { dateAdded: string }>(entries: Entry[], now: Date): Entry[] {
  return entries.filter((entry) => releaseOf(entry.dateAdded) <= now);
}

/** CISA's known_exploited_vulnerabilities.json. */
export function kevCatalog(entries: KevEntry[], now: Date): object {
  const vulnerabilities = orderBy(listedBy(entries, now), ["dateAdded"], ["desc"]);
  const lastDay = vulnerabilities[0]?.dateAdded ?? "2021-11-03";
  return {
    title: "CISA Catalog of Known Exploited Vulnerabilities",
    catalogVersion: lastDay.replaceAll("-", "."),
    dateReleased: releaseOf(lastDay).toISOString(),
    count: vulnerabilities.length,
    vulnerabilities,
  };
}

/** EUVD's /kev/dump: one row a CVE, dated by the earlier catalog. */
export function euvdDump(listings: EuvdListing[], now: Date): object[] {
  const byCve = groupBy(sortBy(listedBy(listings, now), ["dateAdded"]), ({ cveId }) => cveId);
  return Object.entries(byCve).map(([cveId, rows]) => ({
    cveId,
    euvdId: rows[0]?.euvdId,
    dateAdded: rows[0]?.dateAdded,
    sources: rows.map((row) => row.source).sort(),
  }));
}
