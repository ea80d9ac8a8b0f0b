import type { CveRow } from "@dawnwatch/shared/models/cve-row";
import type { Severity } from "@dawnwatch/shared/severity";
import type { Labels } from "./labels";

type Facts = Pick<Labels, "category" | "incident" | "exploitation" | "scale">;

export function articleSeverity(labels: Facts, cves: CveRow[]): Severity {
  if (labels.category === "publication") return "low";
  const exploited = labels.exploitation || cves.some((cve) => cve.kev || cve.enisaExploited);
  const worst = cves.some((cve) => cve.severity === "critical");
  if ((exploited && worst) || (labels.incident && labels.scale === 3)) return "critical";
  return exploited || worst || labels.scale >= 2 ? "high" : "medium";
}
