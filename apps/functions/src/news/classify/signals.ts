import { compileList, compileLists, findPhrases, inTitle, type Phrases } from "./text/phrases";
import type { Token } from "./text/tokens";
import {
  aftermath,
  attackHeadline,
  exploitation,
  noExploitation,
  roundUp,
} from "./vocabulary/signal-cues.json";

const ROUND_UP = compileList(roundUp);
const AFTERMATH = compileList(aftermath);
const ATTACK_HEADLINE = compileList(attackHeadline);
const EXPLOITATION = compileLists({ noExploitation, exploitation });

function titleHas(tokens: Token[], phrases: Phrases<string>): boolean {
  return findPhrases(tokens.filter(inTitle), phrases).length > 0;
}

export function isRoundUp(tokens: Token[]): boolean {
  return titleHas(tokens, ROUND_UP);
}

/** Fines, lawsuits and sentences follow an incident, and are not one. */
export function isAftermath(tokens: Token[]): boolean {
  return titleHas(tokens, AFTERMATH);
}

/** "Ransomware attack disrupts ...": one attack, whether or not its victim can be made out. */
export function isAttackHeadline(tokens: Token[]): boolean {
  return titleHas(tokens, ATTACK_HEADLINE);
}

export function reportsExploitation(tokens: Token[]): boolean {
  return findPhrases(tokens, EXPLOITATION).some(({ value }) => value === "exploitation");
}
