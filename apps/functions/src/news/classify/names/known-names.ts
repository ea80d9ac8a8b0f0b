import type { Sector } from "@dawnwatch/shared/vocabulary";
import { splitWords } from "@dawnwatch/shared/words";
import { compilePhrases, matchPhraseAt, type Match } from "../text/phrases";
import type { Token } from "../text/tokens";
import actors from "../vocabulary/actors.json";
import organisations from "../vocabulary/organisations.json";
import otherNames from "../vocabulary/other-names.json";
import { ecosystems, platforms, products } from "../vocabulary/products.json";

export interface KnownName {
  /**
   * A platform (Windows) or an ecosystem (npm) is more often where other software runs than what
   * is flawed. An observer (police, researcher, outlet) reports events. A term is capitalised jargon.
   */
  kind:
    | "organisation"
    | "product"
    | "platform"
    | "ecosystem"
    | "gang"
    | "stateGroup"
    | "otherGroup"
    | "observer"
    | "place"
    | "term";
  /** The canonical name; for a product, platform or ecosystem, its vendor's. */
  name: string;
  sector?: Sector;
}

type Entry = readonly [string, KnownName];

const GANG_NOUNS = ["ransomware", "ransom", "gang", "group", "hacking", "extortion", "RaaS"];
/** The ids that vendors give to unnamed groups: "UNC1234", "Storm-1234". */
const GROUP_ID = /^(?:(?:APT|UNC|UTA|TA|FIN)\d{2,5}|(?:Storm|UAT|UAC|TAG)-\d{2,5})$/;

function createEntry(spelling: string, known: KnownName): Entry {
  return [splitWords(spelling).join(" "), known];
}

function createAliasEntries(
  aliasesByName: Record<string, string[]>,
  fields: Omit<KnownName, "name">,
): Entry[] {
  return Object.entries(aliasesByName).flatMap(([name, aliases]) =>
    [name, ...aliases].map((spelling) => createEntry(spelling, { name, ...fields })),
  );
}

function createProductEntries(
  productsByVendor: Record<string, string[]>,
  fields: Omit<KnownName, "name">,
): Entry[] {
  return Object.entries(productsByVendor).flatMap(([name, productNames]) =>
    productNames.map((spelling) => createEntry(spelling, { name, ...fields })),
  );
}

const KNOWN_NAMES = compilePhrases([
  ...createProductEntries(platforms, { kind: "platform" }),
  ...createProductEntries(ecosystems, { kind: "ecosystem", sector: "technology" }),
  ...createProductEntries(products, { kind: "product" }),
  ...(Object.keys(organisations) as (keyof typeof organisations)[]).flatMap((sector) =>
    createAliasEntries(organisations[sector], { kind: "organisation", sector }),
  ),
  ...createAliasEntries(actors.gangs, { kind: "gang" }),
  ...actors.gangsNamedByCommonWords.flatMap((name) =>
    GANG_NOUNS.map((noun) => createEntry(`${name} ${noun}`, { name, kind: "gang" })),
  ),
  ...createAliasEntries(actors.stateGroups, { kind: "stateGroup" }),
  ...createAliasEntries(actors.otherGroups, { kind: "otherGroup" }),
  ...createAliasEntries(otherNames.authorities, { kind: "observer", sector: "government" }),
  ...createAliasEntries(otherNames.researchers, { kind: "observer", sector: "technology" }),
  ...createAliasEntries(otherNames.outlets, { kind: "observer", sector: "media" }),
  ...createAliasEntries(otherNames.places, { kind: "place" }),
  ...createAliasEntries(otherNames.terms, { kind: "term" }),
]);

/** The vocabulary name or group id that begins at index `start`. */
export function matchKnownName(tokens: Token[], start: number): Match<KnownName> | undefined {
  const match = matchPhraseAt(tokens, start, KNOWN_NAMES);
  const token = tokens[start];
  if (match || !token?.hasCapital) return match;
  const next = tokens[start + 1];
  const hasNumericSuffix = next?.isNumber && next.gap === "hyphen";
  const name = hasNumericSuffix ? `${token.text}-${next.text}` : token.text;
  if (!GROUP_ID.test(name)) return undefined;
  const end = start + (hasNumericSuffix ? 2 : 1);
  return { start, end, part: token.part, value: { kind: "otherGroup", name } };
}
