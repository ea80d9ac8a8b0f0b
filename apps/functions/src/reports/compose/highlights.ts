import { formatCount } from "@dawnwatch/shared/format";
import { compact } from "es-toolkit";
import { endsSentence } from "../../news/sentences";
import { formatChange, formatList } from "../format";
import { getCoverageCaveat, type ReportFigures, type Tally, type Trend } from "../report-figures";
import { MAX_SECTION_ITEMS, type Flaw } from "../report-text";
import { isVulnerabilityEvent, type SelectedEvent } from "./key-events";
import { PLAYBOOK } from "./playbook";

const MAX_NAMED_PRODUCTS = 2;
/** A smaller margin over the second sector is noise. */
const MIN_SECTOR_MARGIN = 2;

/** The counts and any coverage caveat, preceded by as many key events as the limit allows. */
export function composeHighlights(
  figures: ReportFigures,
  keyEvents: SelectedEvent[],
  flaws: Flaw[],
): string[] {
  const countHighlights = compact([
    describeExploitedFlaws(figures.exploited, flaws),
    ...(figures.articleCount > 0 ? describeIncidents(figures) : []),
    getCoverageCaveat(figures),
  ]);
  // The counts already cover vulnerabilities, so at most one such event is highlighted.
  const topVulnerabilityEvent = keyEvents.find(isVulnerabilityEvent);
  const eventHighlights = keyEvents
    .filter((event) => event === topVulnerabilityEvent || !isVulnerabilityEvent(event))
    .slice(0, MAX_SECTION_ITEMS - countHighlights.length)
    .map(describeEvent);
  return [...eventHighlights, ...countHighlights];
}

function describeEvent({ brief: { title }, topic }: SelectedEvent): string {
  return `${title}${endsSentence(title) ? "" : "."} ${PLAYBOOK[topic].takeaway}`;
}

function describeExploitedFlaws(exploited: Trend, flaws: Flaw[]): string {
  const productNames = flaws.slice(0, MAX_NAMED_PRODUCTS).map(({ name }) => name);
  return joinSentences(
    `${formatSubject(exploited, "software flaw")} newly confirmed as under attack${formatComparison(exploited)}.`,
    productNames.length > 0 ? `Fix first: ${formatList(productNames)}.` : null,
  );
}

function describeIncidents(figures: ReportFigures): string[] {
  const { ransomware, breaches } = figures;
  return [
    joinSentences(
      `${formatSubject(ransomware, "ransomware incident")} reported or claimed${formatComparison(ransomware)}.`,
      describeTopSector(figures.ransomwareBySector),
    ),
    joinSentences(
      `${formatSubject(breaches, "data breach", "data breaches")} reported${formatComparison(breaches)}.`,
      describeTopSector(figures.breachesBySector),
    ),
  ];
}

function describeTopSector(sectors: Tally[]): string | null {
  const [first, second] = sectors.filter(({ remainder }) => !remainder);
  if (!first || first.count - (second?.count ?? 0) < MIN_SECTOR_MARGIN) return null;
  return `${first.label} was the sector hit most, with ${first.count}.`;
}

/** "No breaches were", "1 breach was", "2 breaches were". */
function formatSubject({ count }: Trend, singular: string, plural = `${singular}s`): string {
  if (count === 0) return `No ${plural} were`;
  return `${formatCount(count, singular, plural)} ${count === 1 ? "was" : "were"}`;
}

function formatComparison({ count, previous }: Trend): string {
  return previous === null ? "" : `, ${formatChange(count, previous)} the month before`;
}

function joinSentences(...sentences: (string | null)[]): string {
  return compact(sentences).join(" ");
}
