import type { CveRow } from "@dawnwatch/shared/models/cve-row";
import type { Severity } from "@dawnwatch/shared/severity";
import type { Labels } from "./labels";

type SeverityLabels = Pick<Labels, "category" | "incident" | "exploitation" | "scale">;

/** `cves` are the stored records of the CVEs that the article cites. */
export function rateArticleSeverity(labels: SeverityLabels, cves: CveRow[]): Severity {
  if (labels.category === "publication") return "low";
  const isExploited = labels.exploitation || cves.some((cve) => cve.kev || cve.enisaExploited);
  const hasCriticalCve = cves.some((cve) => cve.severity === "critical");
  if ((isExploited && hasCriticalCve) || (labels.incident && labels.scale === 3)) return "critical";
  return isExploited || hasCriticalCve || labels.scale >= 2 ? "high" : "medium";
}
