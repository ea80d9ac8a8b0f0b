import { formatCount } from "@dawnwatch/shared/format";
import type { Alert } from "@dawnwatch/shared/models/alert";
import { SECTOR_LABELS, type AlertType, type Sector } from "@dawnwatch/shared/vocabulary";

export const ALERT_TYPE_LABELS: Record<AlertType, string> = {
  company: "Company",
  term: "Term",
  sector: "Sector",
};

export function getAlertName({ type, value }: Alert): string {
  return type === "sector" ? SECTOR_LABELS[value as Sector] : value;
}

export function describeAlertActivity({ paused, recentMatchCount }: Alert): string {
  if (paused) return "Past your plan’s limit, so it collects nothing";
  return `${recentMatchCount > 0 ? formatCount(recentMatchCount, "match", "matches") : "No matches"} in 7 days`;
}
