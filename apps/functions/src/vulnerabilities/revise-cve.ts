import { addMs, DAY_MS } from "@dawnwatch/shared/time";
import { isEqual, omit } from "es-toolkit";
import type { MatchMark } from "../content/match-marks";
import type { DerivedCve } from "./derive-cve";
import { readAlike } from "./epss/epss-rules";
import type { StoredCve } from "./stored-cve";

const NEWS_FOR_MS = 7 * DAY_MS;

interface Arrival {
  now: Date;
  /** A backfill or a catalog's first load: none of it is news. */
  backlog: boolean;
}

interface Revision {
  /** Null to delete it. */
  cve: StoredCve | null;
  /** Null if alerts have no reason to look at it again. */
  mark: Pick<MatchMark, "silent" | "newlyExploited"> | null;
}

const WITHDRAWAL = { silent: true, newlyExploited: false };

/** What to store, and what to tell alerts, now that a CVE derives as `derived`. Null for nothing. */
export function reviseCve(
  before: StoredCve | undefined,
  derived: DerivedCve | null,
  { now, backlog }: Arrival,
): Revision | null {
  if (!derived) return before ? { cve: null, mark: WITHDRAWAL } : null;
  const isRecent = (moment?: string | null): boolean =>
    !!moment && addMs(moment, NEWS_FOR_MS) >= now;
  const nowIf = (happened: boolean): string | null => (happened ? now.toISOString() : null);

  const isNews = !backlog && isRecent(derived.publishedAt);
  const newlyExploited =
    !backlog && !!derived.exploitedSince && !before?.exploitedSince && !before?.exploitedNewsAt;
  const criticalSince = before && isCritical(before) ? before.criticalSince : nowIf(isNews);
  const cve: StoredCve = {
    ...derived,
    updatedAt: now.toISOString(),
    criticalSince: isCritical(derived) ? criticalSince : null,
    exploitedNewsAt: before?.exploitedNewsAt ?? nowIf(newlyExploited),
  };

  if (before && looksTheSame(before, cve))
    return isEqual(before.facts, cve.facts)
      ? null
      : { cve: { ...before, facts: cve.facts }, mark: null };
  if (cve.rejected) return { cve, mark: before && !before.rejected ? WITHDRAWAL : null };
  if (before && isEqual(alertsView(before), alertsView(cve))) return { cve, mark: null };
  // A catalog names few products or none, so some followers can be told only when the record is in.
  const completesNews = before?.record === "catalog" && isRecent(before.exploitedNewsAt);
  return { cve, mark: { newlyExploited, silent: !(isNews || newlyExploited || completesNews) } };
}

function isCritical(cve: DerivedCve): boolean {
  return cve.severity === "critical" && !cve.rejected;
}

function looksTheSame(before: StoredCve, after: StoredCve): boolean {
  const unseen = ["facts", "updatedAt", "epss", "epssPercentile", "epssDate"] as const;
  return readAlike(before.epss, after.epss) && isEqual(omit(before, unseen), omit(after, unseen));
}

function alertsView({ names, cvssScore, record, rejected, exploitedSince }: StoredCve): unknown {
  return [names.toSorted(), cvssScore, record, rejected, exploitedSince !== null];
}
