import { findMentions, type Mention } from "./names/mentions";
import { resolveNames } from "./names/resolve-names";
import { isProductAdvisory } from "./signals";
import { compileLists, findPhrases } from "./text/phrases";
import { tokeniseArticle, type Part, type Token } from "./text/tokens";
import { incident, noIncident } from "./vocabulary/signal-cues.json";

const INCIDENT_CUES = compileLists({ noIncident, incident });

/** The input of every rule, computed once for each article. */
export interface ParsedArticle {
  tokens: Token[];
  mentions: Mention[];
  /** The parts that mention a single incident: "a breach", but not "breaches". */
  incidentParts: ReadonlySet<Part>;
  isAdvisory: boolean;
}

export function parseArticle(text: { title: string; summary: string }): ParsedArticle {
  const tokens = tokeniseArticle(text);
  const incidents = findPhrases(tokens, INCIDENT_CUES).filter(({ value }) => value === "incident");
  return {
    tokens,
    mentions: resolveNames(tokens, findMentions(tokens)),
    incidentParts: new Set(incidents.map(({ part }) => part)),
    isAdvisory: isProductAdvisory(tokens),
  };
}
