import type { AffectedProduct } from "@dawnwatch/shared/models/cve";
import { splitWords } from "@dawnwatch/shared/words";
import { compact, uniq, uniqBy } from "es-toolkit";
import { nameKey } from "./written-names";

export type ProductName = Pick<AffectedProduct, "vendor" | "product">;

/** The same for Ivanti's "Ivanti Connect Secure" and "Connect Secure (ICS)". */
export function productKey({ vendor, product }: ProductName): string {
  const vendorKey = nameKey(vendor ?? "");
  const key = nameKey(product?.replace(/ \([A-Z]+\)$/, "") ?? "");
  return key.startsWith(vendorKey) && key !== vendorKey ? key.slice(vendorKey.length) : key;
}

/** One spelling of each name that an alert could tell from the others. */
export function distinctNames(names: (string | null | undefined)[]): string[] {
  return uniqBy(uniq(compact(names)), (name) => splitWords(name).join(" "));
}
