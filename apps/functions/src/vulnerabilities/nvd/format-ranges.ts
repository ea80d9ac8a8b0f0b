import { compact, uniq } from "es-toolkit";
import { sortVersions } from "../fixed-versions";
import type { VersionRange } from "./version-ranges";

const MAX_LINES = 10;

/** Formats the affected versions of one product for display. */
export function formatRanges(ranges: VersionRange[]): string[] {
  const bounded = compact(ranges.map(formatBounds));
  const exact = compact(ranges.map((range) => !formatBounds(range) && range.exact));
  const lines = uniq([...bounded, ...summarizeVersions(uniq(exact))]);
  const omittedCount = lines.length - MAX_LINES;
  return omittedCount > 0 ? [...lines.slice(0, MAX_LINES), `and ${omittedCount} more`] : lines;
}

function formatBounds({ from, before, through }: VersionRange): string | null {
  if (before) return from && from !== before ? `${from} to before ${before}` : `before ${before}`;
  if (through && from) return from === through ? from : `${from} to ${through}`;
  if (through) return `up to ${through}`;
  return from ? `from ${from}` : null;
}

/** Some issuers enumerate hundreds of releases. Truncating the list would hide the newest. */
function summarizeVersions(versions: string[]): string[] {
  const isNumeric = versions.every((version) => /^(?:[vr]|\w+ )?\d/i.test(version));
  if (versions.length <= MAX_LINES || !isNumeric) return versions;
  const sorted = sortVersions(versions);
  return [`${sorted.length} versions from ${sorted.at(-1)} to ${sorted[0]}`];
}
