import { CveId } from "@dawnwatch/shared/models/common";
import { z } from "zod";
import type { CveChange } from "../facts";
import { statedName, vendorName } from "../names/written-names";
import { Prose, readReply, readRows } from "../provider-rows";
import { chooseReferences } from "../references";
import { CatalogDay, type Catalog } from "./catalog";

const Name = z.string().transform(statedName);

const KevRow = z
  .object({
    cveID: CveId,
    vendorProject: Name,
    product: Name,
    dateAdded: CatalogDay,
    vulnerabilityName: Prose.nullish(),
    shortDescription: Prose.nullish(),
    requiredAction: Prose.nullish(),
    dueDate: CatalogDay.nullable().catch(null),
    knownRansomwareCampaignUse: Prose.nullish(),
    notes: Prose.nullish(),
  })
  .transform((row): CveChange => ({
    id: row.cveID,
    facts: {
      kev: {
        vendor: row.vendorProject && vendorName(row.vendorProject),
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
    const { count, dateReleased = "", vulnerabilities } = readReply(json, KevFile);
    const releasedAt = Date.parse(dateReleased) || undefined;
    return { ...readRows(vulnerabilities, KevRow), statedCount: count, releasedAt };
  },
};
