import type { AffectedProduct } from "@dawnwatch/shared/models/cve";
import { compact, memoize, negate } from "es-toolkit";
import {
  spellingsIn,
  spellOut,
  spellOutVendor,
  statedName,
  vendorName,
} from "../names/written-names";
import type { IssuerRow, NvdRecord } from "./record-shape";
import { cpeVersions, issuerVersions } from "./version-ranges";

export interface ProductRow extends AffectedProduct {
  /** The record's own spellings, which a reader may follow as well. */
  written: (string | null)[];
  isCpe?: boolean;
}

/** The products that the issuer lists, and those that others, such as distributors, added. */
export function listedRows({
  affected,
  sourceIdentifier,
}: NvdRecord): Record<"issuers" | "others", ProductRow[]> {
  const own = affected.find(({ source }) => source === sourceIdentifier) ?? affected[0];
  const issuers = own?.affectedData ?? [];
  const others = affected.filter((list) => list !== own).flatMap((list) => list.affectedData);
  return {
    // An issuer that seems to clear every product has only left out the versions.
    issuers: (issuers.every(isCleared) ? issuers : issuers.filter(negate(isCleared))).flatMap(
      toRow,
    ),
    others: others.filter(negate(isCleared)).flatMap(toRow),
  };
}

function toRow(row: IssuerRow): ProductRow[] {
  const vendor = statedName(row.vendor);
  const product = statedName(row.product) ?? statedName(row.packageName);
  if (!vendor && !product) return [];
  return [
    { vendor: vendor && vendorName(vendor), product, written: [vendor], ...issuerVersions(row) },
  ];
}

/** Some also list the products that they checked and found sound. */
function isCleared({ defaultStatus, versions }: IssuerRow): boolean {
  return (
    defaultStatus === "unaffected" &&
    versions.every(({ status, changes }) => status === "unaffected" && changes.length === 0)
  );
}

/** The products that NVD's analysts marked vulnerable, spelled as `description` spells them. */
export function cpeRows({ configurations }: NvdRecord, description: string): ProductRow[] {
  const matches = configurations
    .flatMap(({ nodes }) => nodes.flatMap((node) => node.cpeMatch))
    .filter((match) => match.vulnerable);
  if (matches.length === 0) return [];
  const seen = spellingsIn(description);
  const spellVendor = memoize((identifier: string) => spellOutVendor(identifier, seen));
  const spellProduct = memoize((identifier: string) => spellOut(identifier, seen));
  return matches
    .map((match) => {
      // cpe:2.3:part:vendor:product:version:update:…, with punctuation escaped by a backslash.
      const [vendor = null, product = null, ...release] = match.criteria
        .split(/(?<!\\):/, 7)
        .slice(3)
        .map((part) => statedName(part.replaceAll("\\", "")));
      return {
        vendor: vendor && spellVendor(vendor),
        product: product && spellProduct(product),
        written: [vendor, product],
        isCpe: true,
        ...cpeVersions(match, compact(release).join(" ")),
      };
    })
    .filter((row) => row.product);
}
