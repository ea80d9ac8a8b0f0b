import type { Category, Sector } from "@dawnwatch/shared/vocabulary";
import { uniq } from "es-toolkit";
import { chooseCategory } from "./category";
import { listCompanyNames } from "./company-names";
import { findThemes } from "./find-themes";
import type { Labels, NewsText } from "./labels";
import type { Mention } from "./names/mentions";
import { parseArticle, type ParsedArticle } from "./parse-article";
import { isPromo } from "./promo";
import { rateHarm } from "./scale";
import { findTargetedSectors, findVictimSectors } from "./sectors";
import { isAftermath, isAttackHeadline, isRoundUp, reportsExploitation } from "./signals";
import { isInOpening, isInTitle } from "./text/tokens";
import { findAffectedVendors, findFlawedVendors } from "./vendors";
import { findIncidentVictims, findStatedVictims } from "./victims";

const ACTOR_KINDS = new Set<Mention["kind"]>(["gang", "stateGroup", "otherGroup"]);

/** Much ransomware news is about the gangs and their tools, and has no single victim. */
function hasSpecificVictim(article: ParsedArticle, category: Category): boolean {
  if (category !== "ransomware") return category === "breach";
  const victims = findStatedVictims(article).filter(isInOpening);
  return (
    isAttackHeadline(article.tokens) ||
    victims.some(({ part, isCertain }) => isCertain && article.incidentParts.has(part))
  );
}

function findCampaignSectors({ tokens, isAdvisory }: ParsedArticle, category: Category): Sector[] {
  if (category === "publication" || isAdvisory) return [];
  // An advisory's summary says who must patch, not who is attacked.
  return findTargetedSectors(category === "vulnerability" ? tokens.filter(isInTitle) : tokens);
}

function findVendors(article: ParsedArticle, category: Category): Mention[] {
  if (category === "publication") return [];
  return category === "vulnerability" ? findFlawedVendors(article) : findAffectedVendors(article);
}

/** Labels an article by rule, from its title and the start of its summary. */
export function classifyArticle(text: NewsText): Labels {
  const article = parseArticle(text);
  const { tokens, mentions } = article;
  const roundUp = isRoundUp(tokens);
  const subjectCategory = roundUp ? "publication" : chooseCategory(article);
  const promo = !roundUp && isPromo(text, article, subjectCategory);
  const category = promo ? "publication" : subjectCategory;
  const isEvent = category !== "publication";
  const hasVictim = hasSpecificVictim(article, category);
  const victims = hasVictim ? findIncidentVictims(article) : [];
  const sectors = hasVictim
    ? findVictimSectors(article, victims)
    : findCampaignSectors(article, category);
  const isVictimIdentified = victims.length > 0 || sectors.length > 0 || isAttackHeadline(tokens);
  const incident = hasVictim && isVictimIdentified && !isAftermath(tokens);
  return {
    category,
    promo,
    roundUp,
    incident,
    exploitation: isEvent && reportsExploitation(tokens),
    // Outside incident reports, figures after the lead are background, such as a product's users.
    scale: isEvent ? rateHarm(incident ? tokens : tokens.filter(isInOpening)) : 0,
    companies: listCompanyNames([...victims, ...findVendors(article, category)]),
    sectors,
    actors: uniq(mentions.filter(({ kind }) => ACTOR_KINDS.has(kind)).map(({ name }) => name)),
    tags: findThemes(article),
  };
}
