import type { CveRow } from "@dawnwatch/shared/models/cve-row";
import { splitWords } from "@dawnwatch/shared/words";

const MAX_PRODUCT_LENGTH = 40;

/** Such as "Acme Gateway", without repeating the vendor. */
export function formatProductName({
  vendor,
  product,
}: Pick<CveRow, "vendor" | "product">): string | null {
  if (!product) return vendor;
  const name = shortenProductName(product);
  if (!vendor) return name;
  if (/^multiple products$/i.test(name)) return `${vendor} products`;
  return splitWords(name)[0] === splitWords(vendor)[0] ? name : `${vendor} ${name}`;
}

/** Removes parentheses. A long name that ends in an abbreviation is replaced by its abbreviations. */
function shortenProductName(product: string): string {
  const name = product.replace(/ \([^)]*\)/g, "").trim();
  const abbreviations = product.match(/(?<=\()[A-Z]{2,}(?=\))/g);
  const useAbbreviations = name.length > MAX_PRODUCT_LENGTH && product.endsWith(")");
  return abbreviations && useAbbreviations ? abbreviations.join(" and ") : name;
}
