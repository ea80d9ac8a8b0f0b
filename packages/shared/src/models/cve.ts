import { z } from "zod";
import { ArticleLink } from "./article";
import { Day } from "./common";
import { CveRow } from "./cve-row";

export const AffectedProduct = z.object({
  vendor: z.string().nullable(),
  product: z.string().nullable(),
  /** In plain words, such as "7.0 to before 7.4.3". */
  versions: z.array(z.string()),
  fixedIn: z.array(z.string()),
});
export type AffectedProduct = z.infer<typeof AffectedProduct>;

export const Cve = CveRow.extend({
  /** `catalog`: only KEV or EUVD has it so far. `missing`: no provider has it yet. */
  record: z.enum(["published", "catalog", "missing"]),
  rejected: z.boolean(),
  cvssVersion: z.string().nullable(),
  /** As people write it: "NVD", "CISA", or the issuer. */
  scoredBy: z.string().nullable(),
  kevName: z.string().nullable(),
  kevRequiredAction: z.string().nullable(),
  kevDueDate: Day.nullable(),
  /** The first of `affectedCount` products. */
  affected: z.array(AffectedProduct),
  /** Of the product named in `product`. */
  fixedVersions: z.array(z.string()),
  references: z.array(z.object({ url: z.string(), tags: z.array(z.string()) })),
  relatedArticles: z.array(ArticleLink),
});
export type Cve = z.infer<typeof Cve>;
