import type { AffectedProduct } from "@dawnwatch/shared/models/cve";
import { shorten } from "@dawnwatch/shared/shorten";
import { compact, partition, takeWhile, uniq } from "es-toolkit";
import type { Products } from "../facts";
import { sortVersions, toVersionKey } from "../fixed-versions";
import { deduplicateNames, type ProductName } from "../names/product-names";
import { formatRanges } from "./format-ranges";
import { groupProducts, type ProductGroup } from "./group-products";
import { parseAffectedRows, parseCpeRows, type ProductRow } from "./product-rows";
import type { NvdRecord } from "./record-shape";

// A phone stores 500 details, and a record can have thousands of rows.
const MAX_PRODUCTS = 12;
const MAX_FIXES = 25;
const MAX_PACKAGE_FIXES = 8;
const MAX_DISPLAY_NAME_LENGTH = 100;
/** Fits about 5,000 names, well inside a document's 1 MiB. */
const MAX_NAME_BYTES = 200_000;
const RPM_EPOCH = /^\d+:/;
const PRE_RELEASE = /^(alpha|beta|rc|pre|dev|canary|milestone|m\d$)/i;

export function parseProducts(record: NvdRecord, description: string): Products {
  const { issuerRows, thirdPartyRows } = parseAffectedRows(record);
  const cpeRows = parseCpeRows(record, description);

  const first = issuerRows.find((row) => row.product);
  const primary = first?.vendor ? first : (cpeRows[0] ?? first ?? issuerRows[0]);
  // CPEs mostly repeat the issuer's rows, so they are shown only if those lack a vendor or a fix.
  const isIssuerComplete = first?.vendor && issuerRows.some((row) => row.fixedIn.length > 0);
  const rows = [primary, ...issuerRows, ...(isIssuerComplete ? [] : cpeRows), ...thirdPartyRows];
  const groups = groupProducts(uniq(compact(rows)), primary?.vendor ?? null);
  return {
    ...toDisplayName(primary),
    affected: groups.slice(0, MAX_PRODUCTS).map(toAffectedProduct),
    affectedCount: groups.length,
    names: collectNames([...issuerRows, ...cpeRows, ...thirdPartyRows]),
  };
}

function toDisplayName(name: ProductName | undefined): ProductName {
  return {
    vendor: name?.vendor ? shorten(name.vendor, MAX_DISPLAY_NAME_LENGTH) : null,
    product: name?.product ? shorten(name.product, MAX_DISPLAY_NAME_LENGTH) : null,
  };
}

/** CPEs supply the versions or the fixes only where the product's `affected` rows have none. */
function toAffectedProduct(group: ProductGroup): AffectedProduct {
  const [cpeRows, listedRows] = partition(group.rows, (row) => row.isCpe);
  const listedVersions = formatRanges(listedRows.flatMap((row) => row.ranges));
  const listedFixes = collectListedFixes(listedRows);
  const fixes = listedFixes.length > 0 ? listedFixes : cpeRows.flatMap((row) => row.fixedIn);
  return {
    ...toDisplayName(group),
    versions:
      listedVersions.length > 0
        ? listedVersions
        : formatRanges(cpeRows.flatMap((row) => row.ranges)),
    fixedIn: sortVersions(excludeAffectedVersions(fixes, group.rows)).slice(0, MAX_FIXES),
  };
}

/** A distribution's fixes are versions of its packages, and mean nothing without the package name. */
function collectListedFixes(rows: ProductRow[]): string[] {
  const isDistribution =
    uniq(compact(rows.map((row) => row.packageName))).length > 1 ||
    rows.some((row) => row.fixedIn.some((version) => RPM_EPOCH.test(version)));
  const fixes = rows.flatMap(({ packageName, fixedIn }) => {
    if (!packageName) return fixedIn;
    const releases = fixedIn.filter((version) => !isImageTag(version));
    return isDistribution
      ? releases.map((version) => `${packageName} ${version.replace(RPM_EPOCH, "")}`)
      : releases;
  });
  return isDistribution ? uniq(fixes).slice(0, MAX_PACKAGE_FIXES) : fixes;
}

/** Container images are "fixed in" a Unix time, a digest or a label. */
function isImageTag(version: string): boolean {
  return version.length > 8 && !/\d\.\d/.test(version);
}

/** A range may end at a release that other rows list as affected until a hotfix. */
function excludeAffectedVersions(fixes: string[], rows: ProductRow[]): string[] {
  const affectedVersions = rows
    .flatMap((row) => row.ranges)
    .flatMap(({ exact, through }) => [exact, through, exact && getPatchedRelease(exact)]);
  const affectedKeys = new Set(compact(affectedVersions).map(toVersionKey));
  return fixes.filter((version) => !affectedKeys.has(toVersionKey(version)));
}

/** Returns "12.1" for its update "12.1 build5", but nothing for its pre-release "12.1 rc1". */
function getPatchedRelease(version: string): string | undefined {
  const [release, update] = version.split(" ");
  return update && !PRE_RELEASE.test(update) ? release : undefined;
}

function collectNames(rows: ProductRow[]): string[] {
  const names = deduplicateNames([
    ...rows.map((row) => row.vendor),
    ...rows.map((row) => row.product),
    ...rows.flatMap((row) => row.rawNames),
  ]);
  let byteCount = 0;
  return takeWhile(names, (name) => (byteCount += Buffer.byteLength(name)) <= MAX_NAME_BYTES);
}
