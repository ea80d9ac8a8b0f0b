import { partition } from "es-toolkit";
import { matchKnownName } from "./names/known-names";
import { followsDescription, type Mention } from "./names/mentions";
import { NAME_WORDS } from "./names/name-words";
import { isCorroborated } from "./names/resolve-names";
import { findTitleSubject } from "./names/title-subject";
import type { ParsedArticle } from "./parse-article";
import { isInOpening, isInTitle, type Token } from "./text/tokens";

function isOrganisation({ kind }: Mention): boolean {
  return kind === "organisation" || kind === "unknown";
}

/** A source, a person, an attacker or a make of device. */
function hasOtherRole({ cueBefore, cueAfter }: Mention): boolean {
  return (
    ["source", "nickname", "person"].includes(cueBefore ?? "") ||
    ["attacks", "devices", "tenant"].includes(cueAfter ?? "")
  );
}

function isVictim(mention: Mention, { incidentParts }: ParsedArticle): boolean {
  const { kind, cueBefore, cueAfter, isCertain, part } = mention;
  if (hasOtherRole(mention)) return false;
  const isHarmed = cueAfter === "harmed" || cueAfter === "event";
  const admitsIncident = cueAfter === "admits" && incidentParts.has(part);
  const isClaimed = cueBefore === "claimed" && isInTitle(mention) && incidentParts.has(part);
  const isAttacked = isCertain && (cueBefore === "harmed" || isClaimed);
  switch (kind) {
    case "organisation":
      // "Acme attack" names a victim, whereas "Cisco attack" usually names a product's vendor.
      if (cueAfter === "attack" && isCertain) return mention.sector !== "technology";
      return isHarmed || admitsIncident || isAttacked;
    case "unknown":
    case "unnamed":
      return isHarmed || admitsIncident || isAttacked;
    case "product":
    case "observer":
      return isInTitle(mention) && isHarmed;
    case "ecosystem":
      return admitsIncident || (mention.start === 0 && cueAfter === "harmed");
    default:
      return false;
  }
}

/**
 * The mentions that the wording marks as victims: "Acme breached", "attack on a Belgian hospital",
 * "Acme confirms a cyberattack". If the title names none, adds whoever speaks of an incident there.
 */
export function findStatedVictims(article: ParsedArticle): Mention[] {
  const victims = article.mentions.filter((mention) => isVictim(mention, article));
  // A technology company may be only the supplier: "Acme says it was hit by the Oracle hack".
  const titleNamesVictim = victims.some(
    (victim) =>
      isInTitle(victim) &&
      isOrganisation(victim) &&
      victim.isCertain &&
      victim.sector !== "technology",
  );
  if (titleNamesVictim || !article.incidentParts.has("title")) return victims;
  const speakers = article.mentions.filter(
    (mention) =>
      isInTitle(mention) &&
      isOrganisation(mention) &&
      (mention.cueAfter === "says" || mention.cueAfter === "byline"),
  );
  return [...speakers, ...victims];
}

/** Whether the name is a sentence's subject, an owner, described, or ends in a word like "Bank". */
function isUsedAsOrganisation(tokens: Token[], mention: Mention): boolean {
  return (
    mention.cueAfter !== undefined ||
    tokens[mention.start]?.gap === "sentence" ||
    tokens[mention.end]?.gap === "possessive" ||
    followsDescription(tokens, mention) ||
    NAME_WORDS.suffixes.has(tokens[mention.end - 1]?.word ?? "")
  );
}

/** The organisations with no stated role that may be an incident's victim, most likely first. */
function findImpliedVictims(
  { tokens, mentions }: ParsedArticle,
  hasUnnamedVictim: boolean,
): Mention[] {
  const candidates = mentions.filter(
    (mention) =>
      isInOpening(mention) &&
      !hasOtherRole(mention) &&
      mention.cueBefore !== "location" &&
      !["byline", "flaw"].includes(mention.cueAfter ?? ""),
  );
  const organisations = candidates.filter(
    (mention) => isOrganisation(mention) && mention.isCertain,
  );
  const corroborated = organisations.filter((mention) => isCorroborated(mention, mentions));
  return [
    ...organisations.filter((mention) => isInTitle(mention) && followsDescription(tokens, mention)),
    ...corroborated.filter(isInTitle),
    ...candidates.filter(
      ({ kind, cueAfter, start }) => kind === "observer" && cueAfter === "admits" && start === 0,
    ),
    ...corroborated.filter(
      (mention) =>
        isUsedAsOrganisation(tokens, mention) ||
        (!hasUnnamedVictim && (mention.kind === "organisation" || mention.end > mention.start + 1)),
    ),
    ...candidates.filter(
      (mention) => mention.kind === "product" && isInTitle(mention) && !hasUnnamedVictim,
    ),
  ];
}

/** The victims of an article that is known to report an incident, the main one first. */
export function findIncidentVictims(article: ParsedArticle): Mention[] {
  const [unnamed, named] = partition(findStatedVictims(article), ({ kind }) => kind === "unnamed");
  const certain = named.filter((victim) => victim.isCertain);
  const implied = findImpliedVictims(article, unnamed.length > 0);
  const startsWithPlace = ({ start }: Mention): boolean =>
    matchKnownName(article.tokens, start)?.value.kind === "place";
  const candidatesByPriority = [
    certain.filter(isInOpening),
    certain.slice(0, 1),
    // "Texas Hospital" describes a victim that the lead may name.
    findTitleSubject(article.tokens).filter(
      (subject) => implied.length === 0 || !startsWithPlace(subject),
    ),
    named.filter(
      (victim) =>
        isInTitle(victim) &&
        (victim.kind === "organisation" ||
          victim.start === 0 ||
          !article.tokens[victim.start - 1]?.hasCapital ||
          followsDescription(article.tokens, victim)),
    ),
    implied.slice(0, 1),
  ];
  return [...(candidatesByPriority.find((victims) => victims.length > 0) ?? []), ...unnamed];
}
