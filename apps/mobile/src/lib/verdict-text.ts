import { formatEpss } from "@dawnwatch/shared/epss";
import type { Cve } from "@dawnwatch/shared/models/cve";
import { getVerdict, type Verdict } from "@dawnwatch/shared/verdict";
import type { ColorName } from "@/constants/theme";
import { formatDay } from "./format";

interface VerdictText {
  title: string;
  reason: string;
  color: ColorName;
}

const VERDICT_COLORS: Record<Verdict["title"], ColorName> = {
  "Patch now": "critical",
  "Patch soon": "high",
  Watch: "low",
};
const MAX_LISTED_VERSIONS = 3;

export function describeVerdict(cve: Cve): VerdictText {
  if (cve.rejected)
    return {
      title: "Rejected",
      reason: "Its issuer withdrew this CVE. There is nothing to patch.",
      color: "muted",
    };
  if (cve.record === "missing") {
    return {
      title: "Record not published yet",
      reason: "Scores and affected products will appear here once Dawnwatch has the record.",
      color: "muted",
    };
  }
  const verdict = getVerdict(cve);
  return {
    title: verdict.title,
    reason: `${describeBasis(verdict, cve)} ${describeFix(cve.fixedVersions)}`.trim(),
    color: VERDICT_COLORS[verdict.title],
  };
}

function describeBasis(verdict: Verdict, { cvssScore }: Cve): string {
  switch (verdict.basis) {
    case "exploited":
      return `Known to be exploited in the wild since ${formatDay(verdict.since)}.`;
    case "likelyExploited":
      return `Its chance of being exploited within 30 days is ${formatEpss(verdict.epss)}.`;
    case "critical":
      return "It is critical, though no catalog lists it as exploited.";
    case "none":
      return `No catalog lists it as exploited, and it ${cvssScore === null ? "has no score yet" : "is not critical"}.`;
  }
}

function describeFix(versions: string[]): string {
  if (versions.length === 0) return "";
  const more = versions.length > MAX_LISTED_VERSIONS ? " and others" : "";
  return `Fixed in ${versions.slice(0, MAX_LISTED_VERSIONS).join(", ")}${more}.`;
}
