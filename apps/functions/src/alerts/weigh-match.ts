import { severityRank } from "@dawnwatch/shared/severity";
import type { MatchMark } from "../content/match-marks";
import type { StoredAlert } from "./followers";
import type { Item } from "./items";
import type { StoredMatch } from "./matches";

type Mark = Pick<MatchMark, "silent" | "newlyExploited">;

/** The item has just become known to be exploited, and that is news. */
export function isBreaking(mark: Mark): boolean {
  return mark.newlyExploited && !mark.silent;
}

/** An unscored CVE passes no least severity; known exploitation passes all. */
export function isSevereEnough(
  item: Pick<Item, "severity" | "exploited">,
  alert: Pick<StoredAlert, "minSeverity">,
): boolean {
  return item.exploited || severityRank(item.severity) >= severityRank(alert.minSeverity);
}

/** Whether this mark is the moment to push a match, for a reader who wants pushes. */
export function isPushDue(match: Pick<StoredMatch, "settled" | "notified">, mark: Mark): boolean {
  return !mark.silent && !match.notified && (!match.settled || mark.newlyExploited);
}
