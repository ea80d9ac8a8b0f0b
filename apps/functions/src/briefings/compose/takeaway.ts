import { formatEpss } from "@dawnwatch/shared/epss";
import { compact } from "es-toolkit";
import type { StoredCve } from "../../vulnerabilities/stored-cve";
import type { Story } from "../stories/story";
import type { Candidate } from "./candidates";

const MAX_VERSIONS = 3;
const list = new Intl.ListFormat("en-GB");

/** What to do about an item and why, from our own records. `date` is the edition's. */
export function takeawayOf({ story, toldOn }: Candidate, date: string): string | null {
  const [cve] = story.cves;
  const sentences = [
    ...(cve ? [...adviceOn(cve, story, date), fixOf(cve), othersExploited(story)] : []),
    toldOn && `This has escalated since the briefing of ${spokenDay(toldOn, date)}.`,
  ];
  return compact(sentences).join(" ") || null;
}

function adviceOn(cve: StoredCve, story: Story, date: string): (string | null)[] {
  const flaw = cve.cvssScore ? `${cve.id} (CVSS ${cve.cvssScore.toFixed(1)})` : cve.id;
  if (cve.kevDateAdded) {
    const due = cve.kevDueDate && cve.kevDueDate >= date ? cve.kevDueDate : null;
    const deadline = due ? ` and gives US agencies until ${spokenDay(due, date)}` : "";
    return [
      `Patch now: CISA listed ${flaw} as exploited on ${spokenDay(cve.kevDateAdded, date)}${deadline}.`,
      cve.kevRansomware ? "Ransomware gangs use it." : null,
    ];
  }
  if (cve.exploitedSince)
    return [
      `Patch now: ENISA listed ${flaw} as exploited on ${spokenDay(cve.exploitedSince, date)}.`,
    ];
  if (story.exploited)
    return [
      `Check your exposure now: attacks on ${flaw} are reported, though no catalog lists it yet.`,
    ];
  if (cve.likelyExploited && cve.epss !== null)
    return [
      `Patch soon: EPSS puts the chance that ${flaw} is exploited within 30 days at ${formatEpss(cve.epss)}.`,
    ];
  if (cve.severity === "critical")
    return [`Patch soon: ${flaw} is critical, though no catalog lists it as exploited.`];
  return [`Watch: no catalog lists ${flaw} as exploited.`];
}

function fixOf({ fixedVersions }: StoredCve): string | null {
  const fits = fixedVersions.length > 0 && fixedVersions.length <= MAX_VERSIONS;
  return fits ? `Fixed in ${list.format(fixedVersions)}.` : null;
}

function othersExploited({ cves }: Story): string | null {
  const ids = cves
    .slice(1, 4)
    .filter((cve) => cve.exploitedSince)
    .map((cve) => cve.id);
  return ids.length > 0 ? `Also exploited: ${list.format(ids)}.` : null;
}

/** "11 August", with the year if it is not the edition's. */
function spokenDay(day: string, date: string): string {
  const year = day.slice(0, 4) === date.slice(0, 4) ? undefined : "numeric";
  return new Date(day).toLocaleDateString("en-GB", {
    day: "numeric",
    month: "long",
    year,
    timeZone: "UTC",
  });
}
