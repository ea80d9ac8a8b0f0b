import type { Category, Sector } from "@dawnwatch/shared/vocabulary";
import { uniq } from "es-toolkit";
import { chooseCategory } from "./category";
import { companyNames } from "./company-names";
import { findThemes } from "./find-themes";
import type { Labels, NewsText } from "./labels";
import type { Mention } from "./names/mentions";
import { isPromo } from "./promo";
import { readArticle, type Reading } from "./reading";
import { harmScale } from "./scale";
import { targetedSectors, victimSectors } from "./sectors";
import { isAftermath, isAttackHeadline, isRoundUp, reportsExploitation } from "./signals";
import { inOpening, inTitle } from "./text/phrases";
import { affectedVendors, flawedVendors } from "./vendors";
import { incidentVictims, statedVictims } from "./victims";

const ACTOR_KINDS = new Set<Mention["kind"]>(["gang", "stateGroup", "otherGroup"]);

/** Much ransomware news is about the gangs and their tools, with no one victim. */
function hasVictim(reading: Reading, category: Category): boolean {
  if (category !== "ransomware") return category === "breach";
  const stated = statedVictims(reading).filter(inOpening);
  return (
    isAttackHeadline(reading.tokens) ||
    stated.some(({ part, sure }) => sure && reading.incidentIn.has(part))
  );
}

function targetsOf(reading: Reading, category: Category): Sector[] {
  if (category === "publication") return [];
  // An advisory's summary says who must patch, not who is attacked.
  return targetedSectors(
    category === "vulnerability" ? reading.tokens.filter(inTitle) : reading.tokens,
  );
}

function vendorsOf(reading: Reading, category: Category): Mention[] {
  if (category === "publication") return [];
  return category === "vulnerability" ? flawedVendors(reading) : affectedVendors(reading);
}

/** Labels an article by rule, from its title and the opening of its summary. */
export function classifyArticle(text: NewsText): Labels {
  const reading = readArticle(text);
  const { tokens, mentions } = reading;
  const roundUp = isRoundUp(tokens);
  const subject = roundUp ? "publication" : chooseCategory(reading);
  const promo = !roundUp && isPromo(text, reading, subject);
  const category = promo ? "publication" : subject;
  const isEvent = category !== "publication";
  const hit = hasVictim(reading, category);
  const victims = hit ? incidentVictims(reading) : [];
  return {
    category,
    promo,
    roundUp,
    incident: hit && !isAftermath(tokens),
    exploitation: isEvent && reportsExploitation(tokens),
    scale: isEvent ? harmScale(tokens) : 0,
    companies: companyNames([...victims, ...vendorsOf(reading, category)]),
    sectors: hit ? victimSectors(reading, victims) : targetsOf(reading, category),
    actors: uniq(mentions.filter(({ kind }) => ACTOR_KINDS.has(kind)).map(({ name }) => name)),
    tags: findThemes(reading),
  };
}
