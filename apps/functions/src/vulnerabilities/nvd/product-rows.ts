import type { AffectedProduct } from "@dawnwatch/shared/models/cve";
import { compact, memoize } from "es-toolkit";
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
}

/** The products that the issuer, or a later contributor, lists. */
export function listedRows(lists: NvdRecord["affected"]): ProductRow[] {
  const rows = lists.flatMap((list) => list.affectedData);
  // Some issuers also list the products that they checked and found sound.
  const affected = rows.filter((row) => !isCleared(row));
  return (affected.length > 0 ? affected : rows.slice(0, 1))
    .map((row) => {
      const vendor = statedName(row.vendor);
      const packageName = statedName(row.packageName);
      return {
        vendor: vendor && vendorName(vendor),
        product: statedName(row.product) ?? packageName,
        written: [vendor],
        ...issuerVersions(row),
      };
    })
    .filter((row) => row.vendor ?? row.product);
}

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
        ...cpeVersions(match, compact(release).join(" ")),
      };
    })
    .filter((row) => row.product);
}
