import type { Cve } from "@dawnwatch/shared/models/cve";
import { partition, uniqBy } from "es-toolkit";

const MAX_REFERENCES = 8;
const HTTP_URL = /^https?:\/\/\S{1,500}$/i;
/** The app links to this page for every CVE. */
const NVD_DETAIL_URL = "https://nvd.nist.gov/vuln/detail/";
const REMEDIATION_TAGS = new Set(["Vendor Advisory", "Patch", "Mitigation", "Release Notes"]);

/** Returns up to `MAX_REFERENCES` distinct HTTP links, those with a remediation tag first. */
export function chooseReferences(references: Cve["references"]): Cve["references"] {
  const links = references.filter(
    ({ url }) => HTTP_URL.test(url) && !url.startsWith(NVD_DETAIL_URL),
  );
  const ranked = partition(links, ({ tags }) => tags.some((tag) => REMEDIATION_TAGS.has(tag)));
  return uniqBy(ranked.flat(), ({ url }) => url).slice(0, MAX_REFERENCES);
}
