import { splitWords } from "@dawnwatch/shared/words";
import { once, sortBy } from "es-toolkit";
import { listKnownCompanyNames } from "../news/classify/known-companies";
import type { CallHandler } from "../platform/calls";

const SUGGESTIONS = 8;

/** With a space before each word, so that a search for it finds only the starts of words. */
const spelling = (text: string): string => ` ${splitWords(text).join(" ")}`;
const companies = once(() =>
  listKnownCompanyNames().map((name) => ({ name, spelt: spelling(name) })),
);

/** Names that start with what was typed come first, then those with a later word that does. */
export const suggestCompanies: CallHandler<"suggestCompanies"> = async (_, { prefix }) => {
  const typed = spelling(prefix);
  if (!typed.trim()) return { items: [] };
  const fitting = companies().filter(({ spelt }) => spelt.includes(typed));
  const ranked = sortBy(fitting, [({ spelt }) => !spelt.startsWith(typed), "spelt"]);
  return { items: ranked.slice(0, SUGGESTIONS).map(({ name }) => name) };
};
