import { mapValues } from "es-toolkit";
import { compileList, compileLists, findPhrases, hasPhrase } from "./text/phrases";
import { isInTitle, type Token } from "./text/tokens";
import {
  advisory,
  aftermath,
  attackHeadline,
  denial,
  exploitation,
  flaw,
  noExploitation,
  roundUp,
} from "./vocabulary/signal-cues.json";

const CUES = mapValues({ advisory, aftermath, attackHeadline, denial, flaw, roundUp }, compileList);
const EXPLOITATION_CUES = compileLists({ noExploitation, exploitation });

/** A summary that opens with "Plus:" lists the other stories of a round-up. */
export function isRoundUp(tokens: Token[]): boolean {
  const title = tokens.filter(isInTitle);
  const [first, second] = tokens.slice(title.length, title.length + 2);
  return hasPhrase(title, CUES.roundUp) || (first?.word === "plus" && second?.gap === "clause");
}

/** Fines, lawsuits and sentences follow an incident, and do not count as one. */
export function isAftermath(tokens: Token[]): boolean {
  return hasPhrase(tokens.filter(isInTitle), CUES.aftermath);
}

/** "Ransomware attack disrupts ...": a single attack, even if no victim is recognised. */
export function isAttackHeadline(tokens: Token[]): boolean {
  return hasPhrase(tokens.filter(isInTitle), CUES.attackHeadline);
}

/** A templated advisory whose title is only the product's name. */
export function isProductAdvisory(tokens: Token[]): boolean {
  return hasPhrase(tokens, CUES.advisory) && !hasPhrase(tokens.filter(isInTitle), CUES.flaw);
}

export function mentionsFlaw(tokens: Token[]): boolean {
  return hasPhrase(tokens, CUES.flaw);
}

/** Whether "no evidence" or the like precedes index `end` in its sentence, with no "but" between. */
function followsDenial(tokens: Token[], end: number): boolean {
  const start = tokens
    .slice(0, end + 1)
    .findLastIndex(({ gap, word }) => gap === "sentence" || word === "but");
  return hasPhrase(tokens.slice(start, end), CUES.denial);
}

/** Requires a software flaw, since attackers are also said to "exploit" trust, tools and news. */
export function reportsExploitation(tokens: Token[]): boolean {
  const cues = findPhrases(tokens, EXPLOITATION_CUES);
  return (
    cues.some(({ value, start }) => value === "exploitation" && !followsDenial(tokens, start)) &&
    mentionsFlaw(tokens)
  );
}
