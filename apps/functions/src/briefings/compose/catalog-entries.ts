import { severityRank } from "@dawnwatch/shared/severity";
import { DAY_MS } from "@dawnwatch/shared/time";
import { maxBy, union, uniqBy } from "es-toolkit";
import type { StoredCve } from "../../vulnerabilities/stored-cve";
import { belongsToPatchTuesday, isPatchTuesdayRelease } from "../stories/patch-tuesday";
import type { EventMatcher } from "../stories/same-event";
import { createCveStory, getReportTimes, sortByUrgency, type Story } from "../stories/story";

/** Further apart, an article and a catalog entry may concern different CVEs of one product. */
const MAX_LINK_INTERVAL_MS = 2 * DAY_MS;

/** One story per exploited CVE. An entry with no product name has nothing to tell readers yet. */
export function createCatalogStories(cves: Iterable<StoredCve>): Story[] {
  return [...cves].filter((cve) => cve.exploitedSince && cve.product).map(createCveStory);
}

/** Adds the catalog entries that `story` covers without citing their ids. */
export function linkCatalogEntries(
  story: Story,
  catalogStories: Story[],
  isSameEvent: EventMatcher,
): Story {
  if (belongsToPatchTuesday(story) && story.articles.length > 0 && !isPatchTuesdayRelease(story))
    return story;
  const linkedCves = catalogStories
    .filter((entry) => isReportedTogether(story, entry) && isSameEvent(story, entry))
    .flatMap((entry) => entry.cves);
  if (linkedCves.length === 0) return story;
  const cves = sortByUrgency(uniqBy([...story.cves, ...linkedCves], (cve) => cve.id));
  const linkedIds = linkedCves.map((cve) => cve.id);
  const severities = [story, ...linkedCves].map(({ severity }) => severity);
  return {
    ...story,
    cves,
    cveIds: union(story.cveIds, linkedIds),
    severity: maxBy(severities, severityRank) ?? null,
    exploited: true,
    zeroDay: story.zeroDay || linkedCves.some((cve) => cve.zeroDay),
  };
}

function isReportedTogether(story: Story, catalogStory: Story): boolean {
  const listingTime = Date.parse(getReportTimes(catalogStory)[0] ?? "");
  return getReportTimes(story).some(
    (time) => Math.abs(Date.parse(time) - listingTime) <= MAX_LINK_INTERVAL_MS,
  );
}
