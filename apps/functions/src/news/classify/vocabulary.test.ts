import { SECTORS } from "@dawnwatch/shared/vocabulary";
import { splitWords } from "@dawnwatch/shared/words";
import { expect, test } from "vitest";
import storyCues from "../stories/story-cues.json";
import { listKnownCompanyNames } from "./known-companies";
import { matchKnownName } from "./names/known-names";
import { tokeniseArticle } from "./text/tokens";
import categoryCues from "./vocabulary/category-cues.json";
import promoCues from "./vocabulary/promo-cues.json";
import roleCues from "./vocabulary/role-cues.json";
import scaleCues from "./vocabulary/scale-cues.json";
import sectorCues from "./vocabulary/sector-cues.json";
import signalCues from "./vocabulary/signal-cues.json";
import themeCues from "./vocabulary/theme-cues.json";

const listPatterns = (cues) =>
  Array.isArray(cues) ? cues : Object.values(cues).flatMap(listPatterns);

test.each(
  Object.entries({
    categoryCues,
    promoCues,
    roleCues,
    scaleCues,
    sectorCues,
    signalCues,
    storyCues,
    themeCues,
  }),
)("every word in %s is one that the tokeniser can produce", (_, cues) => {
  const words = listPatterns(cues).flatMap((pattern) => pattern.split(/[ |*?#^]+/).filter(Boolean));
  expect(words.filter((word) => splitWords(word)[0] !== word)).toEqual([]);
});

test("every sector has cues", () => {
  expect(Object.keys(sectorCues)).toEqual([...SECTORS, "none"]);
});

test("every known company's name resolves to itself", () => {
  const resolveName = (title) =>
    matchKnownName(tokeniseArticle({ title, summary: "" }), 0)?.value.name;
  expect(listKnownCompanyNames().filter((name) => resolveName(name) !== name)).toEqual([]);
});
