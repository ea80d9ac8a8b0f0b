import { SECTOR_LABELS, SECTORS } from "@dawnwatch/shared/vocabulary";
import { containsPhrase } from "@dawnwatch/shared/words";
import fc from "fast-check";
import { expect, test } from "vitest";
import { articlePassages, cvePassages, findPassage } from "./passages";
import { keyOfPhrase, keysAmong, phraseOf, sectorNamed } from "./phrases";

const placeOf = (passages, type, value) => findPassage(passages, phraseOf({ type, value }))?.place;

const article = articlePassages({
  title: "AT&T’s supply‑chain woes reach Blue",
  summary: "Harbour officials in Łódź blame a NorvaGate flaw.",
  companies: ["Norvane", "Halden Health"],
  sectors: ["professional-services"],
});

test.each([
  ["company", "at&t inc.", "title"],
  ["term", "“Supply Chain”", "title"],
  ["term", "lodz", "summary"],
  ["company", "NORVANE, Ltd", "company"],
  ["sector", "professional-services", "sector"],
  ["term", "Norvane Ltd", undefined],
  ["term", "Norva", undefined],
  ["company", "Blue Harbour", undefined],
  ["company", "Norvane Halden", undefined],
  ["company", "& Co", undefined],
])("an article holds the %s %s in: %s", (type, value, place) => {
  expect(placeOf(article, type, value)).toBe(place);
});

const cve = cvePassages({
  id: "CVE-2027-90001",
  vendor: "Acme",
  product: "Edge Router",
  affected: [{ vendor: "Norvane", product: null }],
  names: ["Acme", "Edge Router", "Norvane", "core_switch"],
});

test.each([
  ["norvane", "vendor"],
  ["Acme Edge", "product"],
  ["Core Switch", "product"],
  ["cve 2027 90001", "id"],
  ["2027", undefined],
  ["null", undefined],
])("a CVE holds %s in: %s", (value, place) => expect(placeOf(cve, "term", value)).toBe(place));

test("every sector is known by its label", () => {
  expect(SECTORS.map((sector) => sectorNamed(SECTOR_LABELS[sector]))).toEqual(SECTORS);
});

test("the index misses no phrase, and is exact for one or two words", () => {
  const words = (maxLength) =>
    fc.array(fc.constantFrom("a", "b", "c"), { minLength: 1, maxLength });
  fc.assert(
    fc.property(words(10), words(4), (text, phrase) => {
      const isIndexed = keysAmong(text).includes(keyOfPhrase(phrase));
      const occurs = containsPhrase(text, phrase);
      if (occurs || phrase.length <= 2) expect(isIndexed).toBe(occurs);
    }),
    { numRuns: 500 },
  );
});
