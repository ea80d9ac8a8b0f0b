import { withoutLegalSuffix } from "@dawnwatch/shared/company-names";
import { findWords, foldText } from "@dawnwatch/shared/words";
import { upperFirst } from "es-toolkit";
import { shorten } from "../../content/shorten";
import spellings from "./spellings.json";

const MAX_NAME_LENGTH = 1000;
const MAX_WORDS_IN_A_NAME = 3;
const NO_NAME = new Set([
  "",
  "na",
  "unknown",
  "none",
  "null",
  "unspecified",
  "notapplicable",
  "notavailable",
]);

/** The same for "Red Hat", "redhat" and "red_hat". */
export function nameKey(name: string): string {
  return foldText(name).replace(/[^\p{L}\p{N}+#]/gu, "");
}

/** How names are written, by their keys. */
export type Spellings = ReadonlyMap<string, string>;

const VENDORS: Spellings = new Map([
  ...spellings.vendors.map((name) => [nameKey(name), name] as const),
  ...Object.entries(spellings.vendorAliases).map(
    ([alias, name]) => [nameKey(alias), name] as const,
  ),
]);
const PRODUCT_WORDS = new Map(
  [...spellings.vendors, ...spellings.productWords].map((word) => [word.toLowerCase(), word]),
);

/** Null for each way of writing "not stated". */
export function statedName(written: string | null | undefined): string | null {
  const name = shorten(written?.replace(/\s+/g, " ").trim() ?? "", MAX_NAME_LENGTH);
  return NO_NAME.has(nameKey(name)) ? null : name;
}

/** A vendor as its issuer wrote it, tidied. A project's handle, such as "go-chi", is left alone. */
export function vendorName(written: string): string {
  const name = withoutLegalSuffix(written);
  return VENDORS.get(nameKey(name)) ?? (name.includes("_") ? spellOut(name) : name);
}

/** A vendor from an identifier, such as "paloaltonetworks". */
export function spellOutVendor(identifier: string, seen?: Spellings): string {
  return VENDORS.get(nameKey(identifier)) ?? spellOut(identifier, seen);
}

/** A name from an identifier, such as "sharepoint_server". */
export function spellOut(identifier: string, seen?: Spellings): string {
  const spellWord = (word: string): string =>
    PRODUCT_WORDS.get(word) ?? seen?.get(nameKey(word)) ?? capitalise(word);
  return seen?.get(nameKey(identifier)) ?? identifier.split("_").map(spellWord).join(" ").trim();
}

function capitalise(word: string): string {
  const isModelNumber = /\d/.test(word) && !/[a-z]{4}/.test(word);
  return isModelNumber ? word.toUpperCase() : upperFirst(word);
}

/** The names in a text, which show how to write an identifier: "openwebui" is "Open WebUI". */
export function spellingsIn(text: string): Spellings {
  const found = new Map<string, string>();
  const words = findWords(text);
  words.forEach(({ start }, index) => {
    for (const last of words.slice(index, index + MAX_WORDS_IN_A_NAME)) {
      const phrase = text.slice(start, last.end);
      if (!/[A-Z\d]/.test(text.slice(last.start, last.end)) || /[^a-z\d .+#&-]|\W /i.test(phrase))
        break;
      const key = nameKey(phrase);
      if (!found.has(key)) found.set(key, phrase);
    }
  });
  return found;
}
