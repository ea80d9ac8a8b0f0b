import { CveId } from "@dawnwatch/shared/models/common";
import { z } from "zod";
import type { CveChange } from "../facts";
import { cleanName, normalizeVendor } from "../names/normalize-names";
import { assertFieldInUse, BoundedText, parseResponse, parseRows } from "../provider-rows";
import { chooseReferences } from "../references";
import { CatalogDay, type Catalog } from "./catalog";

const Name = z.string().transform(cleanName);

const KevRow = z
  .object({
    cveID: CveId,
    vendorProject: Name,
    product: Name,
    dateAdded: CatalogDay,
    vulnerabilityName: BoundedText.nullish(),
    shortDescription: BoundedText.nullish(),
    requiredAction: BoundedText.nullish(),
    dueDate: CatalogDay.nullable().catch(null),
    knownRansomwareCampaignUse: BoundedText.nullish(),
    notes: BoundedText.nullish(),
  })
  .transform((row): CveChange => ({
    id: row.cveID,
    facts: {
      kev: {
        vendor: row.vendorProject && normalizeVendor(row.vendorProject),
        rawVendor: row.vendorProject,
        product: row.product,
        dateAdded: row.dateAdded,
        name: row.vulnerabilityName || null,
        description: row.shortDescription || row.vulnerabilityName || "",
        requiredAction: row.requiredAction || null,
        dueDate: row.dueDate,
        ransomware: row.knownRansomwareCampaignUse?.toLowerCase() === "known",
        references: chooseReferences(
          (row.notes ?? "").split(/,?[\s;]/).map((url) => ({ url, tags: [] })),
        ),
      },
    },
  }));

const KevFile = z.object({
  count: z.int().optional(),
  dateReleased: z.string().optional(),
  vulnerabilities: z.array(z.unknown()),
});

/** CISA's Known Exploited Vulnerabilities. */
export const KEV: Catalog = {
  name: "kev",
  flag: "kev",
  url: (providers) => providers.kevUrl,
  read(json) {
    const { count, dateReleased = "", vulnerabilities } = parseResponse(json, KevFile);
    assertFieldInUse(json, vulnerabilities.length, "knownRansomwareCampaignUse");
    const releasedAt = Date.parse(dateReleased) || undefined;
    return { ...parseRows(vulnerabilities, KevRow), statedCount: count, releasedAt };
  },
};
