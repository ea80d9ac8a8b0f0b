import { formatEpss } from "@dawnwatch/shared/epss";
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
  if (cve.kevDateAdded) {
    const deadline =
      cve.kevDueDate && cve.kevDueDate >= date
        ? ` and gives US agencies until ${formatDay(cve.kevDueDate, date)}`
        : "";
    return `Patch now: CISA listed ${label} as exploited on ${formatDay(cve.kevDateAdded, date)}${deadline}.`;
  }
  if (cve.exploitedSince)
    return `Patch now: ENISA listed ${label} as exploited on ${formatDay(cve.exploitedSince, date)}.`;
  if (story.exploited) return describeReportedAttacks(label);
  if (cve.likelyExploited && cve.epss !== null)
    return `Patch soon: EPSS puts the chance that ${label} is exploited within 30 days at ${formatEpss(cve.epss)}.`;
  if (cve.severity === "critical")
    return `Patch soon: ${label} is critical, though no catalog lists it as exploited.`;
  return `Watch: no catalog lists ${label} as exploited.`;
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
