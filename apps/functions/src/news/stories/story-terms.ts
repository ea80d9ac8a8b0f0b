import { findNames, type Name } from "../classify/names/find-names";
import { NAME_WORDS } from "../classify/names/name-words";
import { COMMON_WORDS, type Frequency } from "../classify/text/common-words";
import type { Part, Token } from "../classify/text/tokens";
import { majorBrands } from "../classify/vocabulary/other-names.json";

interface RatedTerm {
  term: string;
  /** Approximates the term's inverse document frequency in security news. */
  rarity: number;
  /** A subject is the name of a company, a product, a group or a piece of malware. */
  role?: "subject" | "place";
}

export interface Term extends RatedTerm {
  /** The part of the term's first occurrence. */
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
/** Names of these kinds occur in many stories a day, and identify none. */
const BACKGROUND_RARITIES: Partial<Record<Name["kind"], number>> = {
  platform: RARITIES.frequent,
  ecosystem: RARITIES.frequent,
  observer: RARITIES.usual,
  term: RARITIES.usual,
};
/** Compared by canonical name: "Polish" is "Poland", and "Fancy Bear" is "APT28". */
const ALIASED_KINDS = new Set<Name["kind"]>([
  "place",
  "observer",
  "gang",
  "stateGroup",
  "otherGroup",
]);
const MAJOR_BRANDS = new Set(majorBrands);
/** Years, and the numbers in "Microsoft 365" and "Windows 11". */
const UNINFORMATIVE_NUMBER = /^(?:\d|20\d\d|365|1[01])$/;

function rateName({ kind, sector }: Name): Omit<RatedTerm, "term"> {
  const backgroundRarity = BACKGROUND_RARITIES[kind];
  if (backgroundRarity) return { rarity: backgroundRarity };
  if (kind === "place") return { rarity: RARITIES.usual, role: "place" };
  const isVendor = kind === "product" || sector === "technology";
  return { rarity: isVendor ? RARITIES.rare : RARITIES.name, role: "subject" };
}

/** `name` is the name that contains the token, if any. */
function rateToken({ word, isNumber }: Token, name: Name | undefined): RatedTerm {
  if (name && ALIASED_KINDS.has(name.kind))
    return { term: name.name.toLowerCase(), ...rateName(name) };
  if (isNumber) {
    // "1.4M" equals the number in "1.4 million".
    const term = word.replace(/\D+$/, "");
    return { term, rarity: UNINFORMATIVE_NUMBER.test(word) ? 0 : RARITIES.occasional };
  }
  const common = COMMON_WORDS.get(word);
  const term = common?.base ?? word;
  if (MAJOR_BRANDS.has(word)) return { term, rarity: RARITIES.usual };
  const nameLength = name ? name.end - name.start : 0;
  const isKnownName = nameLength === 1 && name?.isCertain && name.kind !== "unknown";
  if (common && !isKnownName) return { term, rarity: RARITIES[common.frequency] };
  if (NAME_WORDS.stopWords.has(word)) return { term, rarity: RARITIES.frequent };
  if (!name) return { term, rarity: RARITIES.rare };
  // The words of a long name always co-occur, so each weighs less.
  const { rarity, role } = rateName(name);
  return { term, rarity: rarity / nameLength ** 0.25, role };
}

/** The distinct words of `tokens`, in their base forms. */
export function extractTerms(tokens: Token[]): Term[] {
  const names = findNames(tokens);
  const terms = new Map<string, Term>();
  for (const [index, token] of tokens.entries()) {
    const name = names.find(({ start, end }) => start <= index && index < end);
    const { term, rarity, role } = rateToken(token, name);
    if (rarity > 0 && !terms.has(term)) terms.set(term, { term, rarity, role, part: token.part });
  }
  return [...terms.values()];
}
