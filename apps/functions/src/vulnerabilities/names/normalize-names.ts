import { withoutLegalSuffix } from "@dawnwatch/shared/company-names";
import { shorten } from "@dawnwatch/shared/shorten";
import { findWords, foldText } from "@dawnwatch/shared/words";
import { decodeHTMLStrict } from "entities";
import { upperFirst } from "es-toolkit";
import spellings from "./spellings.json";

const MAX_NAME_LENGTH = 1000;
const MAX_NAME_WORDS = 3;
const PLACEHOLDER_KEYS = new Set([
  "",
  "na",
  "unknown",
  "none",
  "null",
  "unspecified",
  "notapplicable",
  "notavailable",
]);

/** Returns the same key for "Red Hat", "redhat" and "red_hat". */
export function toNameKey(name: string): string {
  return foldText(name).replace(/[^\p{L}\p{N}+#]/gu, "");
}

/** Display spellings by name key. */
type Spellings = ReadonlyMap<string, string>;

const VENDORS: Spellings = new Map([
  ...spellings.vendors.map((name) => [toNameKey(name), name] as const),
  ...Object.entries(spellings.vendorAliases).map(
    ([alias, name]) => [toNameKey(alias), name] as const,
  ),
]);
const PRODUCT_WORDS = new Map(
  [...spellings.vendors, ...spellings.productWords].map((word) => [word.toLowerCase(), word]),
);

/** Normalizes whitespace and HTML entities. Returns null for a placeholder such as "n/a". */
export function cleanName(raw: string | null | undefined): string | null {
  if (!raw) return null;
  const name = shorten(decodeHTMLStrict(raw).replace(/\s+/g, " ").trim(), MAX_NAME_LENGTH);
  return PLACEHOLDER_KEYS.has(toNameKey(name)) ? null : name;
}

/** Returns the display name of a vendor in free text. A handle such as "go-chi" is unchanged. */
export function normalizeVendor(vendor: string): string {
  const name = withoutLegalSuffix(vendor);
  return VENDORS.get(toNameKey(name)) ?? (name.includes("_") ? formatIdentifier(name) : name);
}

/** Formats an identifier such as "paloaltonetworks". CPE names a vendorless "x" as "x_project". */
export function formatVendorIdentifier(identifier: string, known?: Spellings): string {
  const name = identifier.replace(/(?<=.)_project$/, "");
  return VENDORS.get(toNameKey(name)) ?? formatIdentifier(name, known);
}

/** Formats an identifier such as "sharepoint_server", preferring the spellings in `known`. */
export function formatIdentifier(identifier: string, known?: Spellings): string {
  const formatWord = (word: string): string =>
    PRODUCT_WORDS.get(word) ?? known?.get(toNameKey(word)) ?? capitalizeWord(word);
  return (
    known?.get(toNameKey(identifier)) ?? identifier.split("_").map(formatWord).join(" ").trim()
  );
}

function capitalizeWord(word: string): string {
  const isModelNumber = /\d/.test(word) && !/[a-z]{4}/.test(word);
  return isModelNumber ? word.toUpperCase() : upperFirst(word);
}

/** Collects the capitalized phrases of `text`, which show that "openwebui" is "Open WebUI". */
export function findSpellings(text: string): Spellings {
  const found = new Map<string, string>();
  const words = findWords(text);
  words.forEach(({ start }, index) => {
    for (const last of words.slice(index, index + MAX_NAME_WORDS)) {
      if (!/[A-Z\d]/.test(text.slice(last.start, last.end))) break;
      const phrase = text.slice(start, last.end);
      const hasPunctuation = /[^a-z\d .+#&-]|\W /i.test(phrase);
      if (hasPunctuation) break;
      const key = toNameKey(phrase);
      if (!found.has(key)) found.set(key, phrase);
    }
  });
  return found;
}
