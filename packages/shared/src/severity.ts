export const SEVERITIES = ["low", "medium", "high", "critical"] as const;
export type Severity = (typeof SEVERITIES)[number];

export const SEVERITY_LABELS: Record<Severity, string> = {
  low: "Low",
  medium: "Medium",
  high: "High",
  critical: "Critical",
};

/** No score, or 0.0, has no severity. */
export function severityOfScore(score: number | null): Severity | null {
  if (!score) return null;
  if (score >= 9) return "critical";
  if (score >= 7) return "high";
  return score >= 4 ? "medium" : "low";
}

/** 0 for none, up to 4 for critical. */
export function severityRank(severity: Severity | null): number {
  return severity ? SEVERITIES.indexOf(severity) + 1 : 0;
}
