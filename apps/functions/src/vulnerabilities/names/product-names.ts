import type { AffectedProduct } from "@dawnwatch/shared/models/cve";
import { splitWords } from "@dawnwatch/shared/words";
import { compact, isSubset, uniq, uniqBy } from "es-toolkit";
import { nameKey } from "./written-names";

export type ProductName = Pick<AffectedProduct, "vendor" | "product">;

/** Tells the vendors of one record apart, where "Progress" and "Progress Software" are the same. */
export function vendorKey(vendor: string | null): string {
  return splitWords(vendor ?? "")[0] ?? "";
}

/** The same for Ivanti's "Ivanti Connect Secure" and "Connect Secure (ICS)". */
export function productKey({ vendor, product }: ProductName): string {
  const vendorKey = nameKey(vendor ?? "");
  const key = nameKey(product?.replace(/ \([A-Z]+\)$/, "") ?? "");
  return key.startsWith(vendorKey) && key !== vendorKey ? key.slice(vendorKey.length) : key;
}

/** KEV has its own names for products. The row that `name` means, if only one comes into question. */
export function findProduct<Row extends ProductName>(
  rows: Row[],
  name: ProductName,
): Row | undefined {
  const wordsOf = ({ vendor, product }: ProductName): string[] =>
    splitWords(compact([vendor, product]).join(" "));
  const closestFirst: ((row: Row) => boolean)[] = [
    (row) => row.vendor === name.vendor && row.product === name.product,
    (row) => productKey(row) === productKey(name),
    (row) => isSubset(wordsOf(row), splitWords(name.product ?? "")),
    (row) => vendorKey(row.vendor) === vendorKey(name.vendor),
  ];
  for (const isAlike of closestFirst) {
    const [row, rival] = rows.filter(isAlike);
    if (row) return rival ? undefined : row;
  }
  return undefined;
}

/** One spelling of each name that an alert could tell from the others. */
export function distinctNames(names: (string | null | undefined)[]): string[] {
  return uniqBy(uniq(compact(names)), (name) => splitWords(name).join(" "));
}
