import type { Alert } from "@dawnwatch/shared/models/alert";
import type { ArticleRow } from "@dawnwatch/shared/models/article-row";
import { containsPhrase, splitWords } from "@dawnwatch/shared/words";
import { uniq } from "es-toolkit";
import type { StoredCve } from "../vulnerabilities/stored-cve";
import { nameOf } from "./phrases";

const PLACES = {
  title: "in the title",
  summary: "in the summary",
  company: "a company in this story",
  sector: "a sector in this story",
  id: "this vulnerability",
  vendor: "an affected vendor",
  product: "among the affected products",
};

/** A part of an item that alerts are matched on. No phrase runs from one into the next. */
export interface Passage {
  place: keyof typeof PLACES;
  words: string[];
}

function passages(place: Passage["place"], texts: (string | null)[]): Passage[] {
  return uniq(texts).flatMap((text) => (text ? { place, words: splitWords(text) } : []));
}

export function articlePassages(
  article: Pick<ArticleRow, "title" | "summary" | "companies" | "sectors">,
): Passage[] {
  return [
    ...passages("title", [article.title]),
    ...passages("summary", [article.summary]),
    ...passages("company", article.companies),
    ...passages("sector", article.sectors),
  ];
}

export function cvePassages(
  cve: Pick<StoredCve, "id" | "vendor" | "product" | "affected" | "names">,
): Passage[] {
  const affected = [cve, ...cve.affected];
  const vendors = affected.map(({ vendor }) => vendor);
  // People write "Apache Tomcat" for what a record holds as a vendor and a product.
  const fullNames = affected.map(({ vendor, product }) => `${vendor ?? ""} ${product ?? ""}`);
  return [
    ...passages("id", [cve.id]),
    ...passages("vendor", vendors),
    ...passages("product", [...cve.names, ...fullNames]),
  ];
}

export function findPassage(among: Passage[], phrase: readonly string[]): Passage | undefined {
  return among.find(
    // Only a whole id names a CVE, or "2027" would match all of that year's.
    ({ place, words }) =>
      containsPhrase(words, phrase) && (place !== "id" || phrase.length === words.length),
  );
}

/** Why an item matched, such as "“Acme” is in the title". */
export function reasonFor(alert: Pick<Alert, "type" | "value">, { place }: Passage): string {
  return `“${nameOf(alert)}” is ${PLACES[place]}`;
}
