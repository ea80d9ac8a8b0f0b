import type { Sector } from "@dawnwatch/shared/vocabulary";
import { splitWords } from "@dawnwatch/shared/words";
import { compilePhrases, type Phrases } from "../text/phrases";
import actors from "../vocabulary/actors.json";
import organisations from "../vocabulary/organisations.json";
import others from "../vocabulary/other-names.json";
import { platforms, products } from "../vocabulary/products.json";

export interface KnownName {
  /**
   * A platform, such as Windows, is more often where something runs than what is flawed. An
   * observer (police, researcher, outlet) reports events. A term is capitalised jargon.
   */
  kind:
    | "organisation"
    | "product"
    | "platform"
    | "gang"
    | "stateGroup"
    | "otherGroup"
    | "observer"
    | "place"
    | "term";
  /** The usual name; for a product or platform, its vendor's. */
  name: string;
  sector?: Sector;
}

type Entry = readonly [string, KnownName];

function entry(spelling: string, known: KnownName): Entry {
  return [splitWords(spelling).join(" "), known];
}

function withAliases(names: Record<string, string[]>, facts: Omit<KnownName, "name">): Entry[] {
  return Object.entries(names).flatMap(([name, aliases]) =>
    [name, ...aliases].map((spelling) => entry(spelling, { name, ...facts })),
  );
}

function byVendor(names: Record<string, string[]>, kind: KnownName["kind"]): Entry[] {
  return Object.entries(names).flatMap(([name, goods]) =>
    goods.map((spelling) => entry(spelling, { name, kind })),
  );
}

export const KNOWN_NAMES: Phrases<KnownName> = compilePhrases([
  ...byVendor(platforms, "platform"),
  ...byVendor(products, "product"),
  ...(Object.keys(organisations) as (keyof typeof organisations)[]).flatMap((sector) =>
    withAliases(organisations[sector], { kind: "organisation", sector }),
  ),
  ...withAliases(actors.gangs, { kind: "gang" }),
  ...actors.gangsNamedByCommonWords.flatMap((name) =>
    ["ransomware", "gang", "group", "hacking", "extortion", "RaaS"].map((noun) =>
      entry(`${name} ${noun}`, { name, kind: "gang" }),
    ),
  ),
  ...withAliases(actors.stateGroups, { kind: "stateGroup" }),
  ...withAliases(actors.otherGroups, { kind: "otherGroup" }),
  ...withAliases(others.observers, { kind: "observer" }),
  ...withAliases(others.places, { kind: "place" }),
  ...withAliases(others.terms, { kind: "term" }),
]);
