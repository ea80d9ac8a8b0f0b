import type { Providers } from "../platform/services";

export const VULNERABILITY_PROVIDERS: Omit<Providers, "defaultFeeds" | "nvdApiKey"> = {
  nvdUrl: "https://services.nvd.nist.gov/rest/json/cves/2.0",
  nvdPauseMs: 6000,
  kevUrl: "https://www.cisa.gov/sites/default/files/feeds/known_exploited_vulnerabilities.json",
  euvdUrl: "https://euvdservices.enisa.europa.eu/api",
  epssUrl: "https://epss.empiricalsecurity.com/epss_scores-current.csv.gz",
};
