import { orderBy, round, uniq, without } from "es-toolkit";
import type { Labels } from "../classify/labels";
import { isProductAdvisory } from "../classify/signals";
import { compileList, hasPhrase } from "../classify/text/phrases";
import { isInTitle, tokeniseArticle, type Part } from "../classify/text/tokens";
import storyCues from "./story-cues.json";
import { extractTerms, type Term } from "./story-terms";

interface StoryArticle extends Labels {
  title: string;
  summary: string;
  sourceName: string;
  publishedAt: string;
  cveIds: string[];
}

type CopiedField =
  "publishedAt" | "sourceName" | "category" | "incident" | "exploitation" | "companies" | "cveIds";

/** The features by which articles are compared. Plain JSON of bounded size, stored with each. */
export interface StorySignature extends Pick<StoryArticle, CopiedField> {
  /** Candidates are the articles that share a key. Empty for an advert or a round-up. */
  keys: string[];
  /** The highest-weighted terms. `weights` has the same indexes. */
  terms: string[];
  weights: number[];
  /** The terms of the title that name a company, a product, a group or malware. */
  titleNames: string[];
  /** Excludes the United States, which outlets often leave implicit. */
  titlePlaces: string[];
  /** Written from a template, as CISA's advisories are, so similar wording is no evidence. */
  formulaic: boolean;
  /** Reports Microsoft's monthly patch release. */
  patchTuesday: boolean;
}

const FORMULAIC_CUES = compileList(storyCues.formulaic);
const PATCH_TUESDAY_CUES = compileList(storyCues.patchTuesday);
const PART_WEIGHTS: Record<Part, number> = { title: 1.6, lead: 1, rest: 0.75 };
const MAX_TERM_COUNT = 40;
const MAX_CVE_ID_COUNT = 20;
const MAX_CVE_KEY_COUNT = 3;
const MAX_KEY_COUNT = 10;

export function buildStorySignature(article: StoryArticle): StorySignature {
  const { publishedAt, sourceName, category, incident, exploitation, companies, cveIds } = article;
  const tokens = article.roundUp || article.promo ? [] : tokeniseArticle(article);
  const [vendor = "Microsoft"] = companies;
  const patchTuesday =
    category === "vulnerability" &&
    vendor === "Microsoft" &&
    hasPhrase(tokens.filter(isInTitle), PATCH_TUESDAY_CUES);
  const weightedTerms = extractTerms(tokens).map((term) => ({
    ...term,
    weight: term.rarity * PART_WEIGHTS[term.part],
  }));
  const topTerms = orderBy(weightedTerms, ["weight"], ["desc"]).slice(0, MAX_TERM_COUNT);
  const terms = topTerms.map(({ term }) => term);
  const listTitleTerms = (role: Term["role"]): string[] =>
    topTerms.filter((term) => isInTitle(term) && term.role === role).map(({ term }) => term);
  const keys = [
    ...(patchTuesday ? ["patch tuesday"] : []),
    ...cveIds.slice(0, MAX_CVE_KEY_COUNT),
    ...terms,
  ];
  return {
    publishedAt,
    sourceName,
    category,
    incident,
    exploitation,
    companies,
    cveIds: cveIds.slice(0, MAX_CVE_ID_COUNT),
    keys: tokens.length > 0 ? uniq(keys).slice(0, MAX_KEY_COUNT) : [],
    terms,
    weights: topTerms.map(({ weight }) => round(weight, 1)),
    titleNames: listTitleTerms("subject"),
    titlePlaces: without(listTitleTerms("place"), "united states"),
    formulaic: isProductAdvisory(tokens) || hasPhrase(tokens, FORMULAIC_CUES),
    patchTuesday,
  };
}
