import { splitWords } from "@dawnwatch/shared/words";
import { difference, uniq } from "es-toolkit";
import type { StoredCve } from "../../vulnerabilities/stored-cve";
import type { Story } from "./story";

/** These identify no product, or one with too many vulnerabilities to tell apart by name. */
const GENERIC_WORDS = ["and", "for", "multiple", "products", "server", "software", "windows"];

/** Whether a headline names the CVE's vendor or product, and the text most of the product's name. */
export function mentionsProduct({ articles }: Story, { vendor, product }: StoredCve): boolean {
  const vendorWords = splitWords(vendor ?? "");
  const productWords = difference(uniq(splitWords(product ?? "")), GENERIC_WORDS);
  const titleWords = new Set(articles.flatMap(({ title }) => splitWords(title)));
  const brandWords = [...vendorWords.slice(0, 1), ...productWords.slice(0, 1)];
  if (!brandWords.some((word) => titleWords.has(word))) return false;
  const summaryWords = new Set(articles.flatMap(({ summary }) => splitWords(summary)));
  const matches = productWords.filter((word) => titleWords.has(word) || summaryWords.has(word));
  return matches.length > 0 && matches.length >= productWords.length / 2;
}
