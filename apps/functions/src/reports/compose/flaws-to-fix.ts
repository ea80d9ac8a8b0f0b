import { splitWords } from "@dawnwatch/shared/words";
import { compact, countBy, groupBy } from "es-toolkit";
import { formatProductName } from "../../briefings/compose/item-text";
import { shorten } from "../../content/shorten";
import type { StoredCve } from "../../vulnerabilities/stored-cve";
import type { ReportInput } from "../report-input";
import { MAX_LENGTH, MAX_SECTION_ITEMS, type Flaw } from "../report-text";
import { formatCount, formatDay, formatList } from "../format";
import { weightiestFirst } from "./month-events";

/** Press coverage stands in for how widely a product is used, which no catalog says. */
const POINTS = {
  eachDoublingOfArticles: 1.5,
  ransomware: 3,
  zeroDay: 1,
  eachCvssPoint: 0.3,
  certainEpss: 1,
};
const SCORE_IF_UNSCORED = 7;
const MOST_IDS_NAMED = 3;

/** One row a product, under its most pressing flaw. */
export function chooseFlaws({ exploited, articles }: ReportInput): Flaw[] {
  const mentions = countBy(
    articles.flatMap(({ cveIds }) => cveIds),
    (id) => id,
  );
  const flaws = exploited.map((cve) => ({ cve, weight: urgencyOf(cve, mentions[cve.id] ?? 0) }));
  const byProduct = groupBy(weightiestFirst(flaws), ({ cve }) => productKey(cve));
  const products = Object.values(byProduct).flatMap(([first, ...others]) =>
    first
      ? {
          flaw: toFlaw(
            first.cve,
            others.map(({ cve }) => cve.id),
          ),
          weight: first.weight + Math.log2(1 + others.length),
        }
      : [],
  );
  return weightiestFirst(products)
    .slice(0, MAX_SECTION_ITEMS)
    .map(({ flaw }) => flaw);
}

function urgencyOf(cve: StoredCve, articleCount: number): number {
  return (
    POINTS.eachDoublingOfArticles * Math.log2(1 + articleCount) +
    POINTS.eachCvssPoint * (cve.cvssScore ?? SCORE_IF_UNSCORED) +
    POINTS.certainEpss * (cve.epss ?? 0) +
    (cve.kevRansomware ? POINTS.ransomware : 0) +
    (cve.zeroDay ? POINTS.zeroDay : 0)
  );
}

/** Catalogs call one product both "Portal" and "Portal Server". */
function productKey(cve: StoredCve): string {
  return JSON.stringify(
    splitWords(formatProductName(cve) ?? cve.id).filter((word) => word !== "server"),
  );
}

function toFlaw(cve: StoredCve, otherIds: string[]): Flaw {
  const { id, cvssScore, exploitedSince, kevDateAdded } = cve;
  const agency = kevDateAdded === exploitedSince ? "US agency CISA" : "EU agency ENISA";
  const others =
    otherIds.length > MOST_IDS_NAMED
      ? formatCount(otherIds.length, "other flaw")
      : formatList(otherIds);
  const evidence = compact([
    exploitedSince && `The ${agency} listed it as exploited on ${formatDay(exploitedSince)}.`,
    cve.zeroDay && "It was a zero-day.",
    cve.kevRansomware && "Ransomware gangs use it.",
    others && `Also under attack: ${others}.`,
  ]);
  return {
    cveId: id,
    name: shorten(formatProductName(cve) ?? "Product not stated", MAX_LENGTH.productName),
    cvssScore,
    evidence: evidence.join(" "),
  };
}
