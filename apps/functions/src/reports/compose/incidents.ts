import { uniqBy } from "es-toolkit";
import type { StoredArticle } from "../../news/stored-article";

export const INCIDENT_FIELDS = ["id", "category", "companies", "feedSectors"] as const;
export type Incident = Pick<StoredArticle, (typeof INCIDENT_FIELDS)[number]>;

/**
 * Each victim once. Over a month one attack makes several stories (the outage, the gang's claim,
 * the notice to customers), and a breach that turns out to be extortion counts as ransomware.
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
