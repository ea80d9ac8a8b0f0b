import { formatEpss } from "@dawnwatch/shared/epss";
import type { StoredCve } from "../stored-cve";

export function isLikelyExploited(
  { epss, exploitedSince, rejected }: Pick<StoredCve, "epss" | "exploitedSince" | "rejected">,
  threshold: number,
): boolean {
  return epss !== null && epss >= threshold && !exploitedSince && !rejected;
}

/** Whether two EPSS scores are the same on screen. */
export function readAlike(one: number | null, other: number | null): boolean {
  return one === null || other === null ? one === other : formatEpss(one) === formatEpss(other);
}
