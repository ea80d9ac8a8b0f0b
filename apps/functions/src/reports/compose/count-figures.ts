import { SECTOR_LABELS, UNKNOWN_SECTOR, type Category } from "@dawnwatch/shared/vocabulary";
import { orderBy, partition, sumBy, uniq } from "es-toolkit";
import { countBySector } from "../../indicators/count-indicators";
import type { StoredCve } from "../../vulnerabilities/stored-cve";
import type { MonthMaterial } from "../read-month";
import type { ReportFigures, Tally } from "../report-figures";
import type { MonthEvents } from "./month-events";

const MOST = { topics: 6, sectors: 8, groups: 4 };

/** Counts leads, as the Feed and the indicators do, so five outlets on one attack count once. */
export function countFigures(material: MonthMaterial, { news }: MonthEvents): ReportFigures {
  const { period, collectedSince, articles, exploited, before } = material;
  const leads = articles.filter(({ lead }) => lead);
  const incidents = (category: Category): typeof leads =>
    leads.filter((lead) => lead.incident && lead.category === category);
  const [ransomware, breaches] = [incidents("ransomware"), incidents("breach")];
  const zeroDays = (flaws: StoredCve[]): number => flaws.filter(({ zeroDay }) => zeroDay).length;
  return {
    period,
    collectedSince,
    sourceNames: tally(articles.map(({ sourceName }) => sourceName)).map(({ label }) => label),
    articleCount: articles.length,
    stories: { count: leads.length, previous: before.news?.stories ?? null },
    ransomware: { count: ransomware.length, previous: before.news?.ransomware ?? null },
    breaches: { count: breaches.length, previous: before.news?.breaches ?? null },
    exploited: { count: exploited.length, previous: before.exploited?.length ?? null },
    zeroDays: {
      count: zeroDays(exploited),
      previous: before.exploited && zeroDays(before.exploited),
    },
    topics: tally(news.flatMap(({ topics }) => topics)).slice(0, MOST.topics),
    ransomwareBySector: tallySectors(ransomware),
    ransomwareGroups: tally(
      leads.flatMap(({ category, actors }) => (category === "ransomware" ? actors : [])),
    ).slice(0, MOST.groups),
    breachesBySector: tallySectors(breaches),
  };
}

/** The commonest first. */
function tally(labels: string[]): Tally[] {
  const tallies = uniq(labels).map((label) => ({
    label,
    count: labels.filter((other) => other === label).length,
  }));
  return orderBy(tallies, ["count", "label"], ["desc", "asc"]);
}

function tallySectors(incidents: MonthMaterial["articles"]): Tally[] {
  const [unknown, known] = partition(
    countBySector(incidents),
    ({ sector }) => sector === UNKNOWN_SECTOR,
  );
  const labelled = (bars: typeof known): Tally[] =>
    bars.map(({ sector, count }) => ({ label: SECTOR_LABELS[sector], count }));
  const rest = known.slice(MOST.sectors);
  const others = {
    label: `${rest.length} other sectors`,
    count: sumBy(rest, ({ count }) => count),
  };
  return [
    ...labelled(known.slice(0, MOST.sectors)),
    ...(rest.length > 1 ? [{ ...others, remainder: true }] : labelled(rest)),
    ...labelled(unknown).map((bar) => ({ ...bar, remainder: true })),
  ];
}
