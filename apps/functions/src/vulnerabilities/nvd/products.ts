import type { AffectedProduct } from "@dawnwatch/shared/models/cve";
import { groupBy, takeWhile, uniq } from "es-toolkit";
import { shorten } from "../../content/shorten";
import type { Products } from "../facts";
import { distinctNames, productKey, vendorKey, type ProductName } from "../names/product-names";
import { cpeRows, listedRows, type ProductRow } from "./product-rows";
import type { NvdRecord } from "./record-shape";

// A phone stores 500 details, and a record can have thousands of rows.
const MAX_PRODUCTS = 12;
const MAX_VERSIONS = 10;
const MAX_FIXES = 25;
const MAX_SHOWN_NAME_LENGTH = 100;
/** Room for some 5,000 names, well inside a document's 1 MiB. */
const MAX_NAME_BYTES = 200_000;

export function readProducts(record: NvdRecord, description: string): Products {
  const { issuers, others } = listedRows(record);
  const analysts = cpeRows(record, description);

  const first = issuers.find((row) => row.product);
  const lead = first?.vendor ? first : (analysts[0] ?? first ?? issuers[0]);
  // NVD's rows mostly repeat the issuer's under other names, so they show only where those fall short.
  const issuerSuffices = first?.vendor && issuers.some((row) => row.fixedIn.length > 0);
  const shown = [
    ...(lead ? [lead] : []),
    ...issuers,
    ...(issuerSuffices ? [] : analysts),
    ...others,
  ];
  const products = Object.values(
    groupBy(shown, (row) => {
      const vendor = row.vendor ?? lead?.vendor ?? "";
      return `${vendorKey(vendor)}/${productKey({ ...row, vendor })}`;
    }),
  );
  return {
    ...shownName(lead),
    affected: products.slice(0, MAX_PRODUCTS).map(mergeRows),
    affectedCount: products.length,
    names: namesIn([...issuers, ...analysts, ...others]),
  };
}

function shownName(row: ProductRow | undefined): ProductName {
  const show = (name?: string | null): string | null =>
    name ? shorten(name, MAX_SHOWN_NAME_LENGTH) : null;
  return { vendor: show(row?.vendor), product: show(row?.product) };
}

function mergeRows(rows: ProductRow[]): AffectedProduct {
  const listed = rows.filter((row) => !row.isCpe && row.versions.length > 0);
  const versions = uniq((listed.length > 0 ? listed : rows).flatMap((row) => row.versions));
  const leftOut = versions.splice(MAX_VERSIONS).length;
  return {
    ...shownName(rows[0]),
    versions: leftOut > 0 ? [...versions, `and ${leftOut} more`] : versions,
    fixedIn: uniq(rows.flatMap((row) => row.fixedIn)).slice(0, MAX_FIXES),
  };
}

function namesIn(rows: ProductRow[]): string[] {
  const names = distinctNames([
    ...rows.map((row) => row.vendor),
    ...rows.map((row) => row.product),
    ...rows.flatMap((row) => row.written),
  ]);
  let bytes = 0;
  return takeWhile(names, (name) => (bytes += Buffer.byteLength(name)) <= MAX_NAME_BYTES);
}
