import type { Reading } from "./reading";
import { compileLists, findPhrases, inOpening } from "./text/phrases";
import { THEMES, type Theme } from "./themes";
import themeCues from "./vocabulary/theme-cues.json";

const CUES = compileLists<Theme>(themeCues);
const MAX_THEMES = 4;

/** The themes of the article's opening, in the order of `THEMES`. */
export function findThemes({ tokens, mentions }: Reading): Theme[] {
  const found = new Set(findPhrases(tokens.filter(inOpening), CUES).map(({ value }) => value));
  if (mentions.some((one) => one.kind === "stateGroup" && inOpening(one))) found.add("Espionage");
  return THEMES.filter((theme) => found.has(theme)).slice(0, MAX_THEMES);
}
