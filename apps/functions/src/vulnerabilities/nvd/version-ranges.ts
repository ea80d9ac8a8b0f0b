import { shorten } from "@dawnwatch/shared/shorten";
import { compact } from "es-toolkit";
import { cleanName } from "../names/normalize-names";
import type { CpeMatch, IssuerRow } from "./record-shape";

/** One affected version (`exact`), or a range with any of the other bounds. */
export interface VersionRange {
  exact?: string | null;
  from?: string | null;
  before?: string | null;
  through?: string | null;
}

export interface Versions {
  ranges: VersionRange[];
  fixedIn: string[];
}

type VersionEntry = IssuerRow["versions"][number];

const MAX_VERSION_LENGTH = 60;
/** A zero lower bound, a commit hash (full or abbreviated) or a URL. */
const NOT_A_VERSION = /^(0(\.0)*|(?=.*[a-f])(?!\d+[a-f]$)[\da-f]{7,64}|https?:.*)$/;
/** Many issuers write a range as text: ">= 1.2, < 1.4.1", or "All versions prior to 1.7". */
const RANGE_AS_TEXT =
  /^(?:>= ?(?<from>[^\s,]+),? ?)?(?:<= ?(?<through>\S+)|(?:(?:< ?)+|(?:all )?(?:versions )?(?:before|prior to) )(?<before>\S+))?$/i;

export function parseIssuerVersions(row: IssuerRow): Versions {
  const unaffected = row.versions.filter(({ status }) => status === "unaffected");
  const affected = row.versions.filter(({ status }) => status === "affected");
  const ranges = affected.map((entry) => parseRange(entry, unaffected));
  // The kernel ends the range of an unpatched branch at the next release number, which is no fix.
  const upperBounds = row.vendor === "Linux" ? [] : ranges.map(({ before }) => before);
  const statusChanges = affected.flatMap(({ changes }) => changes);
  const fixes = parseFixes([
    ...upperBounds,
    ...statusChanges.filter(({ status }) => status === "unaffected").map(({ at }) => at),
    ...unaffected.filter(isStartOfFixedBranch).map(({ version }) => version),
  ]);
  // Next to stated fixes, a single unaffected version is a branch that never had the flaw.
  const singles = unaffected.filter((entry) => !getUpperBound(entry)).map(({ version }) => version);
  return {
    ranges: ranges.map(cleanRange),
    fixedIn: fixes.length > 0 ? fixes : parseFixes(singles),
  };
}

export function parseCpeVersions(match: CpeMatch, exact: string): Versions {
  const range = {
    exact,
    from: match.versionStartExcluding
      ? `after ${match.versionStartExcluding}`
      : match.versionStartIncluding,
    before: match.versionEndExcluding,
    through: match.versionEndIncluding,
  };
  return { ranges: [cleanRange(range)], fixedIn: parseFixes([range.before]) };
}

function getUpperBound(entry: VersionEntry): string | null | undefined {
  return entry.lessThan ?? entry.lessThanOrEqual;
}

/** "6.1.3 to 6.1.*" is unaffected because of a fix; "6.1 to 6.1.*" never had the flaw. */
function isStartOfFixedBranch(entry: VersionEntry): boolean {
  const upperBound = getUpperBound(entry) ?? "";
  return upperBound.endsWith("*") && upperBound !== `${entry.version}.*`;
}

function parseRange(entry: VersionEntry, unaffected: VersionEntry[]): VersionRange {
  const { version, versionType, lessThan, lessThanOrEqual } = entry;
  // A "patch" range ends at a build of its release: 14.1 before 47.48 is fixed in 14.1-47.48.
  if (versionType === "patch" && version && lessThan && !lessThan.startsWith(version)) {
    const build = cleanVersion(version)?.replace(/^\S+/, (release) => `${release}-${lessThan}`);
    return { from: version, before: build ?? lessThan };
  }
  if (getUpperBound(entry)) return { from: version, before: lessThan, through: lessThanOrEqual };
  // The kernel names the release that introduced the flaw, and marks all before it unaffected.
  if (unaffected.some((other) => other.lessThan === version)) return { from: version };
  const text = cleanVersion(version) ?? "";
  return RANGE_AS_TEXT.exec(text)?.groups ?? { exact: text.replace(/^= ?/, "") };
}

function cleanRange({ exact, from, before, through }: VersionRange): VersionRange {
  return {
    exact: cleanVersion(exact),
    from: cleanVersion(from),
    before: cleanVersion(before),
    through: cleanVersion(through),
  };
}

function cleanVersion(raw: string | null | undefined): string | null {
  const version = cleanName(raw);
  return !version || NOT_A_VERSION.test(version) ? null : shorten(version, MAX_VERSION_LENGTH);
}

/** Splits lists such as "2.3, 1.7-h6", and drops values that name no single release. */
function parseFixes(values: (string | null | undefined)[]): string[] {
  const versions = compact(values).flatMap((value) => {
    const parts = value.split(/, ?| & /);
    const isList = parts.every((part) => /^\S*\.\d/.test(part.slice(0, MAX_VERSION_LENGTH)));
    return isList ? parts : [value];
  });
  return compact(versions.map(cleanVersion)).filter(
    (version) => /\d/.test(version) && !/[*<>…]/.test(version),
  );
}
