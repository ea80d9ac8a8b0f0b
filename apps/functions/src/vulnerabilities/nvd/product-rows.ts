import { compact, memoize, negate } from "es-toolkit";
import {
  cleanName,
  findSpellings,
  formatIdentifier,
  formatVendorIdentifier,
  normalizeVendor,
} from "../names/normalize-names";
import type { ProductName } from "../names/product-names";
import type { IssuerRow, NvdRecord } from "./record-shape";
import { parseCpeVersions, parseIssuerVersions, type Versions } from "./version-ranges";

export interface ProductRow extends ProductName, Versions {
  /** The record's own spellings, which alerts match as well. */
  rawNames: (string | null)[];
  packageName: string | null;
  isCpe: boolean;
}

/** Parses the issuer's `affected` rows, and those that third parties such as distributors added. */
export function parseAffectedRows({
  affected,
  sourceIdentifier,
}: NvdRecord): Record<"issuerRows" | "thirdPartyRows", ProductRow[]> {
  const issuerList = affected.find(({ source }) => source === sourceIdentifier) ?? affected[0];
  const issuerRows = issuerList?.affectedData ?? [];
  const thirdPartyRows = affected
    .filter((list) => list !== issuerList)
    .flatMap((list) => list.affectedData);
  // An issuer that marks every product unaffected has only omitted the versions.
  const omitsVersions = issuerRows.every(isUnaffected);
  return {
    issuerRows: issuerRows.filter((row) => omitsVersions || !isUnaffected(row)).flatMap(parseRow),
    thirdPartyRows: thirdPartyRows.filter(negate(isUnaffected)).flatMap(parseRow),
  };
}

function parseRow(row: IssuerRow): ProductRow[] {
  const vendor = cleanName(row.vendor);
  const packageName = cleanName(row.packageName);
  const product = cleanName(row.product) ?? packageName;
  if (!vendor && !product) return [];
  return [
    {
      vendor: vendor && normalizeVendor(vendor),
      product,
      rawNames: [vendor],
      packageName,
      isCpe: false,
      ...parseIssuerVersions(row),
    },
  ];
}

/** Some sources also list the products that they checked and found unaffected. */
function isUnaffected({ defaultStatus, versions }: IssuerRow): boolean {
  return (
    defaultStatus === "unaffected" &&
    versions.every(({ status, changes }) => status === "unaffected" && changes.length === 0)
  );
}

/** Parses the CPEs that NVD marked vulnerable, with names spelled as in `description`. */
export function parseCpeRows({ configurations }: NvdRecord, description: string): ProductRow[] {
  const matches = configurations
    .flatMap(({ nodes }) => nodes.flatMap((node) => node.cpeMatch))
    .filter((match) => match.vulnerable);
  if (matches.length === 0) return [];
  const spellings = findSpellings(description);
  const formatVendor = memoize((vendor: string) => formatVendorIdentifier(vendor, spellings));
  const formatProduct = memoize((product: string) => formatIdentifier(product, spellings));
  return matches
    .map((match) => {
      // cpe:2.3:part:vendor:product:version:update:…, with punctuation escaped by a backslash.
      const [vendor = null, product = null, ...release] = match.criteria
        .split(/(?<!\\):/, 7)
        .slice(3)
        .map((part) => cleanName(part.replaceAll("\\", "")));
      return {
        vendor: vendor && formatVendor(vendor),
        product: product && formatProduct(product),
        rawNames: [vendor, product],
        packageName: null,
        isCpe: true,
        ...parseCpeVersions(match, compact(release).join(" ")),
      };
    })
    .filter((row) => row.product);
}
