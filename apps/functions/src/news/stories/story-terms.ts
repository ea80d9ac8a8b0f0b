import { findNames, type Name } from "../classify/names/find-names";
import { NAME_WORDS } from "../classify/names/name-words";
import { COMMON_WORDS, type Frequency } from "../classify/text/common-words";
import type { Part, Token } from "../classify/text/tokens";
import { giants } from "../classify/vocabulary/other-names.json";

interface Weighed {
  term: string;
  /** How well it tells one story from another. */
  rarity: number;
  /** It names a subject: a company, a product, a group or a piece of malware. */
  named?: boolean;
}

export interface Term extends Weighed {
  /** Where it first stands. */
  part: Part;
}

const RARITIES: Record<Frequency | "name", number> = {
  constant: 0.6,
  frequent: 1.2,
  usual: 1.7,
  occasional: 2.1,
  rare: 2.4,
  name: 3,
};
/** These names are the setting of many stories a day, and the subject of none. */
const BACKDROPS: Partial<Record<Name["kind"], number>> = {
  platform: RARITIES.frequent,
  observer: RARITIES.usual,
  place: RARITIES.usual,
  term: RARITIES.usual,
};
const GIANTS = new Set(giants);
/** "Polish" is "Poland", and "Fancy Bear" is "APT28". */
const BY_USUAL_NAME = new Set<Name["kind"]>([
  "place",
  "observer",
  "gang",
  "stateGroup",
  "otherGroup",
]);

function weighName({ kind, sector }: Name): Omit<Weighed, "term"> {
  const backdrop = BACKDROPS[kind];
  if (backdrop) return { rarity: backdrop };
  const isVendor = kind === "product" || sector === "technology";
  return { rarity: isVendor ? RARITIES.rare : RARITIES.name, named: true };
}

function weigh({ word, number }: Token, name: Name | undefined): Weighed {
  if (name && BY_USUAL_NAME.has(name.kind))
    return { term: name.name.toLowerCase(), ...weighName(name) };
  if (number) {
    const telling = word.length > 1 && !/^(?:20\d\d|365|1[01])$/.test(word);
    // "1.4M" is "1.4 million".
    return { term: word.replace(/\D+$/, ""), rarity: telling ? RARITIES.occasional : 0 };
  }
  const common = COMMON_WORDS.get(word);
  const term = common?.base ?? word;
  if (GIANTS.has(word)) return { term, rarity: RARITIES.usual };
  const length = name ? name.end - name.start : 0;
  const isKnownName = length === 1 && name?.sure && name.kind !== "unknown";
  if (common && !isKnownName) return { term, rarity: RARITIES[common.frequency] };
  if (NAME_WORDS.never.has(word)) return { term, rarity: RARITIES.frequent };
  if (!name) return { term, rarity: RARITIES.rare };
  // The words of a long name always come together, so each counts for less.
  const { rarity, named } = weighName(name);
  return { term, rarity: rarity / length ** 0.25, named };
}

/** The text's distinct words, in their base forms. */
export function storyTerms(tokens: Token[]): Term[] {
  const names = findNames(tokens);
  const terms = new Map<string, Term>();
  for (const [index, token] of tokens.entries()) {
    const found = weigh(
      token,
      names.find(({ start, end }) => start <= index && index < end),
    );
    if (found.rarity > 0 && !terms.has(found.term))
      terms.set(found.term, { ...found, part: token.part });
  }
  return [...terms.values()];
}
