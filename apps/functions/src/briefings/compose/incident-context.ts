import { addMs, DAY_MS } from "@dawnwatch/shared/time";
import { SECTOR_LABELS } from "@dawnwatch/shared/vocabulary";
import { uniqWith } from "es-toolkit";
import type { EventMatcher } from "../stories/same-event";
import type { Story } from "../stories/story";

const WINDOW_DAYS = 7;
const MIN_INCIDENT_COUNT = 3;

/** Says whether an incident is one of several in its sector, counting distinct recent events. */
export function describeIncidentContext(
  story: Story,
  stories: Story[],
  { dueAt, isSameEvent }: { dueAt: Date; isSameEvent: EventMatcher },
): string | null {
  // "Technology" is too broad for a count to mean anything.
  if (!hasNamedVictim(story) || !story.sector || story.sector === "technology") return null;
  const windowStart = addMs(dueAt, -WINDOW_DAYS * DAY_MS).toISOString();
  const sectorIncidents = stories.filter(
    (other) =>
      hasNamedVictim(other) &&
      other.sector === story.sector &&
      other.articles.every((article) => article.publishedAt > windowStart),
  );
  const incidentCount = uniqWith([story, ...sectorIncidents], isSameEvent).length;
  if (incidentCount < MIN_INCIDENT_COUNT) return null;
  const sectorName = SECTOR_LABELS[story.sector].toLowerCase();
  return `One of at least ${incidentCount} incidents reported in the ${sectorName} sector in the past ${WINDOW_DAYS} days.`;
}

function hasNamedVictim({ incident, companies }: Story): boolean {
  return incident && companies.length > 0;
}
