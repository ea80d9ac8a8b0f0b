import { takeWhile } from "es-toolkit";
import { formatName } from "./names/find-names";
import type { Mention } from "./names/mentions";
import { NAME_WORDS } from "./names/name-words";
import { isCorroborated } from "./names/resolve-names";
import type { ParsedArticle } from "./parse-article";
import { COMMON_WORDS } from "./text/common-words";
import { isInOpening, isInTitle, sliceClause, type Token } from "./text/tokens";

const FLAW_NOUN = /^(?:flaws?|bugs?|vulnerabilit(?:y|ies)|day|days|exploit|rce)$/;
const MAX_COMPONENT_LENGTH = 7;

function isKnownVendor({ kind }: Mention): boolean {
  return kind === "organisation" || kind === "product";
}

function hasFlawCue({ cueBefore, cueAfter }: Mention): boolean {
  return cueBefore === "flaw" || ["flaw", "fixes", "devices"].includes(cueAfter ?? "");
}

function hasOtherRole({ cueBefore, cueAfter }: Mention): boolean {
  return (
    ["source", "nickname", "person"].includes(cueBefore ?? "") ||
    ["says", "byline", "attacks"].includes(cueAfter ?? "")
  );
}

/** Allows a component between the name and the flaw: "Windows [Print Spooler] Flaw". */
function ownsFlaw(tokens: Token[], mention: Mention): boolean {
  const following = sliceClause(tokens, mention.end, MAX_COMPONENT_LENGTH);
  return mention.cueBefore === "flaw" || following.some(({ word }) => FLAW_NOUN.test(word));
}

/** Reduces "Zorbex Secure Gateway" to "Zorbex". "Zorbex Networks" and "Simple Forms" are kept. */
function removeProductName(tokens: Token[], mention: Mention): Mention {
  const [first, ...rest] = tokens.slice(mention.start, mention.end);
  if (
    mention.kind !== "unknown" ||
    !first ||
    COMMON_WORDS.has(first.word) ||
    (first.word.length < 3 && rest[0]?.gap === "space")
  )
    return mention;
  const vendorWords = takeWhile(
    rest,
    ({ word, gap }) => gap !== "space" || NAME_WORDS.suffixes.has(word),
  );
  return { ...mention, name: formatName([first, ...vendorWords]) };
}

/** The vendors of the product that a vulnerability article is about. */
export function findFlawedVendors({ tokens, mentions, isAdvisory }: ParsedArticle): Mention[] {
  const subjects = mentions.filter((mention) => !hasOtherRole(mention));
  const known = subjects.filter(
    (mention) =>
      isKnownVendor(mention) && (mention.isCertain || hasFlawCue(mention) || mention.start === 0),
  );
  const unknown = subjects.filter(({ kind }) => kind === "unknown");
  const certain = unknown.filter((mention) => mention.isCertain);
  const flawed = certain.filter(hasFlawCue);
  const hosts = subjects.filter(({ kind }) => kind === "platform" || kind === "ecosystem");
  const flawedPlatforms = hosts.filter(
    (host) => host.kind === "platform" && ownsFlaw(tokens, host),
  );
  const candidatesByPriority = [
    // An advisory's title is "Vendor Product".
    isAdvisory ? [...known, ...unknown].filter(({ start }) => start === 0) : [],
    known.filter(isInTitle),
    mentions.filter((mention) => isInTitle(mention) && isKnownVendor(mention) && mention.isCertain),
    flawedPlatforms.filter(isInTitle),
    flawed
      .filter(
        (mention) =>
          isInOpening(mention) &&
          mention.cueAfter === "fixes" &&
          tokens[mention.start]?.gap === "sentence",
      )
      .slice(0, 1),
    // A title may give only the flaw's nickname, and the lead "a flaw in Acme".
    [...known, ...flawedPlatforms].filter(
      ({ part, cueBefore }) => part === "lead" && cueBefore === "flaw",
    ),
    flawed.filter((mention) => isInOpening(mention) && mention.cueBefore === "flaw").slice(0, 1),
    flawed.filter(isInTitle),
    hosts.filter(isInTitle).slice(0, 1),
    known.filter(hasFlawCue),
    hosts.filter((host) => isInOpening(host) && hasFlawCue(host)).slice(0, 1),
    flawed.slice(0, 1),
    certain
      .filter((mention) => isInTitle(mention) && isCorroborated(mention, mentions))
      .slice(0, 1),
    known.slice(0, 3),
    unknown.filter((mention) => isInTitle(mention) && mention.cueAfter === "fixes"),
    flawedPlatforms,
  ];
  const vendors = candidatesByPriority.find((candidates) => candidates.length > 0) ?? [];
  // A plugin's name does not start with its vendor's.
  const isPlugin = hosts.some(({ kind }) => kind === "ecosystem");
  return isPlugin ? vendors : vendors.map((vendor) => removeProductName(tokens, vendor));
}

function isAffectedVendor(tokens: Token[], mention: Mention): boolean {
  const { kind, cueAfter } = mention;
  if (!isInOpening(mention) || !mention.isCertain || hasOtherRole(mention)) return false;
  if (kind === "platform") return cueAfter === "flaw";
  const isAffected = cueAfter === "hijacked" || cueAfter === "flaw";
  const isTargeted = (isInTitle(mention) && cueAfter === "devices") || ownsFlaw(tokens, mention);
  if (isKnownVendor(mention)) return isAffected || isTargeted;
  return kind === "unknown" && isInTitle(mention) && isAffected;
}

/** In threat and ransomware news most brands are only imitated or abused, so a cue is required. */
export function findAffectedVendors({ tokens, mentions }: ParsedArticle): Mention[] {
  const vendors = mentions.filter((mention) => isAffectedVendor(tokens, mention));
  const known = vendors.filter(({ kind }) => kind !== "unknown");
  return known.length > 0 ? known : vendors.map((vendor) => removeProductName(tokens, vendor));
}
