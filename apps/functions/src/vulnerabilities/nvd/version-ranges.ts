import type { AffectedProduct } from "@dawnwatch/shared/models/cve";
import { compact } from "es-toolkit";
import { shorten } from "../../content/shorten";
import { statedName } from "../names/written-names";
import type { CpeMatch, IssuerRow } from "./record-shape";

export type Versions = Pick<AffectedProduct, "versions" | "fixedIn">;

type Written = string | null | undefined;
type Entry = IssuerRow["versions"][number];

interface Range {
  only?: Written;
  from?: Written;
  before?: Written;
  through?: Written;
}

const MAX_VERSION_LENGTH = 60;
const COMMIT_HASH = /^[\da-f]{40}$/;
/** Many issuers write a range as text: ">= 1.2, < 1.4.1", or "All versions prior to 1.7". */
const RANGE_AS_TEXT =
  /^(?:>= ?(?<from>[^\s,]+),? ?)?(?:<= ?(?<through>\S+)|(?:< ?|(?:all )?(?:versions )?(?:before|prior to) )(?<before>\S+))?$/i;

export function issuerVersions({ versions: entries }: IssuerRow): Versions {
  const unaffected = entries.filter(({ status }) => status === "unaffected");
  const affected = entries.filter(({ status }) => status === "affected");
  const ranges = affected.map((entry) => rangeOf(entry, unaffected));
  const fixes = exactVersions([
    ...ranges.map((range) => range.before),
    ...affected.flatMap(({ changes }) =>
      changes.filter(({ status }) => status === "unaffected").map(({ at }) => at),
    ),
    ...unaffected.filter((entry) => endOf(entry)?.endsWith("*")).map(({ version }) => version),
  ]);
  // Beside stated fixes, a lone unaffected version is a branch that never had the flaw.
  const lone = unaffected.filter((entry) => !endOf(entry)).map(({ version }) => version);
  return {
    versions: compact(ranges.map(inWords)),
    fixedIn: fixes.length > 0 ? fixes : exactVersions(lone),
  };
}

export function cpeVersions(match: CpeMatch, only: string): Versions {
  const range = {
    only,
    from: match.versionStartExcluding
      ? `after ${match.versionStartExcluding}`
      : match.versionStartIncluding,
    before: match.versionEndExcluding,
    through: match.versionEndIncluding,
  };
  return { versions: compact([inWords(range)]), fixedIn: exactVersions([range.before]) };
}

function endOf(entry: Entry): Written {
  return entry.lessThan ?? entry.lessThanOrEqual;
}

function rangeOf(entry: Entry, unaffected: Entry[]): Range {
  const { version, versionType, lessThan, lessThanOrEqual } = entry;
  // Such a range ends at a build of that release: 14.1 before 47.48 is fixed in 14.1-47.48.
  if (versionType === "patch" && version && lessThan && !lessThan.startsWith(version))
    return { from: version, before: readable(version) ? `${version}-${lessThan}` : lessThan };
  if (endOf(entry)) return { from: version, before: lessThan, through: lessThanOrEqual };
  // The Linux kernel names the release that brought the flaw in, and clears all before it.
  if (unaffected.some((other) => other.lessThan === version)) return { from: version };
  const text = readable(version) ?? "";
  return RANGE_AS_TEXT.exec(text)?.groups ?? { only: text.replace(/^= ?/, "") };
}

/** Null for "any version" and for a commit, which tells a reader nothing. */
function readable(written: Written): string | null {
  const version = statedName(written);
  if (!version || /^0(\.0)*$/.test(version) || COMMIT_HASH.test(version)) return null;
  return shorten(version, MAX_VERSION_LENGTH);
}

function exactVersions(written: Written[]): string[] {
  const versions = compact(written).flatMap((text) => {
    const parts = text.split(/, ?/);
    return parts.every((part) => /^\S*\.\d/.test(part.slice(0, MAX_VERSION_LENGTH)))
      ? parts
      : [text];
  });
  return compact(versions.map(readable)).filter(
    (version) => /\d/.test(version) && !/[*<>]/.test(version),
  );
}

function inWords(range: Range): string | null {
  const [from, before, through] = [range.from, range.before, range.through].map(readable);
  if (before) return from && from !== before ? `${from} to before ${before}` : `before ${before}`;
  if (through && from) return from === through ? from : `${from} to ${through}`;
  if (through) return `up to ${through}`;
  return from ? `from ${from}` : readable(range.only);
}
