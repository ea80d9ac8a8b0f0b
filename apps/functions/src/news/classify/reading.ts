import { findMentions, type Mention } from "./names/mentions";
import { compileLists, findPhrases } from "./text/phrases";
import { readTokens, type Part, type Token } from "./text/tokens";
import { incident, noIncident } from "./vocabulary/signal-cues.json";

const INCIDENT = compileLists({ noIncident, incident });

/** An article's text, split and searched for names once for all the rules. */
export interface Reading {
  tokens: Token[];
  mentions: Mention[];
  /** The parts that speak of one incident: "a breach", but not "breaches". */
  incidentIn: ReadonlySet<Part>;
}

export function readArticle(text: { title: string; summary: string }): Reading {
  const tokens = readTokens(text);
  const incidents = findPhrases(tokens, INCIDENT).filter(({ value }) => value === "incident");
  return {
    tokens,
    mentions: findMentions(tokens),
    incidentIn: new Set(incidents.map(({ part }) => part)),
  };
}
