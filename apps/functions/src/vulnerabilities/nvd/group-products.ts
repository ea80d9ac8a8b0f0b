import { groupBy, memoize } from "es-toolkit";
import {
  includesProductName,
  toProductKey,
  toVendorKey,
  type ProductName,
} from "../names/product-names";
import type { ProductRow } from "./product-rows";

/** Bounds the pairwise comparison of names. Larger records are grouped by key only. */
const MAX_COMPARED_PAIRS = 400;

/** All rows of a record that describe one product, under the name of the first. */
export interface ProductGroup extends ProductName {
  rows: ProductRow[];
}

/** Groups `rows` in order of first occurrence. A row without a vendor has `defaultVendor`. */
export function groupProducts(rows: ProductRow[], defaultVendor: string | null): ProductGroup[] {
  const getVendorKey = memoize(toVendorKey);
  const rowsByKey = groupBy(rows, ({ vendor: rowVendor, product }) => {
    const vendor = rowVendor ?? defaultVendor;
    return `${getVendorKey(vendor)}/${toProductKey({ vendor, product })}`;
  });
  const groups = Object.values(rowsByKey).map((groupRows) => ({
    vendor: groupRows[0]?.vendor ?? null,
    product: groupRows[0]?.product ?? null,
    rows: groupRows,
  }));
  return mergeCpeGroups(groups);
}

/** NVD often renames the issuer's products. Merges the groups that correspond one to one. */
function mergeCpeGroups(groups: ProductGroup[]): ProductGroup[] {
  const cpeGroups = groups.filter(({ rows }) => rows.every((row) => row.isCpe));
  const listedGroups = groups.filter(
    ({ vendor, rows }) => vendor && !rows.some((row) => row.isCpe),
  );
  if (cpeGroups.length * listedGroups.length > MAX_COMPARED_PAIRS) return groups;

  const isSameProduct = (listed: ProductGroup, cpe: ProductGroup): boolean =>
    includesProductName(listed, cpe) ||
    includesProductName(cpe, listed) ||
    (groups.length === 2 && toVendorKey(listed.vendor) === toVendorKey(cpe.vendor));
  const merged = new Set<ProductGroup>();
  for (const listed of listedGroups) {
    const [cpe, ...otherMatches] = cpeGroups.filter((group) => isSameProduct(listed, group));
    if (!cpe || otherMatches.length > 0) continue;
    if (listedGroups.some((other) => other !== listed && isSameProduct(other, cpe))) continue;
    listed.rows = listed.rows.concat(cpe.rows);
    merged.add(cpe);
  }
  return groups.filter((group) => !merged.has(group));
}
