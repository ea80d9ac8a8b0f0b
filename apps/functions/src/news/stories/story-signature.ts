import { round, sortBy, uniq } from "es-toolkit";
import type { Labels } from "../classify/labels";
import { compileLists, findPhrases, inTitle } from "../classify/text/phrases";
import { readTokens, type Part } from "../classify/text/tokens";
import storyCues from "./story-cues.json";
import { storyTerms } from "./story-terms";

export interface StoryArticle extends Labels {
  title: string;
  summary: string;
  sourceName: string;
  publishedAt: string;
  cveIds: string[];
}

type Facts =
  "publishedAt" | "sourceName" | "category" | "incident" | "exploitation" | "companies" | "cveIds";

/** What an article is compared by. Plain JSON, stored with the article. */
export interface StorySignature extends Pick<StoryArticle, Facts> {
  /** Candidates are the articles that share one of these. Empty for one that stands alone. */
  keys: string[];
  /** Its most telling words, with their weights at the same positions. */
  terms: string[];
  weights: number[];
  /** The rare names in its title. */
  titleNames: string[];
  /** Written from a template, as CISA's advisories are, so that like wording proves nothing. */
  formulaic: boolean;
  /** It reports Microsoft's monthly patch release. */
  patchTuesday: boolean;
}

const CUES = compileLists(storyCues);
const PART_WEIGHTS: Record<Part, number> = { title: 1.6, lead: 1, rest: 0.75 };
const MAX_TERMS = 40;
const MAX_CVE_IDS = 20;
const MAX_CVE_KEYS = 3;
const MAX_KEYS = 10;

export function storySignature(article: StoryArticle): StorySignature {
  const { publishedAt, sourceName, category, incident, exploitation, companies, cveIds } = article;
  const tokens = article.roundUp || article.promo ? [] : readTokens(article);
  const cues = findPhrases(tokens, CUES);
  const patchTuesday =
    category === "vulnerability" &&
    companies[0] === "Microsoft" &&
    cues.some((cue) => cue.value === "patchTuesday" && inTitle(cue));
  const weighted = storyTerms(tokens).map((one) => ({
    ...one,
    weight: one.rarity * PART_WEIGHTS[one.part],
  }));
  const best = sortBy(weighted, [({ weight }) => -weight]).slice(0, MAX_TERMS);
  const terms = best.map(({ term }) => term);
  const keys = [
    ...(patchTuesday ? ["patch tuesday"] : []),
    ...cveIds.slice(0, MAX_CVE_KEYS),
    ...terms,
  ];
  return {
    publishedAt,
    sourceName,
    category,
    incident,
    exploitation,
    companies,
    cveIds: cveIds.slice(0, MAX_CVE_IDS),
    keys: tokens.length > 0 ? uniq(keys).slice(0, MAX_KEYS) : [],
    terms,
    weights: best.map(({ weight }) => round(weight, 1)),
    titleNames: best.filter((one) => inTitle(one) && one.named).map(({ term }) => term),
    formulaic: /^CISA\b/.test(sourceName) || cues.some(({ value }) => value === "formulaic"),
    patchTuesday,
  };
}
