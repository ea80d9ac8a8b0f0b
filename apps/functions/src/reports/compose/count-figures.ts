import { SECTOR_LABELS, UNKNOWN_SECTOR } from "@dawnwatch/shared/vocabulary";
import { orderBy, partition, sumBy, uniq } from "es-toolkit";
import { countBySector } from "../../indicators/count-indicators";
import type { StoredCve } from "../../vulnerabilities/stored-cve";
import type { ReportFigures, Tally } from "../report-figures";
import type { ReportInput } from "../report-input";
import { groupIncidents, type Incident } from "./incidents";
import type { MonthEvent } from "./month-events";

const MAX_ROWS = { topics: 6, sectors: 8, groups: 4 };

/** Counts lead articles, as the Feed does, so five outlets on one attack count once. */
export function countFigures(input: ReportInput, events: MonthEvent[]): ReportFigures {
  const { period, collectedSince, articles, exploitedCves, previousExploitedCves } = input;
  // A month without articles is an outage, and comparing with it would show a false trend.
  const previousNews =
    articles.length > 0 && input.previousNews?.storyCount ? input.previousNews : null;
  const leads = articles.filter(({ lead }) => lead);
  const { ransomware, breaches } = groupIncidents(leads.filter(({ incident }) => incident));
  const previousIncidents = previousNews && groupIncidents(previousNews.incidents);
  const ransomwareActors = leads.flatMap(({ category, actors }) =>
    category === "ransomware" ? actors : [],
  );
  return {
    period,
    collectedSince,
    sourceNames: countLabels(articles.map(({ sourceName }) => sourceName)).map(
      ({ label }) => label,
    ),
    articleCount: articles.length,
    stories: { count: leads.length, previous: previousNews?.storyCount ?? null },
    ransomware: {
      count: ransomware.length,
      previous: previousIncidents?.ransomware.length ?? null,
    },
    breaches: { count: breaches.length, previous: previousIncidents?.breaches.length ?? null },
    exploited: { count: exploitedCves.length, previous: previousExploitedCves?.length ?? null },
    zeroDays: {
      count: countZeroDays(exploitedCves),
      previous: previousExploitedCves && countZeroDays(previousExploitedCves),
    },
    topics: countLabels(events.flatMap(({ topics }) => topics)).slice(0, MAX_ROWS.topics),
    ransomwareBySector: countSectors(ransomware),
    ransomwareGroups: countLabels(ransomwareActors)
      .filter(({ count }) => count > 1)
      .slice(0, MAX_ROWS.groups),
    breachesBySector: countSectors(breaches),
  };
}

function countZeroDays(cves: StoredCve[]): number {
  return cves.filter(({ zeroDay }) => zeroDay).length;
}

/** By descending count. */
function countLabels(labels: string[]): Tally[] {
  const tallies = uniq(labels).map((label) => ({
    label,
    count: labels.filter((other) => other === label).length,
  }));
  return orderBy(tallies, ["count", "label"], ["desc", "asc"]);
}

/** Sectors beyond MAX_ROWS.sectors share one row, and the unknown sector comes last. */
function countSectors(incidents: Incident[]): Tally[] {
  const rows = countBySector(incidents).map(({ sector, count }) => ({
    label: SECTOR_LABELS[sector],
    count,
    remainder: sector === UNKNOWN_SECTOR,
  }));
  const [unknownRows, knownRows] = partition(rows, ({ remainder }) => remainder);
  const overflowRows = knownRows.slice(MAX_ROWS.sectors);
  if (overflowRows.length <= 1) return rows;
  const mergedRow = {
    label: `${overflowRows.length} other sectors`,
    count: sumBy(overflowRows, ({ count }) => count),
    remainder: true,
  };
  return [...knownRows.slice(0, MAX_ROWS.sectors), mergedRow, ...unknownRows];
}
