import { SEVERITY_LABELS } from "@dawnwatch/shared/severity";
import { splitWords } from "@dawnwatch/shared/words";
import { compact, countBy, groupBy } from "es-toolkit";
import { productName } from "../../briefings/compose/wording";
import type { StoredCve } from "../../vulnerabilities/stored-cve";
import type { MonthMaterial } from "../read-month";
import { MOST_ITEMS, type Flaw } from "../report-text";
import { counted, dayInWords } from "../wording";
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

/** One row a product, under its most pressing flaw. */
export function chooseFlaws({ exploited, articles }: MonthMaterial): Flaw[] {
  const mentions = countBy(
    articles.flatMap(({ cveIds }) => cveIds),
    (id) => id,
  );
  const flaws = exploited.map((cve) => ({ cve, weight: urgencyOf(cve, mentions[cve.id] ?? 0) }));
  const byProduct = groupBy(weightiestFirst(flaws), ({ cve }) => productKey(cve));
  const products = Object.values(byProduct).flatMap(([first, ...others]) =>
    first
      ? {
          flaw: toFlaw(first.cve, others.length),
          weight: first.weight + Math.log2(1 + others.length),
        }
      : [],
  );
  return weightiestFirst(products)
    .slice(0, MOST_ITEMS)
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
  return JSON.stringify(splitWords(productName(cve) ?? cve.id).filter((word) => word !== "server"));
}

function toFlaw(cve: StoredCve, otherCount: number): Flaw {
  const { id, severity, cvssScore, exploitedSince, kevDateAdded } = cve;
  const agency = kevDateAdded === exploitedSince ? "US agency CISA" : "EU agency ENISA";
  const evidence = compact([
    exploitedSince && `Attacks confirmed by the ${agency} on ${dayInWords(exploitedSince)}.`,
    cve.zeroDay && "A zero-day.",
    cve.kevRansomware && "Used by ransomware gangs.",
    otherCount > 0 && `${counted(otherCount, "more flaw")} in this product came under attack.`,
  ]);
  return {
    cveId: id,
    name: productName(cve) ?? "Product not stated",
    rating:
      severity && cvssScore ? `${SEVERITY_LABELS[severity]}, ${cvssScore} of 10` : "Not scored yet",
    evidence: evidence.join(" "),
  };
}
