import { CveId } from "@dawnwatch/shared/models/common";
import { z } from "zod";
import type { CveChange } from "../facts";
import { parseResponse, parseRows } from "../provider-rows";
import { CatalogDay, type Catalog } from "./catalog";

/** ENISA's documentation has spelled it both ways. */
const EU_CATALOG = new Set(["eukev_kev", "eu_kev"]);

const EuvdRow = z
  .object({
    cveId: CveId,
    euvdId: z.string().trim().max(60).nullish(),
    dateAdded: CatalogDay,
    sources: z.array(z.string().trim().toLowerCase()),
  })
  .transform(({ cveId, euvdId, dateAdded, sources }): CveChange => {
    const euCatalog = sources.some((source) => EU_CATALOG.has(source));
    return { id: cveId, facts: { euvd: { euvdId: euvdId || null, dateAdded, euCatalog } } };
  });

/** The exploited list of ENISA's European Vulnerability Database. */
export const EUVD: Catalog = {
  name: "euvd",
  flag: "enisaExploited",
  url: (providers) => `${providers.euvdUrl}/kev/dump`,
  read: (json) => parseRows(parseResponse(json, z.array(z.unknown())), EuvdRow),
};
