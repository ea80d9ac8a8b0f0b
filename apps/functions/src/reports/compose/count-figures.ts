import { SECTOR_LABELS, UNKNOWN_SECTOR } from "@dawnwatch/shared/vocabulary";
import { orderBy, partition, sumBy, uniq } from "es-toolkit";
import { countBySector } from "../../indicators/count-indicators";
import type { StoredCve } from "../../vulnerabilities/stored-cve";
import type { ReportInput } from "../report-input";
import type { ReportFigures, Tally } from "../report-figures";
import { groupIncidents, type Incident } from "./incidents";
import type { MonthEvents } from "./month-events";

const MOST = { topics: 6, sectors: 8, groups: 4 };

/** Counts leads, as the Feed and the indicators do, so five outlets on one attack count once. */
export function countFigures(material: ReportInput, { news }: MonthEvents): ReportFigures {
  const { period, collectedSince, articles, exploited, before } = material;
  const leads = articles.filter(({ lead }) => lead);
  const { ransomware, breaches } = groupIncidents(leads.filter(({ incident }) => incident));
  const earlier = before.news && groupIncidents(before.news.incidents);
  const zeroDays = (flaws: StoredCve[]): number => flaws.filter(({ zeroDay }) => zeroDay).length;
  return {
    period,
    collectedSince,
    sourceNames: tally(articles.map(({ sourceName }) => sourceName)).map(({ label }) => label),
    articleCount: articles.length,
    stories: { count: leads.length, previous: before.news?.storyCount ?? null },
    ransomware: { count: ransomware.length, previous: earlier?.ransomware.length ?? null },
    breaches: { count: breaches.length, previous: earlier?.breaches.length ?? null },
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

function tallySectors(incidents: Incident[]): Tally[] {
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
