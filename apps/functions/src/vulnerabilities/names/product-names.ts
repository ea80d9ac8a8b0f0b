import type { AffectedProduct } from "@dawnwatch/shared/models/cve";
import { splitWords } from "@dawnwatch/shared/words";
import { compact, isSubset, uniq, uniqBy } from "es-toolkit";
import { toNameKey } from "./normalize-names";

export type ProductName = Pick<AffectedProduct, "vendor" | "product">;

/** Distinguishes the vendors of one record, where "Acme" and "Acme Networks" are the same. */
export function toVendorKey(vendor: string | null): string {
  return splitWords(vendor ?? "")[0] ?? "";
}

/** Returns the same key for Ivanti's "Ivanti Connect Secure" and "Connect Secure (ICS)". */
export function toProductKey({ vendor, product }: ProductName): string {
  const vendorKey = toNameKey(vendor ?? "");
  const key = toNameKey(product?.replace(/ (\([A-Z]+\)|Firmware)$/, "") ?? "");
  return key.startsWith(vendorKey) && key !== vendorKey ? key.slice(vendorKey.length) : key;
}

/** Whether every word of `part.product` occurs in the vendor or product of `whole`. */
export function includesProductName(whole: ProductName, part: ProductName): boolean {
  const words = splitWords(compact([whole.vendor, whole.product]).join(" "));
  return part.product !== null && isSubset(words, splitWords(part.product));
}

/** Keeps the first spelling of each name that alert matching can distinguish. */
export function deduplicateNames(names: (string | null | undefined)[]): string[] {
  return uniqBy(uniq(compact(names)), (name) => splitWords(name).join(" "));
}
