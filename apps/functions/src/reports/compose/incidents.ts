import { uniqBy } from "es-toolkit";
import type { StoredArticle } from "../../news/stored-article";

export const INCIDENT_FIELDS = ["id", "category", "companies", "feedSectors"] as const;
export type Incident = Pick<StoredArticle, (typeof INCIDENT_FIELDS)[number]>;

/**
 * Deduplicates by victim, since one attack yields several stories over a month. A victim with both
 * a breach story and a ransomware story counts as ransomware.
 */
export function groupIncidents(leads: Incident[]): Record<"ransomware" | "breaches", Incident[]> {
  const isRansomware = ({ category }: Incident): boolean => category === "ransomware";
  const isBreach = ({ category }: Incident): boolean => category === "breach";
  const distinct = uniqBy(
    [...leads.filter(isRansomware), ...leads.filter(isBreach)],
    ({ id, companies }) => companies[0] ?? id,
  );
  return { ransomware: distinct.filter(isRansomware), breaches: distinct.filter(isBreach) };
}
