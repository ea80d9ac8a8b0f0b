import type { ParsedArticle } from "./parse-article";
import { compileLists, findPhrases } from "./text/phrases";
import { isInOpening } from "./text/tokens";
import { THEMES, type Theme } from "./themes";
import themeCues from "./vocabulary/theme-cues.json";

const CUES = compileLists<Theme>(themeCues);
const MAX_THEME_COUNT = 4;

/** The themes of the article's opening, in the order of `THEMES`. */
export function findThemes({ tokens, mentions }: ParsedArticle): Theme[] {
  const themes = new Set(findPhrases(tokens.filter(isInOpening), CUES).map(({ value }) => value));
  if (mentions.filter(isInOpening).some(({ kind }) => kind === "stateGroup"))
    themes.add("Espionage");
  return THEMES.filter((theme) => themes.has(theme)).slice(0, MAX_THEME_COUNT);
}
