/** The product's closed lists. Free of zod, so that the app can load them at launch. */
export const CATEGORIES = [
  "threat",
  "breach",
  "ransomware",
  "vulnerability",
  "publication",
] as const;
export type Category = (typeof CATEGORIES)[number];

export const CATEGORY_LABELS: Record<Category, string> = {
  threat: "Threat",
  breach: "Data breach",
  ransomware: "Ransomware",
  vulnerability: "Vulnerability",
  publication: "Publication",
};

export const SECTORS = [
  "healthcare",
  "finance",
  "government",
  "education",
  "energy",
  "water",
  "transport",
  "telecom",
  "technology",
  "manufacturing",
  "retail",
  "food",
  "construction",
  "professional-services",
  "media",
  "hospitality",
  "defense",
  "nonprofit",
] as const;
export type Sector = (typeof SECTORS)[number];

/** Incidents whose sector nobody stated get a bar and a Feed filter of their own. */
export const UNKNOWN_SECTOR = "unknown";
export type SectorOrUnknown = Sector | typeof UNKNOWN_SECTOR;

export const SECTOR_LABELS: Record<SectorOrUnknown, string> = {
  healthcare: "Healthcare",
  finance: "Finance",
  government: "Government",
  education: "Education",
  energy: "Energy",
  water: "Water",
  transport: "Transport",
  telecom: "Telecom",
  technology: "Technology",
  manufacturing: "Manufacturing",
  retail: "Retail",
  food: "Food",
  construction: "Construction",
  "professional-services": "Professional services",
  media: "Media",
  hospitality: "Hospitality",
  defense: "Defense",
  nonprofit: "Nonprofit",
  unknown: "Sector not stated",
};

export const ITEM_TYPES = ["article", "cve"] as const;
export type ItemType = (typeof ITEM_TYPES)[number];

export const ALERT_TYPES = ["company", "term", "sector"] as const;
export type AlertType = (typeof ALERT_TYPES)[number];

export const CVE_SORTS = ["newest", "cvss", "epss"] as const;
export type CveSort = (typeof CVE_SORTS)[number];

export const FRAMEWORKS = ["ISO27001", "NIS2", "DORA"] as const;
export type Framework = (typeof FRAMEWORKS)[number];

export const FRAMEWORK_LABELS: Record<Framework, string> = {
  ISO27001: "ISO 27001",
  NIS2: "NIS 2",
  DORA: "DORA",
};
