import { splitWords } from "@dawnwatch/shared/words";
import { difference, uniq } from "es-toolkit";
import { belongsToPatchTuesday } from "./patch-tuesday";
import { sortByFrequency, type Story } from "./story";

/** The features by which stories are compared, computed once per story. */
export interface StoryProfile {
  story: Story;
  /** The names that at least half of the headlines contain. */
  names: string[];
  /** `names` without vendors and threat actors, each of which recurs in unrelated events. */
  specificNames: string[];
  terms: Set<string>;
  /** The most distinctive terms. */
  keys: string[];
  victimWords: string[];
  /** The most frequently named threat actor. */
  actor: string | undefined;
  isPatchTuesday: boolean;
}

export function createStoryProfile(story: Story): StoryProfile {
  const signatures = story.articles.map((article) => article.signature);
  const names = uniq(signatures.flatMap(({ titleNames }) => titleNames)).filter(
    (name) =>
      signatures.filter(({ titleNames }) => titleNames.includes(name)).length >=
      signatures.length / 2,
  );
  const vendors = story.incident ? [] : story.companies;
  const actors = story.articles.flatMap((article) => article.actors);
  const recurringNames = [...vendors, ...actors].flatMap((name) => [
    name.toLowerCase(),
    ...splitWords(name),
  ]);
  return {
    story,
    names,
    specificNames: difference(names, recurringNames),
    terms: new Set(signatures.flatMap(({ terms }) => terms)),
    keys: uniq(signatures.flatMap(({ keys }) => keys)),
    victimWords: story.incident ? splitWords(story.companies[0] ?? "") : [],
    actor: sortByFrequency(actors)[0],
    isPatchTuesday: belongsToPatchTuesday(story),
  };
}
