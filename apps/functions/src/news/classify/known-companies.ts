import organisations from "./vocabulary/organisations.json";

/** The canonical names of the organisations in the vocabulary, as articles are tagged with them. */
export function listKnownCompanyNames(): string[] {
  return Object.values(organisations).flatMap((names) => Object.keys(names));
}
