import type { AffectedProduct } from "@dawnwatch/shared/models/cve";
import { isEqual, uniqBy } from "es-toolkit";
import {
  includesProductName,
  toProductKey,
  toVendorKey,
  type ProductName,
} from "./names/product-names";

const { compare: compareNaturally } = new Intl.Collator("en", { numeric: true });

const VERSION = String.raw`v?\d{1,9}(?:\.\d{1,9}){1,4}(?:[-.]?[a-z]{1,8}\.?\d{1,9}|-\d{1,9})?`;
const VERSION_LIST = String.raw`(?:versions? )?(${VERSION}(?:(?:,|,? and|,? or) ${VERSION}){0,24})`;
/** The standard closing sentences of GitHub's and Apache's advisories. */
const FIX_SENTENCES = [
  String.raw`\bThis (?:issue|vulnerability) (?:is|was|has been) (?:fixed|patched) in ${VERSION_LIST}\.(?!\S)`,
  String.raw`\bupgrade to ${VERSION_LIST}(?: or (?:later|newer))?,? which fix`,
].map((source) => new RegExp(source, "i"));

/** Returns the same key for "V11.0 M030" and "11.0m030". */
export function toVersionKey(version: string): string {
  return version.toLowerCase().replace(/^v(?=\d)|\s/g, "");
}

/** Returns the distinct versions, newest first. */
export function sortVersions(versions: string[]): string[] {
  return uniqBy(versions, toVersionKey).sort((a, b) =>
    compareNaturally(toVersionKey(b), toVersionKey(a)),
  );
}

/** Returns the versions that fix the product `name`, which may be KEV's own name for it. */
export function findFixedVersions(
  name: ProductName,
  { affected, description }: { affected: AffectedProduct[]; description: string },
): string[] {
  // The issuer's explicit statement is more reliable than the upper bound of a range.
  const stated = parseFixSentence(description);
  return sortVersions(stated.length > 0 ? stated : findListedFixes(name, affected));
}

function findListedFixes(name: ProductName, products: AffectedProduct[]): string[] {
  const exactMatch =
    products.find(({ vendor, product }) => vendor === name.vendor && product === name.product) ??
    products.find((product) => toProductKey(product) === toProductKey(name));
  if (exactMatch) return exactMatch.fixedIn;

  // "SharePoint" covers each of its editions, but not another vendor's product that embeds it.
  const editions = products.filter((product) => includesProductName(product, name));
  if (editions.length > 0)
    return editions
      .filter(({ vendor }) => vendor === editions[0]?.vendor)
      .flatMap(({ fixedIn }) => fixedIn);

  // `name` is a component or a list of products. Only fixes that all candidates share apply.
  const mentioned = products.filter((product) => includesProductName(name, product));
  const sameVendor = products.filter(
    ({ vendor }) => toVendorKey(vendor) === toVendorKey(name.vendor),
  );
  const [first, ...others] = [...mentioned, ...sameVendor];
  return first && others.every(({ fixedIn }) => isEqual(fixedIn, first.fixedIn))
    ? first.fixedIn
    : [];
}

function parseFixSentence(description: string): string[] {
  const versionList = FIX_SENTENCES.map((sentence) => sentence.exec(description)?.[1]).find(
    Boolean,
  );
  return versionList?.split(/,? (?:and |or )?/) ?? [];
}
