import { formatCount } from "@dawnwatch/shared/format";
import { shorten } from "@dawnwatch/shared/shorten";
import { splitWords } from "@dawnwatch/shared/words";
import { compact, countBy, groupBy, orderBy } from "es-toolkit";
import { formatProductName } from "../../briefings/product-name";
import type { StoredCve } from "../../vulnerabilities/stored-cve";
import { formatDay, formatList } from "../format";
import type { ReportInput } from "../report-input";
import { MAX_LENGTH, type Flaw } from "../report-text";
import { describeImpact } from "./flaw-impact";

/** The article count is a proxy for a product's install base, which no catalog states. */
const SCORE_WEIGHTS = { articleCountDoubling: 1.5, ransomware: 3, zeroDay: 1, cvss: 0.3, epss: 1 };
const DEFAULT_CVSS_SCORE = 7;
const MAX_LISTED_CVE_IDS = 3;

/** A product's newly exploited CVEs. */
export interface ExploitedProduct {
  name: string | null;
  /** The most urgent one. */
  cve: StoredCve;
  otherCves: StoredCve[];
}

/** By descending urgency. */
export function rankExploitedProducts({
  exploitedCves,
  articles,
}: ReportInput): ExploitedProduct[] {
  const articleCounts = countBy(
    articles.flatMap(({ cveIds }) => cveIds),
    (id) => id,
  );
  const scoreCve = (cve: StoredCve): number => scoreUrgency(cve, articleCounts[cve.id] ?? 0);
  const scoreProduct = ({ cve, otherCves }: ExploitedProduct): number =>
    scoreCve(cve) + Math.log2(1 + otherCves.length);

  const cvesByProduct = groupBy(orderBy(exploitedCves, [scoreCve], ["desc"]), getProductKey);
  const products = Object.values(cvesByProduct).flatMap(([cve, ...otherCves]) =>
    cve ? { name: getShortProductName(cve), cve, otherCves } : [],
  );
  return orderBy(products, [scoreProduct], ["desc"]);
}

export function toFlaw(product: ExploitedProduct): Flaw {
  return {
    cveId: product.cve.id,
    name: product.name ?? `The product affected by ${product.cve.id}`,
    cvssScore: product.cve.cvssScore,
    impact: describeImpact(product.cve),
    evidence: describeExploitation(product),
  };
}

function scoreUrgency(cve: StoredCve, articleCount: number): number {
  return (
    SCORE_WEIGHTS.articleCountDoubling * Math.log2(1 + articleCount) +
    SCORE_WEIGHTS.cvss * (cve.cvssScore ?? DEFAULT_CVSS_SCORE) +
    SCORE_WEIGHTS.epss * (cve.epss ?? 0) +
    (cve.kevRansomware ? SCORE_WEIGHTS.ransomware : 0) +
    (cve.zeroDay ? SCORE_WEIGHTS.zeroDay : 0)
  );
}

function getShortProductName(cve: StoredCve): string | null {
  const name = formatProductName(cve);
  return name && shorten(name, MAX_LENGTH.productName);
}

/** Ignores "server", since catalogs list one product as both "Portal" and "Portal Server". */
function getProductKey(cve: StoredCve): string {
  const words = splitWords(formatProductName(cve) ?? cve.id);
  return JSON.stringify(words.filter((word) => word !== "server"));
}

function describeExploitation({ cve, otherCves }: ExploitedProduct): string {
  const { exploitedSince, kevDateAdded } = cve;
  const agency = kevDateAdded === exploitedSince ? "US agency CISA" : "EU agency ENISA";
  const others =
    otherCves.length > MAX_LISTED_CVE_IDS
      ? formatCount(otherCves.length, "other flaw")
      : formatList(otherCves.map(({ id }) => id));
  return compact([
    exploitedSince && `The ${agency} listed it as exploited on ${formatDay(exploitedSince)}.`,
    cve.zeroDay && "It was a zero-day.",
    cve.kevRansomware && "Ransomware gangs use it.",
    others && `Also under attack: ${others}.`,
  ]).join(" ");
}
