import type { Cve } from "@dawnwatch/shared/models/cve";
import { partition, uniqBy } from "es-toolkit";

const MAX_REFERENCES = 8;
const WEB_ADDRESS = /^https?:\/\/\S{1,500}$/i;
const LEADS_TO_A_FIX = new Set(["Vendor Advisory", "Patch", "Mitigation", "Release Notes"]);

/** A few distinct web links, those that lead to a fix first. */
export function chooseReferences(all: Cve["references"]): Cve["references"] {
  const links = all.filter(({ url }) => WEB_ADDRESS.test(url));
  const ranked = partition(links, ({ tags }) => tags.some((tag) => LEADS_TO_A_FIX.has(tag))).flat();
  return uniqBy(ranked, ({ url }) => url).slice(0, MAX_REFERENCES);
}
