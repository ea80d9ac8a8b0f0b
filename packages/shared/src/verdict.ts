import type { CveRow } from "./models/cve-row";

export type Verdict =
  | { title: "Patch now"; basis: "exploited"; since: string }
  | { title: "Patch soon"; basis: "likelyExploited"; epss: number }
  | { title: "Patch soon"; basis: "critical" }
  | { title: "Watch"; basis: "none" };

/** How urgently to patch a CVE, and the fact that decides it. */
export function getVerdict({
  exploitedSince,
  likelyExploited,
  epss,
  severity,
}: Pick<CveRow, "exploitedSince" | "likelyExploited" | "epss" | "severity">): Verdict {
  if (exploitedSince) return { title: "Patch now", basis: "exploited", since: exploitedSince };
  if (likelyExploited && epss !== null)
    return { title: "Patch soon", basis: "likelyExploited", epss };
  if (severity === "critical") return { title: "Patch soon", basis: "critical" };
  return { title: "Watch", basis: "none" };
}
