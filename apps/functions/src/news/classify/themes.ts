/** What an article is about, beyond its category. Themes also choose a report's recommendations. */
export const THEMES = [
  "Zero-day",
  "Edge device",
  "Supply chain",
  "Third party",
  "Phishing",
  "Credentials",
  "Cloud",
  "DDoS",
  "OT",
  "Insider",
  "Espionage",
  "End of life",
  "AI",
  "Malware",
  "Fraud",
  "Mobile",
  "Privacy",
  "Policy",
  "Law enforcement",
] as const;
export type Theme = (typeof THEMES)[number];
