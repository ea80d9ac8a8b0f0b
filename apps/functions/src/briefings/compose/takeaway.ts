import { formatEpss } from "@dawnwatch/shared/epss";
import { getVerdict } from "@dawnwatch/shared/verdict";
import { compact } from "es-toolkit";
import type { StoredCve } from "../../vulnerabilities/stored-cve";
import type { Story } from "../stories/story";
import type { Candidate } from "./candidates";
import type { EscalationKind } from "./escalation";

const MAX_LISTED_VERSIONS = 4;
const MAX_LISTED_CVES = 6;
const LIST_FORMAT = new Intl.ListFormat("en-GB");
const ESCALATION_TEXTS: Record<EscalationKind, string> = {
  exploitation: "attacks have begun",
  ransomware: "it is now used in ransomware attacks",
  scale: "the reported impact has grown",
};

/** What to do about an item and why, from stored data only. `date` is the edition's date. */
export function composeTakeaway({ story, escalation }: Candidate, date: string): string | null {
  const [cve] = story.cves;
  const sentences = [
    escalation &&
      `New since the briefing of ${formatDay(escalation.previousDate, date)}: ${ESCALATION_TEXTS[escalation.kind]}.`,
    ...(cve ? describeCve(cve, story, date) : [describeUnrecordedExploitation(story)]),
  ];
  return compact(sentences).join(" ") || null;
}

function describeCve(cve: StoredCve, story: Story, date: string): (string | null)[] {
  return [
    describeUrgency(cve, story, date),
    cve.kevRansomware ? "Ransomware gangs use it." : null,
    describeAttackVector(cve),
    describeFix(cve),
    listOtherExploitedCves(story),
  ];
}

function describeUrgency(cve: StoredCve, story: Story, date: string): string {
  const label = cve.cvssScore ? `${cve.id} (CVSS ${cve.cvssScore.toFixed(1)})` : cve.id;
  const verdict = getVerdict(cve);
  if (story.exploited && verdict.basis !== "exploited") return describeReportedAttacks(label);

  switch (verdict.basis) {
    case "exploited":
      return `${verdict.title}: ${describeListing(cve, label, verdict.since, date)}.`;
    case "likelyExploited":
      return `${verdict.title}: EPSS puts the chance that ${label} is exploited within 30 days at ${formatEpss(verdict.epss)}.`;
    case "critical":
      return `${verdict.title}: ${label} is critical, though no catalog lists it as exploited.`;
    case "none":
      return `${verdict.title}: no catalog lists ${label} as exploited.`;
  }
}

function describeListing(
  { kevDateAdded, kevDueDate }: StoredCve,
  cveLabel: string,
  exploitedSince: string,
  date: string,
): string {
  if (!kevDateAdded)
    return `ENISA listed ${cveLabel} as exploited on ${formatDay(exploitedSince, date)}`;
  const listing = `CISA listed ${cveLabel} as exploited on ${formatDay(kevDateAdded, date)}`;
  return kevDueDate && kevDueDate >= date
    ? `${listing} and gives US agencies until ${formatDay(kevDueDate, date)}`
    : listing;
}

function describeReportedAttacks(cveLabel: string): string {
  return `Check your exposure now: ${cveLabel} is reported as exploited, though no catalog lists it yet.`;
}

function describeUnrecordedExploitation(story: Story): string | null {
  if (!story.exploited || story.incident) return null;
  const [cveId] = story.cveIds;
  if (cveId && story.cveIds.length === 1) return describeReportedAttacks(cveId);
  // Without a vendor, readers have nothing to check.
  return story.companies.length > 0 ? "Check your exposure now: exploitation is reported." : null;
}

function describeAttackVector({ cvssVector }: StoredCve): string | null {
  const metrics = cvssVector?.split("/") ?? [];
  const isUnauthenticatedRemote = ["AV:N", "PR:N", "UI:N"].every((name) => metrics.includes(name));
  return isUnauthenticatedRemote ? "It works over the network, with no sign-in." : null;
}

/** `fixedVersions` belongs to one product, which is named if the CVE affects several. */
function describeFix({ fixedVersions, affectedCount, product }: StoredCve): string | null {
  if (fixedVersions.length === 0 || fixedVersions.length > MAX_LISTED_VERSIONS) return null;
  const versions = LIST_FORMAT.format(fixedVersions);
  return affectedCount > 1 ? `Fixed in ${versions} (${product}).` : `Fixed in ${versions}.`;
}

function listOtherExploitedCves({ cves }: Story): string | null {
  const ids = cves
    .slice(1, MAX_LISTED_CVES + 1)
    .filter((cve) => cve.exploitedSince)
    .map((cve) => cve.id);
  return ids.length > 0 ? `Also exploited: ${LIST_FORMAT.format(ids)}.` : null;
}

/** Such as "11 August", with the year if it differs from that of `editionDate`. */
function formatDay(day: string, editionDate: string): string {
  const year = day.slice(0, 4) === editionDate.slice(0, 4) ? undefined : "numeric";
  return new Date(day).toLocaleDateString("en-GB", {
    day: "numeric",
    month: "long",
    year,
    timeZone: "UTC",
  });
}
